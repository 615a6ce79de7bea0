import { expect, it } from 'vitest';
import { studioForTest } from '../../testing/forTest';

it('looks the same to a facility whether or not a contact that it adds has an account', async () => {
  const studio = await studioForTest();
  const elsewhere = await studio.facility();
  const known = await elsewhere.member({ contact: 'known@example.com' });
  const yoga = await elsewhere.classType();
  const pass = await elsewhere.pass(known, await elsewhere.passType([yoga]));
  await elsewhere.booking(pass, await elsewhere.session(yoga, { day: '2026-09-16', time: '10:00' }));

  async function seenAfterAdding(contact) {
    const facility = await studio.facility();
    const { owner, path } = facility;
    const who = { name: 'Typed', contact };
    const lesson = await facility.classType({ kind: 'private', capacity: 1 });
    const member = await owner.post(`${path}/members`, who);
    await facility.pass(member, await facility.passType([lesson]));
    await owner.post(`${path}/notices`, { title: 'Hello', body: 'Hello' });
    const availability = JSON.stringify([{ weekday: 3, start: '09:00', end: '12:00' }]);
    const coach = await facility.instructor({ name: 'Coach', availability });
    const seen = {
      member,
      instructor: await owner.post(`${path}/instructors`, { ...who, sports: ['yoga'] }),
      manager: await owner.post(`${path}/managers`, who),
      notices: await owner.get(`${path}/notice-board`),
      dashboard: await owner.get(`${path}/dashboard`),
      times: await owner.get(`${path}/instructors/${coach.id}/shared-times?memberId=${member.id}`),
    };
    expect(seen.times.days).toHaveLength(1);
    return JSON.parse(
      JSON.stringify(seen)
        .replaceAll(contact, '')
        .replace(/[\da-f-]{36}/g, ''),
    );
  }
  expect(await seenAfterAdding('known@example.com')).toEqual(await seenAfterAdding('unknown@example.com'));
});
