import type { JobHandlers } from '../records/jobs/handler';
import { messagesJob } from './alerts/sendMessages';
import { purchaseFollowUp } from './checkout/followUpPurchase';
import { refundFollowUp } from './refunds/followUpRefund';
import { scheduleChangeJob } from './schedule/runChange';
import { promotionJob } from './waitlist/promote';

export const JOB_HANDLERS: JobHandlers = {
  messages: messagesJob,
  purchase: purchaseFollowUp,
  refund: refundFollowUp,
  scheduleChange: scheduleChangeJob,
  waitlist: promotionJob,
};
