import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    CheckInCode: { bookingId: string };
    Kiosk: undefined;
  }
}

export const checkInRoutes = {
  CheckInCode: { path: 'bookings/:bookingId/check-in', component: Placeholder, audience: 'anyone' },
  Kiosk: { path: 'kiosk', component: Placeholder, audience: 'operator' },
} satisfies AreaRoutes;
