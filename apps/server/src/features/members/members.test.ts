import { DAY } from '@facility/domain/calendar';
import { describe, expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';

async function deskWithList() {
  const desk = await deskForTest();
  const { owner, path } = desk;
  return {
    ...desk,
    add: (name, more = {}) => owner.post(`${path}/members`, { name, ...more }),
    names: async (query, list = 'members', who = owner) =>
      (await who.get(`${path}/${list}?${new URLSearchParams(query)}`)).items.map(({ name }) => name),
  };
}

describe('search', () => {
  it('finds names in any script, and numbers as people type them', async () => {
    const { add, names } = await deskWithList();
    await add('김민지', { contact: '010-1234-0678' });
    await add('박 서준'.normalize('NFD'), { contact: 'Seojun@Example.com ' });
    await add('Zoë Müller-Peña', { contact: '(415) 555-2671', country: 'US' });
    await add('100% Ирина');
    const searches = {
      김민지: [
        '민지',
        '김 민지',
        '김민지'.normalize('NFD'),
        '0678',
        '010-1234-0678',
        '01012340678',
        '010 1234',
      ],
      '박 서준': ['박서준', '서준', 'SEOJUN@example'],
      'Zoë Müller-Peña': ['zoe', 'PEÑA zoë', ' muller ', '(415) 555', '+1 415-555-2671', '２６７１'],
      '100% Ирина': ['%', 'ИРИНА'],
    };
    searches.김민지.push('+82 10 1234 0678', '+82 (0)10 1234 0678', '\u202a010‑1234‑0678\u202c');
    for (const [name, typed] of Object.entries(searches)) {
      for (const search of typed) expect([search, await names({ search })]).toEqual([search, [name]]);
    }
    expect(await names({ search: '_' })).toEqual([]);
  });

  it('pages through namesakes without a gap or a repeat', async () => {
    const { add, owner, path } = await deskWithList();
    const ids = [];
    for (let count = 0; count < 5; count++) ids.push((await add('이수진')).id);
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await owner.get(
        `${path}/members?${new URLSearchParams({ search: '수진', limit: '2', cursor })}`,
      );
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect(seen).toEqual(ids);
  });

  it('gives an instructor matching names and nothing else', async () => {
    const { add, names, coach, path } = await deskWithList();
    const { id } = await add('김민지', { contact: '010-1234-5678' });
    expect((await coach.get(`${path}/member-names?search=${encodeURIComponent('민지')}`)).items).toEqual([
      { id, name: '김민지', phoneLast4: null },
    ]);
    for (const search of ['', '5678']) expect(await names({ search }, 'member-names', coach)).toEqual([]);
    expect(await names({ search: '5678' }, 'member-names')).toEqual(['김민지']);
  });
});

it('filters by status and level, in step with each row’s own status and the dashboard', async () => {
  const { add, names, sell, owner, path, passPath, clock, refund, giveLevel } = await deskWithList();
  const holding = async (name, startsOn) => sell({ memberId: (await add(name)).id, startsOn });
  clock.advance(-31 * DAY);
  await holding('Lapsed', '2026-06-17');
  await holding('Ends today', '2026-06-18');
  await holding('Ends in 14', '2026-07-02');
  await holding('Ends in 15', '2026-07-03');
  const renewed = await holding('Renewed', '2026-07-01');
  const frozen = await holding('Frozen', '2026-08-01');
  await refund((await holding('Refunded', '2026-08-01')).membershipId, 1);
  clock.advance(31 * DAY);
  await sell({ memberId: renewed.member.id, startsOn: '2026-09-29' });
  await owner.post(`${passPath(frozen.membershipId)}/freezes`, {
    startsOn: '2026-09-15',
    endsOn: '2026-09-15',
  });
  await holding('Joined', '2026-09-15');

  const groups = {
    active: ['Ends in 14', 'Ends in 15', 'Ends today', 'Joined', 'Renewed'],
    frozen: ['Frozen'],
    expired: ['Lapsed', 'Refunded'],
    noPass: ['Minji'],
  };
  const { items } = await owner.get(`${path}/members`);
  for (const [status, expected] of Object.entries(groups)) {
    expect(await names({ status })).toEqual(expected);
    expect(items.filter((row) => row.status === status).map(({ name }) => name)).toEqual(expected);
  }
  expect(await names({ status: 'new' })).toEqual(['Joined']);
  expect(await names({ status: 'expiring' })).toEqual(['Ends in 14', 'Ends today']);
  expect(await owner.get(`${path}/dashboard`)).toMatchObject({ newMembers: 1, expiringMembers: 2 });
  expect(await names({ levelId: (await giveLevel(1)).id })).toEqual(['Minji']);
});

it('takes no ticket for a renewal, and no voided pass for a pass', async () => {
  const { names, sell, owner, path, facility, yoga } = await deskWithList();
  const { id: passTypeId } = await facility.passType([yoga], { kind: 'oneTime' });
  const sales = [await sell({ passTypeId, startsOn: '2026-09-16' })];
  expect(await names({ status: 'expiring' })).toEqual([]);
  sales.push(await sell({ startsOn: '2026-06-20' }), await sell({ passTypeId, startsOn: '2026-12-01' }));
  expect(await names({ status: 'expiring' })).toEqual(['Minji']);
  for (const { id } of sales) await owner.post(`${path}/sales/${id}/void`, { reason: 'Mistake' });
  expect([await names({ status: 'expiring' }), await names({ status: 'noPass' })]).toEqual([[], ['Minji']]);
});

describe('a walk-in’s record', () => {
  it('becomes theirs when they sign in, and leaves a stranger when the number is corrected', async () => {
    const { add, sell, person, owner, path } = await deskWithList();
    const { id } = await add('Typed name', { contact: '010 9999 0001', inflowSource: 'referral' });
    await sell({ memberId: id });
    const stranger = await person({ contact: '+821099990001', name: 'Own name' });
    expect((await stranger.get('/me/memberships')).items).toHaveLength(1);

    const corrected = await owner.patch(`${path}/members/${id}`, { contact: '010 9999 0002' });
    expect(corrected).toMatchObject({
      name: 'Typed name',
      phoneText: '+82 10 9999 0002',
      inflowSource: 'referral',
    });
    expect((await stranger.get('/me/memberships')).items).toEqual([]);
  });

  it('is refused for someone who is already a member, through the desk or the app', async () => {
    const { add, owner, path, person, ten } = await deskWithList();
    await add('First', { contact: '010-9999-0001' });
    const buyer = await person({ contact: '+821099990002', name: 'Buyer' });
    await buyer.post('/checkout', { passTypeId: ten.id, idempotencyKey: 'first-purchase' });
    for (const [contact, name] of [
      ['+82 10 9999 0001', 'First'],
      ['01099990002', 'Buyer'],
    ]) {
      expect((await owner.try.post(`${path}/members`, { name: name.toUpperCase(), contact })).body).toEqual({
        code: 'alreadyMember',
        message: `That person is already a member here, as ${name}.`,
        field: 'contact',
      });
    }
  });
});

it('shows the desk the balance as it is after the member cancels', async () => {
  const { sell, visit, member, readMember } = await deskWithList();
  const booking = await visit((await sell()).membershipId, '2026-09-20');
  expect((await readMember()).memberships[0].remainingSessions).toBe(9);
  await member.post(`/bookings/${booking.id}/cancel`);
  expect((await readMember()).memberships[0].remainingSessions).toBe(10);
});
