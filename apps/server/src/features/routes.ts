import type { Route } from '../http/route';
import { accountRoutes } from './account/routes';
import { activityRoutes } from './activity/routes';
import { administrationRoutes } from './administration/routes';
import { alertRoutes } from './alerts/routes';
import { authRoutes } from './auth/routes';
import { bookingRoutes } from './bookings/routes';
import { catalogRoutes } from './catalog/routes';
import { checkInRoutes } from './checkin/routes';
import { checkoutRoutes } from './checkout/routes';
import { dashboardRoutes } from './dashboard/routes';
import { discoverRoutes } from './discover/routes';
import { facilityRoutes } from './facilities/routes';
import { tableExportRoutes } from './exports/routes';
import { importRoutes } from './imports/routes';
import { inquiryRoutes } from './inquiries/routes';
import { JOB_HANDLERS } from './jobHandlers';
import { jobRoutes } from './jobs/routes';
import { loyaltyRoutes } from './loyalty/routes';
import { memberRoutes } from './members/routes';
import { noticeRoutes } from './notices/routes';
import { passRoutes } from './passes/routes';
import { refundRoutes } from './refunds/routes';
import { repeatRoutes } from './repeats/routes';
import { reviewRoutes } from './reviews/routes';
import { saleRoutes } from './sales/routes';
import { cancelledRosterRoute } from './schedule/cancelledRoster';
import { closureRoutes } from './schedule/closures/routes';
import { queueRoute } from './schedule/queue';
import { rosterRoutes } from './schedule/rosterRoutes';
import { scheduleRoutes } from './schedule/routes';
import { exportRoutes } from './settlement/exports/routes';
import { settlementRoutes } from './settlement/routes';
import { slotRoutes } from './slots/routes';
import { payRuleRoutes } from './staff/payRules/routes';
import { staffRoutes } from './staff/routes';
import { systemRoutes } from './system/routes';
import { waitlistRoutes } from './waitlist/routes';
import { walletRoutes } from './wallet/routes';

export const ROUTES: Route[] = [
  ...accountRoutes,
  ...activityRoutes,
  ...administrationRoutes,
  ...alertRoutes,
  ...authRoutes,
  ...bookingRoutes,
  ...waitlistRoutes,
  ...checkoutRoutes,
  ...slotRoutes,
  ...walletRoutes,
  ...checkInRoutes,
  ...discoverRoutes,
  ...facilityRoutes,
  ...catalogRoutes,
  ...scheduleRoutes,
  ...rosterRoutes,
  ...closureRoutes,
  cancelledRosterRoute,
  queueRoute,
  ...payRuleRoutes,
  ...staffRoutes,
  ...settlementRoutes,
  ...exportRoutes,
  ...inquiryRoutes,
  ...noticeRoutes,
  ...reviewRoutes,
  ...dashboardRoutes,
  ...memberRoutes,
  ...importRoutes,
  ...tableExportRoutes,
  ...loyaltyRoutes,
  ...saleRoutes,
  ...passRoutes,
  ...refundRoutes,
  ...repeatRoutes,
  ...jobRoutes(JOB_HANDLERS),
  ...systemRoutes,
];
