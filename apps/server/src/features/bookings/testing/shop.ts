import { randomUUID } from 'node:crypto';
import { newId } from '../../../database/ids';
import type { Studio } from '../../../testing/studio';

/** A facility with Yoga and Pilates, a ten-session pass and a ticket for both. */
export async function givenShop(studio: Studio, row?: Parameters<Studio['facility']>[0]) {
  const { db, clock } = studio;
  const facility = await studio.facility(row);
  const yoga = await facility.classType();
  const pilates = await facility.classType({ name: 'Pilates', sport: 'pilates', colour: 'teal' });
  const tenPass = await facility.passType([yoga, pilates]);
  const ticket = await facility.passType([yoga, pilates], { kind: 'oneTime' });
  const add = (table, values) =>
    db
      .insertInto(table)
      .values({ id: newId(), facilityId: facility.id, ...values })
      .returningAll()
      .executeTakeFirstOrThrow();
  const read = (table, { id }) =>
    db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow();

  /** A class type with free slots, and a ticket for it. */
  async function sold(classType) {
    const made = await facility.classType(classType);
    return {
      ...made,
      ticket: await facility.passType([made], {
        kind: 'oneTime',
        name: `${made.name} ticket`,
        price: 30_000,
      }),
    };
  }

  return {
    ...facility,
    studio,
    yoga,
    pilates,
    tenPass,
    ticket,
    court: () => sold({ name: 'Court', kind: 'space', sport: 'tennis', colour: 'green', capacity: 4 }),
    lesson: () => sold({ name: 'Private yoga', kind: 'private', colour: 'pink', capacity: 1 }),
    level: (pct) => add('levels', { name: 'Gold', rank: 1, mileageBasisPoints: pct * 100 }),
    coupon: (values) =>
      add('coupons', { name: 'Welcome', expiresOn: '2026-09-30', createdAt: clock.now(), ...values }),

    /** A member with a pass: ten sessions unless told otherwise. */
    async holder(who = {}, terms = {}, passType = tenPass) {
      const member = await facility.member(who);
      const pass = await facility.pass(member, passType, terms);
      const book = (slot, membershipId = pass.id) =>
        member.try.post('/bookings', { membershipId, slot: slotOf(slot) });
      return { ...member, pass, book };
    },

    buy: (buyer, slot, order = {}) =>
      buyer.try.post('/checkout', {
        passTypeId: ticket.id,
        slot: slot && slotOf(slot),
        idempotencyKey: randomUUID(),
        ...order,
      }),

    rows: (table) => db.selectFrom(table).selectAll().execute(),
    seats: async (session) => (await read('sessions', session)).bookedCount,
    balance: async (pass) => (await read('memberships', pass)).remainingSessions,
    mileage: async (member) => (await read('members', member)).mileage,
  };
}

const slotOf = (slot) => (slot.id ? { sessionId: slot.id } : slot);

/** A free slot tomorrow, at a time in Seoul. */
export const freeSlot = (classType, time, instructor?) => ({
  classTypeId: classType.id,
  instructorId: instructor?.id,
  startsAt: `2026-09-16T${time}:00+09:00`,
});

/** What became of several requests, in a fixed order: `ok`, or each refusal's code. */
export const outcomes = (answers) =>
  answers.map(({ status, body }) => (status < 300 ? 'ok' : body.code)).sort();
