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

const zoneName = (timeZone: string, timeZoneName: 'longGeneric' | 'shortOffset', now: Instant): string =>
  new Intl.DateTimeFormat('en', { timeZone, timeZoneName })
    .formatToParts(now)
    .find((part) => part.type === 'timeZoneName')?.value ?? '';

// Naming 400 zones takes a tenth of a second, so it is done once a day.
let named: { on: string; zones: TimeZoneView[] } | undefined;

export function listTimeZones(now: Instant): TimeZoneView[] {
  const today = new Date(now).toDateString();
  if (named?.on !== today) {
    const ids = Intl.supportedValuesOf('timeZone').map((id) => PRESENT_SPELLINGS[id] ?? id);
    const zones = [...new Set([...ids, 'UTC'])].sort().map((id) => ({
      id,
      name: zoneName(id, 'longGeneric', now),
      offset: zoneName(id, 'shortOffset', now),
    }));
    named = { on: today, zones };
  }
  return named.zones;
}
