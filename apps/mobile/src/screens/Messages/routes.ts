import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    Notices: undefined;
    Inquiries: undefined;
  }
}

export const messagesRoutes = {
  Notices: { path: 'notices', component: Placeholder, audience: 'operator' },
  Inquiries: { path: 'inquiries', component: Placeholder, audience: 'operator' },
} satisfies AreaRoutes;
