import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    FacilitySetup: undefined;
  }
}

export const facilityRoutes = {
  FacilitySetup: { path: 'facility-setup', component: Placeholder, audience: 'anyone' },
} satisfies AreaRoutes;
