import type { Instant } from '@facility/domain/calendar';
import { fromBasisPoints, toBasisPoints } from '@facility/domain/money';
import type { EditableRule } from '@facility/domain/payRules/spans';
import type { PayRule } from '@facility/domain/settlement/payRule';
import type { Withholding } from '@facility/domain/settlement/withholding';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { inBatches } from '../../database/expressions';
import { newId } from '../../database/ids';
import type { Row } from '../../database/tables';
import { fromJson, toFlag, toJson } from '../../database/tables/columns';

export type StoredRule = PayRule & Pick<EditableRule, 'plannedEnd' | 'chainId' | 'ownEnd'>;

const toPayRule = (row: Row<'payRules'>): StoredRule => ({
  id: row.id,
  instructorId: row.instructorId,
  kind: row.kind,
  startsOn: row.startsOn,
  endsOn: row.endsOn ?? undefined,
  plannedEnd: row.plannedEnd ?? undefined,
  chainId: row.chainId ?? undefined,
  ownEnd: row.ownEnd ?? undefined,
  amount: row.amount ?? undefined,
  pct: row.basisPoints === null ? undefined : fromBasisPoints(row.basisPoints),
  threshold: row.threshold ?? undefined,
  maxHeads: row.maxHeads ?? undefined,
  classTypeIds: row.classTypeIds ? fromJson(row.classTypeIds) : undefined,
  minHeads: row.minHeads ?? undefined,
  countNoShows: row.countNoShows === 1 || undefined,
  aboveNetSales: row.aboveNetSales ?? undefined,
});

export const withholdingOf = ({
  withholdingKind: kind,
  withholdingBasisPoints,
}: Pick<Row<'instructors'>, 'withholdingKind' | 'withholdingBasisPoints'>): Withholding =>
  kind === 'percent' ? { kind, pct: fromBasisPoints(withholdingBasisPoints ?? 0) } : { kind };

const rulesOf = (db: Db, facilityId: string) =>
  db.selectFrom('payRules').selectAll().where('facilityId', '=', facilityId).orderBy('id');

/** A rule that starts after its instructor's last day is kept, in case that day moves, and pays nothing. */
export const IS_ON_HOLD = sql<boolean>`exists (select 1 from instructors
  where instructors.id = "payRules"."instructorId" and instructors."lastDay" < "payRules"."startsOn")`;

/** In the order they were made, without those on hold: one instructor's, or the whole facility's. */
export async function listPayRules(db: Db, facilityId: string, instructorId?: string): Promise<StoredRule[]> {
  const all = rulesOf(db, facilityId).where((eb) => eb.not(IS_ON_HOLD));
  return (await (instructorId ? all.where('instructorId', '=', instructorId) : all).execute()).map(toPayRule);
}

/** The facility's rules, and the class types that they name, counted together. */
export async function countRuleParts(db: Db, facilityId: string): Promise<number> {
  // In a JSON list an id takes 39 characters, with its quotes and comma.
  const parts = sql<number | null>`sum(1 + coalesce(length("classTypeIds"), 0) / 39)`.as('parts');
  const counted = await db
    .selectFrom('payRules')
    .select(parts)
    .where('facilityId', '=', facilityId)
    .executeTakeFirst();
  return counted?.parts ?? 0;
}

export async function listRulesOnHold(db: Db, { id, facilityId }: Row<'instructors'>): Promise<StoredRule[]> {
  return (await rulesOf(db, facilityId).where('instructorId', '=', id).where(IS_ON_HOLD).execute()).map(
    toPayRule,
  );
}

export async function insertPayRules(
  db: Db,
  instructor: { id: string; facilityId: string },
  rules: readonly EditableRule[],
  now: Instant,
): Promise<void> {
  const rows = rules.map(({ pct, classTypeIds, countNoShows = false, ...rule }) => ({
    ...rule,
    id: newId(),
    facilityId: instructor.facilityId,
    instructorId: instructor.id,
    basisPoints: pct === undefined ? null : toBasisPoints(pct),
    classTypeIds: classTypeIds ? toJson(classTypeIds) : null,
    countNoShows: toFlag(countNoShows),
    createdAt: now,
  }));
  for (const batch of inBatches(rows)) await db.insertInto('payRules').values(batch).execute();
}

export async function updateRuleEnd(db: Db, ruleId: string, rule: EditableRule): Promise<void> {
  const { endsOn = null, plannedEnd = null, chainId = null, ownEnd = null } = rule;
  await db
    .updateTable('payRules')
    .set({ endsOn, plannedEnd, chainId, ownEnd })
    .where('id', '=', ruleId)
    .execute();
}

export async function deletePayRule(db: Db, ruleId: string): Promise<void> {
  await db.deleteFrom('payRules').where('id', '=', ruleId).execute();
}

export async function deleteRulesOf(db: Db, facilityId: string, instructorId: string): Promise<void> {
  await db
    .deleteFrom('payRules')
    .where('facilityId', '=', facilityId)
    .where('instructorId', '=', instructorId)
    .execute();
}
