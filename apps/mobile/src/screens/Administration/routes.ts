import type { AreaRoutes } from '../../navigation/types';
import { AdministrationScreen } from './AdministrationScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Administration: undefined;
  }
}

export const administrationRoutes = {
  Administration: {
    path: 'administration',
    component: AdministrationScreen,
    audience: 'administrator',
    parents: ['Settings'],
  },
} satisfies AreaRoutes;
