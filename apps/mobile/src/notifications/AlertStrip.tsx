import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkAlertsRead, type MemberAlert } from '../api/alerts';
import { useNav } from '../navigation';
import { alertWords } from './alertWords';
import { markReminders, useMarks } from './marks';
import { NotificationStrip } from './NotificationStrip';
import { useAlertTarget } from './useAlertTarget';

interface AlertStripProps {
  /** Newest first. */
  unread: readonly MemberAlert[];
  /** Shown when none of them needs a banner. */
  otherwise: ReactNode;
}

/** One banner for all that facilities did. A single message opens what it is about, and several the inbox. */
export function AlertStrip({ unread, otherwise }: AlertStripProps): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const marks = useMarks();
  const markRead = useMarkAlertsRead();
  const targetOf = useAlertTarget();
  const [newest, ...earlier] = unread;
  if (!newest || marks[newest.id]) return otherwise;

  const { title, body } = alertWords(newest, 1);
  const dismiss = (): void => markReminders([newest.id], 'dismissed');
  const openSubject = earlier.length > 0 ? undefined : targetOf(newest);
  function open(id: string): void {
    dismiss();
    if (!openSubject) return nav.go('Reminders');
    markRead.mutate(id);
    openSubject();
  }
  return (
    <NotificationStrip
      kind={newest.bookingId ? 'alert' : 'message'}
      title={title}
      body={earlier.length > 0 ? t('permissions.reminders.moreAlerts', { count: earlier.length }) : body}
      onOpen={() => open(newest.id)}
      onDismiss={dismiss}
    />
  );
}
