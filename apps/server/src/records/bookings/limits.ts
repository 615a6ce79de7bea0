import { opensLater } from '@facility/domain/bookingLimits';
import type { BookingLimits } from '@facility/domain/bookingLimits';
import type { Instant } from '@facility/domain/calendar';
import { conflict } from '@facility/domain/refusal';
import { dayAt, spanOfDays } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import { countClassesWith } from './limitRepository';

/** For whatever a member books themself, under their lock. `memberId` is absent for someone new to the facility. */
export async function assertWithinLimits(
  db: Db,
  limits: BookingLimits & { timeZone: string },
  session: { id: string; classTypeId: string; startsAt: Instant },
  { memberId, now }: { memberId: string | undefined; now: Instant },
): Promise<void> {
  const { bookAheadDays, classesPerDay, timeZone } = limits;
  if (bookAheadDays === null && classesPerDay === null) return;
  const day = dayAt(session.startsAt, timeZone);
  const opensOn = opensLater(limits, day, dayAt(now, timeZone));
  if (opensOn) throw conflict({ code: 'tooFarAhead', opensOn });
  if (classesPerDay === null || memberId === undefined) return;
  if ((await countClassesWith(db, memberId, session, spanOfDays(day, day, timeZone), now)) > classesPerDay) {
    throw conflict({ code: 'dayIsFull', limit: classesPerDay });
  }
}
