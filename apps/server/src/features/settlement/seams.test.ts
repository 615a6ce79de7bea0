// Where back pay, teams, part payments and advances meet. Each figure is worked out by hand.
import { sum } from '@facility/domain/money';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { OPERATOR } from '../../sample/people';
import { restoredStudio, storedBackup } from '../../testing/storedFormat';
import { lock, monthPath, statementPath } from './testing/months';
import { APRIL, MARCH, MAY, team } from './testing/team';

const JUNE = '2026-06';

async function given(currency?: string) {
  const studio = await team(currency);
  const { facility, owner, path, statement, goTo } = studio;
  const keyed = (url, body) => owner.post(url, { ...body, idempotencyKey: randomUUID() });
  return {
    ...studio,
    keyed,
    total: async (instructor, month) => (await statement(instructor, month)).total,
    /** Locks `month`, on the 10th of `next`. */
    async close(month, next) {
      goTo(next);
      await lock(facility, month);
    },
    pay: (sale, amount) => keyed(`${path}/sales/${sale.id}/payments`, { amount, method: 'cash' }),
    advance: (instructor, month, amount) =>
      keyed(`${statementPath(facility, month, instructor)}/advances`, { amount, paidOn: facility.today() }),
    /** Changes their latest rule of this kind from 1 March. */
    async backDate(instructor, terms) {
      const pay = `${path}/instructors/${instructor.id}/pay`;
      const { id } = (await owner.get(pay)).rules.findLast(({ kind }) => kind === terms.kind);
      const rules = [{ startsOn: '2026-03-01', ...terms }];
      await owner.post(`${pay}/edits`, { type: 'change', ruleIds: [id], rules, backPay: true });
    },
  };
}

test('back pay twice on a shared deposit, a team and an assistant, and then a refund of both payments', async () => {
  const { ana, ben, cho, addRules, sell, teach, pay, refund, backDate, close, total } = await given();
  const lead = { kind: 'salesPct', salesOf: [ana.id, ben.id] };
  const assisting = { kind: 'perGroupClass', role: 'assistant' };
  await addRules(ana, { kind: 'salesPct', pct: 10 });
  await addRules(ben, { ...assisting, amount: 10_000 });
  await addRules(cho, { ...lead, pct: 2 });
  const credits = [
    { instructorId: ana.id, pct: 60 },
    { instructorId: ben.id, pct: 40 },
  ];
  const sale = await sell(300_000, { price: 770_000, credits });
  await teach({ instructorId: ana.id, assistantIds: [ben.id] }, [sale]);
  const totals = (month) => Promise.all([ana, ben, cho].map((each) => total(each, month)));
  await close(MARCH, APRIL);
  expect(await totals(MARCH)).toEqual([18_000, 10_000, 6_000]);

  await pay(sale, 470_000);
  await backDate(ana, { kind: 'salesPct', pct: 12 });
  await backDate(ben, { ...assisting, amount: 13_000 });
  await close(APRIL, MAY);
  expect(await totals(APRIL)).toEqual([33_840 + 3_600, 3_000, 9_400]);

  await backDate(ana, { kind: 'salesPct', pct: 15 });
  await backDate(cho, { ...lead, pct: 3 });
  await refund(sale, 500_000);
  await close(MAY, JUNE);
  // In all, Ana keeps 15% of her 60% of the 270,000 that was not refunded, and Cho 3% of it.
  expect(await totals(MAY)).toEqual([24_300 - 18_000 - 37_440, 0, 8_100 - 6_000 - 9_400]);
});

test('what was written off is neither moved by a transfer or a change, nor refunded', async () => {
  const { facility, owner, path, ana, addRules, sell, teach, refund, keyed, total } = await given();
  await addRules(ana, { kind: 'salesPct', pct: 10 });
  const sale = await sell(300_000, { price: 770_000, instructorId: ana.id });
  await teach({}, [sale]);
  await teach({}, [sale]);
  await keyed(`${path}/sales/${sale.id}/write-offs`, { amount: 470_000, reason: 'Agreed' });
  const memberId = (await facility.member()).id;
  const { id } = await keyed(`${path}/memberships/${sale.membershipId}/transfer`, { memberId });
  const passTypeId = (await facility.passType([await facility.classType({ name: 'Spin' })])).id;
  const change = await keyed(`${path}/memberships/${id}/change`, {
    passTypeId,
    price: 200_000,
    method: 'cash',
  });
  expect(change).toMatchObject({ movedValue: 616_000 - 470_000, difference: 54_000 });

  const changed = { membershipId: change.membership.id };
  await expect(refund(changed, 200_001)).rejects.toThrow('refundTooLarge');
  await refund(changed, 200_000);
  expect((await owner.get(monthPath(facility, MARCH))).income).toBe(154_000);
  expect(await total(ana, MARCH)).toBe(15_400);
});

test('back pay twice on a month locked in format 1, and then a refund of one of its sales', async () => {
  const studio = await restoredStudio(storedBackup(), { now: '2027-01-06T10:33:00Z' });
  const owner = await studio.person(OPERATOR);
  const [{ facilityId, lockedThrough: month }] = (await owner.get('/me')).workplaces;
  const path = `/facilities/${facilityId}`;
  const { instructors } = await owner.get(`${path}/settlement/${month}`);
  const { instructorId } = instructors.find(({ netSales }) => netSales > 0);
  const statement = (of) => `${path}/settlement/${of}/statements/${instructorId}`;
  const credited = (await owner.get(`${statement(month)}/net-sales?limit=100`)).items;
  const sales = sum(credited.filter(({ saleMonth }) => saleMonth === month).map(({ amount }) => amount));

  const edits = `${path}/instructors/${instructorId}/pay/edits`;
  const rule = { kind: 'salesPct', startsOn: `${month}-01` };
  const { timelines } = await owner.post(edits, {
    type: 'add',
    rules: [{ ...rule, pct: 20 }],
    backPay: true,
  });
  const ruleIds = [timelines.at(-1).id];
  await owner.post(edits, { type: 'change', ruleIds, rules: [{ ...rule, pct: 30 }], backPay: true });
  const { items } = await owner.get(`${statement(month)}/corrections`);
  expect(items.filter(({ backPay }) => backPay).map(({ amount }) => amount)).toEqual([sales / 5, sales / 10]);

  const { id } = await studio.db
    .selectFrom('memberships')
    .select('id')
    .where(
      'purchaseId',
      'in',
      credited.map(({ paymentId }) => paymentId),
    )
    .where('state', '=', 'active')
    .where('origin', '=', 'desk')
    .executeTakeFirstOrThrow();
  await owner.post(`${path}/memberships/${id}/refunds`, {
    amount: 1_000,
    endsPass: false,
    idempotencyKey: randomUUID(),
  });
  const { lines } = await owner.get(statement('2027-01'));
  expect(lines).toContainEqual(expect.objectContaining({ type: 'refund', quantity: -1_000, amount: -300 }));
});

test('a deposit and a balance that were moved by adjustments of their own are each reversed by their own refund', async () => {
  const { studio, facility, ana, ben, addRules, sell, pay, refund, keyed, close, total } = await given();
  await addRules(ana, { kind: 'salesPct', pct: 10 });
  const sale = await sell(300_000, { price: 770_000, instructorId: ana.id });
  async function moveToBen(amount) {
    for (const [instructor, sign] of [
      [ana, -1],
      [ben, 1],
    ]) {
      const body = { amount: sign * amount, reason: 'Ben sold it', saleId: sale.id };
      await keyed(`${statementPath(facility, APRIL, instructor)}/adjustments`, body);
    }
  }
  await close(MARCH, APRIL);
  await moveToBen(30_000);
  studio.clock.set('2026-04-20T03:00:00Z');
  await pay(sale, 470_000);
  await moveToBen(40_000);
  await moveToBen(7_000);
  await close(APRIL, MAY);

  await refund(sale, 500_000);
  expect([await total(ana, MAY), await total(ben, MAY)]).toEqual([0, -50_000]);
});

test('an instructor added by mistake can be deleted after back pay that came to nothing', async () => {
  const { facility, owner, path, close } = await given();
  await close(MARCH, APRIL);
  const mistake = `${path}/instructors/${(await facility.instructor()).id}`;
  const rules = [{ kind: 'salesPct', pct: 10, startsOn: '2026-03-01' }];
  await owner.post(`${mistake}/pay/edits`, { type: 'add', rules, backPay: true });
  expect((await owner.try.delete(mistake)).status).toBe(200);
});

test('a correction of the currency keeps an advance’s figure, drops one that rounds to 0, and refuses one too large', async () => {
  const { owner, path, ana, advance, statement } = await given('USD');
  await advance(ana, MARCH, 40);
  await advance(ana, MARCH, 500_00);
  await owner.patch(`${path}/setup`, { currency: 'KRW' });
  expect((await statement(ana)).advances.map(({ amount }) => amount)).toEqual([500]);
  await advance(ana, MARCH, 10 ** 11);
  expect((await owner.try.patch(`${path}/setup`, { currency: 'USD' })).body.code).toBe('amountTooLarge');
});

test('the review names a leaver whose advance was above their pay, until they have paid it back', async () => {
  const { facility, owner, path, ana, addRules, advance, close, statement } = await given();
  const owing = async (month) =>
    (await owner.get(`${monthPath(facility, month)}/review`)).groups.flatMap(({ kind, items }) =>
      kind === 'leaverAdvance' ? items.map(({ instructorId, amount }) => [instructorId, amount]) : [],
    );
  await addRules(ana, { kind: 'base', amount: 300_000 });
  await advance(ana, MARCH, 500_000);
  expect(await owing(MARCH)).toEqual([]);
  await owner.put(`${path}/instructors/${ana.id}/last-day`, { lastDay: '2026-03-31' });
  expect(await owing(MARCH)).toEqual([[ana.id, 200_000]]);
  await close(MARCH, APRIL);
  expect(await owing(APRIL)).toEqual([[ana.id, 200_000]]);

  await expect(advance(ana, APRIL, -200_001)).rejects.toThrow('₩200,000');
  await advance(ana, APRIL, -200_000);
  expect(await owing(APRIL)).toEqual([]);
  await close(APRIL, MAY);
  expect(await statement(ana, APRIL)).toMatchObject({ total: 0, toTransfer: 0, advanceOut: 0 });
  expect((await owner.get(monthPath(facility, MAY))).instructors).toHaveLength(2);
});
