import type { AreaRoutes } from '../../navigation/types';
import { InstructorFormScreen } from './InstructorFormScreen';
import { InstructorPayScreen } from './InstructorPayScreen';
import { LaterSessionsScreen } from './LaterSessionsScreen';
import { PayRuleScreen } from './PayRuleScreen';
import { PayTemplateScreen } from './PayTemplateScreen';
import { StaffScreen } from './StaffScreen';
import { PayTimelineScreen } from './timeline/PayTimelineScreen';

// `month` is the month being viewed in Settlement: new rules start on its 1st, and are previewed against it.
declare module '../../navigation/types' {
  interface ScreenParams {
    Staff: { month?: string } | undefined;
    InstructorForm: { instructorId?: string; month?: string; name?: string } | undefined;
    InstructorPay: { instructorId: string; month?: string };
    PayTimeline: { instructorId: string; ruleId: string; month?: string };
    /** `change` names a rule or a rate, and `correct` a rate. With neither, a rule is added. */
    PayRule: { instructorId: string; month?: string; change?: string; correct?: string };
    PayTemplate: { instructorId: string; month?: string };
    LaterSessions: { instructorId: string };
  }
}

export const staffRoutes = {
  Staff: { path: 'staff', component: StaffScreen, audience: 'operator', parents: ['Settings'] },
  InstructorForm: {
    path: 'staff/instructor',
    component: InstructorFormScreen,
    audience: 'staff',
    parents: ['Staff', 'Timetable'],
  },
  InstructorPay: {
    path: 'staff/:instructorId/pay',
    component: InstructorPayScreen,
    audience: 'staff',
    parents: ['Staff', 'Timetable'],
  },
  PayTimeline: {
    path: 'staff/:instructorId/pay/rules/:ruleId',
    component: PayTimelineScreen,
    audience: 'staff',
  },
  PayRule: { path: 'staff/:instructorId/pay/rule', component: PayRuleScreen, audience: 'operator' },
  PayTemplate: {
    path: 'staff/:instructorId/pay/template',
    component: PayTemplateScreen,
    audience: 'operator',
  },
  LaterSessions: {
    path: 'staff/:instructorId/reassign',
    component: LaterSessionsScreen,
    audience: 'operator',
    parents: ['InstructorPay'],
  },
} satisfies AreaRoutes;
