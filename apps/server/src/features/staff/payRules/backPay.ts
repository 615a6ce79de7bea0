import { addMonths, monthOf } from '@facility/domain/calendar';
import type { Month } from '@facility/domain/calendar';
import { firstLockedChange } from '@facility/domain/payRules/difference';
import { rulesOf } from '@facility/domain/payRules/timeline';
import type { PayPlan } from '@facility/domain/payRules/timeline';
import { invalid } from '@facility/domain/refusal';
import { backPayReckoner } from '@facility/domain/settlement/backPay';
import type { BackPay } from '@facility/domain/settlement/backPay';
import type { Db } from '../../../database/database';
import { giveWay } from '../../../database/giveWay';
import { newId } from '../../../database/ids';
import { toJson } from '../../../database/tables/columns';
import type { Facility } from '../../../records/facilities/facility';
import { saveCorrectedCommissions } from '../../../records/pay/correctionRepository';
import { insertAdjustment } from '../../../records/pay/entryRepository';
import { lockedWorkload } from '../../../records/pay/locked/workload';
import type { PayWrite } from './history';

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

export const postingMonth = ({ lockedThrough }: Facility): Month | null =>
  lockedThrough && addMonths(lockedThrough, 1);

/** In the edit's own transaction, under the facility's lock, so that no difference is posted twice. */
export async function postBackPay(write: PayWrite, instructorId: string, change: PlanChange): Promise<void> {
  const { tx, facility, userId, now } = write;
  const [whose, postedIn] = [{ facilityId: facility.id, instructorId }, postingMonth(facility)];
  if (!postedIn) return;
  for (const { month, amount, working, commissionRules } of await reckonBackPay(
    tx,
    facility,
    instructorId,
    change,
  )) {
    if (commissionRules) await saveCorrectedCommissions(tx, { ...whose, month }, commissionRules);
    if (amount === 0) continue;
    await insertAdjustment(tx, {
      ...whose,
      id: newId(),
      month: postedIn,
      amount,
      reason: '',
      backPay: toJson(working),
      correctsMonth: month,
      createdBy: userId,
      createdAt: now,
    });
  }
}
