import { rulesToPreview, tryEdit } from '@facility/domain/payRules/preview';
import { ENGLISH } from '@facility/domain/words/index';
import { expect, test } from 'vitest';
import { OPERATOR } from '../../../sample/people';
import { restoredStudio, storedBackup } from '../../../testing/storedFormat';
import { lock, wholeMonth } from '../../settlement/testing/months';
import { OCTOBER, SEPTEMBER, september } from '../../settlement/testing/september';

const NOVEMBER = '2026-11';

/** September is locked. Ana was paid 20,000 for its one class, and 10% of its one sale of 200,000. */
async function given() {
  const month = await september();
  const { facility, owner, ana, perClass, commission, statement } = month;
  await lock(facility, SEPTEMBER);
  const pay = `${facility.path}/instructors/${ana.id}/pay`;
  const change = ({ id, ...rule }, terms) => ({
    type: 'change',
    ruleIds: [id],
    rules: [{ ...rule, ...terms }],
    backPay: true,
  });
  const adjustmentsIn = async (open = OCTOBER) =>
    (await owner.get(statement(open))).lines.filter(({ type }) => type === 'adjustment');
  return {
    ...month,
    pay,
    adjustmentsIn,
    raise: (amount, terms = {}) => change(perClass, { amount, ...terms }),
    commissionOf: (pct, terms = {}) => change(commission, { pct, ...terms }),
    save: (edit) => owner.post(`${pay}/edits`, edit),
    posted: async (open?) =>
      (await adjustmentsIn(open)).map(({ amount, adjustment }) => [adjustment.correctsMonth, amount]),
  };
}

const wordsOf = (line, month = OCTOBER) => ENGLISH.pay.lineWords(line, { month, currency: 'KRW' });

test('a raise dated in a locked month needs back pay, which is posted with its working', async () => {
  const { studio, facility, owner, ana, yoga, pay, raise, save, statement, adjustmentsIn } = await given();
  await facility.session(yoga, { day: '2026-10-01', instructorId: ana.id });
  const record = () =>
    Promise.all([wholeMonth(facility, SEPTEMBER), owner.get(`${statement()}/export?format=csv`)]);
  const locked = await record();
  expect(await owner.try.post(`${pay}/edits`, { ...raise(25_000), backPay: undefined })).toMatchObject({
    status: 409,
    body: { code: 'monthLocked', field: 'rules.0.startsOn', message: expect.stringContaining('back pay') },
  });

  const { rules } = await save(raise(25_000));
  expect(rules.at(-1)).toMatchObject({ amount: 25_000, startsOn: '2026-10-01' });
  expect((await owner.get(statement(OCTOBER))).total).toBe(25_000 + 5_000);
  const [line] = await adjustmentsIn();
  expect(wordsOf(line)).toEqual({
    title: 'Back pay for September 2026',
    working: '₩25,000 (1 group class × ₩25,000), in place of ₩20,000 (1 group class × ₩20,000)',
    basis: `Added by ${owner.name} on Oct 5, 2026, to correct September 2026`,
  });
  expect(await record()).toEqual(locked);
  expect((await ana.get(`${statement()}/corrections`)).items).toMatchObject([
    { id: line.id, month: OCTOBER, amount: 5_000 },
  ]);
  expect((await owner.try.delete(`${statement(OCTOBER)}/adjustments/${line.id}`)).body.code).toBe(
    'backPayStays',
  );

  studio.clock.set('2026-11-02T03:00:00Z');
  await lock(facility, OCTOBER);
  expect(await adjustmentsIn()).toEqual([line]);
});

test('a further change posts only the further difference, and the preview lists what was done', async () => {
  const { owner, pay, raise, save, posted, statement } = await given();
  const byHand = { amount: 700, reason: 'Taxi', correctsMonth: SEPTEMBER };
  await owner.post(`${statement(OCTOBER)}/adjustments`, byHand);
  await save(raise(25_000));
  expect(await owner.post(`${pay}/back-pay`, raise(27_000))).toMatchObject({
    postedIn: OCTOBER,
    total: 2_000,
    months: [
      { month: SEPTEMBER, amount: 2_000, corrections: [byHand, { amount: 5_000, authorName: owner.name }] },
    ],
  });
  await save(raise(27_000));
  // The month's one class was on the 10th.
  const { rules } = await save(raise(30_000, { startsOn: '2026-09-11' }));
  expect((await posted()).map(([, amount]) => amount)).toEqual([700, 5_000, 2_000]);
  expect(rules.at(-1)).toMatchObject({ amount: 30_000, startsOn: '2026-10-01' });
});

test('deleting a back-dated rate takes its back pay back, if that is asked for', async () => {
  const { owner, pay, raise, save, posted } = await given();
  const { rules } = await save(raise(25_000));
  const remove = { type: 'remove', ruleIds: [rules.at(-1).id] };
  expect((await owner.try.post(`${pay}/edits`, remove)).body.code).toBe('monthLocked');
  await save({ ...remove, backPay: true });
  expect((await posted()).map(([, amount]) => amount)).toEqual([5_000, -5_000]);
});

test('two operators at once pay it once', async () => {
  const { facility, owner, pay, raise, posted } = await given();
  const manager = await facility.manager();
  const both = (edit) =>
    Promise.all([owner, manager].map(async (who) => (await who.try.post(`${pay}/edits`, edit)).status));
  expect(await both(raise(25_000))).toEqual([200, 200]);
  const { version } = await owner.get(pay);
  const forgotten = { kind: 'perMember', amount: 300, startsOn: '2026-09-01' };
  expect((await both({ type: 'add', rules: [forgotten], backPay: true, version })).sort()).toEqual([
    200, 409,
  ]);
  expect(await posted()).toEqual([
    [SEPTEMBER, 5_000],
    [SEPTEMBER, 300],
  ]);
});

test('a refund takes back the corrected rate, whether it was locked before the change or comes after', async () => {
  const { studio, facility, owner, commissionOf, save, refund, posted, statement, adjustmentsIn } =
    await given();
  await refund(50_000);
  studio.clock.set('2026-11-02T03:00:00Z');
  await lock(facility, OCTOBER);
  await save(commissionOf(12, { endsOn: '2026-09-30' }));
  expect(await posted(NOVEMBER)).toEqual([
    [SEPTEMBER, 4_000],
    [OCTOBER, -1_000],
  ]);
  expect(wordsOf((await adjustmentsIn(NOVEMBER))[1]).working).toBe(
    '−₩6,000 (12% of ₩50,000 refunded), in place of −₩5,000 (10% of ₩50,000 refunded)',
  );

  await refund(150_000);
  const { lines } = await owner.get(statement(NOVEMBER));
  expect(lines.filter(({ type }) => type === 'refund')).toMatchObject([
    { amount: -18_000, rule: { pct: 12 } },
  ]);
  // With the whole sale refunded, no commission is left: only the class.
  const totals = await Promise.all(
    [SEPTEMBER, OCTOBER, NOVEMBER].map(async (month) => (await owner.get(statement(month))).total),
  );
  expect(totals[0] + totals[1] + totals[2]).toBe(20_000);
});

test.each([
  ['that goes on', {}],
  ['that ended in the locked month', { endsOn: '2026-09-30' }],
])('trying a back-dated rate %s shows what saving it does to each open month', async (_name, terms) => {
  const { studio, owner, pay, commissionOf, save, refund, statement } = await given();
  studio.clock.set('2026-11-02T03:00:00Z');
  await refund(150_000);
  const edit = commissionOf(12, terms);
  const saved = await owner.get(pay);
  const trial = tryEdit(saved, edit, saved);
  expect(trial.firstMonth).toBe(OCTOBER);

  const tried = [];
  for (const month of [OCTOBER, NOVEMBER]) {
    const { rules } = rulesToPreview(trial, month);
    tried.push(await owner.post(`${statement(month)}/preview`, { rules, edit }));
  }
  expect(tried.map(({ difference }) => difference)).toEqual([4_000, -3_000]);
  expect((await owner.get(statement(OCTOBER))).total).toBe(tried[0].before.total);

  await save(edit);
  for (const [index, month] of [OCTOBER, NOVEMBER].entries()) {
    expect((await owner.get(statement(month))).total).toBe(tried[index].after.total);
  }
});

test('a team’s commission that only back pay ever paid is taken back too', async () => {
  const { facility, owner, ana, refund, statement } = await given();
  const lead = await facility.instructor();
  const rules = [
    { kind: 'salesPct', pct: 2, salesOf: [ana.id], startsOn: '2026-09-01', endsOn: '2026-09-30' },
  ];
  await owner.post(`${facility.path}/instructors/${lead.id}/pay/edits`, {
    type: 'add',
    rules,
    backPay: true,
  });
  await refund(50_000);
  expect((await lead.get(statement(OCTOBER, lead))).lines.map(({ amount }) => amount)).toEqual([
    -1_000, 4_000,
  ]);
});

test('back pay reaches 36 locked months', async () => {
  const { owner, pay } = await given();
  const from = (startsOn) =>
    owner.try.post(`${pay}/back-pay`, { type: 'add', rules: [{ kind: 'base', amount: 100, startsOn }] });
  expect((await from('2023-10-01')).body.total).toBe(3_600);
  expect((await from('2023-09-30')).body).toMatchObject({ code: 'backPayTooOld', field: 'rules.0.startsOn' });
});

test('a month locked in format 1 gives back pay on every kind of rule that it holds', async () => {
  const studio = await restoredStudio(storedBackup(), { now: '2027-01-06T10:33:00Z' });
  const owner = await studio.person(OPERATOR);
  const [{ facilityId, lockedThrough: month }] = (await owner.get('/me')).workplaces;
  const path = `/facilities/${facilityId}`;
  const kinds = new Set();
  for (const { instructorId } of (await owner.get(`${path}/settlement/${month}`)).instructors) {
    const { lines } = await owner.get(`${path}/settlement/${month}/statements/${instructorId}`);
    // The same rule a second time must earn what its stored line did.
    for (const { rule, amount } of lines.filter((line) => line.type === 'rule' && line.amount > 0)) {
      const edit = { type: 'add', rules: [rule] };
      const { months } = await owner.post(`${path}/instructors/${instructorId}/pay/back-pay`, edit);
      expect(months.at(-1)).toMatchObject({ month, amount });
      kinds.add(rule.kind);
    }
  }
  expect(kinds.size).toBeGreaterThan(4);
});
