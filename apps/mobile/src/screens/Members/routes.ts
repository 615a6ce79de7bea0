import type { AreaRoutes } from '../../navigation/types';
import { MemberAvailabilityScreen } from './MemberAvailabilityScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { AddMemberScreen, EditMemberScreen } from './memberForms';
import { MembersScreen } from './MembersScreen';
import { MergeMembersScreen } from './MergeMembersScreen';
import { AssignPassScreen } from './passes/AssignPassScreen';
import { CarryOverScreen } from './passes/CarryOverScreen';
import { ChangePassScreen } from './passes/ChangePassScreen';
import { DeskBookingScreen } from './passes/DeskBookingScreen';
import { PassDetailScreen } from './passes/PassDetailScreen';
import { RefundPassScreen } from './passes/RefundPassScreen';
import { BalancesScreen } from './sales/BalancesScreen';
import { SaleDetailScreen } from './sales/SaleDetailScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Members:
      Partial<Record<'status' | 'levelId' | 'search' | 'sort' | 'order' | 'chosenId', string>> | undefined;
    AddMember: undefined;
    MemberDetail: { memberId: string };
    EditMember: { memberId: string };
    MergeMembers: { memberId: string };
    MemberAvailability: { memberId: string };
    AssignPass: { memberId: string; passTypeId?: string };
    CarryOver: { memberId: string };
    PassDetail: { membershipId: string };
    DeskBooking: { membershipId: string; sessionId?: string; bookingId?: string };
    RefundPass: { membershipId: string };
    ChangePass: { membershipId: string };
    SaleDetail: { paymentId: string };
    Balances: undefined;
  }
}

export const membersRoutes = {
  Members: { path: 'members', component: MembersScreen, audience: 'operator', frontDesk: true },
  AddMember: {
    path: 'new-member',
    component: AddMemberScreen,
    audience: 'operator',
    frontDesk: true,
    parents: ['Members'],
  },
  MemberDetail: {
    path: 'members/:memberId',
    component: MemberDetailScreen,
    audience: 'operator',
    frontDesk: true,
  },
  EditMember: {
    path: 'members/:memberId/edit',
    component: EditMemberScreen,
    audience: 'operator',
    frontDesk: true,
  },
  MergeMembers: { path: 'members/:memberId/merge', component: MergeMembersScreen, audience: 'operator' },
  MemberAvailability: {
    path: 'members/:memberId/availability',
    component: MemberAvailabilityScreen,
    audience: 'operator',
    frontDesk: true,
  },
  AssignPass: {
    path: 'members/:memberId/assign',
    component: AssignPassScreen,
    audience: 'operator',
    frontDesk: true,
  },
  CarryOver: { path: 'members/:memberId/carry-over', component: CarryOverScreen, audience: 'operator' },
  PassDetail: {
    path: 'member-passes/:membershipId',
    component: PassDetailScreen,
    audience: 'operator',
    frontDesk: true,
    parents: ['Members'],
  },
  DeskBooking: {
    path: 'member-passes/:membershipId/book',
    component: DeskBookingScreen,
    audience: 'operator',
    frontDesk: true,
  },
  RefundPass: {
    path: 'member-passes/:membershipId/refund',
    component: RefundPassScreen,
    audience: 'operator',
  },
  ChangePass: {
    path: 'member-passes/:membershipId/change',
    component: ChangePassScreen,
    audience: 'operator',
  },
  SaleDetail: {
    path: 'sales/:paymentId',
    component: SaleDetailScreen,
    audience: 'operator',
    frontDesk: true,
    parents: ['Members'],
  },
  Balances: {
    path: 'balances',
    component: BalancesScreen,
    audience: 'operator',
    frontDesk: true,
    parents: ['Settlement'],
  },
} satisfies AreaRoutes;
