import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useOpenParams } from '../navigation';
import { AlertStrip } from './AlertStrip';
import { useDueReminders } from './inAppPush';
import { markReminders, useMarks } from './marks';
import type { Reminder } from './reminder';
import { NotificationStrip } from './NotificationStrip';
import { onReminderTapped } from './systemPush';
import { useOpenReminder } from './useOpenReminder';
import { useReminderSync } from './useReminderSync';
import { useUnreadAlerts } from './useUnreadAlerts';

function useNotificationTaps(): void {
  const root = useContext(NavigationContainerRefContext);
  const open = useEffectEvent(useOpenReminder());
  useEffect(() => {
    let stop: (() => void) | undefined;
    const listen = (): void => void (stop ??= onReminderTapped((id, target) => open(id, target)));
    // The tap that launched the app has to wait for the screens to exist.
    if (root?.isReady()) listen();
    const stopWaiting = root?.addListener('ready', listen);
    return () => {
      stopWaiting?.();
      stop?.();
    };
  }, [root]);
}

/** The most pressing reminder, except on a screen about its own booking or pass. */
function ReminderStrip(): ReactNode {
  const marks = useMarks();
  const params = useOpenParams();
  const open = useOpenReminder();
  const isInSight = ({ target }: Reminder): boolean =>
    Object.entries(target).every(([name, id]) => params?.[name] === id);
  const reminder = useDueReminders().find((due) => !marks[due.id] && !isInSight(due));
  if (!reminder) return null;
  const { id, title, body, target } = reminder;
  return (
    <NotificationStrip
      kind="reminder"
      title={title}
      body={body}
      onOpen={() => open(id, target)}
      onDismiss={() => markReminders([id], 'dismissed')}
    />
  );
}

/** Mounted once for whoever is signed in: schedules their reminders, and shows one banner, an alert's first. */
export function ReminderHost(): ReactNode {
  useReminderSync();
  useNotificationTaps();
  return <AlertStrip unread={useUnreadAlerts()} otherwise={<ReminderStrip />} />;
}
