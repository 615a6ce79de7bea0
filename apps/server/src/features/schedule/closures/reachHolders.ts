import { addDays, daysBetween } from '@facility/domain/calendar';
import type { Day, Instant } from '@facility/domain/calendar';
import { groupBy } from '@facility/domain/settlement/inputs';
import type { News } from '@facility/domain/words/messages';
import { dayAt } from '@facility/domain/zones';
import type { Tx } from '../../../database/database';
import { personKey, takeLocks } from '../../../database/locks';
import { whileTimeLasts } from '../../../database/pace';
import type { HasTime } from '../../../database/pace';
import { recordActivity } from '../../../records/activity/repository';
import type { NewEntry } from '../../../records/activity/repository';
import type { Closure } from '../../../records/closures/repository';
import type { Facility } from '../../../records/facilities/facility';
import { tell } from '../../../records/messages/tell';
import { readPassSnapshot } from '../../../records/passChanges/lockPass';
import { saveValidity } from '../../../records/passChanges/saveValidity';
import { withClosureDays } from '../../../records/passes/closureDays';
import { aboutPass } from '../../../records/passes/passEntry';
import { listFreezes, updatePass } from '../../../records/passes/repository';
import type { Pass } from '../../../records/passes/repository';
import { findRenewing, findTold, listLastBookings, listPassesAfter } from './repository';
import type { PassWithHolder } from './repository';

const PASSES_A_BATCH = 100;

export interface Batch {
  facility: Facility;
  closure: Closure;
  now: Instant;
  hasTime: HasTime;
}

const entryFor = ({ closure, now }: Batch, pass: Pass, lastDay: Day): NewEntry => ({
  ...aboutPass(pass),
  what: { code: 'pass.closureDays', passName: pass.name, days: daysBetween(pass.endsOn, lastDay), lastDay },
  by: { userId: closure.userId },
  at: now,
});

/** Gives those that it got to. */
async function extendPasses(tx: Tx, batch: Batch, passes: PassWithHolder[]): Promise<PassWithHolder[]> {
  const { facility, closure, now, hasTime } = batch;
  // Also when the job runs on a later day.
  const today = dayAt(closure.actedAt, facility.timeZone);
  const memberIds = passes.map(({ memberId }) => memberId);
  const renewing = await findRenewing(tx, memberIds, today);
  let lastBookings: Map<string, Instant> | undefined;
  async function isBookedAfter(pass: Pass, day: Day): Promise<boolean> {
    lastBookings ??= await listLastBookings(tx, memberIds, now);
    const startsAt = lastBookings.get(pass.id);
    return startsAt !== undefined && dayAt(startsAt, facility.timeZone) > day;
  }
  const freezesOf = groupBy(
    await listFreezes(
      tx,
      passes.map(({ id }) => id),
    ),
    (freeze) => freeze.membershipId,
  );
  await takeLocks(tx, { people: passes.map(({ memberId, userId }) => personKey({ id: memberId, userId })) });

  const reached: PassWithHolder[] = [];
  const entries: NewEntry[] = [];
  for (const pass of whileTimeLasts(passes, hasTime)) {
    reached.push(pass);
    const freezes = freezesOf.get(pass.id) ?? [];
    const { endsOn, madeUp } = withClosureDays({ facility, pass, freezes, today }, { ...pass, freezes });
    if (madeUp === pass.madeUp) continue;
    // Reading a pass whole takes ten times as long, and is only for when something else may have to follow it.
    const mayLose = endsOn < pass.endsOn && (freezes.length > 0 || (await isBookedAfter(pass, endsOn)));
    if (!mayLose && !renewing.has(pass.memberId)) {
      await updatePass(tx, pass.id, { endsOn, madeUp });
      if (endsOn !== pass.endsOn) entries.push(entryFor(batch, pass, endsOn));
      continue;
    }
    const held = { ...(await readPassSnapshot(tx, facility, pass.id, now)), today };
    const validity = { startsOn: held.pass.startsOn, endsOn: held.pass.endsOn, freezes: held.freezes };
    const lastDay = await saveValidity(tx, held, validity, { userId: closure.userId });
    if (lastDay !== validity.endsOn) entries.push(entryFor(batch, held.pass, lastDay));
  }
  await recordActivity(tx, entries);
  return reached;
}

function newsOf({ startsOn, endsOn, reopenedThrough, ...closure }: Closure): News {
  const extendsPasses = closure.extendsPasses === 1;
  return reopenedThrough === null
    ? { code: 'closed', startsOn, endsOn, extendsPasses }
    : { code: 'reopened', startsOn: addDays(endsOn, 1), endsOn: reopenedThrough, extendsPasses };
}

async function tellHolders(tx: Tx, { facility, closure, now }: Batch, passes: Pass[]): Promise<number> {
  const holders = [...new Set(passes.map(({ memberId }) => memberId))];
  const told = await findTold(tx, holders, closure.actionId);
  const alerts = holders
    .filter((memberId) => !told.has(memberId))
    .map((memberId) => ({ facilityId: facility.id, to: { memberId }, what: newsOf(closure), at: now }));
  await tell(tx, alerts);
  return alerts.length;
}

/** Extends the next passes and tells their holders. A pass that it moved comes up again, and is then left alone. */
export async function reachNextHolders(
  tx: Tx,
  batch: Batch,
  after: [Day, string] | undefined,
): Promise<{ told: number; last?: [Day, string] }> {
  const { facility, closure } = batch;
  const passes = await listPassesAfter(tx, facility, closure, after, PASSES_A_BATCH);
  if (passes.length === 0) return { told: 0 };
  const reached = closure.extendsPasses ? await extendPasses(tx, batch, passes) : passes;
  const last = reached.at(-1);
  return {
    told: closure.tellsMembers ? await tellHolders(tx, batch, reached) : 0,
    last: last && [last.endsOn, last.id],
  };
}
