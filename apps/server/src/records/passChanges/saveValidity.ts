import { bestPassFor } from '@facility/domain/booking';
import { addDays } from '@facility/domain/calendar';
import type { Day } from '@facility/domain/calendar';
import { usableLengthOf, validityFrom } from '@facility/domain/passes/freeze';
import type { Validity } from '@facility/domain/passes/freeze';
import { isFrozenOn } from '@facility/domain/passes/status';
import type { Tx } from '../../database/database';
import { fromJson } from '../../database/tables/columns';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { moveToPass } from '../bookings/changeBooking';
import { assertEndsInRange } from '../passes/assignable';
import { withClosureDays } from '../passes/closureDays';
import { aboutPass } from '../passes/passEntry';
import { listRenewals } from '../passes/renewalDays';
import { replaceFreezes, updatePass } from '../passes/repository';
import type { Freeze, Pass } from '../passes/repository';
import { dayOf, dropBookings, readPassSnapshot } from './lockPass';
import type { PassSnapshot } from './lockPass';

async function store(tx: Tx, held: PassSnapshot, validity: Validity<Freeze>): Promise<PassSnapshot> {
  const { freezes, ...days } = withClosureDays(held, validity);
  assertEndsInRange(days.endsOn, 'endsOn');
  await replaceFreezes(tx, held.pass.id, freezes);
  await updatePass(tx, held.pass.id, days);
  return { ...held, freezes, pass: { ...held.pass, ...days } };
}

/** A booking that its own pass no longer covers goes to the one of these that does, or else is cancelled. */
async function rehomeBookings(tx: Tx, chain: PassSnapshot[], by: Author): Promise<void> {
  const homes = chain.map(({ pass, freezes, refundPending }) => ({
    ...{ ...pass, freezes, refundPending, stored: pass },
    allowedClassTypeIds: fromJson(pass.allowedClassTypeIds),
  }));
  for (const held of chain) {
    const { pass, now } = held;
    for (const booking of held.future) {
      const day = dayOf(booking, held);
      const isFrozen = isFrozenOn(held.freezes, day);
      if (!isFrozen && pass.startsOn <= day && day <= pass.endsOn) continue;
      const home = bestPassFor(homes, { classTypeId: booking.classTypeId, day });
      if (home) await moveToPass(tx, booking, { from: pass, to: home.stored }, { by, now });
      else await dropBookings(tx, [booking], { by, now, cause: isFrozen ? 'passFrozen' : 'passShortened' });
    }
  }
}

interface Move {
  /** The passes that the renewals now follow, which may take over their bookings. */
  before: PassSnapshot[];
  renewals: Pass[];
  startsOn: Day;
}

/** Lays the renewals end to end from a day on, each with the days that it had. */
export async function moveRenewals(
  tx: Tx,
  { facility, now, today }: PassSnapshot,
  { before, renewals, startsOn: firstDay }: Move,
  by: Author,
): Promise<void> {
  const chain = [...before];
  let startsOn = firstDay;
  for (const { id } of renewals) {
    const next = await readPassSnapshot(tx, facility, id, now);
    const moved = validityFrom(startsOn, usableLengthOf(next.pass, next.freezes), next.freezes);
    const stored = await store(tx, { ...next, today }, moved);
    const { endsOn } = stored.pass;
    chain.push(stored);
    await recordActivity(tx, {
      ...aboutPass(next.pass),
      what: { code: 'pass.moved', passName: next.pass.name, startsOn, endsOn },
      by,
      at: now,
    });
    startsOn = addDays(endsOn, 1);
  }
  await rehomeBookings(tx, chain, by);
}

/** Every change to the days of a locked pass ends here, so that its renewals and bookings follow. Gives its last day. */
export async function saveValidity(
  tx: Tx,
  held: PassSnapshot,
  validity: Validity<Freeze>,
  by: Author,
): Promise<Day> {
  const { endsOn } = withClosureDays(held, validity);
  const renewals = endsOn === held.pass.endsOn ? [] : await listRenewals(tx, held.pass, held.today);
  const before = [await store(tx, held, validity)];
  await moveRenewals(tx, held, { before, renewals, startsOn: addDays(endsOn, 1) }, by);
  return endsOn;
}
