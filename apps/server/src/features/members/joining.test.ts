import { expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';
import { formatOne } from '../../testing/formatOne';

it('dates a member from the day that their first pass was paid, whatever was typed when', async () => {
  const { sell, owner, path, member, ten, readMember } = await deskForTest();
  async function expectJoined(joinedOn, newMembers) {
    const { inflow, ...dashboard } = await owner.get(`${path}/dashboard`);
    expect((await readMember()).joinedOn).toBe(joinedOn);
    expect(dashboard.newMembers).toBe(newMembers);
    expect(inflow.find(({ source }) => source === 'walkIn').members).toBe(newMembers);
    expect((await owner.get(`${path}/members?status=new`)).items).toHaveLength(newMembers);
  }
  const first = await sell({ paidOn: '2026-07-20' });
  await expectJoined('2026-07-20', 0);
  await owner.patch(`${path}/sales/${first.id}`, { paidOn: '2026-09-10', reason: 'Mistyped' });
  await expectJoined('2026-09-10', 1);
  const earlier = await sell({ paidOn: '2026-08-01' });
  await expectJoined('2026-08-01', 0);
  await owner.post(`${path}/sales/${earlier.id}/void`, { reason: 'Someone else’s' });
  await expectJoined('2026-09-10', 1);

  const carried = await owner.post(`${path}/carry-overs`, {
    ...{ memberId: member.id, passTypeId: ten.id, originalPrice: 1000, remainingSessions: 2 },
    ...{ startsOn: '2026-06-01', endsOn: '2026-10-01', idempotencyKey: 'carried-over' },
  });
  await expectJoined(null, 0);
  await owner.post(`${path}/memberships/${carried.id}/void`);
  await expectJoined('2026-09-10', 1);
  await owner.post(`${path}/sales/${first.id}/void`, { reason: 'Someone else’s' });
  await expectJoined(null, 0);
});

it('dates a member of format 1 from the day paid too', async () => {
  const { add, member, upgrade, facilityId, ownerId } = await formatOne();
  const [paidAt, createdAt] = ['2026-07-20T03:00Z', '2026-09-14T03:00Z'].map(Date.parse);
  const memberId = await member('mina', { joinedAt: createdAt });
  const pass = { facilityId, name: 'Month', kind: 'period', allowedClassTypeIds: '[]' };
  const passTypeId = await add('passTypes', { ...pass, days: 30, price: 0 });
  const membershipId = await add('memberships', {
    ...{ ...pass, memberId, passTypeId, startsOn: '2026-07-20', endsOn: '2026-08-18', createdAt },
    ...{ terms: '{"cancelWindowHours":1,"refundFeePct":0,"houseRules":""}', origin: 'desk' },
    ...{ purchaseId: 'sale', value: 0, visitValue: 0 },
  });
  await add('payments', {
    ...{ id: 'sale', facilityId, memberId, membershipId, passName: 'Month', paidAt, createdAt },
    ...{ createdBy: ownerId, type: 'purchase', status: 'paid', method: 'cash', amount: 0 },
  });
  const owner = await (await upgrade()).person({ contact: 'owner@example.com' });
  expect((await owner.get(`/facilities/${facilityId}/members/${memberId}`)).joinedOn).toBe('2026-07-20');
});
