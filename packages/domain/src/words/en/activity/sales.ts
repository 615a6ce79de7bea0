import type { Credit } from '../../../credits';
import type { PaymentMethod } from '../../../vocabulary';
import type { Correction, NameOf, SaleThen } from '../../activityValues';
import { saleDifferences } from '../../differences';
import { money } from '../../figures';
import { instructor } from './phrases';
import type { Formats } from '../../../formats';

const METHODS: Record<PaymentMethod, string> = {
  app: 'the app',
  cash: 'cash',
  card: 'card',
  bankTransfer: 'bank transfer',
};

const corrections = (correction: Correction, formats: Formats): string[] =>
  saleDifferences(correction, {
    price: (from, to) => `the price from ${from} to ${to}`,
    amount: (from, to) => `${from} to ${to}`,
    paidOn: (from, to) => `${formats.date(from)} to ${formats.date(to)}`,
    method: (from, to) => `${METHODS[from]} to ${METHODS[to]}`,
  });

/** "Hana", or "Hana (60%) and Joon (40%)". */
function credited(credits: readonly Credit[], nameOf: NameOf): string {
  if (credits.length < 2) return instructor(credits[0]?.instructorId ?? null, nameOf);
  const shares = credits.map(({ instructorId, pct }) => `${instructor(instructorId, nameOf)} (${pct}%)`);
  return `${shares.slice(0, -1).join(', ')} and ${shares.at(-1)}`;
}

export const sales = {
  'sale.recorded': (sale: SaleThen): string => `Recorded the sale of ${sale.passName} for ${money(sale)}.`,
  'sale.recordedWithDeposit': (sale: SaleThen & { price: number }): string =>
    `Recorded the sale of ${sale.passName} for ${money({ ...sale, amount: sale.price })}, with ${money(sale)} paid.`,
  'sale.paidInApp': (sale: SaleThen): string => `Paid ${money(sale)} in the app for ${sale.passName}.`,
  'sale.corrected': (correction: Correction, formats: Formats): string =>
    `Corrected the sale of ${correction.passName}: ${corrections(correction, formats).join(', ')}.`,
  'sale.voided': (sale: SaleThen): string => `Voided the sale of ${sale.passName} for ${money(sale)}.`,
  'sale.credited': (
    credit: { passName: string; from: Credit[]; to: Credit[] },
    _: Formats,
    nameOf: NameOf,
  ): string =>
    `Moved the credit for ${credit.passName} from ${credited(credit.from, nameOf)} to ${credited(credit.to, nameOf)}.`,
  /** Never stored: it is what an instructor reads of `sale.credited`. */
  'sale.ownCredit': ({ passName, from, to }: { passName: string; from: number; to: number }): string =>
    `Changed your credit for ${passName} from ${from}% to ${to}%.`,
  'sale.kindStated': ({ passName, renewal }: { passName: string; renewal: boolean | null }): string =>
    renewal === null
      ? `Let earlier passes decide whether the sale of ${passName} is a renewal.`
      : `Marked the sale of ${passName} as ${renewal ? 'a renewal' : 'new'}.`,
  'sale.paymentTaken': (payment: SaleThen): string =>
    `Took ${money(payment)} of the balance of ${payment.passName}.`,
  'sale.paymentVoided': (payment: SaleThen): string =>
    `Voided a payment of ${money(payment)} for ${payment.passName}.`,
  'sale.writtenOff': (part: SaleThen): string => `Wrote off ${money(part)} of the price of ${part.passName}.`,
  'sale.writeOffUndone': (part: SaleThen): string =>
    `Undid the write-off of ${money(part)} for ${part.passName}.`,
  'sale.refundAsked': (refund: SaleThen): string =>
    `Asked the payment service to refund ${money(refund)} for ${refund.passName}.`,
  'sale.refundFailed': (refund: SaleThen): string =>
    `The refund of ${money(refund)} for ${refund.passName} failed.`,
  'sale.refunded': (refund: SaleThen): string => `Refunded ${money(refund)} for ${refund.passName}.`,
};
