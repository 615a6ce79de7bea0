import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Strip } from '../components';

const KINDS = {
  reminder: { icon: 'bell', tone: 'accent', name: 'banner', dismiss: 'dismiss' },
  alert: { icon: 'calendar', tone: 'warning', name: 'alertBanner', dismiss: 'dismissAlert' },
  message: { icon: 'mail', tone: 'accent', name: 'messageBanner', dismiss: 'dismissAlert' },
} as const;

interface NotificationStripProps {
  kind: keyof typeof KINDS;
  title: string;
  body: string;
  onOpen: () => void;
  onDismiss: () => void;
}

export function NotificationStrip({
  kind,
  title,
  body,
  onOpen,
  onDismiss,
}: NotificationStripProps): ReactNode {
  const { t } = useTranslation();
  const { name, dismiss, ...look } = KINDS[kind];
  return (
    <Strip
      {...look}
      label={t(`permissions.reminders.${name}`)}
      title={title}
      message={body}
      onPress={onOpen}
      dismiss={{ label: t(`permissions.reminders.${dismiss}`), onPress: onDismiss }}
    />
  );
}
