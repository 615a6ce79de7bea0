import { expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';

it('cancels the bookings on its days, by the facility’s clock, and moves the end by its length', async () => {
  const { owner, passPath, sell, visit, statusOf, member, facility, yoga } = await deskForTest();
  const { membershipId } = await sell();
  const bookings = [
    await visit(membershipId, '2026-09-19', { time: '23:30' }),
    await visit(membershipId, '2026-09-20', { time: '00:30' }),
    await visit(membershipId, '2026-09-26', { time: '23:00' }),
    await visit(membershipId, '2026-09-27', { time: '00:00' }),
  ];
  const frozen = await owner.post(`${passPath(membershipId)}/freezes`, {
    startsOn: '2026-09-20',
    endsOn: '2026-09-26',
  });

  expect(frozen).toMatchObject({
    status: 'active',
    endsOn: '2026-12-20',
    remainingSessions: 8,
    remainingDays: 90,
  });
  expect(await Promise.all(bookings.map(statusOf))).toEqual([
    'reserved',
    'cancelled',
    'cancelled',
    'reserved',
  ]);
  const { id: sessionId } = await facility.session(yoga, { day: '2026-09-22' });
  expect((await member.try.post('/bookings', { membershipId, slot: { sessionId } })).body.code).toBe(
    'passFrozen',
  );
});

it('keeps only the days that were frozen when it ends early, and drops bookings past the new end', async () => {
  const { owner, passPath, sell, visit, statusOf, clock, readPass } = await deskForTest();
  const { membershipId } = await sell();
  const freezes = `${passPath(membershipId)}/freezes`;
  const [freeze] = (await owner.post(freezes, { startsOn: '2026-09-20', endsOn: '2026-09-29' })).freezes;
  const bookings = [await visit(membershipId, '2026-12-16'), await visit(membershipId, '2026-12-17')];
  clock.set('2026-09-22T15:00:00Z');
  expect((await readPass(membershipId)).status).toBe('frozen');

  expect(await owner.post(`${freezes}/${freeze.id}/end`)).toMatchObject({
    status: 'active',
    endsOn: '2026-12-16',
    freezes: [{ startsOn: '2026-09-20', endsOn: '2026-09-22' }],
  });
  expect(await Promise.all(bookings.map(statusOf))).toEqual(['reserved', 'cancelled']);
  expect((await owner.try.post(`${freezes}/${freeze.id}/end`)).body.code).toBe('freezeOver');
});

it('leaves no trace when it is called off before it begins', async () => {
  const { owner, passPath, sell, readPass } = await deskForTest();
  const { membershipId } = await sell();
  const before = await readPass(membershipId);
  const freezes = `${passPath(membershipId)}/freezes`;
  const [freeze] = (await owner.post(freezes, { startsOn: '2026-10-01', endsOn: '2026-10-01' })).freezes;
  expect(await owner.post(`${freezes}/${freeze.id}/end`)).toEqual(before);
});

it('may start in the past, but not over a visit', async () => {
  const { owner, passPath, sell, visit } = await deskForTest();
  const { membershipId } = await sell({ paidOn: '2026-09-01' });
  await visit(membershipId, '2026-09-10', { status: 'attended' });
  const freeze = (startsOn) =>
    owner.try.post(`${passPath(membershipId)}/freezes`, { startsOn, endsOn: '2026-09-20' });
  expect((await freeze('2026-09-10')).body).toMatchObject({ code: 'usedInFreeze', field: 'startsOn' });
  expect((await freeze('2026-09-11')).body).toMatchObject({ status: 'frozen', endsOn: '2026-12-09' });
});
