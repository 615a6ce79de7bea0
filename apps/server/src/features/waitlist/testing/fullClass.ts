import type { Studio } from '../../../testing/studio';
import { givenShop } from '../../bookings/testing/shop';

/** Tomorrow at 10:00: the cancel deadline is 07:00, and seats are booked for those who wait until 06:00. */
export const CUT_OFF = '2026-09-16T06:00:00+09:00';

/** A class whose every seat is booked, and some people who wait for it, in turn. */
export async function givenFullClass(studio: Studio, { seats = 1, waiting = 2, facility = {} } = {}) {
  const shop = await givenShop(studio, facility);
  const session = await shop.session(shop.yoga, { capacity: seats });

  async function person(who = {}, terms = {}) {
    const holder = await shop.holder(who, terms);
    const join = (slot = { sessionId: session.id }) =>
      holder.try.post('/waitlist', { membershipId: holder.pass.id, slot });
    const places = async () => (await holder.get('/me/waitlist')).items;
    return { ...holder, join, places };
  }

  const seated = [];
  while (seated.length < seats) {
    const one = await person();
    const bookingId = (await one.book(session)).body.id;
    seated.push({ ...one, bookingId, cancel: () => one.post(`/bookings/${bookingId}/cancel`) });
  }
  const queue = [];
  while (queue.length < waiting) {
    const one = await person();
    queue.push({ ...one, placeId: (await one.join()).body.id });
  }

  const path = `${shop.path}/sessions/${session.id}`;
  const memberIds = (people) => people.map(({ memberId }) => memberId);
  return {
    ...{ shop, session, path, person, seated, queue },
    roster: async () => memberIds((await shop.owner.get(path)).roster).sort(),
    waiting: async () => memberIds((await shop.owner.get(`${path}/waitlist`)).waiting),
    /** The members who were sent this kind of alert, once for each. */
    told: async (kind) =>
      (await shop.rows('alerts')).flatMap((alert) => (alert.kind === kind ? alert.recipientId : [])).sort(),
  };
}

export const idsOf = (...people) => people.map(({ id }) => id).sort();
