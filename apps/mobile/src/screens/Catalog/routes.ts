import type { AreaRoutes } from '../../navigation/types';
import { CatalogScreen } from './CatalogScreen';
import { ClassTypeFormScreen } from './ClassTypeFormScreen';
import { PassTypeFormScreen } from './PassTypeFormScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Catalog: { show?: string } | undefined;
    ClassTypeForm: { classTypeId?: string; name?: string } | undefined;
    PassTypeForm: { passTypeId?: string; name?: string; kind?: string } | undefined;
  }
}

export const catalogRoutes = {
  Catalog: { path: 'catalog', component: CatalogScreen, audience: 'operator', parents: ['Settings'] },
  ClassTypeForm: { path: 'catalog/class', component: ClassTypeFormScreen, audience: 'operator' },
  PassTypeForm: { path: 'catalog/pass', component: PassTypeFormScreen, audience: 'operator' },
} satisfies AreaRoutes;
