import { clockTimeOf, type ClockTime } from '../calendar';
import { invalid } from '../refusal';
import { tidy } from './tidy';

const TIME = /^(\d{1,2}?)(?:[:.,h ]?(\d\d)(?::00)?|h)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;
const WORDS = new Map([
  ['noon', '12:00'],
  ['midnight', '00:00'],
  ['정오', '12:00'],
  ['자정', '00:00'],
]);
const END_OF_DAY = 24 * 60;

/** "오후 7시 반" becomes "7:30pm". */
const fromKorean = (text: string): string =>
  text
    .replace(/ ?시 ?반/, ':30')
    .replace(/ ?시 ?(\d{1,2}) ?분?/, (_, minutes: string) => `:${minutes.padStart(2, '0')}`)
    .replace(/ ?시/, '')
    .replace(/^(오전|오후) ?(.*)/, '$2$1')
    .replace('오전', 'am')
    .replace('오후', 'pm');

/**
 * "9", "0930", "9.30", "9:30pm", "오후 9:30". Without am or pm the clock has 24 hours. As the `end` of a span,
 * midnight is 24:00.
 */
export function parseClockTime(typed: string, edge: 'start' | 'end' = 'start'): ClockTime {
  const text = tidy(typed);
  const [, hourText, minuteText = '0', half] = TIME.exec(WORDS.get(text) ?? fromKorean(text)) ?? [];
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
