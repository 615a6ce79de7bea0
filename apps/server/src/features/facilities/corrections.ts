// Putting right a currency or a time zone that was chosen by mistake.
import type { Instant } from '@facility/domain/calendar';
import { CURRENCY_DECIMALS, MAX_AMOUNT } from '@facility/domain/money';
import type { Currency } from '@facility/domain/money';
import { conflict } from '@facility/domain/refusal';
import { instantShowing, offsetAt } from '@facility/domain/zones';
import type { Db, Tx } from '../../database/database';
import { shiftPrices } from '../../records/catalog/currencyRepository';
import type { Facility } from '../../records/facilities/facility';
import { saveZoneRules } from '../../records/facilities/zoneRulesRepository';
import { shiftBenefits } from '../../records/loyalty/currencyRepository';
import { shiftPassValues } from '../../records/passes/currencyRepository';
import { shiftPay } from '../../records/pay/currencyRepository';
import { keepTypedSaleDays } from '../../records/sales/saleDay';
import { shiftSessions } from '../../records/sessions/repository';
import {
  findKoreanWithholder,
  findLargestAmount,
  hasPayments,
  listSessionTimes,
} from './correctionRepository';

export const isCurrencyFixed = async (db: Db, facility: Facility): Promise<boolean> =>
  facility.lockedThrough !== null || (await hasPayments(db, facility.id));

/** Someone who picked the wrong currency meant the figures that they typed, so those stay. */
export async function changeCurrency(tx: Tx, facility: Facility, currency: Currency): Promise<void> {
  if (await isCurrencyFixed(tx, facility)) {
    throw conflict('currencyFixed', 'currency');
  }
  const taxed = await findKoreanWithholder(tx, facility.id);
  if (taxed && currency !== 'KRW') {
    throw conflict({ code: 'withholdingNeedsWon.currency', name: taxed.name }, 'currency');
  }
  const places = CURRENCY_DECIMALS[currency] - CURRENCY_DECIMALS[facility.currency];
  const largest = await findLargestAmount(tx, facility.id);
  if (largest * 10 ** places > MAX_AMOUNT) {
    throw conflict(
      { code: 'amountTooLarge', amount: largest, currency: facility.currency, wanted: currency },
      'currency',
    );
  }
  if (places === 0) return;
  for (const shift of [shiftPrices, shiftPay, shiftPassValues, shiftBenefits])
    await shift(tx, facility.id, places);
}

export type OffsetAt = (instant: Instant) => number;

/** Sessions keep the day and clock time that `earlier` gave them, so tickets, passes and opening hours still fit. */
export async function keepClockTimes(
  tx: Tx,
  facilityId: string,
  earlier: OffsetAt,
  timeZone: string,
): Promise<void> {
  const idsByShift = new Map<number, string[]>();
  for (const { id, startsAt } of await listSessionTimes(tx, facilityId)) {
    const offset = earlier(startsAt);
    if (offset === offsetAt(startsAt, timeZone)) continue;
    const shift = instantShowing(startsAt + offset, timeZone) - startsAt;
    const ids = idsByShift.get(shift) ?? [];
    ids.push(id);
    idsByShift.set(shift, ids);
  }
  for (const [shift, ids] of idsByShift) await shiftSessions(tx, ids, shift);
}

export async function changeTimeZone(
  tx: Tx,
  facility: Facility,
  timeZone: string,
  now: Instant,
): Promise<void> {
  if (facility.lockedThrough !== null) {
    throw conflict('timeZoneFixed', 'timeZone');
  }
  await keepClockTimes(tx, facility.id, (instant) => offsetAt(instant, facility.timeZone), timeZone);
  await saveZoneRules(tx, facility.id, timeZone);
  await keepTypedSaleDays(tx, facility, timeZone, now);
}
