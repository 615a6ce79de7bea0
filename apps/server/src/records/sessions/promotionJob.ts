import type { Instant } from '@facility/domain/calendar';
import type { Tx } from '../../database/database';
import { addJob } from '../jobs/repository';
import { actionAt } from '../messages/tell';

/** While a session has this job, its free seats are kept for its waitlist. */
export const promotionJobOf = (subjectId: string) => ({ kind: 'waitlist', subjectId }) as const;

/** For a session with a waitlist, in the transaction that may have freed a seat. */
export const planPromotion = (
  tx: Tx,
  { id, facilityId }: { id: string; facilityId: string },
  now: Instant,
): Promise<void> =>
  addJob(tx, { ...promotionJobOf(id), facilityId, details: { actionId: actionAt(tx, facilityId) } }, { now });
