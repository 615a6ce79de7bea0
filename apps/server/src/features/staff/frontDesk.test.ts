import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';

async function hire() {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const { owner, path } = facility;
  const dana = await studio.person({ role: 'operator', contact: 'dana@example.com' });
  const record = await owner.post(`${path}/managers`, {
    name: 'Dana',
    contact: dana.contact,
    deskOnly: true,
  });
  return {
    ...{ studio, facility, owner, path, dana, record },
    join: () => dana.post(`/me/workplaces/${facility.id}/join`),
    setRole: (deskOnly) => owner.patch(`${path}/managers/${record.id}`, { deskOnly }),
    async reach() {
      const [{ deskOnly }] = (await dana.get('/me')).workplaces;
      const [members, pay] = [
        await dana.try.get(`${path}/members`),
        await dana.try.get(`${path}/settlement/2026-09`),
      ];
      return { deskOnly, members: members.status, pay: pay.status };
    },
  };
}

const DESK = { deskOnly: true, members: 200, pay: 403 };
const MANAGER = { deskOnly: false, members: 200, pay: 200 };

test.each([false, true])('the role holds, and changes at once (joined: %s)', async (joined) => {
  const { record, join, setRole, reach } = await hire();
  expect(record.deskOnly).toBe(true);
  if (joined) await join();
  expect(await reach()).toEqual(DESK);
  await setRole(false);
  expect(await reach()).toEqual(MANAGER);
  await setRole(true);
  expect(await reach()).toEqual(DESK);
});

test('moving someone to the desk covers each record that they have joined', async () => {
  const { facility, dana, join, setRole, reach } = await hire();
  await join();
  await facility.manager({ userId: dana.userId });
  expect(await reach()).toEqual(MANAGER);
  await setRole(true);
  expect(await reach()).toEqual(DESK);
});

test('the facility is never on offer to the desk', async () => {
  const { owner, path, dana, record, setRole } = await hire();
  const offer = () => owner.try.post(`${path}/hand-over`, { managerId: record.id });
  expect((await offer()).body.code).toBe('notManager');
  await setRole(false);
  await offer();
  await setRole(true);
  await setRole(false);
  expect((await dana.try.post(`${path}/hand-over/accept`)).body.code).toBe('noOffer');
});

test('the desk cannot merge members by way of editing one', async () => {
  const { facility, path, dana } = await hire();
  const [kept, other] = [await facility.member(), await facility.member()];
  const merging = { name: 'Sam', contact: other.contact, merge: true };
  expect((await dana.try.patch(`${path}/members/${kept.id}`, merging)).status).toBe(403);
  expect((await dana.get(`${path}/members`)).items).toHaveLength(2);
});

test('the desk cannot give coupons and mileage by way of a level', async () => {
  const { facility, owner, path, dana } = await hire();
  const { id: levelId } = await owner.post(`${path}/levels`, { name: 'Gold', rank: 1, mileageRatePct: 10 });
  const member = `${path}/members/${(await facility.member()).id}`;
  expect((await dana.try.patch(member, { levelId })).status).toBe(403);
  expect((await dana.try.post(`${path}/members`, { name: 'Sam', levelId })).status).toBe(403);
  expect(await dana.patch(member, { name: 'Sam' })).toMatchObject({ name: 'Sam', level: null });
});

test('a kiosk that the desk started works until they are removed', async () => {
  const { studio, owner, path, dana, record } = await hire();
  const kiosk = studio.clientWith((await dana.post(`${path}/kiosk`)).token);
  expect((await kiosk.try.get('/kiosk')).status).toBe(200);
  await owner.delete(`${path}/managers/${record.id}`);
  expect((await kiosk.try.get('/kiosk')).status).toBe(401);
});

test.each([
  ['America/New_York', 'US', '(212) 555-0142', '+1 212 555 0142'],
  ['Asia/Tokyo', 'JP', '090-1234-5678', '+81 90 1234 5678'],
  ['UTC', 'KR', '010-1234-5678', '+82 10 1234 5678'],
])('a facility in %s reads numbers in %s', async (timeZone, country, contact, read) => {
  const facility = await (await studioForTest()).facility({ timeZone });
  const { owner, path } = facility;
  const yoga = await facility.classType();
  const [session, passType] = [await facility.session(yoga), await facility.passType([yoga])];
  const walkIn = { name: 'Kim', contactPhone: contact, passTypeId: passType.id, amount: 0, method: 'cash' };
  const { memberId } = await owner.post(`${path}/sessions/${session.id}/walk-ins`, walkIn);
  expect(JSON.stringify(await owner.get(`${path}/members/${memberId}`))).toContain(read);
  expect((await owner.get('/me')).workplaces).toMatchObject([{ country }]);
  for (const list of ['managers', 'instructors', 'members']) {
    expect(JSON.stringify(await owner.post(`${path}/${list}`, { name: 'Sam', contact })), list).toContain(
      read,
    );
  }
});
