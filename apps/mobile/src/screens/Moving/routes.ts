import type { AreaRoutes } from '../../navigation/types';
import { ImportScreen } from './ImportScreen';
import { MovingScreen } from './MovingScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Moving: undefined;
    Import: { importId: string };
  }
}

export const movingRoutes = {
  Moving: { path: 'import-export', component: MovingScreen, audience: 'operator', parents: ['Members'] },
  Import: { path: 'import-export/:importId', component: ImportScreen, audience: 'operator' },
} satisfies AreaRoutes;
