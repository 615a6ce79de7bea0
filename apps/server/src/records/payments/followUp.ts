// A payment whose outcome is in doubt has a job, of the kind that its type names.
import { DAY } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { addJob, findJob, removeJob } from '../jobs/repository';
import type { Job } from '../jobs/repository';

type Payment = Pick<Row<'payments'>, 'id' | 'type' | 'facilityId'>;

/** A bank can take a weekend to decide. */
export const FOLLOW_UP_PATIENCE = 4 * DAY;

const subjectOf = ({ id, type }: Omit<Payment, 'facilityId'>): Pick<Job, 'kind' | 'subjectId'> => ({
  kind: type,
  subjectId: id,
});

export const planFollowUp = (
  tx: Tx,
  payment: Payment,
  when: { now: Instant; runAt: Instant },
): Promise<void> =>
  addJob(tx, { ...subjectOf(payment), facilityId: payment.facilityId, details: null }, when);

export const endFollowUp = (tx: Tx, payment: Payment): Promise<void> => removeJob(tx, subjectOf(payment));

export const findFollowUp = (db: Db, payment: Omit<Payment, 'facilityId'>): Promise<Job | undefined> =>
  findJob(db, subjectOf(payment));
