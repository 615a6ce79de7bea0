import { clockTimeOf, MINUTE, minutesOf, overlaps } from './calendar';
import type { ClockTime, Instant, Span, WeeklyBlock } from './calendar';

const STEP_MINUTES = 30;
const STEP = STEP_MINUTES * MINUTE;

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
  busy: readonly Span[];
}

/** The stretches of the blocks that meet nothing busy, each from its first hour or half hour. */
export function freeWindows({ blocks, instantAt, busy }: FreeTimeQuestion): Span[] {
  const inOrder = [...busy].sort((a, b) => a.startsAt - b.startsAt);
  const windows: Span[] = [];
  for (const block of blocks) {
    let startsAt = instantAt(clockTimeOf(Math.ceil(minutesOf(block.start) / STEP_MINUTES) * STEP_MINUTES));
    const endsAt = instantAt(block.end);
    for (const taken of inOrder) {
      if (!overlaps(taken, { startsAt, endsAt })) continue;
      if (taken.startsAt > startsAt) windows.push({ startsAt, endsAt: taken.startsAt });
      startsAt += Math.ceil((taken.endsAt - startsAt) / STEP) * STEP;
    }
    if (startsAt < endsAt) windows.push({ startsAt, endsAt });
  }
  return windows;
}

/** Every span of `minutes` that fits in one of the windows, half an hour apart. */
export function spansIn(windows: readonly Span[], minutes: number): Span[] {
  const spans: Span[] = [];
  for (const window of windows) {
    for (let startsAt = window.startsAt; startsAt + minutes * MINUTE <= window.endsAt; startsAt += STEP) {
      spans.push({ startsAt, endsAt: startsAt + minutes * MINUTE });
    }
  }
  return spans;
}
