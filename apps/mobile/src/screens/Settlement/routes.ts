import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    Settlement: { month?: string } | undefined;
    Statement: { month: string; instructorId: string };
  }
}

export const settlementRoutes = {
  Settlement: { path: 'settlement', component: Placeholder, audience: 'staff' },
  Statement: {
    path: 'settlement/:month/statements/:instructorId',
    component: Placeholder,
    audience: 'staff',
  },
} satisfies AreaRoutes;
