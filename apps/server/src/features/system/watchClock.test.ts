import { DAY, HOUR, MINUTE } from '@facility/domain/calendar';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addJob } from '../../records/jobs/repository';
import { studioForTest } from '../../testing/forTest';
import { givenShop } from '../bookings/testing/shop';
import { readCode, signCode } from '../checkin/code';
import { watchClock } from './watchClock';

const contact = 'ana@example.com';

/** A code, a token, a held seat and a payment in doubt. `left` gives how long each has to run. */
async function givenDeadlines() {
  const studio = await studioForTest();
  const shop = await givenShop(studio);
  const { id: sessionId } = await shop.session(shop.yoga);
  const { purchaseId: paymentId, memberId } = (await shop.holder()).pass;
  const { db, clock, nobody } = studio;
  const expiresAt = clock.now() + 30_000;
  await db.insertInto('holds').values({ paymentId, memberId, sessionId, offer: '{}', expiresAt }).execute();
  const job = { kind: 'purchase', subjectId: paymentId, facilityId: shop.id, details: null };
  await studio.context.database.write((tx) => addJob(tx, job, { now: clock.now(), runAt: expiresAt }));
  await db.deleteFrom('tokens').execute();
  await nobody.post('/auth/otp/request', { contact });
  await nobody.post('/auth/otp/verify', { contact, code: '000000', role: 'consumer' });
  await nobody.post('/auth/otp/request', { contact });

  const from = async (table, column = 'expiresAt') =>
    (await shop.rows(table)).map((row) => row[column] - clock.now()).sort((a, b) => a - b);
  const left = async () => ({
    codes: await from('signInCodes'),
    tokens: await from('tokens'),
    holds: await from('holds'),
    jobs: await from('jobs', 'runAt'),
  });
  return { studio, left };
}

const AS_NEW = { codes: [5 * MINUTE], tokens: [12 * HOUR, 90 * DAY], holds: [30_300], jobs: [30_300] };

test('deadlines come back with a clock that is put back while the server is stopped, or while it runs', async () => {
  const { studio, left } = await givenDeadlines();
  const untouched = await left();
  await watchClock(studio.context, studio.app.log)();
  expect(await left()).toEqual(untouched);

  studio.clock.advance(-400 * DAY);
  const stop = watchClock(studio.context, studio.app.log);
  onTestFinished(stop);
  await expect.poll(left, { timeout: 10_000 }).toEqual(AS_NEW);
  studio.clock.advance(-HOUR);
  await expect.poll(left, { timeout: 10_000 }).toEqual(AS_NEW);
});

test('a check-in code from before the clock was put back has expired', async () => {
  const { context, clock } = await studioForTest();
  const code = signCode(context, '0198c0de-0000-7000-8000-000000000000', clock.now());
  clock.advance(-HOUR);
  expect(() => readCode(context, code)).toThrow('expired');
});

test('the limit on requests lasts a minute, whatever the time of day does', async () => {
  const { nobody } = await studioForTest({ rateLimit: 1 });
  await nobody.get('/config');
  vi.setSystemTime(Date.now() - 400 * DAY);
  onTestFinished(() => void vi.useRealTimers());
  const { status, body } = await nobody.try.get('/config');
  expect([status, body.message]).toEqual([429, 'Too many attempts. Try again in a minute.']);

  const later = performance.now() + MINUTE + 1;
  const steadyClock = vi.spyOn(performance, 'now').mockReturnValue(later);
  onTestFinished(() => steadyClock.mockRestore());
  await expect.poll(async () => (await nobody.try.get('/config')).status).toBe(200);
  expect((await nobody.try.get('/config')).status).toBe(429);
});
