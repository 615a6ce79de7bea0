import { expect, test } from 'vitest';
import { newId } from '../../database/ids';
import { withKey } from '../../testing/client';
import { studioForTest } from '../../testing/forTest';

async function openShop() {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const { owner, path } = facility;
  const yoga = await facility.classType();
  const day = '2026-09-20';
  const session = await facility.session(yoga, { day });
  const slot = { sessionId: session.id };
  const add = (name, terms = {}) =>
    owner.post(`${path}/pass-types`, {
      name,
      kind: 'oneTime',
      price: 25_000,
      allowedClassTypeIds: [yoga.id],
      ...terms,
    });
  const publicFace = async () => {
    const page = await studio.nobody.get(path);
    return {
      card: (await studio.nobody.get('/facilities')).items[0].lowestTicketPrice,
      page: page.lowestTicketPrice,
      slot: (await studio.nobody.get(`${path}/slots?day=${day}`)).sessions[0].ticket?.price ?? null,
      listed: page.passTypes.map(({ name }) => name),
    };
  };
  const outcome = ({ status, body }) => (status < 300 ? 'sold' : body.code);
  const goods = ({ id, kind }) => ({ passTypeId: id, ...(kind === 'oneTime' && { slot }) });
  return {
    ...{ studio, facility, owner, path, yoga, add, publicFace },
    quote: (buyer, passType) => buyer.try.post('/checkout/quote', goods(passType)),
    buy: async (buyer, passType) =>
      outcome(await buyer.try.post('/checkout', goods(passType), withKey(newId()))),
    sell: async (member, { id }) =>
      outcome(
        await owner.try.post(
          `${path}/sales`,
          {
            memberId: member.id,
            passTypeId: id,
            amount: 0,
            method: 'cash',
          },
          withKey(newId()),
        ),
      ),
  };
}

const TEN = { kind: 'sessions', sessions: 10, days: 90 };

test('a desk-only pass is in no public list or price, and only the desk sells it', async () => {
  const { facility, owner, path, add, publicFace, quote, buy, sell } = await openShop();
  await add('Drop-in');
  const hidden = [
    await add('Staff', { price: 0, deskOnly: true }),
    await add('Friends', { ...TEN, deskOnly: true }),
  ];
  expect(await publicFace()).toEqual({ card: 25_000, page: 25_000, slot: 25_000, listed: ['Drop-in'] });
  const member = await facility.member();
  for (const passType of hidden) {
    expect(passType.availability).toBe('desk');
    expect((await quote(member, passType)).body.code).toBe('notOnSale');
    expect(await buy(member, passType)).toBe('notOnSale');
    expect(await sell(member, passType)).toBe('sold');
  }

  const change = (body) => owner.patch(`${path}/pass-types/${hidden[0].id}`, body);
  expect(await change({ name: 'Guest' })).toMatchObject({ deskOnly: true });
  await change({ deskOnly: false });
  expect(await publicFace()).toMatchObject({ card: 0, slot: 0, listed: ['Guest', 'Drop-in'] });
});

test('a pass whose every class is archived is sold nowhere, until one is restored', async () => {
  const { facility, owner, path, yoga, add, publicFace, buy, sell } = await openShop();
  const pilates = await facility.classType({ name: 'Pilates' });
  const stranded = [await add('Yoga once', { price: 9000 }), await add('Yoga ten', TEN)];
  await add('Either', { allowedClassTypeIds: [yoga.id, pilates.id] });
  const archive = (archived) => owner.patch(`${path}/class-types/${yoga.id}`, { archived });

  await archive(true);
  expect(await publicFace()).toEqual({ card: 25_000, page: 25_000, slot: 25_000, listed: ['Either'] });
  const member = await facility.member();
  const held = await facility.pass(member, await facility.passType([pilates]));
  for (const passType of stranded) {
    expect([await buy(member, passType), await sell(member, passType)]).toEqual(['notOnSale', 'notOnSale']);
  }
  const change = { passTypeId: stranded[1].id, method: 'cash' };
  const refused = await owner.try.post(`${path}/memberships/${held.id}/change`, change, withKey(newId()));
  expect(refused.body.message).toBe('Yoga ten is not on sale, since every class that it allows is archived.');

  await archive(false);
  expect(await publicFace()).toMatchObject({ card: 9000, slot: 9000 });
  expect(await buy(member, stranded[1])).toBe('sold');
});

test('a first-timers’ ticket sets no price while another does, and is offered to them at checkout', async () => {
  const { studio, facility, add, publicFace, quote, buy } = await openShop();
  const trial = await add('Trial', { price: 5000, firstTimersOnly: true });
  expect(await publicFace()).toMatchObject({ card: 5000, slot: 5000 });
  const dropIn = await add('Drop-in');
  await add('Hidden trial', { price: 0, firstTimersOnly: true, deskOnly: true });
  expect(await publicFace()).toMatchObject({ card: 25_000, page: 25_000, slot: 25_000 });

  const [stranger, regular] = [await studio.person(), await facility.member()];
  await facility.pass(regular, await facility.passType([]), { startsOn: '2025-01-01' });
  const offerTo = async (buyer) => (await quote(buyer, dropIn)).body.slot.firstTimerTicket;
  expect(await offerTo(stranger)).toEqual({ id: trial.id, name: 'Trial', price: 5000 });
  expect(await offerTo(regular)).toBeNull();
  expect([await buy(regular, trial), await buy(stranger, trial)]).toEqual(['firstTimersOnly', 'sold']);
});

test('a first-timers’ pass is sold once to a person, also when the app and the desk try at once', async () => {
  const { facility, add, buy, sell } = await openShop();
  const intro = await add('Intro', { ...TEN, firstTimersOnly: true });
  const member = await facility.member();
  const outcomes = await Promise.all([buy(member, intro), buy(member, intro), sell(member, intro)]);
  expect(outcomes.sort()).toEqual(['firstTimersOnly', 'firstTimersOnly', 'sold']);
});

test.each([
  ['voided', false, 'sold'],
  ['refunded', false, 'sold'],
  ['refunded', true, 'firstTimersOnly'],
  ['transferred', false, 'firstTimersOnly'],
])('after a pass that was %s (used: %s), a first-timers’ pass is: %s', async (state, used, expected) => {
  const { facility, yoga, add, sell } = await openShop();
  const member = await facility.member();
  const pass = await facility.pass(member, await facility.passType([yoga]), { state });
  if (used)
    await facility.booking(pass, await facility.session(yoga, { day: '2026-09-01' }), { status: 'attended' });
  expect(await sell(member, await add('Intro', { ...TEN, firstTimersOnly: true }))).toBe(expected);
});
