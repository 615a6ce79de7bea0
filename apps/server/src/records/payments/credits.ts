import { soleCredit } from '@facility/domain/credits';
import type { Credit } from '@facility/domain/credits';
import { fromJson, toJson } from '../../database/tables/columns';
import type { Payment } from './repository';

export type CreditColumns = Pick<Payment, 'instructorId' | 'shares'>;

export const creditsOf = ({ instructorId, shares }: CreditColumns): Credit[] =>
  shares === null ? soleCredit(instructorId) : fromJson(shares);

export const creditedIds = (payment: CreditColumns): string[] =>
  creditsOf(payment).map(({ instructorId }) => instructorId);

export const creditColumns = (credits: readonly Credit[]): CreditColumns => ({
  instructorId: credits[0]?.instructorId ?? null,
  shares: credits.length > 1 ? toJson(credits.map(({ instructorId, pct }) => ({ instructorId, pct }))) : null,
});
