import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    Permissions: undefined;
    Reminders: undefined;
  }
}

export const permissionsRoutes = {
  Permissions: { path: 'settings/permissions', component: Placeholder, audience: 'anyone' },
  Reminders: { path: 'reminders', component: Placeholder, audience: 'anyone' },
} satisfies AreaRoutes;
