import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../api/alerts';
import { IconButton } from '../components';
import { useNav } from '../navigation';
import { useDueReminders } from './inAppPush';
import { useMarks } from './marks';

/** For a page's header. */
export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const marks = useMarks();
  const hasUnreadReminder = useDueReminders().some(({ id }) => marks[id] !== 'read');
  const hasUnreadAlert = useAlerts().data?.some((alert) => alert.unread) ?? false;
  const hasUnread = hasUnreadReminder || hasUnreadAlert;
  return (
    <IconButton
      icon="bell"
      dot={hasUnread}
      label={t(hasUnread ? 'permissions.reminders.unreadInbox' : 'permissions.reminders.inbox')}
      onPress={() => nav.go('Reminders')}
    />
  );
}
