import type { AreaRoutes } from '../../navigation/types';
import { ClosureFormScreen } from './ClosureFormScreen';
import { ClosuresScreen } from './ClosuresScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Closures: undefined;
    ClosureForm: undefined;
  }
}

export const closureRoutes = {
  Closures: { path: 'schedule/closures', component: ClosuresScreen, audience: 'operator' },
  ClosureForm: { path: 'schedule/closures/new', component: ClosureFormScreen, audience: 'operator' },
} satisfies AreaRoutes;
