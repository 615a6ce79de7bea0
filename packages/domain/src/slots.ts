import { clockTimeOf, MINUTE, minutesOf, overlaps } from './calendar';
import type { ClockTime, Instant, Span, WeeklyBlock } from './calendar';

const STEP_MINUTES = 30;
const STEP = STEP_MINUTES * MINUTE;

/** How many days after today free space and private lessons can be booked. */
export const FREE_SLOT_DAYS_AHEAD = 90;

const MIDNIGHT = '24:00';
const NOON = '12:00';

export const passesMidnight = ({ start, end }: WeeklyBlock): boolean => end < start;

/** A block may end on the next morning. One that would end later than that was typed the wrong way round. */
export const hasPossibleEnd = (block: WeeklyBlock): boolean =>
  passesMidnight(block) ? block.end < NOON && block.start < MIDNIGHT : block.start < block.end;

/** Its part of each day that it touches. */
const splitAtMidnight = (block: WeeklyBlock): WeeklyBlock[] =>
  passesMidnight(block)
    ? [
        { ...block, end: MIDNIGHT },
        { weekday: (block.weekday + 1) % 7, start: '00:00', end: block.end },
      ].filter(({ start, end }) => start < end)
    : [block];

/** In order and split at midnight, with blocks that touch or overlap joined into one. */
export function mergeBlocks(blocks: readonly WeeklyBlock[]): WeeklyBlock[] {
  const merged: WeeklyBlock[] = [];
  for (const block of blocks
    .flatMap(splitAtMidnight)
    .sort((a, b) => a.weekday - b.weekday || minutesOf(a.start) - minutesOf(b.start))) {
    const last = merged.at(-1);
    if (last?.weekday !== block.weekday || last.end < block.start) merged.push({ ...block });
    else if (last.end < block.end) last.end = block.end;
  }
  return merged;
}

/** The times of the week that lie in both. */
export function commonBlocks(first: readonly WeeklyBlock[], second: readonly WeeklyBlock[]): WeeklyBlock[] {
  const others = mergeBlocks(second);
  return mergeBlocks(first).flatMap((a) =>
    others
      .filter((b) => a.weekday === b.weekday && a.start < b.end && b.start < a.end)
      .map((b) => ({
        weekday: a.weekday,
        start: a.start > b.start ? a.start : b.start,
        end: a.end < b.end ? a.end : b.end,
      })),
  );
}

/** A weekday's share of merged blocks. One that runs on past midnight ends at a time such as 26:00. */
export function blocksOn(week: readonly WeeklyBlock[], weekday: number): WeeklyBlock[] {
  const morning = week.find((block) => block.weekday === (weekday + 1) % 7 && block.start === '00:00');
  return week
    .filter((block) => block.weekday === weekday)
    .map((block) =>
      morning && block.end === MIDNIGHT
        ? { ...block, end: clockTimeOf(minutesOf(MIDNIGHT) + minutesOf(morning.end)) }
        : block,
    );
}

/** Whether a session lies wholly within the hours. */
export const isWithinHours = (
  hours: readonly WeeklyBlock[],
  { weekday, startTime, minutes }: { weekday: number; startTime: ClockTime; minutes: number },
): boolean =>
  blocksOn(mergeBlocks(hours), weekday).some(
    ({ start, end }) => start <= startTime && minutesOf(startTime) + minutes <= minutesOf(end),
  );

/** A weekday's blocks, each from its first slot of the day: hours that opened the evening before keep to their half hours. */
export function slotBlocksOn(week: readonly WeeklyBlock[], weekday: number): WeeklyBlock[] {
  const evening = week.find((block) => block.weekday === (weekday + 6) % 7 && block.end === MIDNIGHT);
  return blocksOn(week, weekday).map((block) =>
    evening && block.start === '00:00'
      ? { ...block, start: clockTimeOf(minutesOf(evening.start) % STEP_MINUTES) }
      : block,
  );
}

export interface FreeTimeQuestion {
  /** From `slotBlocksOn`. */
  blocks: readonly WeeklyBlock[];
  /** The instant of a wall-clock time on that day. */
  instantAt: (time: ClockTime) => Instant;
  busy: readonly Span[];
}

/** It may end on the next day, but a slot that starts then is that day's. */
export type FreeWindow = Span & { dayEndsAt: Instant };

/** The stretches of the blocks that meet nothing busy, each from a whole number of half hours after its opening. */
export function freeWindows({ blocks, instantAt, busy }: FreeTimeQuestion): FreeWindow[] {
  const inOrder = [...busy].sort((a, b) => a.startsAt - b.startsAt);
  const dayEndsAt = instantAt(MIDNIGHT);
  const windows: FreeWindow[] = [];
  for (const block of blocks) {
    let startsAt = instantAt(block.start);
    const endsAt = instantAt(block.end);
    for (const taken of inOrder) {
      if (!overlaps(taken, { startsAt, endsAt })) continue;
      if (taken.startsAt > startsAt) windows.push({ startsAt, endsAt: taken.startsAt, dayEndsAt });
      startsAt += Math.ceil((taken.endsAt - startsAt) / STEP) * STEP;
    }
    if (startsAt < endsAt) windows.push({ startsAt, endsAt, dayEndsAt });
  }
  return windows.filter(({ startsAt }) => startsAt < dayEndsAt);
}

/** Every span of `minutes` that fits in one of the windows, half an hour apart. */
export function spansIn(windows: readonly FreeWindow[], minutes: number): Span[] {
  const spans: Span[] = [];
  for (const window of windows) {
    const lastStart = Math.min(window.endsAt - minutes * MINUTE, window.dayEndsAt - 1);
    for (let startsAt = window.startsAt; startsAt <= lastStart; startsAt += STEP) {
      spans.push({ startsAt, endsAt: startsAt + minutes * MINUTE });
    }
  }
  return spans;
}
