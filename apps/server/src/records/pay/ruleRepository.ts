import { extended } from '@facility/domain/extended';
import { fromBasisPoints } from '@facility/domain/money';
import { rulesOf } from '@facility/domain/payRules/timeline';
import type { Employment, PayPlan, Timeline } from '@facility/domain/payRules/timeline';
import type { DoubtedPlan } from '@facility/domain/payRules/upgradeDoubts';
import { groupBy } from '@facility/domain/settlement/inputs';
import type { PayRule } from '@facility/domain/settlement/payRule';
import type { Withholding } from '@facility/domain/settlement/withholding';
import type { Db } from '../../database/database';
import { inBatches } from '../../database/expressions';
import type { Row } from '../../database/tables';
import { fromJson, toJson } from '../../database/tables/columns';

export const withholdingOf = ({
  withholdingKind: kind,
  withholdingBasisPoints,
}: Pick<Row<'instructors'>, 'withholdingKind' | 'withholdingBasisPoints'>): Withholding =>
  kind === 'percent' ? { kind, pct: fromBasisPoints(withholdingBasisPoints ?? 0) } : { kind };

const employmentOf = ({
  lastDay,
  absences,
}: Pick<Row<'instructors'>, 'lastDay' | 'absences'>): Employment => ({
  lastDay,
  absences: fromJson(absences),
});

const timelineOf = ({ id, rates, ends }: Row<'payRules'>): Timeline => ({
  id,
  rates: fromJson(rates),
  ends: fromJson(ends),
});

/** Of those who have any rule: one instructor, or the whole facility. */
export async function listPayPlans(
  db: Db,
  facilityId: string,
  instructorId?: string,
): Promise<DoubtedPlan[]> {
  const all = db
    .selectFrom('payRules')
    .innerJoin('instructors', 'instructors.id', 'payRules.instructorId')
    .selectAll('payRules')
    .select(['lastDay', 'absences'])
    .where('payRules.facilityId', '=', facilityId)
    .orderBy('payRules.id');
  const rows = await (instructorId ? all.where('instructorId', '=', instructorId) : all).execute();
  return [...groupBy(rows, (row) => row.instructorId).values()].flatMap((own) =>
    own.slice(0, 1).map((first) => ({
      ...employmentOf(first),
      instructorId: first.instructorId,
      timelines: own.map(timelineOf),
      doubts: own.flatMap(({ id, doubts }) => (doubts ? { timelineId: id, ...fromJson(doubts) } : [])),
    })),
  );
}

export async function getPayPlan(db: Db, instructor: Row<'instructors'>): Promise<PayPlan> {
  const [stored] = await listPayPlans(db, instructor.facilityId, instructor.id);
  return { ...employmentOf(instructor), timelines: stored?.timelines ?? [] };
}

/** The rules with their days, as the calculation takes them. */
export const listPayRules = async (db: Db, facilityId: string, instructorId?: string): Promise<PayRule[]> =>
  (await listPayPlans(db, facilityId, instructorId)).flatMap((plan) =>
    rulesOf(plan).map((rule) => extended(rule, { instructorId: plan.instructorId })),
  );

/** Writes the timelines that are not the ones in `before`, and deletes those that are gone. */
export async function saveTimelines(
  db: Db,
  { id: instructorId, facilityId }: { id: string; facilityId: string },
  before: readonly Timeline[],
  after: readonly Timeline[],
): Promise<void> {
  const gone = before.map(({ id }) => id).filter((id) => !after.some((timeline) => timeline.id === id));
  if (gone.length > 0) await db.deleteFrom('payRules').where('id', 'in', gone).execute();
  const rows = after
    .filter((timeline) => !before.includes(timeline))
    .map(({ id, rates, ends }) => ({
      id,
      facilityId,
      instructorId,
      rates: toJson(rates),
      ends: toJson(ends),
    }));
  for (const batch of inBatches(rows)) {
    await db
      .insertInto('payRules')
      .values(batch)
      .onConflict((clash) =>
        clash
          .column('id')
          .doUpdateSet(({ ref }) => ({ rates: ref('excluded.rates'), ends: ref('excluded.ends') })),
      )
      .execute();
  }
}

export async function deleteRulesOf(db: Db, facilityId: string, instructorId: string): Promise<void> {
  await db
    .deleteFrom('payRules')
    .where('facilityId', '=', facilityId)
    .where('instructorId', '=', instructorId)
    .execute();
}

/** Every rate of the facility as it was entered, in force or not. */
export async function listRates(
  db: Db,
  facilityId: string,
): Promise<(Timeline['rates'][number] & { instructorId: string })[]> {
  const rows = await db
    .selectFrom('payRules')
    .select(['instructorId', 'rates'])
    .where('facilityId', '=', facilityId)
    .execute();
  return rows.flatMap(({ instructorId, rates }) =>
    fromJson(rates).map((rate) => extended(rate, { instructorId })),
  );
}
