import { CHECK_IN_CODE_LIFETIME, checkInOpensAt, checkInWindow } from '@facility/domain/checkIn';
import { conflict, found } from '@facility/domain/refusal';
import { clockTimeAt, dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../context';
import type { KioskActor } from '../../http/access';
import { clockTime, day } from '../../http/fields';
import { getFacility } from '../../records/facilities/facility';
import { seesRecord } from '../../records/members/sightRepository';
import { admit } from './admit';
import type { CheckInResult } from './byLast4';
import { readCode, signCode } from './code';
import { findVisit } from './repository';

export const memberCode = z.object({
  /** By the server's clock. */
  state: z.enum(['early', 'open', 'closed', 'attended', 'cancelled']),
  /** Null once there is nothing left to check in to. */
  code: z.string().nullable(),
  /** A duration and not a time, so that the phone's clock may be wrong. */
  validForMs: z.int(),
  className: z.string(),
  facilityName: z.string(),
  day,
  startTime: clockTime,
  opensTime: clockTime,
  phoneLast4: z.string().nullable(),
});

export async function issueCode(
  context: Context,
  userId: string,
  bookingId: string,
): Promise<z.output<typeof memberCode>> {
  const { db } = context.database;
  const anyones = await findVisit(db, bookingId);
  const visit = found(
    anyones && (await seesRecord(db, userId, anyones.memberId)) ? anyones : undefined,
    'booking',
  );
  const { status, startsAt, className, phoneLast4 } = visit;
  const { name: facilityName, timeZone } = await getFacility(db, visit.facilityId);
  const now = context.clock.now();
  const state = status === 'attended' || status === 'cancelled' ? status : checkInWindow(startsAt, now);
  return {
    state,
    code: state === 'early' || state === 'open' ? signCode(context, bookingId, now) : null,
    validForMs: CHECK_IN_CODE_LIFETIME,
    className,
    facilityName,
    phoneLast4,
    day: dayAt(startsAt, timeZone),
    startTime: clockTimeAt(startsAt, timeZone),
    opensTime: clockTimeAt(checkInOpensAt(startsAt), timeZone),
  };
}

export async function checkInByCode(
  context: Context,
  kiosk: KioskActor,
  code: string,
): Promise<CheckInResult> {
  const visit = found(await findVisit(context.database.db, readCode(context, code)), 'booking');
  if (visit.facilityId !== kiosk.facility.id) {
    throw conflict('otherFacility', 'code');
  }
  return { outcome: 'checkedIn', ...(await admit(context, visit, 'qr')) };
}
