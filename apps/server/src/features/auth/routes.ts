import { parseContact } from '@facility/domain/contact';
import { parseContactOfKind } from '@facility/domain/contactOfKind';
import { ROLES } from '@facility/domain/vocabulary';
import { z } from 'zod';
import { contactFields, contactKind, done, DONE, line } from '../../http/fields';
import { route } from '../../http/route';
import { CODE_LIFETIME, proveContact, requestCode } from '../../records/accounts/codes';
import { endSignIn, refreshSignIn, signIn } from '../../records/accounts/signIn';
import { shownContact } from '../../http/shownFields';

const tokenPair = z.object({ token: z.string(), refreshToken: z.string() });

export const authRoutes = [
  route({
    method: 'POST',
    path: '/auth/otp/request',
    access: 'public',
    summary: 'Send a sign-in code to a phone number or e-mail address',
    body: z.object({ ...contactFields, kind: contactKind }),
    response: z.object({ sentTo: shownContact, expiresInSeconds: z.number() }),
    handle: async ({ context, body, address }) => {
      const contact = parseContactOfKind(body);
      await requestCode(context, contact, address);
      return { sentTo: contact.value, expiresInSeconds: CODE_LIFETIME / 1000 };
    },
  }),
  route({
    method: 'POST',
    path: '/auth/otp/verify',
    access: 'public',
    summary: 'Exchange a code for tokens. The role picks the screens and grants nothing',
    body: z.object({ ...contactFields, code: line(20), role: z.enum(ROLES) }),
    response: tokenPair,
    handle: async ({ context, body, address }) => {
      const contact = parseContact(body.contact, body.country);
      await proveContact(context, contact, body.code, address);
      return signIn(context, contact, body.role);
    },
  }),
  route({
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Exchange a refresh token for a new pair',
    body: z.object({ refreshToken: line(200) }),
    response: tokenPair,
    handle: ({ context, body }) => refreshSignIn(context, body.refreshToken),
  }),
  route({
    method: 'POST',
    path: '/auth/sign-out',
    access: 'signedIn',
    summary: 'Revoke this device’s tokens',
    response: done,
    handle: async ({ context, actor }) => {
      await context.database.write((tx) => endSignIn(tx, actor));
      return DONE;
    },
  }),
];
