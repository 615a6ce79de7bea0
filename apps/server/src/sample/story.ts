import { addMonths, daysFrom, firstDayOf, monthOf } from '@facility/domain/calendar';
import { choresOf } from './bookkeeping';
import { openNeighbours } from './neighbours';
import { castRegulars, fill, holdClass, renewPasses } from './regulars';
import { sessionsOn } from './sessions';
import { setUpStudio } from './setUpStudio';
import { goTo } from './stage';
import type { Stage } from './stage';
import { fillThisWeek } from './thisWeek';

const MONTHS_BACK = 4;

/** Runs the studio day by day, through the product's own use cases, up to the present moment. */
export async function playStory(stage: Stage): Promise<void> {
  const now = stage.clock.now();
  const openingDay = firstDayOf(addMonths(monthOf(stage.today), -MONTHS_BACK));
  goTo(stage, openingDay, '00:00');
  const studio = await setUpStudio(stage, openingDay);
  const regulars = castRegulars(stage, studio, openingDay);
  const chores = choresOf(stage, studio, MONTHS_BACK);

  for (const day of daysFrom(openingDay, stage.today)) {
    goTo(stage, day, '06:30');
    stage.clock.set(Math.min(stage.clock.now(), now));
    const morning = stage.clock.now();
    for (const [due, run] of chores) if (due === day) await run();
    // Today the sample member is kept free for the class that starts soon.
    const coming = regulars.slice(day === stage.today ? 1 : 0);
    await renewPasses(stage, studio, coming, day);
    for (const session of await sessionsOn(stage, studio.owner.facility.id, day)) {
      stage.clock.set(morning);
      const seats = await fill(stage, coming, session, 0.5);
      if (Date.parse(session.endsAt) <= now) await holdClass(stage, session, seats);
    }
  }
  stage.clock.set(now);
  await fillThisWeek(stage, studio, regulars);
  await openNeighbours(stage);
}
