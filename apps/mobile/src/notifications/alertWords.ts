import { t } from 'i18next';
import type { MemberAlert } from '../api/alerts';
import { formatLocalMoment, joinFacts } from '../locales';

export function alertWords(alert: MemberAlert): { title: string; body: string } {
  const { kind, className, facilityName, day, startTime } = alert;
  const when = formatLocalMoment({ day, time: startTime });
  return {
    title: t(`permissions.reminders.alerts.${kind}`, { className }),
    body: joinFacts([
      kind === 'sessionMoved' ? t('permissions.reminders.movedTo', { when }) : when,
      facilityName,
    ]),
  };
}
