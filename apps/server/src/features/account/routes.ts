import { parseContactOfKind } from '@facility/domain/contactOfKind';
import { ROLES } from '@facility/domain/vocabulary';
import { z } from 'zod';
import {
  contactFields,
  contactKind,
  country,
  DONE,
  done,
  id,
  line,
  localeTag,
  text,
  weeklyBlocks,
} from '../../http/fields';
import { route } from '../../http/route';
import { proveContact } from '../../records/accounts/codes';
import { changeProfile } from '../../records/members/changeProfile';
import { deleteAccount, deletionPreview, previewDeletion } from './deleteAccount';
import { leavingRoutes } from './leavingRoutes';
import { changeContact, profileSchema, readProfile } from './profile';

export const accountRoutes = [
  route({
    method: 'GET',
    path: '/me',
    access: 'signedIn',
    summary: 'The signed-in user, and the facilities where they work',
    response: profileSchema,
    handle: ({ context, actor }) => readProfile(context, actor.userId),
  }),
  route({
    method: 'PATCH',
    path: '/me',
    access: 'signedIn',
    summary: 'Change name, role, weekly availability, the kiosk number or the language of messages',
    body: z
      .object({
        name: line(),
        role: z.enum(ROLES),
        availability: weeklyBlocks,
        kioskPhone: text(40).describe('Empty removes it.'),
        country,
        locale: localeTag,
      })
      .partial(),
    response: profileSchema,
    handle: async ({ context, actor, body }) => {
      await context.database.write((tx) => changeProfile(tx, actor.userId, body));
      return readProfile(context, actor.userId);
    },
  }),
  route({
    method: 'PUT',
    path: '/me/contact',
    access: 'signedIn',
    summary: 'Add or replace the phone number or e-mail address, with a code from /auth/otp/request',
    body: z.object({ ...contactFields, kind: contactKind, code: line(20) }),
    response: profileSchema,
    handle: async ({ context, actor, body, address }) => {
      const contact = parseContactOfKind(body);
      await proveContact(context, contact, body.code, address, (tx) =>
        changeContact(tx, actor.userId, contact),
      );
      return readProfile(context, actor.userId);
    },
    onRepeat: ({ context, actor }) => readProfile(context, actor.userId),
  }),
  route({
    method: 'GET',
    path: '/me/deletion',
    access: 'signedIn',
    summary: 'What deleting the account would lose, and what stands in its way',
    response: deletionPreview,
    handle: ({ context, actor }) => previewDeletion(context, actor.userId),
  }),
  route({
    method: 'DELETE',
    path: '/me',
    access: 'signedIn',
    summary: 'Delete the account. Payments stay, without a person',
    deletesAccount: true,
    query: z.object({
      memberId: z
        .union([id, z.array(id).max(200)])
        .optional()
        .describe(
          'One of `otherRecords` in /me/deletion that is the user’s too, and is to be erased. Repeat it for more.',
        ),
    }),
    response: done,
    handle: async ({ context, actor, query }) => {
      await deleteAccount(context, actor.userId, [query.memberId ?? []].flat());
      return DONE;
    },
  }),
  ...leavingRoutes,
];
