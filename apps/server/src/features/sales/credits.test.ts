import { describe, expect, it } from 'vitest';
import { newId } from '../../database/ids';
import { deskForTest } from '../../testing/desk';

async function givenPair() {
  const desk = await deskForTest();
  const other = await desk.facility.instructor({ name: 'Joon' });
  const shares = (...pcts) =>
    [desk.coach, other].map(({ id }, index) => ({ instructorId: id, pct: pcts[index] }));
  const netSales = async () => [
    (await desk.figures()).netSales,
    (await desk.figures('2026-09', other.id)).netSales,
  ];
  return { ...desk, other, shares, netSales };
}

describe('a shared sale', () => {
  it('shares each payment on its own, and all of them follow a new credit', async () => {
    const { owner, path, other, sell, shares, netSales } = await givenPair();
    const sale = await sell({
      instructorId: undefined,
      credits: shares(50, 50),
      amount: 100_001,
      price: 200_002,
    });
    const url = `${path}/sales/${sale.id}`;
    expect(sale).toMatchObject({
      instructor: { name: 'Coach' },
      credits: [{ pct: 50 }, { name: 'Joon', pct: 50 }],
    });
    expect(await netSales()).toEqual([50_000, 50_001]);
    await owner.post(`${url}/payments`, { amount: 100_001, method: 'cash' });
    expect(await netSales()).toEqual([100_000, 100_002]);
    expect((await owner.try.delete(`${path}/instructors/${other.id}`)).body.code).toBe('instructorInUse');

    const { changes } = await owner.put(`${url}/credit`, { instructorId: other.id });
    expect(changes[0].summary).toContain('from Coach (50%) and Joon (50%) to Joon');
    expect(await netSales()).toEqual([0, 200_002]);
  });

  it('passes its shares on to the difference paid for a change', async () => {
    const { owner, ten, passPath, sell, shares, netSales } = await givenPair();
    const { membershipId } = await sell({ instructorId: undefined, credits: shares(75, 25) });
    await owner.post(`${passPath(membershipId)}/change`, { passTypeId: ten.id, price: 400_000 });
    expect(await netSales()).toEqual([300_000, 100_000]);
  });

  it('is refused unless the shares are whole and the facility’s own', async () => {
    const { owner, path, coach, saleOf, sell, shares, anotherFacility } = await givenPair();
    const stranger = await (await anotherFacility()).instructor();
    const refusal = async (more) =>
      (await owner.try.post(`${path}/sales`, saleOf({ instructorId: undefined, ...more }))).body;
    expect(await refusal({ credits: shares(60, 30) })).toMatchObject({
      code: 'sharesNotWhole',
      field: 'credits',
    });
    expect((await refusal({ credits: shares(100, 0) })).code).toBe('invalidInput');
    expect((await refusal({ credits: shares(50, 50), instructorId: coach.id })).code).toBe(
      'creditGivenTwice',
    );
    expect((await refusal({ credits: [{ instructorId: stranger.id, pct: 100 }] })).field).toBe('credits');
    expect((await owner.try.put(`${path}/sales/${(await sell()).id}/credit`, {})).body.code).toBe(
      'creditMissing',
    );
  });
});

describe('new or renewal', () => {
  async function given() {
    const desk = await deskForTest();
    const { owner, path } = desk;
    const kinds = (...sales) =>
      Promise.all(
        sales.map(async ({ id }) => ((await owner.get(`${path}/sales/${id}`)).renewal ? 'renewal' : 'new')),
      );
    const carryOver = () =>
      owner.post(`${path}/carry-overs`, {
        ...{ memberId: desk.member.id, passTypeId: desk.ten.id, originalPrice: 1, remainingSessions: 1 },
        ...{ startsOn: '2026-01-01', endsOn: '2026-12-31', idempotencyKey: newId() },
      });
    return { ...desk, kinds, carryOver };
  }

  it('follows the passes held before, in whatever order they were typed', async () => {
    const { owner, path, facility, yoga, passPath, sell, buyInApp, kinds, carryOver } = await given();
    const ticket = await sell({
      passTypeId: (await facility.passType([yoga], { kind: 'oneTime' })).id,
      paidOn: '2026-09-01',
    });
    const first = await sell();
    const inApp = await buyInApp();
    expect(await kinds(ticket, first, inApp)).toEqual(['new', 'new', 'renewal']);
    const earlier = await sell({ paidOn: '2026-09-05' });
    expect(await kinds(earlier, first)).toEqual(['new', 'renewal']);
    await owner.post(`${path}/sales/${earlier.id}/void`, { reason: 'Wrong member' });
    expect(await kinds(first)).toEqual(['new']);
    const carried = await carryOver();
    expect(await kinds(first)).toEqual(['renewal']);
    await owner.post(`${passPath(carried.id)}/void`);
    expect(await kinds(first)).toEqual(['new']);
  });

  it('follows a merge of two records of one person', async () => {
    const { owner, path, member, sell, kinds } = await given();
    const twin = await owner.post(`${path}/members`, { name: 'Minji again' });
    const sales = [await sell({ paidOn: '2026-09-05' }), await sell({ memberId: twin.id })];
    await owner.post(`${path}/members/${member.id}/merge`, { otherId: twin.id });
    expect(await kinds(...sales)).toEqual(['new', 'renewal']);
  });

  it('stays as the operator said, and as it was locked, for the balance too', async () => {
    const { owner, path, db, clock, sell, lock, kinds, carryOver } = await given();
    const locked = await sell({ price: 300_000 });
    clock.set('2026-10-05T03:00:00Z');
    await lock('2026-09');
    const stated = await sell({ renewal: false });
    await carryOver();
    await owner.post(`${path}/sales/${locked.id}/payments`, { amount: 100_000, method: 'cash' });
    expect(await db.selectFrom('payments').select('renewal').execute()).toEqual(
      Array(3).fill({ renewal: 0 }),
    );
    await owner.put(`${path}/sales/${stated.id}/renewal`, { renewal: null });
    expect(await kinds(locked, stated)).toEqual(['new', 'renewal']);
  });
});
