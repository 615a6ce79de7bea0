import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    Staff: undefined;
    InstructorForm: { instructorId?: string } | undefined;
    InstructorPay: { instructorId: string };
  }
}

export const staffRoutes = {
  Staff: { path: 'staff', component: Placeholder, audience: 'operator' },
  InstructorForm: { path: 'staff/instructor', component: Placeholder, audience: 'operator' },
  InstructorPay: { path: 'staff/:instructorId/pay', component: Placeholder, audience: 'operator' },
} satisfies AreaRoutes;
