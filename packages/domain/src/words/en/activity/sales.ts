import { formatDate } from '../../../calendar';
import type { Day } from '../../../calendar';
import type { Currency } from '../../../money';
import type { PaymentMethod } from '../../../vocabulary';
import type { NameOf, SaleThen } from '../../activityValues';
import { instructor, money } from './phrases';

const METHODS: Record<PaymentMethod, string> = {
  app: 'the app',
  cash: 'cash',
  card: 'card',
  bankTransfer: 'bank transfer',
};

interface Typed {
  amount: number;
  paidOn: Day;
  method: PaymentMethod;
}

interface Correction {
  passName: string;
  currency: Currency;
  from: Typed;
  to: Typed;
}

function corrections({ currency, from, to }: Correction): string[] {
  const fields: ((typed: Typed) => string)[] = [
    ({ amount }) => money({ amount, currency }),
    ({ paidOn }) => formatDate(paidOn),
    ({ method }) => METHODS[method],
  ];
  return fields.flatMap((show) => (show(from) === show(to) ? [] : `${show(from)} to ${show(to)}`));
}

export const sales = {
  'sale.recorded': (sale: SaleThen): string => `Recorded the sale of ${sale.passName} for ${money(sale)}.`,
  'sale.paidInApp': (sale: SaleThen): string => `Paid ${money(sale)} in the app for ${sale.passName}.`,
  'sale.corrected': (correction: Correction): string =>
    `Corrected the sale of ${correction.passName}: ${corrections(correction).join(', ')}.`,
  'sale.voided': (sale: SaleThen): string => `Voided the sale of ${sale.passName} for ${money(sale)}.`,
  'sale.credited': (
    credit: { passName: string; from: string | null; to: string | null },
    nameOf: NameOf,
  ): string =>
    `Moved the credit for ${credit.passName} from ${instructor(credit.from, nameOf)} to ${instructor(credit.to, nameOf)}.`,
  'sale.refundAsked': (refund: SaleThen): string =>
    `Asked the payment service to refund ${money(refund)} for ${refund.passName}.`,
  'sale.refundFailed': (refund: SaleThen): string =>
    `The refund of ${money(refund)} for ${refund.passName} failed.`,
  'sale.refunded': (refund: SaleThen): string => `Refunded ${money(refund)} for ${refund.passName}.`,
};
