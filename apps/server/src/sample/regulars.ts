import { addDays, daysBetween, MINUTE } from '@facility/domain/calendar';
import type { Day } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import { INFLOW_SOURCES } from '@facility/domain/vocabulary';
import { bookWithPass } from '../features/bookings/book';
import type { PassTypeView } from '../features/catalog/schemas';
import { admit } from '../features/checkin/admit';
import { findVisit } from '../features/checkin/repository';
import { answerAboutRecord } from '../features/members/ownRecords';
import { addMember } from '../features/members/saveMember';
import { writeReview } from '../features/reviews/writeReview';
import { sellPass } from '../features/sales/sellPass';
import type { SessionView } from '../records/sessions/sessionView';
import { MEMBER, REGULARS } from './people';
import type { Studio } from './setUpStudio';
import { signUp, weekly } from './stage';
import type { SamplePerson, Stage } from './stage';

/** A member who keeps buying the same pass, and comes to classes on it. */
export interface Regular {
  person: SamplePerson;
  joinsOn: Day;
  buys: PassTypeView;
  creditTo: string;
  levelId?: string;
  account?: { userId: string; memberId: string };
  pass?: { id: string; sessionsLeft: number; endsOn: Day };
}

const REVIEWS: [stars: number, text: string][] = [
  [5, 'Clear cues and a calm room. (Sample review)'],
  [5, 'Hard work, and I came straight back for more. (Sample review)'],
  [4, 'Good class, though the showers get busy. (Sample review)'],
];

/** Most are there from the opening day, and the rest trickle in until a few days ago. */
export function castRegulars(
  { today }: Stage,
  { passes, instructors, levelIds }: Studio,
  openingDay: Day,
): Regular[] {
  const habits: Pick<Regular, 'buys' | 'creditTo'>[] = [
    { buys: passes.tenClasses, creditTo: instructors.hana },
    { buys: passes.month, creditTo: instructors.jun },
    { buys: passes.month, creditTo: instructors.hana },
    { buys: passes.tenClasses, creditTo: instructors.jun },
    { buys: passes.training, creditTo: instructors.theo },
  ];
  const everyone = [MEMBER, ...REGULARS];
  const [founders, days] = [16, daysBetween(openingDay, today)];
  return everyone.map((person, index) => ({
    ...found(habits[index % habits.length], 'session'),
    person,
    levelId: levelIds[index % 3],
    joinsOn: addDays(
      openingDay,
      Math.floor((Math.max(0, index - founders) * days) / (everyone.length - founders)),
    ),
  }));
}

export async function enrol(
  stage: Stage,
  { owner }: Studio,
  person: SamplePerson,
  levelId?: string,
): Promise<NonNullable<Regular['account']>> {
  const userId = await signUp(stage, person);
  const { id: memberId } = await addMember(stage, owner, {
    name: person.name,
    contact: person.contact,
    phone: person.kioskPhone,
    levelId,
    inflowSource: INFLOW_SOURCES[Math.floor(stage.random() ** 2 * 4) + 1],
    availability: weekly([1, 3, 5], '14:00', '20:00'),
  });
  await answerAboutRecord(stage, userId, memberId, true);
  return { userId, memberId };
}

export async function sell(
  stage: Stage,
  { owner }: Studio,
  memberId: string,
  passType: PassTypeView,
  instructorId: string | null,
): Promise<string> {
  const sale = {
    memberId,
    passTypeId: passType.id,
    amount: passType.price,
    instructorId,
  };
  return (await sellPass(stage, owner, { ...sale, method: stage.random() < 0.8 ? 'card' : 'bankTransfer' }))
    .membershipId;
}

const canBook = ({ pass }: Regular, day: Day): boolean =>
  pass !== undefined && pass.sessionsLeft > 0 && pass.endsOn >= day;

/** Enrols whoever joins today, and sells a pass to whoever has none that can be used. */
export async function renewPasses(
  stage: Stage,
  studio: Studio,
  regulars: Regular[],
  day: Day,
): Promise<void> {
  for (const regular of regulars) {
    if (regular.joinsOn > day || canBook(regular, day)) continue;
    const { buys, creditTo, person, levelId } = regular;
    regular.account ??= await enrol(stage, studio, person, levelId);
    regular.pass = {
      id: await sell(stage, studio, regular.account.memberId, buys, creditTo),
      sessionsLeft: buys.sessions ?? Infinity,
      endsOn: addDays(day, (buys.days ?? 1) - 1),
    };
  }
}

export interface Seat {
  userId: string;
  bookingId: string;
}

export async function book(stage: Stage, { account, pass }: Regular, sessionId: string): Promise<Seat> {
  const [{ userId }, held] = [found(account, 'member'), found(pass, 'pass')];
  const { id: bookingId } = await bookWithPass(stage, userId, { membershipId: held.id, slot: { sessionId } });
  held.sessionsLeft -= 1;
  return { userId, bookingId };
}

/** Books `share` of the seats, give or take, for members whose pass allows the class. */
export async function fill(
  stage: Stage,
  regulars: Regular[],
  session: SessionView,
  share: number,
): Promise<Seat[]> {
  const wanted = Math.ceil(session.capacity * share * (0.5 + stage.random()));
  const keen = regulars
    .filter(
      (regular) =>
        canBook(regular, session.day) && regular.buys.allowedClassTypeIds.includes(session.classType.id),
    )
    .map((regular) => ({ regular, turn: stage.random() }))
    .sort((a, b) => a.turn - b.turn)
    .slice(0, Math.min(wanted, session.capacity));
  const seats: Seat[] = [];
  for (const { regular } of keen) seats.push(await book(stage, regular, session.id));
  return seats;
}

async function checkIn(stage: Stage, { bookingId }: Seat): Promise<void> {
  await admit(stage, found(await findVisit(stage.database.db, bookingId), 'booking'), 'last4');
}

/** Nine in ten turn up, and now and then one writes a review. */
export async function holdClass(stage: Stage, session: SessionView, seats: Seat[]): Promise<void> {
  for (const seat of seats) {
    if (stage.random() < 0.1) continue;
    stage.clock.set(Date.parse(session.startsAt) - 5 * MINUTE);
    await checkIn(stage, seat);
    const review = REVIEWS[Math.floor(stage.random() * 250)];
    if (!review) continue;
    stage.clock.set(Date.parse(session.endsAt));
    await writeReview(stage, seat, { bookingId: seat.bookingId, stars: review[0], text: review[1] });
  }
}
