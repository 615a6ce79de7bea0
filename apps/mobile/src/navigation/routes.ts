import { accountRoutes } from '../screens/Account/routes';
import { administrationRoutes } from '../screens/Administration/routes';
import { bookingRoutes } from '../screens/Booking/routes';
import { catalogRoutes } from '../screens/Catalog/routes';
import { checkInRoutes } from '../screens/CheckIn/routes';
import { closureRoutes } from '../screens/Closures/routes';
import { dashboardRoutes } from '../screens/Dashboard/routes';
import { discoverRoutes } from '../screens/Discover/routes';
import { facilityRoutes } from '../screens/Facility/routes';
import { loyaltyRoutes } from '../screens/Loyalty/routes';
import { membersRoutes } from '../screens/Members/routes';
import { membershipsRoutes } from '../screens/Memberships/routes';
import { messagesRoutes } from '../screens/Messages/routes';
import { movingRoutes } from '../screens/Moving/routes';
import { permissionsRoutes } from '../screens/Permissions/routes';
import { scheduleRoutes } from '../screens/Schedule/routes';
import { settlementRoutes } from '../screens/Settlement/routes';
import { staffRoutes } from '../screens/Staff/routes';
import { timetableRoutes } from '../screens/Timetable/routes';
import { venueRoutes } from '../screens/Venue/routes';
import type { AreaRoutes } from './types';

export const ROUTES: Required<AreaRoutes> = {
  ...accountRoutes,
  ...administrationRoutes,
  ...bookingRoutes,
  ...catalogRoutes,
  ...checkInRoutes,
  ...closureRoutes,
  ...dashboardRoutes,
  ...discoverRoutes,
  ...facilityRoutes,
  ...loyaltyRoutes,
  ...membersRoutes,
  ...membershipsRoutes,
  ...messagesRoutes,
  ...movingRoutes,
  ...permissionsRoutes,
  ...scheduleRoutes,
  ...settlementRoutes,
  ...staffRoutes,
  ...timetableRoutes,
  ...venueRoutes,
};
