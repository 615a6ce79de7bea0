// Where sessions stand in the week's grid. Times are minutes from midnight.
import { minutesOf, type ClockTime } from '@facility/domain/calendar';
import { sum } from '@facility/domain/money';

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

export interface Axis {
  hours: { start: number; height: number }[];
  /** How far down a time lies. */
  topOf: (minutes: number) => number;
  /** The fewest minutes that a tile is drawn for. */
  shortest: number;
}

const DAY_END = 24 * 60;
/** A target of 44 points, and the gap below it. */
const LEAST_TILE_HEIGHT = 45;
/** Room for its label. */
const LEAST_IDLE_HOUR_HEIGHT = 18;
/** A target of 44 points, and the gaps beside it. */
const LEAST_LANE_WIDTH = 47;
const MOST_LANES = 4;

/** One that runs past midnight is drawn up to it. */
function stretchOf({ startTime, endTime }: Timed, shortest: number): Stretch {
  const from = Math.min(minutesOf(startTime), DAY_END - shortest);
  const to = endTime > startTime ? minutesOf(endTime) : DAY_END;
  return { from, to: Math.max(to, from + shortest) };
}

/**
 * Whole hours: the daytime and the evening, and more where a session needs it. An hour with a session holds a tile,
 * so where `room` is short the idle hours shrink.
 */
export function axisFor(sessions: readonly Timed[], room: number): Axis {
  const stretches = sessions.map((session) => stretchOf(session, 60));
  const first = Math.floor(Math.min(7 * 60, ...stretches.map(({ from }) => from)) / 60);
  const end = Math.ceil(Math.max(21 * 60, ...stretches.map(({ to }) => to)) / 60);
  const starts = Array.from({ length: end - first }, (_, index) => 60 * (first + index));
  const busy = starts.filter((start) => stretches.some(({ from, to }) => from < start + 60 && start < to));
  const busyHeight = Math.max(LEAST_TILE_HEIGHT, Math.floor(room / starts.length));
  const idleShare = Math.floor((room - busy.length * busyHeight) / (starts.length - busy.length));
  const idleHeight = Math.max(LEAST_IDLE_HOUR_HEIGHT, idleShare);
  const hours = starts.map((start) => ({ start, height: busy.includes(start) ? busyHeight : idleHeight }));
  return {
    hours,
    topOf: (minutes) =>
      sum(hours.map(({ start, height }) => (height * Math.min(60, Math.max(0, minutes - start))) / 60)),
    shortest: Math.ceil((60 * LEAST_TILE_HEIGHT) / busyHeight),
  };
}

/** Puts a day's sessions, given in order, side by side where they overlap. Those that find no lane are left out. */
export function layOutDay<Session extends Timed>(
  sessions: readonly Session[],
  shortest: number,
): Placed<Session>[] {
  const groups: { laneEnds: number[]; tiles: Omit<Placed<Session>, 'lanes'>[] }[] = [];
  for (const session of sessions) {
    const { from, to } = stretchOf(session, shortest);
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

/** The least width of a day's column: room for its name, and for each tile to be pressed. */
export const widthFor = (tiles: readonly { lanes: number }[]): number =>
  LEAST_LANE_WIDTH * Math.max(2, ...tiles.map(({ lanes }) => lanes));
