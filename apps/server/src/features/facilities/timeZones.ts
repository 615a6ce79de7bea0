import { MINUTE } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { forgetZones, isTimeZone, offsetAt } from '@facility/domain/zones';
import type { Language } from '@facility/domain/locale';
import { z } from 'zod';
import { giveWay } from '../../database/giveWay';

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

function offsetText(minutes: number): string {
  const [hours, rest] = [Math.floor(Math.abs(minutes) / 60), Math.abs(minutes) % 60];
  return `GMT${minutes < 0 ? '-' : '+'}${hours}${rest > 0 ? `:${rest}` : ''}`;
}

/** Naming 400 zones takes a tenth of a second, so other requests are let in between. */
async function describeZones(now: Instant, language: Language): Promise<TimeZoneView[]> {
  const ids = Intl.supportedValuesOf('timeZone').map((id) => PRESENT_SPELLINGS[id] ?? id);
  const zones: TimeZoneView[] = [];
  for (const id of [...new Set([...ids, 'UTC'])].filter(isTimeZone).sort()) {
    const parts = new Intl.DateTimeFormat(language, {
      timeZone: id,
      timeZoneName: 'longGeneric',
    }).formatToParts(now);
    const name = parts.find((part) => part.type === 'timeZoneName')?.value ?? '';
    zones.push({ id, name, offset: offsetText(offsetAt(now, id) / MINUTE) });
    await giveWay();
  }
  await forgetZones();
  return zones;
}

/** Clocks are changed on the hour or the half hour, so a list holds until the next. */
const HALF_HOUR = 30 * MINUTE;

const lists: Partial<Record<Language, { halfHour: number; zones: Promise<TimeZoneView[]> }>> = {};

export function listTimeZones(now: Instant, language: Language): Promise<TimeZoneView[]> {
  const halfHour = Math.floor(now / HALF_HOUR);
  if (lists[language]?.halfHour !== halfHour)
    lists[language] = { halfHour, zones: describeZones(now, language) };
  return lists[language].zones;
}
