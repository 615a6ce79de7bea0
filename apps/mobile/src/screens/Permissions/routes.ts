import type { AreaRoutes } from '../../navigation/types';
import { PermissionsScreen } from './PermissionsScreen';
import { RemindersScreen } from './RemindersScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Permissions: undefined;
    Reminders: undefined;
  }
}

export const permissionsRoutes = {
  Permissions: { path: 'settings/permissions', component: PermissionsScreen, audience: 'anyone' },
  Reminders: { path: 'reminders', component: RemindersScreen, audience: 'anyone' },
} satisfies AreaRoutes;
