import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    Discover: undefined;
  }
}

export const discoverRoutes = {
  Discover: { path: 'discover', component: Placeholder, audience: 'anyone' },
} satisfies AreaRoutes;
