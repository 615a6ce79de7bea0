import type { AreaRoutes } from '../../navigation/types';
import { CheckInCodeScreen } from './CheckInCodeScreen';
import { KioskScreen } from './KioskScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    CheckInCode: { bookingId: string };
    Kiosk: undefined;
  }
}

export const checkInRoutes = {
  CheckInCode: { path: 'bookings/:bookingId/check-in', component: CheckInCodeScreen, audience: 'anyone' },
  Kiosk: { path: 'kiosk', component: KioskScreen, audience: 'operator', frontDesk: true },
} satisfies AreaRoutes;
