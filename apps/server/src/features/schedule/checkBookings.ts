// A series can have tens of thousands of bookings, and any one can refuse its edit. So they are read before the
// write, a batch at a time and under no lock, and the write reads only the sessions that have changed since.
import type { Instant } from '@facility/domain/calendar';
import { conflict, Refusal } from '@facility/domain/refusal';
import type { Db } from '../../database/database';
import { giveWay } from '../../database/giveWay';
import { inWeighedBatches } from './batches';
import { affectsBookings, judgeBookings } from './judgeBookings';
import type { Plan, Verdict } from './judgeBookings';
import type { Edited, Resources } from './placement';

/** For each placement that nothing refused, the names on its uncovered bookings. */
export type Checked = ReadonlyMap<string, string[]>;

const keyOf = ({ before, after }: Edited): string =>
  [before, after].map((one) => [one.id, one.classTypeId, one.startsAt, one.endsAt, one.bookedCount]).join();

const planOf = (placements: Edited[]): Plan => new Map(placements.map(({ after }) => [after.id, after]));

const withBookings = (placements: Edited[]): Edited[] =>
  placements.filter((placement) => placement.before.bookedCount > 0 && affectsBookings(placement));

const batchesOf = (placements: Edited[]): Edited[][] => inWeighedBatches(placements, ({ before }) => before);

const refusalAmong = (verdicts: Verdict[]): Refusal | undefined =>
  verdicts.map(({ problem }) => problem).find((problem) => problem instanceof Refusal);

const uncoveredNames = (verdicts: Verdict[]): string[] =>
  verdicts.filter(({ problem }) => problem === 'uncovered').map(({ entry }) => entry.name);

/** It stops at a refusal and does not throw it, since a repeated request must reach its write. */
export async function checkBookingsAhead(
  db: Db,
  resources: Resources,
  placements: Edited[],
  now: Instant,
): Promise<Checked> {
  const checked = new Map<string, string[]>();
  const plan = planOf(placements);
  for (const batch of batchesOf(withBookings(placements))) {
    await giveWay();
    const verdicts = await judgeBookings(db, resources, batch, plan, now);
    if (refusalAmong(verdicts)) break;
    for (const placement of batch) {
      checked.set(
        keyOf(placement),
        uncoveredNames(verdicts.filter(({ after }) => after === placement.after)),
      );
    }
  }
  return checked;
}

export async function assertBookingsFollow(
  db: Db,
  resources: Resources,
  placements: Edited[],
  { checked, cancelUncovered, now }: { checked: Checked; cancelUncovered?: boolean; now: Instant },
): Promise<void> {
  const booked = withBookings(placements);
  const plan = planOf(placements);
  const uncovered = booked.map((placement) => checked.get(keyOf(placement)) ?? []);
  for (const batch of batchesOf(booked.filter((placement) => !checked.has(keyOf(placement))))) {
    const verdicts = await judgeBookings(db, resources, batch, plan, now);
    const refusal = refusalAmong(verdicts);
    if (refusal) throw refusal;
    uncovered.push(uncoveredNames(verdicts));
  }
  const names = uncovered.flat();
  if (names.length > 0 && !cancelUncovered) {
    throw conflict({ code: 'passesDoNotCover', names: [...new Set(names)], bookings: names.length });
  }
}
