import type { AreaRoutes } from '../../navigation/types';
import { FacilitySetupScreen } from './FacilitySetupScreen';
import { NewFacilityScreen } from './NewFacilityScreen';
import { FacilityPoliciesScreen, FacilityProfileScreen, OpeningHoursScreen } from './settingsScreens';

declare module '../../navigation/types' {
  interface ScreenParams {
    FacilitySetup: undefined;
    NewFacility: undefined;
    FacilityProfile: undefined;
    OpeningHours: undefined;
    FacilityPolicies: undefined;
  }
}

export const facilityRoutes = {
  FacilitySetup: {
    path: 'facility-setup',
    component: FacilitySetupScreen,
    audience: 'anyone',
    parents: ['Settings'],
  },
  NewFacility: {
    path: 'facility-setup/new',
    component: NewFacilityScreen,
    audience: 'operator',
    frontDesk: true,
  },
  FacilityProfile: { path: 'facility-setup/details', component: FacilityProfileScreen, audience: 'operator' },
  OpeningHours: { path: 'facility-setup/hours', component: OpeningHoursScreen, audience: 'operator' },
  FacilityPolicies: {
    path: 'facility-setup/policies',
    component: FacilityPoliciesScreen,
    audience: 'operator',
  },
} satisfies AreaRoutes;
