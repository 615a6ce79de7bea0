import { DAY } from '@facility/domain/calendar';
import { figuresOf } from '@facility/domain/passes/value';
import { expect, it } from 'vitest';
import { newId } from '../../database/ids';
import { deskForTest } from '../../testing/desk';

/** Ten sessions for 200,000, from 1 September to 29 November. */
async function withPass() {
  const desk = await deskForTest();
  const { owner, passPath } = desk;
  const sale = await desk.sell({ startsOn: '2026-09-01' });
  const at = passPath(sale.membershipId);
  return {
    ...desk,
    ...{ sale, at, id: sale.membershipId },
    adjust: async (body) => (await owner.try.post(`${at}/adjustments`, { reason: 'Agreed', ...body })).body,
    quote: () => owner.get(`${at}/refund-quote`),
    change: async (more) =>
      (await owner.try.post(`${at}/change`, { passTypeId: desk.ten.id, ...more }, keyed())).body,
  };
}
const keyed = () => ({ 'idempotency-key': newId() });

it('refuses a first day by which the pass is over, wherever one is typed', async () => {
  const { owner, path, saleOf, adjust, change, sell } = await withPass();
  const mistyped = { startsOn: '2025-09-15' };
  const refusal = { code: 'alreadyOver', field: 'startsOn' };
  expect((await owner.try.post(`${path}/sales`, saleOf(mistyped))).body).toMatchObject(refusal);
  expect(await change(mistyped)).toMatchObject(refusal);
  expect(await adjust(mistyped)).toMatchObject(refusal);
  expect(await sell({ paidOn: '2026-05-01' })).toMatchObject({ paidOn: '2026-05-01' });
});

it('corrects a first day, though not past a visit', async () => {
  const { adjust, visit, id, statusOf } = await withPass();
  const booked = await visit(id, '2026-09-17');
  expect(await adjust({ startsOn: '2026-09-20' })).toMatchObject({
    endsOn: '2026-12-18',
    remainingSessions: 10,
  });
  expect(await statusOf(booked)).toBe('cancelled');
  expect(await adjust({ startsOn: '2026-09-01' })).toMatchObject({ endsOn: '2026-11-29' });
  await visit(id, '2026-09-03', { status: 'attended' });
  expect(await adjust({ startsOn: '2026-09-04' })).toMatchObject({ code: 'usedOutsidePass' });
});

it('adds and takes off sessions and days, with no sale and no change to what a session is worth', async () => {
  const { adjust, quote, figures, owner, member, at, id, facility, visit } = await withPass();
  const books = await figures();
  expect(await adjust({ sessions: 5, days: 7 })).toMatchObject({
    ...{ remainingSessions: 15, totalSessions: 15, endsOn: '2026-12-06', value: 200_000 },
  });
  expect((await quote()).remainingValue).toBe(200_000);
  expect(await adjust({ sessions: -8, days: -7 })).toMatchObject({ remainingSessions: 7, totalSessions: 10 });
  expect((await quote()).remainingValue).toBe(140_000);
  expect(await figures()).toEqual(books);
  expect(JSON.stringify(await owner.get(`${at}/activity`))).toContain('Agreed');
  const own = JSON.stringify(await member.get(`/me/memberships/${id}/activity`));
  expect([own.includes('Took off 8 sessions'), own.includes('Agreed')]).toEqual([true, false]);

  await visit(id, '2026-09-20');
  const refusals = [
    [{}, 'nothingToAdjust'],
    [{ sessions: -7 }, 'tooFewSessionsLeft'],
    [{ days: -90 }, 'tooFewDays'],
    [{ days: -80 }, 'alreadyOver'],
    [{ days: 1, reason: ' ' }, 'invalidInput'],
  ];
  for (const [body, code] of refusals) expect([body, (await adjust(body)).code]).toEqual([body, code]);

  await adjust({ sessions: 6 });
  const memberId = (await facility.member()).id;
  expect(await owner.post(`${at}/transfer`, { memberId }, keyed())).toMatchObject({ remainingSessions: 13 });
});

it('gives nothing for what has lapsed, until days are added', async () => {
  const { clock, quote, adjust, change, refund, id } = await withPass();
  clock.advance(75 * DAY);
  expect(await quote()).toMatchObject({ lapsed: false, remainingValue: 200_000 });
  clock.advance(DAY);
  expect(await quote()).toMatchObject({ lapsed: true, unused: 10, paidValue: 0, suggested: 0 });
  expect(await adjust({ sessions: 1 })).toMatchObject({ code: 'alreadyOver' });
  expect(await adjust({ days: 1 })).toMatchObject({ status: 'active', remainingSessions: 10 });
  clock.advance(DAY);
  expect((await refund(id, 50_000, { endsPass: false })).status).toBeLessThan(300);
  expect(await change({})).toMatchObject({ movedValue: 0, difference: 200_000 });
});

it('refuses a refund or a change whose figures have moved since they were shown', async () => {
  const { quote, visit, id, refund, change, adjust, readPass } = await withPass();
  const meanwhile = [
    () => visit(id, '2026-09-14', { status: 'attended' }),
    () => visit(id, '2026-09-20'),
    () => adjust({ sessions: -1 }),
    () => refund(id, 1000, { endsPass: false }),
  ];
  const figures = async () => figuresOf(await quote());
  for (const happen of meanwhile) {
    const quoted = await figures();
    await happen();
    expect((await refund(id, 1000, { quoted })).body.code).toBe('figuresChanged');
    expect((await change({ quoted })).code).toBe('figuresChanged');
  }
  expect((await readPass(id)).status).toBe('active');
  expect((await refund(id, 1000, { quoted: await figures() })).body.membership.status).toBe('refunded');
});
