import { NavigationContext } from '@react-navigation/native';
import { t } from 'i18next';
import { useContext, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { confirm } from '../components';
import type { Submittable } from './useForm';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: t('forms.discard.title'),
    message: t('forms.discard.message'),
    confirmLabel: t('forms.discard.confirm'),
    cancelLabel: t('forms.discard.cancel'),
    danger: true,
  });

/** Asks before going back, or closing the browser tab, would lose what was typed. */
export function useLeaveGuard(form: Pick<Submittable, 'hasUnsavedChanges'>): void {
  const navigation = useContext(NavigationContext);
  const wouldLose = useEffectEvent(() => form.hasUnsavedChanges());

  useEffect(
    () =>
      navigation?.addListener('beforeRemove', (event) => {
        if (!wouldLose()) return;
        event.preventDefault();
        void confirmDiscard().then((discard) => discard && navigation.dispatch(event.data.action));
      }),
    [navigation],
  );

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const warn = (event: Event): void => void (wouldLose() && event.preventDefault());
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, []);
}
