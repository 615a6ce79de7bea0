import { addDays } from '@facility/domain/calendar';
import { MEMBER_FILTERS } from '@facility/domain/passes/memberStatus';
import { expect, test } from 'vitest';
import { seededRandom } from '../../seededRandom';
import { deskForTest } from '../../testing/desk';

async function everyPage(client, address) {
  const pages = [await client.get(address)];
  while (pages.at(-1).nextCursor)
    pages.push(await client.get(`${address}&cursor=${pages.at(-1).nextCursor}`));
  return {
    items: pages.flatMap(({ items }) => items),
    totals: [...new Set(pages.map(({ total }) => total))],
  };
}

const idsOf = (members) => members.map(({ id }) => id);

/** Each group by its definition, from the member's own page, which judges pass by pass. */
function groupsOf({ memberships, joinedOn }, today) {
  const current = memberships.filter((pass) => pass.current);
  const renewable = current.filter(({ kind }) => kind !== 'oneTime');
  const hasHeld = memberships.some(({ status }) => status !== 'voided');
  return {
    new: joinedOn !== null && joinedOn > addDays(today, -30),
    expiring: renewable.length > 0 && renewable.every(({ endsOn }) => endsOn <= addDays(today, 14)),
    runningLow: renewable.length === 1 && (renewable[0].remainingSessions ?? Infinity) <= 2,
    active: current.some(({ status }) => status === 'active'),
    frozen: current.length > 0 && current.every(({ status }) => status === 'frozen'),
    expired: hasHeld && current.length === 0,
    noPass: !hasHeld,
  };
}

test('every filter, total and order agrees with the members’ own pages, whatever was done to their passes', async () => {
  const { facility, owner, path, passPath, yoga, ten, sell, visit, refund, readMember } = await deskForTest();
  const random = seededRandom(15);
  const oneOf = (options) => options[Math.floor(random() * options.length)];
  const today = facility.today();
  const types = [
    ten,
    await facility.passType([yoga], { sessions: 1, days: 20 }),
    await facility.passType([yoga], { sessions: 3, days: 30 }),
    await facility.passType([yoga], { kind: 'period' }),
    await facility.passType([yoga], { kind: 'oneTime' }),
  ];
  const ids = idsOf((await owner.get(`${path}/members`)).items);
  const deeds = [
    () => undefined,
    (sale) => visit(sale.membershipId, '2026-09-14', { status: 'attended' }),
    (sale) => visit(sale.membershipId, '2026-09-16'),
    (sale) => refund(sale.membershipId, 0),
    (sale) => owner.post(`${path}/sales/${sale.id}/void`, { reason: 'Mistake' }),
    (sale) => owner.try.post(`${passPath(sale.membershipId)}/transfer`, { memberId: oneOf(ids) }),
    (sale) =>
      owner.try.post(`${passPath(sale.membershipId)}/freezes`, { startsOn: today, endsOn: '2026-09-17' }),
  ];
  for (let count = 0; count < 60; count += 1) {
    const { id: memberId } = await owner.post(`${path}/members`, { name: oneOf(['Ana', 'Bo', 'Cy']) });
    for (let passes = oneOf([0, 1, 1, 1, 2]); passes > 0; passes -= 1) {
      const paidOn = addDays(today, oneOf([0, -5, -18, -45]));
      await oneOf(deeds)(await sell({ memberId, passTypeId: oneOf(types).id, paidOn }));
    }
    if (count % 10 === 9) await owner.post(`${path}/members/${oneOf(ids)}/merge`, { otherId: memberId });
    else ids.push(memberId);
  }
  const members = await Promise.all(ids.map((id) => readMember(id)));

  for (const status of MEMBER_FILTERS) {
    const expected = idsOf(members.filter((member) => groupsOf(member, today)[status]));
    const { items, totals } = await everyPage(owner, `${path}/members?limit=4&status=${status}`);
    expect(expected.length, status).toBeGreaterThan(0);
    expect([idsOf(items).sort(), totals], status).toEqual([expected.sort(), [expected.length]]);
  }
  const keys = {
    name: ({ name }) => name,
    lastDay: ({ pass }) => pass?.endsOn,
    joined: (row) => row.joinedOn,
  };
  for (const [sort, keyOf] of Object.entries(keys)) {
    for (const order of ['asc', 'desc']) {
      const address = `${path}/members?sort=${sort}&order=${order}`;
      const { items } = await everyPage(owner, `${address}&limit=7`);
      const known = items.map(keyOf).filter(Boolean).sort();
      if (order === 'desc') known.reverse();
      expect(idsOf(items).sort()).toEqual(ids.toSorted());
      expect(items.slice(0, known.length).map(keyOf), `${sort} ${order}`).toEqual(known);
      // Short pages are found from a sample, and one that holds everyone is not.
      for (const filter of ['search=', 'search=bo', 'status=active']) {
        const whole = await owner.get(`${address}&${filter}&limit=200`);
        const paged = await everyPage(owner, `${address}&${filter}&limit=2`);
        expect(idsOf(paged.items), `${sort} ${order} ${filter}`).toEqual(idsOf(whole.items));
        expect(paged.totals, `${sort} ${order} ${filter}`).toEqual([whole.items.length]);
      }
    }
  }
}, 60_000);

test('a member’s passes, sales and a pass’s history come in pages, with what needs the desk first', async () => {
  const { facility, owner, path, passPath, member, yoga, sell, visit, readMember } = await deskForTest();
  const ticket = await facility.passType([yoga], { kind: 'oneTime' });
  const unpaid = await sell({ paidOn: '2026-01-05', price: 200_000, amount: 50_000 });
  for (let count = 0; count < 55; count += 1) await facility.pass(member, ticket, { startsOn: '2026-09-01' });
  const { membershipId } = await sell();
  const { memberships, owed } = await readMember();
  expect([memberships.length, owed]).toEqual([50, 150_000]);
  expect(idsOf(memberships.slice(0, 2))).toEqual([membershipId, unpaid.membershipId]);
  for (const list of ['memberships', 'sales']) {
    const address = `${path}/members/${member.id}/${list}?limit=20`;
    expect((await owner.get(address)).items).toHaveLength(20);
    expect(new Set(idsOf((await everyPage(owner, address)).items)).size).toBe(57);
  }
  await visit(membershipId, '2026-09-20');
  const history = `${passPath(membershipId)}/history?limit=1`;
  expect([(await owner.get(history)).items.length, (await everyPage(owner, history)).items.length]).toEqual([
    1, 2,
  ]);
});

test('the desk is told who a pass went to and came from, and the members are not', async () => {
  const { facility, owner, member, passPath, sell, readPass } = await deskForTest();
  const [{ membershipId }, jun] = [await sell(), await facility.member({ name: 'Jun' })];
  const received = await owner.post(`${passPath(membershipId)}/transfer`, { memberId: jun.id });
  expect([(await readPass(membershipId)).transferredTo, received.transferredFrom]).toEqual(['Jun', 'Minji']);
  const latest = async (id) => (await owner.get(`${passPath(id)}/activity`)).items[0].summary;
  expect(await latest(membershipId)).toBe('Transferred 10 sessions to Jun.');
  expect(await latest(received.id)).toContain('by transfer from Minji');
  const own = [
    await member.get('/me/memberships'),
    await member.get(`/me/memberships/${membershipId}/activity`),
  ];
  expect(JSON.stringify(own)).not.toContain('Jun');
  await jun.delete('/me');
  expect(await latest(membershipId)).toBe('Transferred 10 sessions to another member.');
});
