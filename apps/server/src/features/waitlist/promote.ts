// Gives a class's free seats to its queue. Each person is tried in a transaction of their own, under their locks.
import { bestPassFor, whyPassCannotBook } from '@facility/domain/booking';
import { DAY } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { conflict, Refusal } from '@facility/domain/refusal';
import { promotionCutOff } from '@facility/domain/waitlist';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import { fromJson } from '../../database/tables/columns';
import { asMember } from '../../records/activity/repository';
import { placeBooking } from '../../records/bookings/placeBooking';
import { isOpenToPublic } from '../../records/facilities/approval';
import { lockFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import type { JobHandler } from '../../records/jobs/handler';
import { removeJob } from '../../records/jobs/repository';
import { seesRecord } from '../../records/members/sightRepository';
import { continueAction } from '../../records/messages/tell';
import { listBookablePasses } from '../../records/passes/balanceRepository';
import { getPass } from '../../records/passes/repository';
import type { Pass } from '../../records/passes/repository';
import { classThen, getClass } from '../../records/sessions/classRepository';
import { promotionJobOf } from '../../records/sessions/promotionJob';
import type { Session } from '../../records/sessions/repository';
import { recordPlaces } from '../../records/waitlist/entries';
import { readSeating } from '../../records/waitlist/openSeats';
import type { Seating } from '../../records/waitlist/openSeats';
import { listWaiters, setToldOfSeat } from '../../records/waitlist/repository';
import type { Waiter } from '../../records/waitlist/repository';

type Step = 'again' | 'done' | 'notYet';

/** Undoes the transaction of someone who cannot take the seat. */
class PassedOver extends Error {
  constructor(readonly placeId: string) {
    super();
  }
}

/** The pass that they joined with, or else their best: it may since have been used up, changed or renewed. */
async function passFor(tx: Tx, facility: Facility, session: Session, waiter: Waiter): Promise<Pass> {
  const visit = { classTypeId: session.classTypeId, day: dayAt(session.startsAt, facility.timeZone) };
  const passes = await listBookablePasses(tx, waiter.memberId);
  const chosen = passes.find((pass) => pass.id === waiter.membershipId && !whyPassCannotBook(pass, visit));
  const pass = chosen ?? bestPassFor(passes, visit);
  if (!pass) throw conflict('noUsablePass');
  return getPass(tx, facility.id, pass.id);
}

/** Whoever joined may since have been taken off the record. Its own account still sees the place, and has kept it. */
async function accountFor(tx: Tx, { id, memberId, joinedBy, userId }: Waiter): Promise<string> {
  for (const account of [joinedBy, userId]) {
    if (account && (await seesRecord(tx, account, memberId))) return account;
  }
  throw new PassedOver(id);
}

/** False if it is too late to book it without asking them. */
async function giveSeat(
  { clock }: Context,
  tx: Tx,
  { facility, session, waiter }: { facility: Facility; session: Session; waiter: Waiter },
): Promise<boolean> {
  const bookedBy = await accountFor(tx, waiter);
  const pass = await passFor(tx, facility, session, waiter);
  if (clock.now() > promotionCutOff(session.startsAt, fromJson(pass.terms).cancelWindowHours)) return false;
  const booking = await placeBooking(tx, {
    facilityId: facility.id,
    member: { id: waiter.memberId, userId: waiter.userId },
    membershipId: pass.id,
    sessionId: session.id,
    clock,
    by: asMember(bookedBy),
    hasTurn: true,
  });
  const what = { code: 'waitlist.promoted', ...classThen(await getClass(tx, session.id)) } as const;
  const place = { ...waiter, membershipId: pass.id };
  await recordPlaces(
    tx,
    [{ place, what, alert: 'seatGiven', bookingId: booking.id }],
    { userId: null },
    clock.now(),
  );
  return true;
}

async function announceSeat(tx: Tx, { session, queue }: Seating, now: Instant): Promise<void> {
  const what = { code: 'waitlist.seatFree', ...classThen(await getClass(tx, session.id)) } as const;
  const events = queue
    .filter(({ toldOfSeat }) => !toldOfSeat)
    .map((place) => ({ place, what, alert: 'seatFree' as const }));
  await recordPlaces(tx, events, { userId: null }, now);
  await setToldOfSeat(tx, session.id, 1);
}

async function serveNext(
  context: Context,
  tx: Tx,
  { facilityId, sessionId }: Record<'facilityId' | 'sessionId', string>,
  passedOver: ReadonlySet<string>,
): Promise<Step> {
  const nextOf = (queue: Waiter[]): Waiter | undefined => queue.find(({ id }) => !passedOver.has(id));
  const facility = await lockFacility(tx, facilityId);
  const waiter = nextOf(await listWaiters(tx, [sessionId]));
  const people = waiter && [waiter.joinedBy, personKey({ id: waiter.memberId, userId: waiter.userId })];
  await takeLocks(tx, { people, sessions: [sessionId] });
  const now = context.clock.now();
  const seating = await readSeating(tx, facilityId, sessionId, now);
  const { session, queue, free } = seating;
  if (nextOf(queue)?.id !== waiter?.id) return 'again';

  if (free > 0 && session.startsAt > now && session.cancelledAt === null) {
    if (session.changeId !== null || !isOpenToPublic(facility)) return 'notYet';
    const isGiven =
      waiter &&
      (await giveSeat(context, tx, { facility, session, waiter }).catch((error: unknown) => {
        throw error instanceof Refusal && error.kind === 'conflict' ? new PassedOver(waiter.id) : error;
      }));
    if (isGiven) return 'again';
    await announceSeat(tx, seating, now);
  }
  // A lower capacity fills a class too, and the next free seat is then news again.
  if (free === 0) await setToldOfSeat(tx, sessionId, 0);
  // Here and not by the runner, so that the seats open to everyone in the transaction that says so.
  await removeJob(tx, promotionJobOf(sessionId));
  return 'done';
}

export const promotionJob: JobHandler<'waitlist'> = {
  patience: DAY,

  async run(context, { facilityId, subjectId: sessionId, details }) {
    const passedOver = new Set<string>();
    for (;;) {
      try {
        const step = await context.database.write((tx) => {
          continueAction(tx, details.actionId);
          return serveNext(context, tx, { facilityId, sessionId }, passedOver);
        });
        if (step !== 'again') return step;
      } catch (error) {
        if (!(error instanceof PassedOver)) throw error;
        passedOver.add(error.placeId);
      }
    }
  },

  describe: async (db, { subjectId }) => ({
    name: (await getClass(db, subjectId)).className,
    member: null,
    amount: null,
  }),
};
