import { clockTimeOf, MINUTE, minutesOf, overlaps } from './calendar';
import type { ClockTime, Instant, Span, WeeklyBlock } from './calendar';

const STEP_MINUTES = 30;

/** How many days after today free space and private lessons can be booked. */
export const FREE_SLOT_DAYS_AHEAD = 90;

/** In order, with blocks that touch or overlap joined into one. */
export function mergeBlocks(blocks: readonly WeeklyBlock[]): WeeklyBlock[] {
  const merged: WeeklyBlock[] = [];
  for (const block of [...blocks].sort(
    (a, b) => a.weekday - b.weekday || minutesOf(a.start) - minutesOf(b.start),
  )) {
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

export interface FreeTimeQuestion {
  /** One day's blocks, merged. */
  blocks: readonly WeeklyBlock[];
  /** The instant of a wall-clock time on that day. */
  instantAt: (time: ClockTime) => Instant;
  minutes: number;
  busy: readonly Span[];
}

/** Every span of `minutes` that starts on the hour or half hour, fits in a block and meets nothing busy. */
export function freeSpans({ blocks, instantAt, minutes, busy }: FreeTimeQuestion): Span[] {
  const spans: Span[] = [];
  for (const block of blocks) {
    const first = instantAt(clockTimeOf(Math.ceil(minutesOf(block.start) / STEP_MINUTES) * STEP_MINUTES));
    const last = instantAt(block.end) - minutes * MINUTE;
    for (let startsAt = first; startsAt <= last; startsAt += STEP_MINUTES * MINUTE) {
      const span = { startsAt, endsAt: startsAt + minutes * MINUTE };
      if (!busy.some((taken) => overlaps(taken, span))) spans.push(span);
    }
  }
  return spans;
}
