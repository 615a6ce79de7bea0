import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';

async function given() {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const yoga = await facility.classType();
  const [member, ten] = [await facility.member(), await facility.passType([yoga])];
  const { owner, path } = facility;
  const listed = async (status) => (await owner.get(`${path}/members?status=${status}`)).items;
  return { studio, facility, yoga, member, ten, owner, path, listed };
}

test('a used-up pass hides no current one', async () => {
  const { facility, member, ten, listed } = await given();
  await facility.pass(member, ten, { remainingSessions: 0, endsOn: '2026-12-31' });
  await facility.pass(member, ten, { endsOn: '2026-09-20' });
  expect(await listed('active')).toMatchObject([{ pass: { remainingSessions: 10 } }]);
  expect(await listed('expiring')).toHaveLength(1);
});

test('a pass whose last session is booked stays current until that class, everywhere alike', async () => {
  const { studio, facility, yoga, member, ten, owner, path, listed } = await given();
  const pass = await facility.pass(member, ten, { remainingSessions: 1 });
  const session = await facility.session(yoga);
  await facility.booking(pass, session);
  const standing = async () => {
    const { status, memberships } = await owner.get(`${path}/members/${member.id}`);
    const [{ current, actions }] = memberships;
    return { status, current, actions, listed: (await listed(status)).map((row) => row.status) };
  };
  expect(await standing()).toEqual({
    status: 'active',
    current: true,
    actions: ['freeze', 'change', 'transfer', 'adjust'],
    listed: ['active'],
  });
  studio.clock.set(session.endsAt);
  expect(await standing()).toEqual({
    status: 'expired',
    current: false,
    actions: ['change', 'adjust'],
    listed: ['expired'],
  });
  expect(await listed('active')).toEqual([]);
});

test.each([
  ['a fresh pass', {}],
  ['a used-up pass', { remainingSessions: 0 }],
  ['an expired pass', { startsOn: '2026-08-01', endsOn: '2026-09-14' }],
  [
    'a period pass on its last day',
    {
      kind: 'period',
      totalSessions: null,
      remainingSessions: null,
      startsOn: '2026-08-17',
      endsOn: '2026-09-15',
    },
  ],
  ['a refunded pass', { state: 'refunded' }],
])('the desk is offered exactly what the server lets it do to %s', async (_, row) => {
  const { facility, member, ten, owner, path } = await given();
  const other = await facility.member();
  for (const action of ['freeze', 'change', 'transfer', 'adjust']) {
    const pass = await facility.pass(member, ten, row);
    const at = `${path}/memberships/${pass.id}`;
    const { actions } = await owner.get(at);
    const [route, body] = {
      freeze: ['freezes', { startsOn: pass.endsOn, endsOn: pass.endsOn }],
      change: ['change', { passTypeId: ten.id }],
      adjust: ['adjustments', { days: 90, reason: 'Closed' }],
      transfer: ['transfer', { memberId: other.id }],
    }[action];
    expect((await owner.try.post(`${at}/${route}`, body)).status, action).toBe(
      actions.includes(action) ? 200 : 409,
    );
  }
});
