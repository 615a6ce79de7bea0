import { expect, test } from 'vitest';
import { readSetting, setOnce } from '../../database/settings';
import { studioForTest } from '../../testing/forTest';
import { goLive } from './goLive';

async function localStudio() {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const [member, passType] = [await facility.member(), await facility.passType([await facility.classType()])];
  await facility.pass(member, passType);
  return { ...studio, member, passType, goLive: () => goLive(studio.context.database) };
}

test('going live keeps desk sales, replaces the signing key and signs everyone out', async () => {
  const studio = await localStudio();
  const key = await readSetting(studio.db, 'signingKey');
  await studio.goLive();
  expect(await readSetting(studio.db, 'mode')).toBe('live');
  expect(await readSetting(studio.db, 'signingKey')).not.toBe(key);
  expect((await studio.member.try.get('/me')).status).toBe(401);
  expect(await studio.db.selectFrom('payments').select('status').execute()).toEqual([{ status: 'paid' }]);
});

test('a stand-in payment, or the sample studio, keeps a database local', async () => {
  const studio = await localStudio();
  await studio.member.post('/checkout', { passTypeId: studio.passType.id, idempotencyKey: 'order-0001' });
  await expect(studio.goLive()).rejects.toThrow('stand-in payments');
  await setOnce(studio.db, 'sampleAccounts', '[]');
  await expect(studio.goLive()).rejects.toThrow('sample studio');
  expect(await readSetting(studio.db, 'mode')).toBe('local');
});
