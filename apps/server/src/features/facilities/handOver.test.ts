import { expect, it } from 'vitest';
import { studioForTest } from '../../testing/forTest';

async function givenOffer() {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const { owner, path } = facility;
  const [manager, other] = [await facility.manager(), await facility.manager()];
  await owner.post(`${path}/hand-over`, { managerId: manager.id });
  const answer = async (who, how) => (await who.try.post(`${path}/hand-over/${how}`)).body.code;
  return { studio, owner, path, manager, other, answer };
}

const placeOf = async (person) => (await person.get('/me')).workplaces[0];

it('takes effect when it is accepted, and keeps the old owner as a manager', async () => {
  const { owner, path, manager, other, answer } = await givenOffer();
  expect(await placeOf(manager)).toMatchObject({ isOwner: false, offered: true });
  expect(await placeOf(other)).toMatchObject({ offered: false });
  expect([await answer(other, 'accept'), await answer(owner, 'accept')]).toEqual(['noOffer', 'noOffer']);

  await manager.post(`${path}/hand-over/accept`);
  expect(await placeOf(manager)).toMatchObject({ isOwner: true, offered: false });
  expect(await placeOf(owner)).toMatchObject({ isOwner: false, isOperator: true, invitedAs: [] });
  expect((await manager.get(`${path}/managers`)).items).toMatchObject([
    { id: other.id },
    { name: owner.name, contact: null },
  ]);
  expect((await owner.try.post(`${path}/close`)).status).toBe(403);
});

it('words a former owner who gave no name, and stores no name for them', async () => {
  const { studio, path, manager } = await givenOffer();
  await studio.db.updateTable('users').set({ name: '' }).execute();
  await manager.post(`${path}/hand-over/accept`);
  expect((await manager.get(`${path}/managers`)).items[1].name).toBe('Former owner');
  expect(await studio.db.selectFrom('managers').select('name').execute()).toContainEqual({ name: '' });
});

it.each([
  ['withdrawn', ({ owner, path }) => owner.delete(`${path}/hand-over`)],
  ['declined', ({ manager, path }) => manager.post(`${path}/hand-over/decline`)],
  ['made to another', ({ owner, path, other }) => owner.post(`${path}/hand-over`, { managerId: other.id })],
])('cannot be accepted once it is %s', async (_how, end) => {
  const offer = await givenOffer();
  await end(offer);
  expect(await offer.answer(offer.manager, 'accept')).toBe('noOffer');
  expect((await offer.owner.get(`${offer.path}/managers`)).items[0].offered).toBe(false);
});

it('does not keep anyone from deleting their account', async () => {
  const { owner, manager } = await givenOffer();
  await manager.delete('/me');
  expect(await placeOf(owner)).toMatchObject({ isOwner: true });
});

it('never leaves the facility to a deleted account', async () => {
  const { studio, manager, answer } = await givenOffer();
  const [, deletion] = await Promise.all([answer(manager, 'accept'), manager.try.delete('/me')]);
  const { ownerId } = await studio.db.selectFrom('facilities').select('ownerId').executeTakeFirstOrThrow();
  expect(ownerId === manager.userId).toBe(deletion.status === 409);
});

it('can be offered before the manager has an account', async () => {
  const { studio, owner, path } = await givenOffer();
  const { id: managerId } = await owner.post(`${path}/managers`, { name: 'Sam', contact: 'sam@example.com' });
  await owner.post(`${path}/hand-over`, { managerId });
  const sam = await studio.person({ contact: 'sam@example.com' });
  expect(await placeOf(sam)).toMatchObject({ offered: true, invitedAs: ['manager'] });
  await sam.post(`${path}/hand-over/accept`);
  expect(await placeOf(sam)).toMatchObject({ isOwner: true, invitedAs: [] });
});
