import type { AreaRoutes } from '../../navigation/types';
import { DiscoverScreen } from './DiscoverScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Discover: undefined;
  }
}

export const discoverRoutes = {
  Discover: { path: 'discover', component: DiscoverScreen, audience: 'anyone', guest: true },
} satisfies AreaRoutes;
