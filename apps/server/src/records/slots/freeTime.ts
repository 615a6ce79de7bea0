import { addDays, MINUTE, weekdayOf } from '@facility/domain/calendar';
import type { ClockTime, Day, Instant, Span } from '@facility/domain/calendar';
import { closureOn } from '@facility/domain/closures';
import {
  commonBlocks,
  FREE_SLOT_DAYS_AHEAD,
  freeWindows,
  mergeBlocks,
  slotBlocksOn,
} from '@facility/domain/slots';
import type { FreeWindow } from '@facility/domain/slots';
import type { Sport } from '@facility/domain/vocabulary';
import { dayAt, instantOf } from '@facility/domain/zones';
import { fromJson } from '../../database/tables/columns';
import { memoized } from '@facility/domain/memoized';
import { closedDaysOf } from '../facilities/closedDays';
import type { Facility } from '../facilities/facility';
import { staffOf } from '../sessions/assistants';
import type { ClassType, Occupant, Teacher } from './repository';

/** Whose time a free slot takes: an instructor's, or a space's own. */
export interface Provider {
  id: string;
  instructor: Teacher | null;
}

export const longestMinutesIn = (windows: readonly Span[]): number =>
  windows.reduce((longest, { startsAt, endsAt }) => Math.max(longest, (endsAt - startsAt) / MINUTE), 0);

/**
 * A facility's free time, for one answer. Every instructor may give every private class type, so nothing here is
 * worked out for each such pair: an instructor's day is the same whatever is taught in it.
 */
export class FreeTime {
  constructor(
    private readonly facility: Facility,
    private readonly instructors: readonly Teacher[],
    private readonly now: Instant,
  ) {}

  private readonly sportsOf = memoized((instructor: Teacher) => fromJson(instructor.sports));
  private readonly providerFor = memoized((instructor: Teacher) => ({ id: instructor.id, instructor }));

  private readonly teachersOf = memoized((sport: Sport) =>
    this.instructors
      .filter((one) => this.sportsOf(one).length === 0 || this.sportsOf(one).includes(sport))
      .map(this.providerFor),
  );

  private readonly weekOf = memoized((instructor: Teacher | null) =>
    instructor
      ? commonBlocks(this.facility.openHours, fromJson(instructor.availability))
      : mergeBlocks(this.facility.openHours),
  );

  private readonly hoursOn = memoized((weekday: number) =>
    memoized((instructor: Teacher | null) => slotBlocksOn(this.weekOf(instructor), weekday)),
  );

  /** In the order of the instructors. Private class types of one sport get the very same list. */
  providersOf({ id, kind, sport, archivedAt }: ClassType): readonly Provider[] {
    if (archivedAt !== null || kind === 'group') return [];
    return kind === 'space' ? [{ id, instructor: null }] : this.teachersOf(sport);
  }

  /** What is still free of each provider on a day. `occupants` covers at least `withOverrun` of that day. */
  on(day: Day, occupants: readonly Occupant[]): (provider: Provider) => FreeWindow[] {
    const { timeZone } = this.facility;
    if (day > addDays(dayAt(this.now, timeZone), FREE_SLOT_DAYS_AHEAD)) return () => [];
    if (closureOn(closedDaysOf(this.facility), day)) return () => [];
    const hoursOf = this.hoursOn(weekdayOf(day));
    const instantAt = memoized((time: ClockTime) => instantOf(day, time, timeZone));
    const past = { startsAt: -Infinity, endsAt: this.now + 1 };
    const busyOf = memoized((_providerId: string | null): Span[] => [past]);
    for (const session of occupants) {
      for (const id of [...staffOf(session), session.spaceId]) busyOf(id).push(session);
    }
    return memoized(({ id, instructor }: Provider) =>
      day < (instructor?.hiredOn ?? day) || day > (instructor?.lastDay ?? day)
        ? []
        : freeWindows({ blocks: hoursOf(instructor), instantAt, busy: busyOf(id) }),
    );
  }
}
