import { expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';

it('offers slots from the opening and past midnight, and lets none overlap across it', async () => {
  const { facility, owner, member, path } = await deskForTest();
  const court = await facility.classType({ name: 'Court', kind: 'space', minutes: 60 });
  const pass = await facility.pass(member, await facility.passType([court]));
  const friday = (start, end) => ({ weekday: 5, start, end });
  for (const hours of [friday('18:00', '17:00'), friday('09:00', '09:00')]) {
    expect((await owner.try.patch(`${path}/setup`, { openHours: [hours] })).status).toBe(400);
  }
  await owner.patch(`${path}/setup`, { openHours: [friday('09:15', '10:15'), friday('22:45', '02:00')] });
  async function timesOn(day) {
    const { free } = await member.get(`${path}/slots?day=${day}`);
    return free.flatMap(({ times }) => times.map(({ startTime }) => startTime));
  }
  const book = (time) =>
    member.try.post('/bookings', {
      membershipId: pass.id,
      slot: { classTypeId: court.id, startsAt: new Date(`${time}+09:00`).toISOString() },
    });
  expect(await timesOn('2026-09-18')).toEqual(['09:15', '22:45', '23:15', '23:45']);
  expect(await timesOn('2026-09-19')).toEqual(['00:15', '00:45']);

  expect((await book('2026-09-19T00:15')).status).toBe(201);
  expect(await timesOn('2026-09-18')).toEqual(['09:15', '22:45', '23:15']);
  expect((await book('2026-09-18T23:45')).body.code).toBe('slotTaken');
  expect((await book('2026-09-25T23:45')).status).toBe(201);
  expect(await timesOn('2026-09-26')).toEqual(['00:45']);
});
