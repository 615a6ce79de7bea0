import { MINUTE } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { z } from 'zod';

export const timeZoneView = z.object({
  id: z.string(),
  /** "Korean Standard Time". */
  name: z.string(),
  /** "GMT+9", as it is today. */
  offset: z.string(),
});
type TimeZoneView = z.infer<typeof timeZoneView>;

/** `Intl` lists these under spellings that nobody searches for any more. */
const PRESENT_SPELLINGS: Record<string, string> = {
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

const TO_THE_MINUTE = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hourCycle: 'h23',
} as const;

function offsetText(minutes: number): string {
  const [hours, rest] = [Math.floor(Math.abs(minutes) / 60), Math.abs(minutes) % 60];
  return `GMT${minutes < 0 ? '-' : '+'}${hours}${rest > 0 ? `:${rest}` : ''}`;
}

/** One formatter gives both name and offset, since each takes 30 KB that the process is slow to get back. */
function describeZone(id: string, now: Instant): TimeZoneView {
  const parts = new Intl.DateTimeFormat('en', {
    ...TO_THE_MINUTE,
    timeZone: id,
    timeZoneName: 'longGeneric',
  }).formatToParts(now);
  const text = (type: Intl.DateTimeFormatPartTypes): string =>
    parts.find((part) => part.type === type)?.value ?? '';
  const wallClock = Date.UTC(+text('year'), +text('month') - 1, +text('day'), +text('hour'), +text('minute'));
  return {
    id,
    name: text('timeZoneName'),
    offset: offsetText(wallClock / MINUTE - Math.floor(now / MINUTE)),
  };
}

// Naming 400 zones takes a tenth of a second, so it is done once a day.
let named: { on: string; zones: TimeZoneView[] } | undefined;

export function listTimeZones(now: Instant): TimeZoneView[] {
  const today = new Date(now).toDateString();
  if (named?.on !== today) {
    const ids = Intl.supportedValuesOf('timeZone').map((id) => PRESENT_SPELLINGS[id] ?? id);
    const zones = [...new Set([...ids, 'UTC'])].sort().map((id) => describeZone(id, now));
    named = { on: today, zones };
  }
  return named.zones;
}
