import type { JobHandlers } from '../records/jobs/handler';
import { messagesJob } from './alerts/sendMessages';
import { tellIfUnattended } from './alerts/unattended';
import { purchaseFollowUp } from './checkout/followUpPurchase';
import { importJob } from './imports/run';
import { refundFollowUp } from './refunds/followUpRefund';
import { closureJob } from './schedule/closures/closureJob';
import { scheduleChangeJob } from './schedule/runChange';
import { promotionJob } from './waitlist/promote';

export const JOB_HANDLERS: JobHandlers = {
  import: importJob,
  messages: messagesJob,
  purchase: { ...purchaseFollowUp, onGiveUp: tellIfUnattended },
  refund: { ...refundFollowUp, onGiveUp: tellIfUnattended },
  scheduleChange: scheduleChangeJob,
  closure: closureJob,
  waitlist: promotionJob,
};
