import { addDays } from '@facility/domain/calendar';
import { seededRandom } from '../../../../seededRandom';
import type { Studio } from '../../../../testing/studio';

/** Every choice comes from the seed, so a failure can be replayed. */
function diceOf(seed: number) {
  const random = seededRandom(seed);
  const below = (limit: number) => Math.floor(random() * limit);
  return {
    below,
    pick: <T>(items: readonly T[]): T => items[below(items.length)],
    /** This many different ones, in any order. */
    some<T>(items: readonly T[], count: number): T[] {
      const left = [...items];
      return Array.from({ length: count }, () => left.splice(below(left.length), 1)[0]);
    },
    /** One of the last few, which are the likeliest to still be usable. */
    recent: <T>(items: readonly T[]): T => items.at(-1 - below(Math.min(items.length, 8))),
  };
}

/** A facility with staff, members and a catalogue, and lists of what the simulation has made in it. */
export async function worldOf(studio: Studio, seed: number) {
  const dice = diceOf(seed);
  const facility = await studio.facility({
    timeZone: 'America/New_York',
    currency: 'USD',
    refundFeeBasisPoints: 1_000,
  });
  const classTypes = [
    await facility.classType({ name: 'Yoga' }),
    await facility.classType({ name: 'Spin', minutes: 45 }),
    await facility.classType({ name: 'Personal training', kind: 'private', capacity: 1, minutes: 50 }),
  ];
  const passTypes = [
    await facility.passType(classTypes, { price: 19_999 }),
    await facility.passType(classTypes, { name: '30 sessions', sessions: 30, days: 180, price: 50_000 }),
    await facility.passType(classTypes, { kind: 'period', days: 60, price: 12_345 }),
  ];
  const instructors = [];
  for (const name of ['Ana', 'Ben', '=1+1']) instructors.push(await facility.instructor({ name }));
  let joined = 0;
  const newMember = () => facility.member({ name: `Member ${(joined += 1)} 김` });
  const members = [];
  while (members.length < 6) members.push(await newMember());
  let keys = 0;

  return {
    studio,
    facility,
    dice,
    classTypes,
    passTypes,
    ticket: await facility.passType(classTypes, { kind: 'oneTime', price: 2_500 }),
    instructors,
    members,
    newMember,
    deletedNames: [] as string[],
    sales: [] as { id: string }[],
    /** The sales that began with a balance. */
    deposits: [] as { id: string }[],
    passes: [] as { id: string; memberId: string }[],
    sessions: [] as { id: string }[],
    bookings: [] as { id: string; sessionId: string }[],
    at: (path: string) => `${facility.path}/${path}`,
    idempotencyKey: () => `simulation-${(keys += 1)}`,
    /** A day this many days from today, both ends included. */
    dayWithin: (from: number, to: number) => addDays(facility.today(), from + dice.below(to - from + 1)),
  };
}

export type World = Awaited<ReturnType<typeof worldOf>>;
