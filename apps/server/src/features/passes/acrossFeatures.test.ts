import { DAY } from '@facility/domain/calendar';
import { figuresOf } from '@facility/domain/passes/value';
import { describe, expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';

/** Today is 15 September, and the pass runs from the 1st to the 30th at ₩5,000 a day. */
async function given() {
  const desk = await deskForTest();
  const { facility, owner, path, passPath, yoga } = desk;
  const month = await facility.passType([yoga], { kind: 'period' });
  const longer = await facility.passType([yoga], { kind: 'period', days: 60, price: 280_000 });
  const sellMonth = async (more = {}) =>
    (await desk.sell({ passTypeId: month.id, amount: 150_000, ...more })).membershipId;
  async function finish() {
    while ((await owner.get(`${path}/closures`)).items.some(({ state }) => state !== 'finished'))
      await desk.runJobs();
  }
  return {
    ...{ ...desk, longer, sellMonth, finish },
    id: await sellMonth({ paidOn: '2026-09-01' }),
    act: (id, action, body) => owner.post(`${passPath(id)}/${action}`, body),
    quote: (id) => owner.get(`${passPath(id)}/refund-quote`),
    async closeAWeek() {
      const week = { startsOn: '2026-09-21', endsOn: '2026-09-27', extendsPasses: true };
      const closure = await owner.post(`${path}/closures`, week);
      await finish();
      return closure;
    },
  };
}

describe('a closure', () => {
  it('leaves what a pass is worth, also under a freeze, after a transfer and while it lasts', async () => {
    const { id, act, quote, closeAWeek, readPass, facility, clock, longer } = await given();
    const standing = async (passId) => [
      (await quote(passId)).paidValue,
      (await readPass(passId)).remainingDays,
    ];
    expect(await standing(id)).toEqual([75_000, 16]);
    await closeAWeek();
    expect(await standing(id)).toEqual([75_000, 16]);
    await act(id, 'freezes', { startsOn: '2026-09-25', endsOn: '2026-09-29' });
    expect(await standing(id)).toEqual([75_000, 16]);

    clock.advance(8 * DAY);
    expect(await standing(id)).toEqual([50_000, 10]);
    const passedOn = await act(id, 'transfer', { memberId: (await facility.member()).id });
    expect(await standing(passedOn.id)).toEqual([50_000, 10]);
    const adjusted = await act(passedOn.id, 'adjustments', { days: 1, reason: 'A favour' });
    expect([passedOn.endsOn, adjusted.endsOn]).toEqual(['2026-10-09', '2026-10-10']);
    expect((await act(passedOn.id, 'change', { passTypeId: longer.id })).movedValue).toBe(55_000);
  });

  it('is not made up for once the first day is corrected to after it', async () => {
    const { id, act, closeAWeek, clock } = await given();
    await closeAWeek();
    clock.advance(14 * DAY);
    const { endsOn } = await act(id, 'adjustments', { startsOn: '2026-09-28', reason: 'Began later' });
    expect(endsOn).toBe('2026-10-27');
  });

  it.each([
    ['made', '2026-10-07', '2026-10-08'],
    ['withdrawn', '2026-09-30', '2026-10-01'],
  ])('that was %s meanwhile holds for a pass that a voided change brings back', async (what, last, next) => {
    const { id, act, closeAWeek, finish, readPass, sellMonth, longer, owner, path } = await given();
    const renewal = await sellMonth();
    const closure = what === 'withdrawn' && (await closeAWeek());
    const { membership } = await act(id, 'change', { passTypeId: longer.id });
    if (closure)
      await owner.post(`${path}/closures/${closure.id}/reopen`, { day: '2026-09-21' }).then(finish);
    else await closeAWeek();
    await owner.post(`${path}/sales/${membership.purchaseId}/void`, { reason: 'Wrong pass' });
    expect([(await readPass(id)).endsOn, (await readPass(renewal)).startsOn]).toEqual([last, next]);
  });
});

describe('a waiting renewal', () => {
  it('that is changed still follows the pass before it', async () => {
    const { id, act, sellMonth, longer, readPass } = await given();
    const { membership } = await act(await sellMonth(), 'change', { passTypeId: longer.id });
    expect(membership.startsOn).toBe('2026-10-01');
    await act(id, 'freezes', { startsOn: '2026-09-16', endsOn: '2026-09-17' });
    expect((await readPass(membership.id)).startsOn).toBe('2026-10-03');
  });

  it('is what another pass becomes when it is changed for one that the member holds', async () => {
    const { act, sell, longer } = await given();
    const { membership } = await act((await sell()).membershipId, 'change', { passTypeId: longer.id });
    expect(membership.startsOn).toBe('2026-10-01');
  });

  it('does not make a frozen member active', async () => {
    const { id, act, sellMonth, readMember, owner, path } = await given();
    await sellMonth();
    await act(id, 'freezes', { startsOn: '2026-09-15', endsOn: '2026-09-20' });
    const count = async (status) => (await owner.get(`${path}/members?status=${status}`)).total;
    expect([(await readMember()).status, await count('frozen'), await count('active')]).toEqual([
      'frozen',
      1,
      0,
    ]);
  });
});

it('a transfer that was left open cancels no booking that it did not mention', async () => {
  const { id, quote, visit, owner, passPath, facility, statusOf } = await given();
  const order = { memberId: (await facility.member()).id, quoted: figuresOf(await quote(id)) };
  const booking = await visit(id, '2026-09-18');
  expect((await owner.try.post(`${passPath(id)}/transfer`, order)).body.code).toBe('figuresChanged');
  expect(await statusOf(booking)).toBe('reserved');
});
