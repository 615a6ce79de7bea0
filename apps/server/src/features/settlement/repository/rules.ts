import { fromBasisPoints } from '@facility/domain/money';
import { PAY_RULE_KINDS } from '@facility/domain/settlement/payRule';
import type { PayRule } from '@facility/domain/settlement/payRule';
import type { Withholding } from '@facility/domain/settlement/withholding';
import type { Db } from '../../../database/database';
import type { Row } from '../../../database/tables';
import { fromJson } from '../../../database/tables/columns';

export const toPayRule = (row: Row<'payRules'>): PayRule => ({
  id: row.id,
  instructorId: row.instructorId,
  kind: row.kind,
  startsOn: row.startsOn,
  endsOn: row.endsOn ?? undefined,
  amount: row.amount ?? undefined,
  pct: row.basisPoints === null ? undefined : fromBasisPoints(row.basisPoints),
  threshold: row.threshold ?? undefined,
  maxHeads: row.maxHeads ?? undefined,
  classTypeIds: row.classTypeIds === null ? undefined : fromJson(row.classTypeIds),
  minHeads: row.minHeads ?? undefined,
  countNoShows: row.countNoShows === 1 || undefined,
  aboveNetSales: row.aboveNetSales ?? undefined,
});

export const withholdingOf = ({
  withholdingKind: kind,
  withholdingBasisPoints,
}: Pick<Row<'instructors'>, 'withholdingKind' | 'withholdingBasisPoints'>): Withholding =>
  kind === 'percent' ? { kind, pct: fromBasisPoints(withholdingBasisPoints ?? 0) } : { kind };

/** The order of a statement's lines. The sort is stable, so ties keep the order they came in. */
export const inStatementOrder = (rules: readonly PayRule[]): PayRule[] =>
  rules.toSorted(
    (a, b) =>
      PAY_RULE_KINDS.indexOf(a.kind) - PAY_RULE_KINDS.indexOf(b.kind) || a.startsOn.localeCompare(b.startsOn),
  );

export async function listRules(db: Db, facilityId: string, instructorId?: string): Promise<PayRule[]> {
  const rows = await db
    .selectFrom('payRules')
    .selectAll()
    .where('facilityId', '=', facilityId)
    .$if(instructorId !== undefined, (query) => query.where('instructorId', '=', instructorId ?? ''))
    .orderBy('id')
    .execute();
  return inStatementOrder(rows.map(toPayRule));
}

export const listInstructors = (
  db: Db,
  facilityId: string,
  instructorId?: string,
): Promise<Row<'instructors'>[]> =>
  db
    .selectFrom('instructors')
    .selectAll()
    .where('facilityId', '=', facilityId)
    .$if(instructorId !== undefined, (query) => query.where('id', '=', instructorId ?? ''))
    .orderBy('name')
    .orderBy('id')
    .execute();

export const listClassTypes = (db: Db, facilityId: string): Promise<Row<'classTypes'>[]> =>
  db.selectFrom('classTypes').selectAll().where('facilityId', '=', facilityId).execute();
