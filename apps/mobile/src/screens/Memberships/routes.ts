import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    Memberships: undefined;
    MembershipDetail: { membershipId: string };
  }
}

export const membershipsRoutes = {
  Memberships: { path: 'memberships', component: Placeholder, audience: 'anyone' },
  MembershipDetail: { path: 'memberships/:membershipId', component: Placeholder, audience: 'anyone' },
} satisfies AreaRoutes;
