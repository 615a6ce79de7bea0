import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    Settings: undefined;
    Profile: undefined;
    MyAvailability: undefined;
    Appearance: undefined;
    DeleteAccount: undefined;
    NoFacility: undefined;
  }
}

export const accountRoutes = {
  Settings: { path: 'settings', component: Placeholder, audience: 'anyone' },
  Profile: { path: 'settings/profile', component: Placeholder, audience: 'anyone' },
  MyAvailability: { path: 'settings/availability', component: Placeholder, audience: 'anyone' },
  Appearance: { path: 'settings/appearance', component: Placeholder, audience: 'anyone' },
  DeleteAccount: { path: 'settings/delete-account', component: Placeholder, audience: 'anyone' },
  NoFacility: { path: 'welcome', component: Placeholder, audience: 'anyone' },
} satisfies AreaRoutes;
