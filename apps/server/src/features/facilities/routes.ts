import { MAX_PHOTO_CHARACTERS, MAX_PHOTO_MEGABYTES } from '@facility/domain/photos';
import { found } from '@facility/domain/refusal';
import { z } from 'zod';
import { because, done, DONE } from '../../http/fields';
import { route } from '../../http/route';
import { findPhoto } from '../../records/facilities/photoRepository';
import { handOverRoutes } from './handOverRoutes';
import { reopenFacility } from './ownership';
import { addPhoto, removePhoto } from './photos';
import { facilityChanges, newFacility, setupView } from './schemas';
import { changeFacility, createFacility, readSetup } from './setup';
import { listTimeZones, timeZoneView } from './timeZones';

export const facilityRoutes = [
  route({
    method: 'GET',
    path: '/time-zones',
    access: 'signedIn',
    summary: 'The time zones that a facility can be in',
    response: z.object({ items: z.array(timeZoneView) }),
    handle: async ({ context: { clock, words } }) => ({
      items: await listTimeZones(clock.now(), words.formats.locale.language),
    }),
  }),
  route({
    method: 'POST',
    path: '/facilities',
    access: 'signedIn',
    summary: 'Create a facility, owned by the caller',
    body: newFacility,
    response: setupView,
    status: 201,
    handle: ({ context, actor, body }) => createFacility(context, actor, body),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/setup',
    access: 'operator',
    summary: 'A facility’s details and policies',
    response: setupView,
    handle: ({ context, actor }) => readSetup(context.database.db, actor.facility.id),
  }),
  route({
    method: 'PATCH',
    path: '/facilities/:facilityId/setup',
    access: 'operator',
    summary: 'Change details and policies. Passes already sold keep their terms',
    body: facilityChanges,
    response: setupView,
    handle: ({ context, actor, body }) => changeFacility(context, actor, body),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/photos',
    access: 'operator',
    summary: 'Add a JPEG, PNG or WebP photo. It is scaled down, and its metadata removed',
    body: z.object({
      base64: z
        .string()
        .max(
          MAX_PHOTO_CHARACTERS,
          because({ code: 'invalidInput.photoSize', megabytes: MAX_PHOTO_MEGABYTES }),
        ),
    }),
    bodyLimit: MAX_PHOTO_CHARACTERS + 1024,
    response: z.object({ id: z.string() }),
    status: 201,
    handle: ({ context, actor, body }) => addPhoto(context, actor, Buffer.from(body.base64, 'base64')),
    onRepeat: async (_request, photo) => photo as { id: string },
  }),
  route({
    method: 'DELETE',
    path: '/facilities/:facilityId/photos/:photoId',
    access: 'operator',
    summary: 'Remove a photo',
    response: done,
    handle: async ({ context, actor, params }) => {
      await removePhoto(context, actor, params.photoId);
      return DONE;
    },
  }),
  route({
    method: 'GET',
    path: '/photos/:photoId',
    access: 'public',
    summary: 'A facility’s photo',
    response: 'file',
    handle: async ({ context, params }) => ({
      ...found(await findPhoto(context.database.db, params.photoId), 'photo'),
      immutable: true,
    }),
  }),
  ...handOverRoutes,
  route({
    method: 'POST',
    path: '/facilities/:facilityId/reopen',
    access: 'owner',
    summary: 'Open a closed facility again. Its cancelled sessions stay cancelled',
    response: done,
    handle: async ({ context, actor }) => {
      await reopenFacility(context, actor);
      return DONE;
    },
  }),
];
