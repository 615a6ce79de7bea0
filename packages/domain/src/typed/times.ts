import { clockTimeOf, type ClockTime } from '../calendar';
import { invalid } from '../refusal';
import { tidy } from './tidy';

const TIME = /^(\d{1,2}?)(?:[:.,h ]?(\d\d)(?::00)?|h)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;
const WORDS = new Map([
  ['noon', '12:00'],
  ['midnight', '00:00'],
]);
const END_OF_DAY = 24 * 60;

/**
 * "9", "0930", "9.30", "9:30pm". Without am or pm the clock has 24 hours. As the `end` of a span,
 * midnight is 24:00.
 */
export function parseClockTime(typed: string, edge: 'start' | 'end' = 'start'): ClockTime {
  const text = tidy(typed);
  const [, hourText, minuteText = '0', half] = TIME.exec(WORDS.get(text) ?? text) ?? [];
  if (!hourText) throw invalid('badTime');
  const hour = Number(hourText);
  if (half && (hour < 1 || hour > 12)) throw invalid('badHour');
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  const minutes = hourOfDay * 60 + Number(minuteText);
  if (Number(minuteText) > 59 || minutes > END_OF_DAY || (minutes === END_OF_DAY && edge === 'start')) {
    throw invalid('noSuchTime');
  }
  return clockTimeOf(edge === 'end' && minutes === 0 ? END_OF_DAY : minutes);
}
