import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAlerts, useMarkAlertsRead } from '../../api/alerts';
import type { ListQuery } from '../../components';
import { alertWords } from '../../notifications/alertWords';
import { useDueReminders } from '../../notifications/inAppPush';
import { markReminders, useMarks } from '../../notifications/marks';
import { useAlertTarget } from '../../notifications/useAlertTarget';
import { useOpenReminder } from '../../notifications/useOpenReminder';
import type { IconName, Tone } from '../../theme';

interface InboxItem {
  id: string;
  title: string;
  body: string;
  icon: IconName;
  tone: Tone;
  isNew: boolean;
  open?: () => void;
}

/** Due reminders, then the facilities' alerts. Seeing them reads them; they stay marked as new for this visit. */
export function useInbox(): ListQuery<InboxItem> {
  const targetOf = useAlertTarget();
  const openReminder = useOpenReminder();
  const reminders = useDueReminders();
  const marks = useMarks();
  const query = useAlerts();
  const alerts = query.data ?? [];

  const unreadReminders = reminders.filter(({ id }) => marks[id] !== 'read').map(({ id }) => id);
  const unreadAlerts = alerts.filter(({ unread }) => unread).map(({ id }) => id);
  const [newIds, setNewIds] = useState<string[]>([]);
  const arrived = [...unreadReminders, ...unreadAlerts].filter((id) => !newIds.includes(id));
  if (arrived.length > 0) setNewIds([...newIds, ...arrived]);

  const isInSight = useIsFocused();
  useEffect(() => {
    if (isInSight && unreadReminders.length > 0) markReminders(unreadReminders, 'read');
  });
  const { mutate: markAlertsRead } = useMarkAlertsRead();
  const [newestUnread] = unreadAlerts;
  useEffect(() => {
    if (isInSight && newestUnread) markAlertsRead(newestUnread);
  }, [isInSight, newestUnread, markAlertsRead]);

  const items = [
    ...reminders.map(({ id, title, body, target }): Omit<InboxItem, 'isNew'> => ({
      id,
      title,
      body,
      icon: 'bookingId' in target ? 'clock' : 'membership',
      tone: 'accent',
      open: () => openReminder(id, target),
    })),
    ...alerts.map((alert): Omit<InboxItem, 'isNew'> => ({
      id: alert.id,
      ...alertWords(alert),
      ...(alert.className ? { icon: 'calendar', tone: 'warning' } : { icon: 'mail', tone: 'accent' }),
      open: targetOf(alert),
    })),
  ].map((item) => ({ ...item, isNew: newIds.includes(item.id) }));

  // Reminders need no network, so they do not wait for the alerts.
  return { ...query, data: query.data || items.length > 0 ? items : undefined };
}
