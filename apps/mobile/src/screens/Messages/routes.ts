import type { AreaRoutes } from '../../navigation/types';
import { InquiriesScreen, MyInquiriesScreen } from './inquiryLists';
import { MessageSettingsScreen } from './MessageSettingsScreen';
import { MyNoticesScreen } from './MyNoticesScreen';
import { NoticesScreen } from './NoticesScreen';
import { SentMessagesScreen } from './SentMessagesScreen';
import { InquireScreen, InquiryThreadScreen } from './threadScreens';

declare module '../../navigation/types' {
  interface ScreenParams {
    MessageSettings: undefined;
    SentMessages: undefined;
    Notices: undefined;
    MyNotices: undefined;
    Inquiries: undefined;
    InquiryThread: { inquiryId: string };
    MyInquiries: undefined;
    Inquire: { facilityId: string };
  }
}

export const messagesRoutes = {
  MessageSettings: { path: 'settings/messages', component: MessageSettingsScreen, audience: 'anyone' },
  SentMessages: {
    path: 'settings/sent-messages',
    component: SentMessagesScreen,
    audience: 'operator',
    frontDesk: true,
  },
  Notices: { path: 'notices', component: NoticesScreen, audience: 'operator' },
  MyNotices: { path: 'settings/notices', component: MyNoticesScreen, audience: 'anyone' },
  Inquiries: { path: 'inquiries', component: InquiriesScreen, audience: 'operator', frontDesk: true },
  InquiryThread: {
    path: 'inquiries/:inquiryId',
    component: InquiryThreadScreen,
    audience: 'operator',
    frontDesk: true,
  },
  MyInquiries: { path: 'settings/inquiries', component: MyInquiriesScreen, audience: 'anyone' },
  Inquire: { path: 'facilities/:facilityId/inquire', component: InquireScreen, audience: 'anyone' },
} satisfies AreaRoutes;
