import type { AreaRoutes } from '../../navigation/types';
import { MembershipDetailScreen } from './MembershipDetailScreen';
import { MembershipsScreen } from './MembershipsScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Memberships: undefined;
    MembershipDetail: { membershipId: string };
  }
}

export const membershipsRoutes = {
  Memberships: { path: 'memberships', component: MembershipsScreen, audience: 'anyone' },
  MembershipDetail: {
    path: 'memberships/:membershipId',
    component: MembershipDetailScreen,
    audience: 'anyone',
  },
} satisfies AreaRoutes;
