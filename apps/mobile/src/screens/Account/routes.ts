import type { AreaRoutes } from '../../navigation/types';
import { useHasUnread } from '../Messages/useUnread';
import { AppearanceScreen } from './AppearanceScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { MyAvailabilityScreen } from './MyAvailabilityScreen';
import { MyFacilitiesScreen } from './MyFacilitiesScreen';
import { MyFacilityScreen } from './MyFacilityScreen';
import { NoFacilityScreen } from './NoFacilityScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Settings: undefined;
    Profile: undefined;
    MyAvailability: undefined;
    MyFacilities: undefined;
    MyFacility: { facilityId: string };
    Appearance: undefined;
    DeleteAccount: undefined;
    NoFacility: undefined;
  }
}

export const accountRoutes = {
  Settings: {
    path: 'settings',
    component: SettingsScreen,
    useAttention: useHasUnread,
    audience: 'anyone',
  },
  Profile: { path: 'settings/profile', component: ProfileScreen, audience: 'anyone' },
  MyAvailability: { path: 'settings/availability', component: MyAvailabilityScreen, audience: 'anyone' },
  MyFacilities: { path: 'settings/facilities', component: MyFacilitiesScreen, audience: 'anyone' },
  MyFacility: { path: 'settings/facilities/:facilityId', component: MyFacilityScreen, audience: 'anyone' },
  Appearance: { path: 'settings/appearance', component: AppearanceScreen, audience: 'anyone' },
  DeleteAccount: { path: 'settings/delete-account', component: DeleteAccountScreen, audience: 'anyone' },
  NoFacility: { path: 'welcome', component: NoFacilityScreen, audience: 'anyone' },
} satisfies AreaRoutes;
