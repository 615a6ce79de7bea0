import type { JobHandler } from '../../records/jobs/handler';
import { tellAdministrators } from '../../records/messages/tellAdministrators';
import { hasOperator } from './sendingRepository';

/** The owner of a closed facility can delete their account. A payment that is then left in doubt has nobody else to go to. */
export const tellIfUnattended: JobHandler['onGiveUp'] = async (tx, context, { facilityId, subjectId }) => {
  if (await hasOperator(tx, facilityId)) return;
  await tellAdministrators(tx, context, facilityId, { code: 'paymentInDoubt', reference: subjectId });
};
