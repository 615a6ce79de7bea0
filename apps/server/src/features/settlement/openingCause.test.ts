import { expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';

it('names what keeps an earlier month open, one thing after another', async () => {
  const { owner, path, facility, yoga, coach, sell } = await deskForTest();
  const month = `${path}/settlement/2026-03`;
  const blocker = async () => (await owner.get(`${path}/settlement/2026-08`)).lockBlocker;
  const expense = await owner.post(`${month}/expenses`, { label: 'Rent', amount: 1000 });
  expect(await blocker()).toMatchObject({
    month: '2026-03',
    cause: { kind: 'expense', id: expense.id, name: 'Rent' },
  });

  await owner.post(`${month}/statements/${coach.id}/adjustments`, { amount: 1000, reason: 'Bonus' });
  expect((await blocker()).cause).toMatchObject({ kind: 'adjustment', id: coach.id, name: 'Coach' });

  const session = await facility.session(yoga, { day: '2026-02-10' });
  expect((await blocker()).cause).toMatchObject({ kind: 'session', id: session.id, day: '2026-02-10' });

  const sale = await sell({ paidOn: '2017-01-10', startsOn: '2026-09-15' });
  expect(await blocker()).toMatchObject({
    month: '2017-01',
    cause: { kind: 'sale', id: sale.id, day: '2017-01-10' },
  });
  await owner.patch(`${path}/sales/${sale.id}`, { paidOn: '2026-09-10', reason: 'Wrong year' });
  expect((await blocker()).cause.kind).toBe('session');

  await facility.payRule(coach, { kind: 'base', amount: 900_000, startsOn: '2025-04-12' });
  expect((await blocker()).cause).toEqual({ kind: 'salary', id: coach.id, name: 'Coach', day: '2025-04-12' });
});
