import { addMonths, monthOf } from '@facility/domain/calendar';
import { firstOpenMonth } from '@facility/domain/openMonth';
import { firstLockedChange } from '@facility/domain/payRules/difference';
import { rulesOf } from '@facility/domain/payRules/timeline';
import type { PayPlan } from '@facility/domain/payRules/timeline';
import { invalid } from '@facility/domain/refusal';
import { backPayReckoner } from '@facility/domain/settlement/backPay';
import type { BackPay } from '@facility/domain/settlement/backPay';
import type { Db } from '../../database/database';
import { giveWay } from '../../database/giveWay';
import { newId } from '../../database/ids';
import type { Row } from '../../database/tables';
import { toJson } from '../../database/tables/columns';
import type { Facility } from '../facilities/facility';
import { lockedWorkload } from './locked/workload';

const MAX_MONTHS = 36;

export type PlanChange = Record<'before' | 'after', PayPlan>;

/** For each locked month, from the first that the change reaches. */
export async function reckonBackPay(
  db: Db,
  facility: Facility,
  instructorId: string,
  { before, after }: PlanChange,
): Promise<BackPay[]> {
  const first = firstLockedChange(before, after, 'agreed', facility);
  const last = facility.lockedThrough;
  if (!first || !last) return [];
  const earliest = addMonths(last, 1 - MAX_MONTHS);
  if (monthOf(first.startsOn) < earliest)
    throw invalid({ code: 'backPayTooOld', month: earliest }, 'rules.0.startsOn');
  const agreedIn = (plan: PayPlan) => rulesOf(plan, 'agreed').map((rule) => ({ ...rule, instructorId }));
  const reckon = backPayReckoner(agreedIn(before), agreedIn(after));
  const months: BackPay[] = [];
  for (let month = monthOf(first.startsOn); month <= last; month = addMonths(month, 1)) {
    months.push(reckon(await lockedWorkload(db, facility, month, instructorId)));
    await giveWay();
  }
  return months;
}

/** One for each month whose pay differs. */
export function backPayAdjustments(
  owed: readonly BackPay[],
  facility: Facility,
  by: Pick<Row<'adjustments'>, 'instructorId' | 'createdBy' | 'createdAt'>,
): Row<'adjustments'>[] {
  const postedIn = firstOpenMonth(facility);
  if (!postedIn) return [];
  return owed
    .filter(({ amount }) => amount !== 0)
    .map(({ month, amount, working }) => ({
      ...by,
      id: newId(),
      facilityId: facility.id,
      month: postedIn,
      amount,
      reason: '',
      backPay: toJson(working),
      correctsMonth: month,
      correctsPaymentId: null,
    }));
}
