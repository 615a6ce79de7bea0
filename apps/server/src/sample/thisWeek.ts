import { addDays, daysFrom, MINUTE } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import { clockTimeAt, dayAt } from '@facility/domain/zones';
import { newId } from '../database/ids';
import { checkout } from '../features/checkout/checkout';
import { inquire } from '../features/inquiries/conversation';
import { createSessions } from '../features/schedule/createSessions';
import { addInstructor } from '../features/staff/addInstructor';
import { joinWaitlist } from '../features/waitlist/join';
import { insertNotice } from '../records/messages/noticeRepository';
import type { SessionView } from '../records/sessions/sessionView';
import { CONSUMER } from './people';
import { book, fill, renewPasses } from './regulars';
import type { Regular } from './regulars';
import { sessionsOn } from './sessions';
import type { Studio } from './setUpStudio';
import { signUp, ZONE } from './stage';
import type { Stage } from './stage';

const WAITING = 3;

/** A class whose check-in is open now, with the sample member and the sample consumer booked. */
async function addClassSoon(
  stage: Stage,
  studio: Studio,
  member: Regular,
  consumerId: string,
): Promise<void> {
  const step = 5 * MINUTE;
  const startsAt = Math.floor(stage.clock.now() / step) * step + 30 * MINUTE;
  const day = dayAt(startsAt, ZONE);
  // Whatever the hour, a guest teacher has no other class for it to clash with.
  const guest = await addInstructor(stage, studio.owner, {
    name: 'Gia Sample',
    sports: ['yoga'],
    bio: 'Guest teacher.',
    hiredOn: day,
    rules: [{ kind: 'perHour', amount: 45_000 }],
  });
  const { id: sessionId } = await createSessions(stage, studio.owner, {
    classTypeId: studio.classes.yoga,
    instructorId: guest.id,
    day,
    startTime: clockTimeAt(startsAt, ZONE),
  });
  // A new pass, so that whoever tries the app has sessions to book with.
  member.pass = undefined;
  await renewPasses(stage, studio, [member], stage.today);
  await book(stage, member, sessionId);
  await checkout(stage, consumerId, {
    passTypeId: studio.passes.ticket.id,
    slot: { sessionId },
  });
}

/** Fills a class, and puts the first of the regulars, who is the sample member, at the head of its waitlist. */
async function overbook(
  stage: Stage,
  studio: Studio,
  session: SessionView,
  regulars: Regular[],
): Promise<void> {
  const keen = regulars
    .filter(({ buys }) => buys.allowedClassTypeIds.includes(session.classType.id))
    .slice(0, session.capacity + WAITING);
  await renewPasses(stage, studio, keen, session.day);
  for (const regular of keen.slice(WAITING)) await book(stage, regular, session.id);
  for (const { account, pass } of keen.slice(0, WAITING)) {
    const place = { membershipId: found(pass, 'pass').id, slot: { sessionId: session.id } };
    await joinWaitlist(stage, found(account, 'member').userId, place);
  }
}

/** What is waiting when someone first opens the app. */
export async function fillThisWeek(stage: Stage, studio: Studio, regulars: Regular[]): Promise<void> {
  const facilityId = studio.owner.facility.id;
  const userId = await signUp(stage, CONSUMER);
  const [member, ...others] = regulars;
  await addClassSoon(stage, studio, found(member, 'member'), userId);
  const week: SessionView[] = [];
  for (const day of daysFrom(addDays(stage.today, 1), addDays(stage.today, 7))) {
    week.push(...(await sessionsOn(stage, facilityId, day)));
  }
  const popular = week.find(({ classType }) => classType.id === studio.classes.pilates);
  for (const session of week) {
    if (session === popular) await overbook(stage, studio, session, regulars);
    else await fill(stage, others, session, 0.3);
  }
  await inquire(stage, { userId }, { facilityId, body: 'Do you lend mats, or should I bring my own?' });
  await stage.database.write((tx) =>
    insertNotice(tx, {
      id: newId(),
      facilityId,
      title: 'This studio is sample data',
      body: 'Its people, classes and payments are made up, so that every screen has something to show.',
      postedAt: stage.clock.now(),
    }),
  );
}
