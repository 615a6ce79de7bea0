import type { WeeklyBlock } from '@facility/domain/calendar';
import type { ReactNode } from 'react';
import { formatTimeRange, formatWeekday, WEEKDAYS } from '../locales';
import { Fact, Panel } from './Panel';

/** A week of hours to read. Days in a row that have the same hours share a line. */
export function WeeklyHours({ blocks, none }: { blocks: readonly WeeklyBlock[]; none: string }): ReactNode {
  const runs: { first: number; last: number; hours: string }[] = [];
  for (const weekday of WEEKDAYS) {
    const ranges = blocks
      .filter((block) => block.weekday === weekday)
      .sort((a, b) => a.start.localeCompare(b.start))
      .map(({ start, end }) => formatTimeRange(start, end));
    const hours = ranges.join(', ') || none;
    const run = runs.at(-1);
    if (run?.hours === hours) run.last = weekday;
    else runs.push({ first: weekday, last: weekday, hours });
  }
  return (
    <Panel>
      {runs.map(({ first, last, hours }) => (
        <Fact
          key={first}
          label={first === last ? formatWeekday(first) : `${formatWeekday(first)} – ${formatWeekday(last)}`}
          value={hours}
        />
      ))}
    </Panel>
  );
}
