import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useOpenParams } from '../navigation';
import { useDueReminders } from './inAppPush';
import { useMarks } from './marks';
import type { Reminder } from './reminder';
import { ReminderBanner } from './ReminderBanner';
import { onReminderTapped } from './systemPush';
import { useOpenReminder } from './useOpenReminder';
import { useReminderSync } from './useReminderSync';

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

/**
 * Mounted once for whoever is signed in: schedules their reminders, and shows the most pressing one,
 * except on a screen about its own booking or pass.
 */
export function ReminderHost(): ReactNode {
  useReminderSync();
  useNotificationTaps();
  const marks = useMarks();
  const params = useOpenParams();
  const isInSight = ({ target }: Reminder): boolean =>
    Object.entries(target).every(([name, id]) => params?.[name] === id);
  const reminder = useDueReminders().find((due) => !marks[due.id] && !isInSight(due));
  return reminder && <ReminderBanner reminder={reminder} />;
}
