import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';

const [PHONE, EMAIL] = ['+821098765432', 'ana@example.com'];

async function addContact(person, contact) {
  await person.post('/auth/otp/request', { contact });
  await person.put('/me/contact', { contact, code: '000000' });
}

/** Every answer that an owner gets from adding both contacts in both roles, offering, and removing one. */
async function whatAnOwnerLearns(givenPeople, meanwhile = async () => {}) {
  const studio = await studioForTest();
  const { owner, path, id } = await studio.facility();
  const person = await givenPeople(studio);
  const answers = [];
  const ask = async (method, url, body) => {
    const answer = await owner.try[method](path + url, body);
    answers.push([answer.status, answer.body]);
    return answer.body;
  };
  const { id: managerId } = await ask('post', '/managers', { name: 'A', contact: PHONE });
  const second = await ask('post', '/managers', { name: 'B', contact: EMAIL });
  for (const contact of [PHONE, EMAIL]) await ask('post', '/instructors', { name: contact, contact });
  await ask('post', '/hand-over', { managerId });
  await meanwhile(person, id);
  await ask('delete', `/managers/${second.id}`);
  for (const url of ['/managers', '/instructors']) await ask('get', url);
  return JSON.stringify(answers).replace(/"id":"[^"]+"/g, '');
}

test('the owner gets the same answers whoever is behind the contacts, and if they decline', async () => {
  const onePerson = async (studio) => {
    const person = await studio.person({ contact: PHONE, name: 'Ana Secret' });
    await addContact(person, EMAIL);
    return person;
  };
  const ofNobody = await whatAnOwnerLearns(async () => {});
  expect(ofNobody).not.toContain('"code"');
  expect(await whatAnOwnerLearns(onePerson)).toBe(ofNobody);
  for (const declining of [
    (id) => `/me/workplaces/${id}/decline`,
    (id) => `/facilities/${id}/hand-over/decline`,
  ])
    expect(await whatAnOwnerLearns(onePerson, (person, id) => person.post(declining(id)))).toBe(ofNobody);
});

async function givenInvitations() {
  const studio = await studioForTest();
  const { owner, path, id } = await studio.facility();
  const ana = await studio.person({ contact: EMAIL });
  for (const list of ['managers', 'instructors'])
    await owner.post(`${path}/${list}`, { name: 'Ana', contact: EMAIL });
  const workplaces = async () => (await ana.get('/me')).workplaces;
  return { studio, owner, path, id, ana, workplaces };
}

test('a role is an invitation until it is joined, and then follows the account', async () => {
  const { ana, id, path, workplaces } = await givenInvitations();
  expect(await workplaces()).toMatchObject([{ isOperator: true, invitedAs: ['manager', 'instructor'] }]);
  expect((await ana.get(`${path}/managers`)).items).toMatchObject([{ isYou: true }]);
  await ana.post(`/me/workplaces/${id}/join`);
  await addContact(ana, 'new@example.com');
  expect(await workplaces()).toMatchObject([
    { isOperator: true, instructorId: expect.any(String), invitedAs: [] },
  ]);
});

test('a declined invitation is gone, until the contact is given again', async () => {
  const { owner, ana, id, path, workplaces } = await givenInvitations();
  const [{ instructorId }] = await workplaces();
  await ana.post(`/me/workplaces/${id}/decline`);
  expect(await workplaces()).toEqual([]);
  expect((await ana.try.get(`${path}/instructors`)).status).toBe(403);
  for (const contact of ['', EMAIL]) await owner.patch(`${path}/instructors/${instructorId}`, { contact });
  expect(await workplaces()).toMatchObject([{ isOperator: false, invitedAs: ['instructor'] }]);
});

test('a suspended facility’s invitations are not shown', async () => {
  const { studio, workplaces } = await givenInvitations();
  await studio.db.updateTable('facilities').set({ approval: 'suspended' }).execute();
  expect(await workplaces()).toEqual([]);
});

test('deleting an account takes its contact off the records that it was invited to', async () => {
  const { owner, ana, path } = await givenInvitations();
  await ana.delete('/me');
  expect((await owner.get(`${path}/managers`)).items).toEqual([]);
  expect((await owner.get(`${path}/instructors`)).items).toMatchObject([{ contact: null }]);
});

test('a changed contact comes off a joined record, and its next owner can be added', async () => {
  const { ana, id, owner, path, workplaces } = await givenInvitations();
  await ana.post(`/me/workplaces/${id}/join`);
  await addContact(ana, 'ana.new@example.com');

  for (const list of ['managers', 'instructors']) {
    await owner.post(`${path}/${list}`, { name: 'Next', contact: EMAIL });
    expect((await owner.get(`${path}/${list}`)).items).toMatchObject([
      { name: 'Ana', contact: null },
      { name: 'Next', contact: EMAIL },
    ]);
  }
  expect(await workplaces()).toMatchObject([{ isOperator: true, instructorId: expect.any(String) }]);
});
