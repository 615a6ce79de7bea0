import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    Levels: undefined;
  }
}

export const loyaltyRoutes = {
  Levels: { path: 'levels', component: Placeholder, audience: 'operator' },
} satisfies AreaRoutes;
