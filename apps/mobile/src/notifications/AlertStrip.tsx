import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkAlertsRead, type MemberAlert } from '../api/alerts';
import { useNav } from '../navigation';
import { alertWords } from './alertWords';
import { markReminders, useMarks } from './marks';
import { NotificationStrip } from './NotificationStrip';

interface AlertStripProps {
  /** Newest first. */
  unread: readonly MemberAlert[];
  /** Shown when none of them needs a banner. */
  otherwise: ReactNode;
}

/** One banner for all that facilities did. A single alert opens its booking, and several the inbox. */
export function AlertStrip({ unread, otherwise }: AlertStripProps): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const marks = useMarks();
  const markRead = useMarkAlertsRead();
  const [newest, ...earlier] = unread;
  if (!newest || marks[newest.id]) return otherwise;

  const { title, body } = alertWords(newest);
  const dismiss = (): void => markReminders([newest.id], 'dismissed');
  function open({ id, bookingId }: MemberAlert): void {
    dismiss();
    if (earlier.length > 0 || !bookingId) return nav.go('Reminders');
    markRead.mutate(id);
    if (bookingId) nav.go('BookingDetail', { bookingId });
  }
  return (
    <NotificationStrip
      kind="alert"
      title={title}
      body={earlier.length > 0 ? t('permissions.reminders.moreAlerts', { count: earlier.length }) : body}
      onOpen={() => open(newest)}
      onDismiss={dismiss}
    />
  );
}
