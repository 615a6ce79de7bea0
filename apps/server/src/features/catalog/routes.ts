import { z } from 'zod';
import { route } from '../../http/route';
import { changeClassType, createClassType, listClassTypes } from './classTypes';
import { changePassType, createPassType, listPassTypes } from './passTypes';
import {
  classTypeChanges,
  classTypeView,
  newClassType,
  newPassType,
  passTypeChanges,
  passTypeView,
} from './schemas';

export const catalogRoutes = [
  route({
    method: 'GET',
    path: '/facilities/:facilityId/class-types',
    access: 'payee',
    frontDesk: true,
    summary: 'Class types and spaces, archived ones too',
    response: z.object({ items: z.array(classTypeView) }),
    handle: async ({ context, actor }) => ({
      items: await listClassTypes(context.database.db, actor.facility.id),
    }),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/class-types',
    access: 'operator',
    summary: 'Add a class type or a space',
    body: newClassType,
    response: classTypeView,
    status: 201,
    handle: ({ context, actor, body }) => createClassType(context, actor, body),
  }),
  route({
    method: 'PATCH',
    path: '/facilities/:facilityId/class-types/:classTypeId',
    access: 'operator',
    summary: 'Change, archive or restore a class type',
    body: classTypeChanges,
    response: classTypeView,
    handle: ({ context, actor, params, body }) => changeClassType(context, actor, params.classTypeId, body),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/pass-types',
    access: 'operator',
    frontDesk: true,
    summary: 'Pass types, archived ones too',
    response: z.object({ items: z.array(passTypeView) }),
    handle: async ({ context, actor }) => ({
      items: await listPassTypes(context.database.db, actor.facility.id),
    }),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/pass-types',
    access: 'operator',
    summary: 'Add a pass type',
    body: newPassType,
    response: passTypeView,
    status: 201,
    handle: ({ context, actor, body }) => createPassType(context, actor, body),
  }),
  route({
    method: 'PATCH',
    path: '/facilities/:facilityId/pass-types/:passTypeId',
    access: 'operator',
    summary: 'Change, archive or restore a pass type. Passes already sold keep their terms',
    body: passTypeChanges,
    response: passTypeView,
    handle: ({ context, actor, params, body }) => changePassType(context, actor, params.passTypeId, body),
  }),
];
