import type { Instant } from '@facility/domain/calendar';
import { assertMonthOpen } from '@facility/domain/openMonth';
import { conflict } from '@facility/domain/refusal';
import type { Activity } from '@facility/domain/words/activity';
import { monthAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import type { StaffActor } from '../../http/access';
import { recordActivity } from '../../records/activity/repository';
import type { NewEntry } from '../../records/activity/repository';
import { lockFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import { creditedIds } from '../../records/payments/credits';
import { aboutPayment } from '../../records/payments/paymentEntry';
import { isPaid } from '../../records/payments/saleRepository';
import type { Sale } from '../../records/payments/saleRepository';
import { readSale } from './saleView';
import type { SaleView } from './schemas';
import { readWholeSale } from './wholeSale';
import type { WholeSale } from './wholeSale';

export interface SaleEdit extends WholeSale {
  tx: Tx;
  facility: Facility;
  now: Instant;
  /** The one that the request names. */
  payment: Sale;
  /** Those that are not voided, earliest first. */
  payments: Sale[];
  /** Records it in the pass's history, and on the credited statements of the months in which these were paid. */
  note(
    what: Activity,
    touched: readonly Dated[],
    differing?: Partial<NewEntry>,
  ): Promise<(NewEntry & { id: string })[]>;
}

type Dated = Pick<Sale, 'paidAt'>;

export const statementsOf = (
  { timeZone }: Facility,
  instructorIds: string[],
  touched: readonly Dated[],
): NewEntry['statements'] => ({
  instructorIds,
  months: touched.map(({ paidAt }) => monthAt(paidAt, timeZone)),
});

/** The lock is exclusive because one sale can stand behind the passes and visits of several people. */
export async function editSale(
  { database, clock, words }: Context,
  actor: StaffActor,
  paymentId: string,
  edit: (sale: SaleEdit) => Promise<void>,
): Promise<SaleView> {
  await database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
    const whole = await readWholeSale(tx, facility.id, paymentId);
    const { sale } = whole;
    const payment = whole.payments.find(({ id }) => id === paymentId);
    if (!payment) throw conflict('notASale');
    if (!isPaid(sale)) throw conflict('saleVoided');
    if (!isPaid(payment)) throw conflict('paymentVoided');
    const now = clock.now();
    const note: SaleEdit['note'] = (what, touched, differing) =>
      recordActivity(tx, {
        ...aboutPayment(sale),
        what,
        statements: statementsOf(facility, creditedIds(sale), touched),
        by: actor,
        at: now,
        ...differing,
      });
    await edit({ ...whole, tx, facility, now, payment, payments: whole.payments.filter(isPaid), note });
  });
  return database.snapshot((db) => readSale(db, words, actor.facility, paymentId));
}

export function assertStillOpen({ facility }: SaleEdit, touched: readonly Dated[]): void {
  for (const { paidAt } of touched) assertMonthOpen(facility, monthAt(paidAt, facility.timeZone));
}

export function assertDeskSale(sale: Sale): void {
  if (sale.method === 'app') {
    throw conflict('paidInApp');
  }
}
