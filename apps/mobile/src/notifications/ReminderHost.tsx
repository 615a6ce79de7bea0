import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useDueReminders } from './inAppPush';
import { useMarks } from './marks';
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

/** Mounted once for whoever is signed in: schedules their reminders, and shows the most pressing one. */
export function ReminderHost(): ReactNode {
  useReminderSync();
  useNotificationTaps();
  const marks = useMarks();
  const reminder = useDueReminders().find(({ id }) => !marks[id]);
  return reminder && <ReminderBanner reminder={reminder} />;
}
