import { parseContact } from '@facility/domain/contact';
import { invalid } from '@facility/domain/refusal';
import { z } from 'zod';
import { because, clockTime, contactFields, done, DONE, id, line } from '../../http/fields';
import { route } from '../../http/route';
import { proveContact } from '../../records/accounts/codes';
import { endSignIn } from '../../records/accounts/signIn';
import type { Arrival } from './admit';
import { checkInByCode, issueCode, memberCode } from './byCode';
import { checkInByLast4 } from './byLast4';
import { openKiosk } from './openKiosk';
import { signInStaff, STAFF_ROLES } from './signInStaff';

const arrival = z.object({ maskedName: z.string(), className: z.string(), startTime: clockTime });

export const checkInRoutes = [
  route({
    method: 'POST',
    path: '/facilities/:facilityId/kiosk',
    access: 'operator',
    frontDesk: true,
    summary: 'End this sign-in, in exchange for a token that can only check people in here',
    response: z.object({ token: z.string(), facilityId: id, facilityName: z.string() }),
    status: 201,
    handle: ({ context, actor }) => openKiosk(context, actor),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/kiosk/sign-in',
    // The kiosk's own token may have stopped working, and staff must still be able to take the device back.
    access: 'public',
    summary: 'Exchange a code for tokens at a kiosk. Anyone but the facility’s current staff is refused',
    body: z.object({ ...contactFields, code: line(20) }),
    response: z.object({ token: z.string(), refreshToken: z.string(), role: z.enum(STAFF_ROLES) }),
    handle: async ({ context, params, body, address }) => {
      const contact = parseContact(body.contact, body.country);
      await proveContact(context, contact, body.code, address);
      return signInStaff(context, params.facilityId, contact);
    },
  }),
  route({
    method: 'GET',
    path: '/kiosk',
    access: 'kiosk',
    summary: 'The facility that this kiosk serves, as it is named now',
    response: z.object({ facilityId: id, facilityName: z.string() }),
    handle: ({ actor: { facility } }) =>
      Promise.resolve({ facilityId: facility.id, facilityName: facility.name }),
  }),
  route({
    method: 'DELETE',
    path: '/kiosk',
    access: 'kiosk',
    summary: 'Revoke this kiosk’s token',
    response: done,
    handle: async ({ context, actor }) => {
      await context.database.write((tx) => endSignIn(tx, actor));
      return DONE;
    },
  }),
  route({
    method: 'POST',
    path: '/checkin',
    access: 'kiosk',
    summary: 'Check in by QR `code`, or by `last4` with the chosen `bookingId` if members share them',
    body: z
      .object({
        // As long as any QR code, so that a stray one is refused in plain words.
        code: z.string().trim().max(8000),
        last4: z
          .string()
          .trim()
          .normalize('NFKC')
          .regex(/^\d{4}$/, because('invalidInput.last4')),
        bookingId: id,
      })
      .partial(),
    response: z.discriminatedUnion('outcome', [
      arrival.extend({ outcome: z.literal('checkedIn') }),
      z.object({
        outcome: z.literal('choose'),
        candidates: z.array(arrival.extend({ bookingId: id, phoneEnding: z.string().nullable() })),
      }),
    ]),
    handle: async ({ context, actor, body: { code, last4, bookingId } }) => {
      if (code && !last4) return checkInByCode(context, actor, code);
      if (last4 && !code) return checkInByLast4(context, actor, last4, bookingId);
      throw invalid('codeOrDigits');
    },
    onRepeat: async (_request, admitted) => ({ outcome: 'checkedIn' as const, ...(admitted as Arrival) }),
  }),
  route({
    method: 'GET',
    path: '/bookings/:bookingId/code',
    access: 'signedIn',
    summary: 'A check-in code for the user’s own booking, valid for 60 seconds',
    response: memberCode,
    handle: ({ context, actor, params }) => issueCode(context, actor.userId, params.bookingId),
  }),
];
