import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';

test('someone who is blocked cannot write to that facility until they are let again', async () => {
  const studio = await studioForTest();
  const [{ id: facilityId, owner, path }, other] = [await studio.facility(), await studio.facility()];
  const pest = await studio.person();
  const write = (to) => pest.try.post(`/me/inquiries/${to}`, { body: 'Hello' });
  const thread = `${path}/inquiries/${(await write(facilityId)).body.id}`;
  const open = async () => (await owner.get(`${path}/dashboard`)).openInquiries;

  await owner.put(`${thread}/blocked`, { blocked: true });
  expect((await write(facilityId)).body.code).toBe('blocked');
  expect((await write(other.id)).status).toBe(201);
  expect((await owner.try.post(`${thread}/messages`, { body: 'Go away' })).body.code).toBe('blocked');
  expect((await owner.get(`${path}/inquiries?status=blocked`)).items).toHaveLength(1);
  expect(await open()).toBe(0);

  await owner.put(`${thread}/blocked`, { blocked: false });
  expect(await open()).toBe(1);
  expect((await write(facilityId)).status).toBe(201);
});
