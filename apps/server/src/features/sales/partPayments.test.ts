import { describe, expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';

/** 300,000 down on a pass of ten at 770,000. */
async function givenDeposit(more = {}) {
  const desk = await deskForTest();
  const { owner, path } = desk;
  await desk.giveLevel(1);
  const sale = await desk.sell({ price: 770_000, amount: 300_000, ...more });
  const url = `${path}/sales/${sale.id}`;
  return {
    ...desk,
    sale,
    url,
    pay: (amount, rest = {}) => owner.try.post(`${url}/payments`, { amount, method: 'cash', ...rest }),
    writeOff: (amount) => owner.try.post(`${url}/write-offs`, { amount, reason: 'Goodwill' }),
    correct: (id, body) => owner.try.patch(`${path}/payments/${id}`, { reason: 'Typo', ...body }),
    strike: (id) => owner.try.post(`${path}/payments/${id}/void`, { reason: 'Typo' }),
    quote: () => owner.get(`${desk.passPath(sale.membershipId)}/refund-quote`),
  };
}

const codeOf = async (answer) => (await answer).body.code;

it('pays commission on each payment in its own month, and lessons from the price', async () => {
  const { owner, path, clock, coach, sale, visit, figures, lock, pay, refund } = await givenDeposit();
  const edit = (body) => owner.post(`${path}/instructors/${coach.id}/pay/edits`, body);
  const start = { startsOn: '2026-09-01' };
  await edit({ type: 'add', rules: [{ kind: 'lessonValuePct', pct: 40, ...start }] });
  await edit({ type: 'add', rules: [{ kind: 'salesPct', pct: 10, ...start, endsOn: '2026-09-30' }] });
  await edit({ type: 'add', rules: [{ kind: 'salesPct', pct: 12, startsOn: '2026-10-01' }] });
  for (const day of ['2026-09-16', '2026-09-17']) await visit(sale.membershipId, day, { status: 'attended' });
  clock.set('2026-10-05T03:00:00Z');
  await lock('2026-09');

  expect(await codeOf(pay(470_000, { paidOn: '2026-09-30' }))).toBe('monthLocked');
  expect((await pay(470_000)).body).toMatchObject({ id: sale.id, amount: 770_000, owed: 0, locked: true });
  expect(await figures('2026-09')).toEqual({ income: 300_000, netSales: 300_000, pay: 30_000 + 61_600 });
  expect(await figures('2026-10')).toEqual({ income: 470_000, netSales: 470_000, pay: 56_400 });

  clock.set('2026-11-05T03:00:00Z');
  await lock('2026-10');
  await refund(sale.membershipId, 500_000);
  const { lines } = await owner.get(`${path}/settlement/2026-11/statements/${coach.id}`);
  expect(lines.map(({ amount }) => amount).filter(Boolean)).toEqual([-56_400, -3000]);
  const { refunds, changes } = await owner.get(`${path}/sales/${sale.id}`);
  expect(refunds).toMatchObject([
    { amount: 470_000, method: 'cash' },
    { amount: 30_000, method: 'card' },
  ]);
  expect(changes.filter(({ summary }) => summary.startsWith('Refunded'))).toHaveLength(2);
});

it('gives one pass for card and cash together, whose payments move and are voided together', async () => {
  const otherPayments = [{ amount: 470_000, method: 'cash' }];
  const { sale, url, owner, readMember, figures } = await givenDeposit({ price: undefined, otherPayments });
  expect(sale).toMatchObject({ price: 770_000, amount: 770_000, owed: 0, mileageEarned: 7700 });
  expect(await readMember()).toMatchObject({ mileage: 7700, memberships: [{ remainingSessions: 10 }] });
  expect(await codeOf(owner.try.patch(url, { amount: 1, reason: 'Typo' }))).toBe('severalPayments');

  await owner.patch(url, { paidOn: '2026-08-20', reason: 'Typo' });
  expect((await figures('2026-08')).income).toBe(770_000);
  await owner.post(`${url}/void`, { reason: 'Wrong member' });
  expect((await figures('2026-08')).income).toBe(0);
  expect((await readMember()).mileage).toBe(0);
});

it('reverses an adjustment with refunds of whatever had been paid for its sale when it was made', async () => {
  const { owner, path, clock, coach, member, sale, pay, refund, figures } = await givenDeposit();
  const [, second] = (await pay(200_000)).body.payments;
  expect((await owner.get(`${path}/members/${member.id}/sales`)).items).toMatchObject([{ amount: 500_000 }]);
  const adjustment = { amount: 50_000, reason: 'Wrong credit', saleId: second.id };
  await owner.post(`${path}/settlement/2026-09/statements/${coach.id}/adjustments`, adjustment);
  clock.set('2026-10-05T03:00:00Z');
  await pay(270_000);
  await refund(sale.membershipId, 270_000 + 100_000);
  expect((await figures('2026-10')).pay).toBe(-10_000);
  await refund(sale.membershipId, 400_000);
  expect((await figures('2026-10')).pay).toBe(-50_000);
});

it('takes no more than the price, and nothing dated before the sale or after today', async () => {
  const { owner, path, saleOf, pay, writeOff, sale } = await givenDeposit();
  expect(await codeOf(owner.try.post(`${path}/sales`, saleOf({ price: 199_999 })))).toBe('abovePrice');
  expect((await pay(470_001)).body).toMatchObject({
    field: 'amount',
    message: 'Only ₩470,000 is still to pay.',
  });
  expect(await codeOf(writeOff(470_001))).toBe('aboveOwed');
  expect(await codeOf(pay(1000, { paidOn: '2026-09-14' }))).toBe('beforeSale');
  expect(await codeOf(pay(1000, { paidOn: '2026-09-16' }))).toBe('futureSale');
  expect((await owner.get(`${path}/sales/${sale.id}`)).payments).toHaveLength(1);
});

it('shows the balance to the desk and to the member, also on a pass that has run out', async () => {
  const { owner, member, path, facility, clock, sale, pay } = await givenDeposit();
  clock.set('2028-01-10T03:00:00Z');
  const owing = { saleId: sale.id, memberName: 'Minji', soldOn: '2026-09-15', owed: 470_000 };
  expect((await owner.get(`${path}/balances`)).items).toMatchObject([owing]);
  expect(await owner.get(`${path}/balances/total`)).toEqual({ count: 1, owed: 470_000 });
  expect((await member.get(`/me/facilities/${facility.id}`)).records[0].passes).toMatchObject([
    { owed: 470_000 },
  ]);
  await pay(470_000);
  expect(await owner.get(`${path}/balances/total`)).toEqual({ count: 0, owed: 0 });
});

describe('a refund', () => {
  it('is of money paid, and clears the balance if it ends the pass', async () => {
    const { sale, visit, quote, refund, pay, readPass, readMember, correct } = await givenDeposit();
    for (const day of ['2026-09-10', '2026-09-11'])
      await visit(sale.membershipId, day, { status: 'attended' });
    expect(await quote()).toMatchObject({
      ...{ price: 770_000, paid: 300_000, owed: 470_000, remainingValue: 616_000, paidValue: 146_000 },
      ...{ fee: 30_000, suggested: 116_000, refundable: 300_000 },
    });
    expect(await codeOf(refund(sale.membershipId, 300_001))).toBe('refundTooLarge');
    await refund(sale.membershipId, 16_000, { endsPass: false });
    expect((await readPass(sale.membershipId)).owed).toBe(470_000);
    await refund(sale.membershipId, 100_000);
    expect(await readPass(sale.membershipId)).toMatchObject({ status: 'refunded', owed: 0 });
    expect((await readMember()).mileage).toBe(3000 - 1160);
    expect((await quote()).refundable).toBe(184_000);
    expect(await codeOf(pay(1000))).toBe('aboveOwed');
    expect((await correct(sale.id, { amount: 250_000 })).body).toMatchObject({
      owed: 0,
      writtenOff: 520_000,
    });
  });

  it('draws on the payment with the latest day, whenever that was typed', async () => {
    const { pay, quote } = await givenDeposit({ paidOn: '2026-09-01' });
    await pay(200_000, { paidOn: '2026-09-10' });
    await pay(100_000, { paidOn: '2026-09-05' });
    expect((await quote()).sources.map(({ amount }) => amount)).toEqual([200_000, 100_000, 300_000]);
  });

  it('of a ticket whose class is cancelled gives back only the deposit', async () => {
    const { owner, path, facility, yoga, sell, visit, readPass } = await deskForTest();
    const ticket = await facility.passType([yoga], { kind: 'oneTime' });
    const { membershipId } = await sell({
      passTypeId: ticket.id,
      price: 30_000,
      amount: 10_000,
      startsOn: '2026-09-20',
    });
    const { sessionId } = await visit(membershipId, '2026-09-20');
    await owner.post(`${path}/sessions/${sessionId}/cancel`, {});
    expect(await readPass(membershipId)).toMatchObject({
      status: 'refunded',
      refundedValue: 10_000,
      owed: 0,
    });
  });
});

it('keeps a transfer and a change waiting, and then moves only value that was paid for', async () => {
  const { owner, facility, ten, passPath, sale, url, pay, writeOff, strike, figures } = await givenDeposit();
  const friend = await facility.member();
  const transfer = () => owner.try.post(`${passPath(sale.membershipId)}/transfer`, { memberId: friend.id });
  const change = (id) => owner.try.post(`${passPath(id)}/change`, { passTypeId: ten.id, price: 900_000 });
  expect(await codeOf(transfer())).toBe('priceNotPaid');
  expect(await codeOf(change(sale.membershipId))).toBe('priceNotPaid');

  await pay(400_000);
  const { payments, writeOffs } = (await writeOff(70_000)).body;
  const moved = (await transfer()).body;
  expect(await codeOf(strike(payments[1].id))).toBe('owedAfterTransfer');
  expect(await codeOf(owner.try.delete(`${url}/write-offs/${writeOffs[0].id}`))).toBe('owedAfterTransfer');
  expect((await change(moved.id)).body).toMatchObject({ movedValue: 700_000, difference: 200_000 });
  expect((await figures()).income).toBe(900_000);
});

it('writes off and undoes it after the lock, changing no income and no visit value', async () => {
  const { owner, db, clock, sale, url, lock, writeOff, figures, quote } = await givenDeposit();
  clock.set('2026-10-05T03:00:00Z');
  await lock('2026-09');
  const { body } = await writeOff(470_000);
  expect(body).toMatchObject({
    price: 770_000,
    amount: 300_000,
    owed: 0,
    writeOffs: [{ reason: 'Goodwill' }],
  });
  expect(await quote()).toMatchObject({ writtenOff: 470_000, suggested: 270_000 });
  expect((await figures('2026-10')).income).toBe(0);
  expect(await db.selectFrom('memberships').select('visitValue').execute()).toEqual([{ visitValue: 77_000 }]);
  const undo = () => owner.try.delete(`${url}/write-offs/${body.writeOffs[0].id}`);
  expect((await undo()).body).toMatchObject({ id: sale.id, owed: 470_000, writtenOff: 0 });
  expect((await undo()).status).toBe(404);
});

describe('a correction', () => {
  it('of a later payment works while its own month is open, and moves the balance and the mileage', async () => {
    const { owner, path, clock, sale, url, lock, pay, correct, strike, readMember, figures } =
      await givenDeposit();
    clock.set('2026-10-05T03:00:00Z');
    await lock('2026-09');
    const [, later] = (await pay(470_000)).body.payments;
    expect(await codeOf(correct(later.id, { amount: 470_001 }))).toBe('abovePrice');
    expect((await correct(later.id, { amount: 400_000 })).body).toMatchObject({
      price: 770_000,
      owed: 70_000,
    });
    expect((await readMember()).mileage).toBe(7000);
    for (const refused of [
      correct(sale.id, { amount: 1 }),
      owner.try.patch(url, { price: 700_000, reason: 'Typo' }),
      owner.try.post(`${url}/void`, { reason: 'Typo' }),
      owner.try.put(`${path}/sales/${later.id}/credit`, { instructorId: null }),
      owner.try.put(`${url}/renewal`, { renewal: true }),
    ]) {
      expect(await codeOf(refused)).toBe('monthLocked');
    }
    expect(await codeOf(owner.try.post(`${path}/sales/${later.id}/void`, { reason: 'Typo' }))).toBe(
      'notASale',
    );
    expect(await codeOf(strike(sale.id))).toBe('firstPayment');
    expect((await strike(later.id)).body).toMatchObject({ status: 'paid', amount: 300_000, owed: 470_000 });
    expect(await codeOf(strike(later.id))).toBe('paymentVoided');
    expect([(await figures('2026-10')).income, (await readMember()).mileage]).toEqual([0, 3000]);
  });

  it('turns a deposit that was typed as the whole sale into one', async () => {
    const { owner, db, url } = await givenDeposit({ price: undefined });
    const sale = await owner.patch(url, { price: 770_000, reason: 'A deposit' });
    expect(sale).toMatchObject({ amount: 300_000, owed: 470_000 });
    expect(sale.changes[0].summary).toContain('the price from ₩300,000 to ₩770,000');
    expect(await db.selectFrom('memberships').select('visitValue').execute()).toEqual([
      { visitValue: 77_000 },
    ]);
    expect(await owner.patch(url, { amount: 350_000, reason: 'Typo' })).toMatchObject({
      price: 770_000,
      owed: 420_000,
    });
  });

  it('keeps a sale before its later payments, and a refunded payment standing', async () => {
    const { sale, pay, correct, strike, refund } = await givenDeposit({ paidOn: '2026-09-01' });
    const [, later] = (await pay(200_000, { paidOn: '2026-09-10' })).body.payments;
    expect(await codeOf(correct(sale.id, { paidOn: '2026-09-11' }))).toBe('afterPayment');
    expect(await codeOf(correct(later.id, { paidOn: '2026-08-31' }))).toBe('beforeSale');
    await refund(sale.membershipId, 50_000, { endsPass: false });
    expect(await codeOf(strike(later.id))).toBe('paymentRefunded');
    expect(await codeOf(correct(later.id, { amount: 49_999 }))).toBe('belowRefunds');
  });
});
