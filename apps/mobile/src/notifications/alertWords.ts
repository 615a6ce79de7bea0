import { t } from 'i18next';
import type { MemberAlert } from '../api/alerts';
import { formatLocalMoment, joinFacts } from '../locales';

/** The title names the class as the member knew it. */
export function alertWords(alert: MemberAlert): { title: string; body: string } {
  const { kind, before, summary, facilityName, day, startTime } = alert;
  return {
    title: t(`permissions.reminders.alerts.${kind}`, { className: (before ?? alert).className }),
    body: joinFacts([
      kind === 'sessionCancelled' ? formatLocalMoment({ day, time: startTime }) : summary.replace(/\.$/, ''),
      facilityName,
    ]),
  };
}
