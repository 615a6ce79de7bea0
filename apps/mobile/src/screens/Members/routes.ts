import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    Members: { status?: string } | undefined;
    MemberDetail: { memberId: string };
    SaleDetail: { paymentId: string };
  }
}

export const membersRoutes = {
  Members: { path: 'members', component: Placeholder, audience: 'operator' },
  MemberDetail: { path: 'members/:memberId', component: Placeholder, audience: 'operator' },
  SaleDetail: { path: 'sales/:paymentId', component: Placeholder, audience: 'operator' },
} satisfies AreaRoutes;
