import { expect, it } from 'vitest';
import { studioForTest } from '../../testing/forTest';

it('hands a facility to a manager, and keeps the old owner as one', async () => {
  const facility = await (await studioForTest()).facility();
  const { owner, path } = facility;
  const manager = await facility.manager();
  await owner.post(`${path}/hand-over`, { managerId: manager.id });
  expect((await manager.get('/me')).workplaces).toMatchObject([{ isOwner: true }]);
  expect((await owner.get('/me')).workplaces).toMatchObject([{ isOwner: false, isOperator: true }]);
  expect((await manager.get(`${path}/managers`)).items).toMatchObject([{ name: owner.name }]);
  expect((await owner.try.post(`${path}/close`)).status).toBe(403);
});

it('does not hand it to a manager who has never signed in', async () => {
  const { owner, path } = await (await studioForTest()).facility();
  const { id: managerId } = await owner.post(`${path}/managers`, { name: 'Sam', contact: 'sam@example.com' });
  expect((await owner.try.post(`${path}/hand-over`, { managerId })).body.code).toBe('managerNotSignedIn');
  expect((await owner.get(`${path}/managers`)).items).toHaveLength(1);
});
