// Where sessions stand in the week's grid. Times are minutes from midnight.
import { minutesOf, type ClockTime } from '@facility/domain/calendar';

interface Timed {
  startTime: ClockTime;
  endTime: ClockTime;
}

export interface Stretch {
  from: number;
  to: number;
}

export interface Placed<Session> extends Stretch {
  session: Session;
  lane: number;
  /** How many it shares the column's width with, itself included. */
  lanes: number;
}

const DAY_END = 24 * 60;
/** A shorter tile could not be read or pressed. */
const SHORTEST = 40;
const MOST_LANES = 4;

/** One that runs past midnight is drawn up to it. */
function stretchOf({ startTime, endTime }: Timed): Stretch {
  const from = Math.min(minutesOf(startTime), DAY_END - SHORTEST);
  const to = endTime > startTime ? minutesOf(endTime) : DAY_END;
  return { from, to: Math.max(to, from + SHORTEST) };
}

/** Whole hours: the daytime and the evening, and more where a session needs it. */
export function axisFor(sessions: readonly Timed[]): Stretch {
  const stretches = [{ from: 7 * 60, to: 21 * 60 }, ...sessions.map(stretchOf)];
  return {
    from: 60 * Math.floor(Math.min(...stretches.map(({ from }) => from)) / 60),
    to: 60 * Math.ceil(Math.max(...stretches.map(({ to }) => to)) / 60),
  };
}

/** Puts a day's sessions, given in order, side by side where they overlap. Those that find no lane are left out. */
export function layOutDay<Session extends Timed>(sessions: readonly Session[]): Placed<Session>[] {
  const groups: { laneEnds: number[]; tiles: Omit<Placed<Session>, 'lanes'>[] }[] = [];
  for (const session of sessions) {
    const { from, to } = stretchOf(session);
    let group = groups.at(-1);
    if (!group || group.laneEnds.every((end) => end <= from)) {
      group = { laneEnds: [], tiles: [] };
      groups.push(group);
    }
    const lane = [...group.laneEnds, 0].findIndex((end) => end <= from);
    if (lane === MOST_LANES) continue;
    group.laneEnds[lane] = to;
    group.tiles.push({ session, from, to, lane });
  }
  return groups.flatMap(({ laneEnds, tiles }) => tiles.map((tile) => ({ ...tile, lanes: laneEnds.length })));
}
