import type { AreaRoutes } from '../../navigation/types';
import { LevelsScreen } from './LevelsScreen';
import { MileageScreen } from './MileageScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Levels: undefined;
    Mileage: { memberId: string };
  }
}

export const loyaltyRoutes = {
  Levels: { path: 'levels', component: LevelsScreen, audience: 'operator', parents: ['Settings'] },
  Mileage: {
    path: 'members/:memberId/mileage',
    component: MileageScreen,
    audience: 'operator',
    frontDesk: true,
  },
} satisfies AreaRoutes;
