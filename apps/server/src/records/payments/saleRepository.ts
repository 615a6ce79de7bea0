import type { Instant } from '@facility/domain/calendar';
import type { Db, Tx } from '../../database/database';
import type { NewRow, RowChanges } from '../../database/tables';
import type { Payment } from './repository';

export interface Sale extends Payment {
  membershipId: string;
  paidAt: Instant;
}

export async function insertSale(tx: Tx, sale: Omit<NewRow<'payments'>, 'type' | 'status'>): Promise<void> {
  await tx
    .insertInto('payments')
    .values({ ...sale, type: 'purchase', status: 'paid' })
    .execute();
}

export const isPaid = ({ status }: Payment): boolean => status === 'paid';

/** A sale's payments, voided ones too, earliest first. */
export const listPaymentsOf = (db: Db, saleId: string): Promise<Sale[]> =>
  db
    .selectFrom('payments')
    .selectAll()
    .where((eb) => eb.or([eb('id', '=', saleId), eb('saleId', '=', saleId)]))
    .orderBy('paidAt')
    .orderBy('id')
    .$narrowType<{ membershipId: string; paidAt: Instant }>()
    .execute();

/** For what each of its payments repeats. */
export async function updateSale(
  tx: Tx,
  saleId: string,
  changes: Pick<RowChanges<'payments'>, 'instructorId' | 'shares' | 'renewal' | 'renewalStated'>,
): Promise<void> {
  await tx
    .updateTable('payments')
    .set(changes)
    .where((eb) => eb.or([eb('id', '=', saleId), eb('saleId', '=', saleId)]))
    .execute();
}

export const listDeskSaleTimes = (
  db: Db,
  facilityId: string,
): Promise<Pick<Sale, 'id' | 'paidAt' | 'createdAt'>[]> =>
  db
    .selectFrom('payments')
    .select(['id', 'paidAt', 'createdAt'])
    .where('facilityId', '=', facilityId)
    .where('type', '=', 'purchase')
    .where('status', '=', 'paid')
    .where('method', '<>', 'app')
    .$narrowType<{ paidAt: Instant }>()
    .execute();

/** Paid and pending, earliest first. */
export const listRefundsOf = (db: Db, ...paymentIds: string[]): Promise<Payment[]> =>
  db
    .selectFrom('payments')
    .selectAll()
    .where('refundOf', 'in', paymentIds)
    .where('status', 'in', ['paid', 'pending'])
    .orderBy('id')
    .execute();
