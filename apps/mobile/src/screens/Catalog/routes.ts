import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    Catalog: undefined;
    ClassTypeForm: { classTypeId?: string } | undefined;
    PassTypeForm: { passTypeId?: string } | undefined;
  }
}

export const catalogRoutes = {
  Catalog: { path: 'catalog', component: Placeholder, audience: 'operator' },
  ClassTypeForm: { path: 'catalog/class', component: Placeholder, audience: 'operator' },
  PassTypeForm: { path: 'catalog/pass', component: Placeholder, audience: 'operator' },
} satisfies AreaRoutes;
