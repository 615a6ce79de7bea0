import { DAY, MINUTE } from '@facility/domain/calendar';
import { instantOf } from '@facility/domain/zones';
import { expect, test } from 'vitest';
import { newId } from '../../database/ids';
import { withKey } from '../../testing/client';
import { studioForTest } from '../../testing/forTest';

const figures = (sales, balances, refunds) => ({ sales, balances, refunds, net: sales + balances - refunds });

test('the till splits a day’s money by method and by who took it', async () => {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const { path } = facility;
  const [dana, max] = [await facility.frontDesk({ name: 'Dana' }), await facility.manager({ name: 'Max' })];
  const passType = await facility.passType([await facility.classType()]);
  const member = await facility.member();
  const sell = (seller, sale) =>
    seller.post(`${path}/sales`, { memberId: member.id, passTypeId: passType.id, ...sale }, withKey(newId()));

  const otherPayments = [{ amount: 30_000, method: 'card' }];
  const deposit = await sell(dana, { price: 200_000, amount: 50_000, method: 'cash', otherPayments });
  studio.clock.advance(MINUTE);
  await max.post(
    `${path}/sales/${deposit.id}/payments`,
    { amount: 70_000, method: 'card' },
    withKey(newId()),
  );
  const returned = await sell(dana, { amount: 200_000, method: 'cash' });
  await max.post(
    `${path}/memberships/${returned.membershipId}/refunds`,
    { amount: 120_000, endsPass: true },
    withKey(newId()),
  );
  const mistake = await sell(max, { amount: 999_000, method: 'cash' });
  await max.post(`${path}/sales/${mistake.id}/void`, { reason: 'Wrong member' });
  await sell(max, { amount: 11_000, method: 'cash', paidOn: '2026-09-10' });
  await (
    await studio.person({ name: 'Buyer' })
  ).post('/checkout', { passTypeId: passType.id }, withKey(newId()));

  const till = await dana.get(`${path}/till`);
  expect(till).toEqual({
    day: facility.today(),
    ...figures(480_000, 70_000, 120_000),
    methods: [
      { method: 'app', ...figures(200_000, 0, 0) },
      { method: 'cash', ...figures(250_000, 0, 120_000) },
      { method: 'card', ...figures(30_000, 70_000, 0) },
    ],
    people: [
      {
        ...{ name: 'Dana', isYou: true, ...figures(280_000, 0, 0) },
        methods: [
          { method: 'cash', ...figures(250_000, 0, 0) },
          { method: 'card', ...figures(30_000, 0, 0) },
        ],
      },
      {
        ...{ name: 'Max', isYou: false, ...figures(0, 70_000, 120_000) },
        methods: [
          { method: 'cash', ...figures(0, 0, 120_000) },
          { method: 'card', ...figures(0, 70_000, 0) },
        ],
      },
    ],
  });
  expect(await dana.get(`${path}/till?day=2026-09-10`)).toMatchObject(figures(11_000, 0, 0));
});

test('its day runs from midnight to midnight at the facility, and holds no other facility’s money', async () => {
  const studio = await studioForTest();
  const midnight = instantOf('2026-09-10', '00:00', 'Asia/Seoul');
  const [facility, other] = [await studio.facility(), await studio.facility()];
  for (const place of [facility, other]) {
    const [member, passType] = [await place.member(), await place.passType([])];
    for (const [amount, after] of [
      [1, -1],
      [20, 0],
      [300, DAY - 1],
      [4000, DAY],
    ]) {
      await place.pass(member, passType, { sale: { amount, paidAt: midnight + after } });
    }
  }
  const till = (day) => facility.owner.get(`${facility.path}/till?day=${day}`);
  expect(await till('2026-09-10')).toMatchObject(figures(320, 0, 0));
  expect(await till('2026-09-01')).toMatchObject({ net: 0, methods: [], people: [] });
});
