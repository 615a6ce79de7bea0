import type { Route } from '../http/route';
import { accountRoutes } from './account/routes';
import { administrationRoutes } from './administration/routes';
import { alertRoutes } from './alerts/routes';
import { bookingRoutes } from './bookings/routes';
import { checkoutRoutes } from './checkout/routes';
import { slotRoutes } from './slots/routes';
import { walletRoutes } from './wallet/routes';
import { checkInRoutes } from './checkin/routes';
import { discoverRoutes } from './discover/routes';
import { authRoutes } from './auth/routes';
import { exportRoutes } from './exports/routes';
import { facilityRoutes } from './facilities/routes';
import { catalogRoutes } from './catalog/routes';
import { scheduleRoutes } from './schedule/routes';
import { payRuleRoutes } from './payRules/routes';
import { staffRoutes } from './staff/routes';
import { settlementRoutes } from './settlement/routes';
import { inquiryRoutes } from './inquiries/routes';
import { JOB_HANDLERS } from './jobHandlers';
import { jobRoutes } from './jobs/routes';
import { noticeRoutes } from './notices/routes';
import { reviewRoutes } from './reviews/routes';
import { dashboardRoutes } from './dashboard/routes';
import { loyaltyRoutes } from './loyalty/routes';
import { memberRoutes } from './members/routes';
import { passRoutes } from './passes/routes';
import { refundRoutes } from './refunds/routes';
import { repeatRoutes } from './repeats/routes';
import { saleRoutes } from './sales/routes';
import { systemRoutes } from './system/routes';

export const ROUTES: Route[] = [
  ...accountRoutes,
  ...administrationRoutes,
  ...alertRoutes,
  ...authRoutes,
  ...bookingRoutes,
  ...checkoutRoutes,
  ...slotRoutes,
  ...walletRoutes,
  ...checkInRoutes,
  ...discoverRoutes,
  ...facilityRoutes,
  ...catalogRoutes,
  ...scheduleRoutes,
  ...payRuleRoutes,
  ...staffRoutes,
  ...settlementRoutes,
  ...exportRoutes,
  ...inquiryRoutes,
  ...noticeRoutes,
  ...reviewRoutes,
  ...dashboardRoutes,
  ...memberRoutes,
  ...loyaltyRoutes,
  ...saleRoutes,
  ...passRoutes,
  ...refundRoutes,
  ...repeatRoutes,
  ...jobRoutes(JOB_HANDLERS),
  ...systemRoutes,
];
