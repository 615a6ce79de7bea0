import type { MemberAlert } from '../api/alerts';
import { formatLocalMoment, joinFacts } from '../locales';

/** A banner has room for one line, and the inbox for all. */
export function alertWords(alert: MemberAlert, mostLines = Infinity): { title: string; body: string } {
  const { kind, title, lines, facilityName, day, startTime: time } = alert;
  const shown = lines.slice(0, mostLines);
  if (shown.length > 1) return { title, body: [facilityName, ...shown].join('\n') };
  const isOneCancelled = kind === 'sessionCancelled' && lines.length === 1 && day && time;
  const text = isOneCancelled ? formatLocalMoment({ day, time }) : shown[0]?.replace(/\.$/, '');
  return { title, body: joinFacts([text, facilityName]) };
}
