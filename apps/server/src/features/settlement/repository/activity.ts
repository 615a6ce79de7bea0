import { addMonths, firstDayOf, monthOf } from '@facility/domain/calendar';
import type { Month } from '@facility/domain/calendar';
import { monthAt, spanOfMonth } from '@facility/domain/zones';
import { sql } from 'kysely';
import type { Books } from '../books';

interface Firsts {
  session: number | null;
  payment: number | null;
  adjustment: Month | null;
  expense: Month | null;
}

/** The first open month, or the first since `after`, with a session, a payment, an entry or a salary in these books. Those before it are empty. */
export async function firstBusyMonth(
  { db, facility, rules }: Books,
  after = facility.lockedThrough,
): Promise<Month | undefined> {
  const { id, timeZone } = facility;
  const from = after === null ? '2000-01' : addMonths(after, 1);
  const { startsAt } = spanOfMonth(from, timeZone);
  const { rows } = await sql<Firsts>`select
    (select "startsAt" from sessions where "facilityId" = ${id} and "startsAt" >= ${startsAt}
      and "cancelledAt" is null order by "startsAt" limit 1) as session,
    (select "paidAt" from payments where "facilityId" = ${id} and "paidAt" >= ${startsAt}
      and status = 'paid' order by "paidAt" limit 1) as payment,
    (select min(month) from adjustments where "facilityId" = ${id} and month >= ${from}) as adjustment,
    (select min(month) from expenses where "facilityId" = ${id} and month >= ${from}) as expense`.execute(db);
  const salaries = rules
    .filter(
      ({ kind, amount, endsOn }) =>
        kind === 'base' && amount !== 0 && (!endsOn || endsOn >= firstDayOf(from)),
    )
    .map(({ startsOn }) => startsOn);
  const [first] = [...rows.flatMap((row) => Object.values(row) as Firsts[keyof Firsts][]), ...salaries]
    .filter((moment) => moment !== null)
    .map((moment) => (typeof moment === 'number' ? monthAt(moment, timeZone) : monthOf(moment)))
    .sort();
  return first !== undefined && first < from ? from : first;
}
