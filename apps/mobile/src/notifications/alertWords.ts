import type { MemberAlert } from '../api/alerts';
import { formatLocalMoment, joinFacts } from '../locales';

export function alertWords(alert: MemberAlert): { title: string; body: string } {
  const { kind, title, lines, summary, facilityName, day, startTime: time } = alert;
  const isOneCancelled = kind === 'sessionCancelled' && lines.length === 1 && day && time;
  return {
    title,
    body: joinFacts([
      isOneCancelled ? formatLocalMoment({ day, time }) : summary.replace(/\.$/, ''),
      facilityName,
    ]),
  };
}
