// A rule's timeline as its screen tells it, with the days on which it pays nothing.
import type { Day } from '../calendar';
import { includesDay } from './spans';
import type { Days } from './spans';
import { periodsOf, stretchesOf, turnsOf } from './timeline';
import type { Employment, Rate, Timeline } from './timeline';

type State = { state: 'pays' | 'onHold'; rate: Rate } | { state: 'away' | 'ended'; rate?: undefined };
export type Chapter = Days & State;

/** From the rule's first day on, with no day left out. Rates have their agreed days, those with back pay too. */
export function chaptersOf(timeline: Timeline, employment: Employment): Chapter[] {
  const { lastDay } = employment;
  const paying = periodsOf(timeline, employment, 'agreed');
  const planned = periodsOf(timeline, { lastDay: null, absences: [] }, 'agreed');

  function stateOn(day: Day): State {
    const [paid, meant] = [paying, planned].map((periods) =>
      periods.find((period) => includesDay(period, day)),
    );
    if (paid) return { state: 'pays', rate: paid.rate };
    if (!meant) return { state: 'ended' };
    return lastDay && meant.startsOn > lastDay ? { state: 'onHold', rate: meant.rate } : { state: 'away' };
  }

  return stretchesOf(
    [...paying, ...planned].flatMap(turnsOf),
    stateOn,
    (a, b) => a.state === b.state && a.rate === b.rate,
  ).map(({ value, ...days }) => ({ ...days, ...value }));
}

export const STANDINGS = ['current', 'upcoming', 'onHold', 'ended'] as const;

export interface Standing {
  standing: (typeof STANDINGS)[number];
  /** Today's rate, or else the next, or else the last. */
  shown: Days & { rate: Rate };
  /** The next rate after that one. */
  next?: Days & { rate: Rate };
}

export function standingOf(timeline: Timeline, employment: Employment, today: Day): Standing | undefined {
  const paying = periodsOf(timeline, employment, 'agreed');
  const [shown, next] = paying.filter(({ endsOn = today }) => endsOn >= today);
  if (shown) return { standing: shown.startsOn <= today ? 'current' : 'upcoming', shown, next };
  const [planned] = periodsOf(timeline, { lastDay: null, absences: [] }, 'agreed');
  const last = paying.at(-1);
  return last ? { standing: 'ended', shown: last } : planned && { standing: 'onHold', shown: planned };
}
