import { newId } from '../database/ids';
import { studioForTest } from './forTest';
import type { StudioOptions } from './studio';

/** A facility with a member, an instructor and a ten-session pass on offer, and the desk's calls for them. */
export async function deskForTest(options?: StudioOptions) {
  const studio = await studioForTest(options);
  const facility = await studio.facility({ refundFeeBasisPoints: 1000 });
  const { owner, path } = facility;
  const yoga = await facility.classType();
  const ten = await facility.passType([yoga]);
  const member = await facility.member({ name: 'Minji' });
  const coach = await facility.instructor({ name: 'Coach' });
  const passPath = (membershipId: string) => `${path}/memberships/${membershipId}`;
  const saleOf = (more = {}) => ({
    memberId: member.id,
    passTypeId: ten.id,
    amount: 200_000,
    method: 'card',
    instructorId: coach.id,
    idempotencyKey: newId(),
    ...more,
  });

  return {
    ...studio,
    ...{ facility, owner, path, yoga, ten, member, coach, passPath, saleOf },
    anotherFacility: studio.facility,
    sell: (more = {}) => owner.post(`${path}/sales`, saleOf(more)),
    async buyInApp(more = {}) {
      const order = { passTypeId: ten.id, idempotencyKey: newId(), ...more };
      const { paymentId, membershipId } = await member.post('/checkout', order);
      return { id: paymentId, membershipId };
    },
    /** The whole answer, refusals too. */
    refund: (membershipId: string, amount: number, more = {}) =>
      owner.try.post(`${passPath(membershipId)}/refunds`, {
        amount,
        endsPass: true,
        idempotencyKey: newId(),
        ...more,
      }),
    readPass: (membershipId: string) => owner.get(passPath(membershipId)),
    readMember: (memberId = member.id) => owner.get(`${path}/members/${memberId}`),
    /** Books the pass into a new session on that day. */
    async visit(
      membershipId: string,
      day: string,
      { classType = yoga, status = 'reserved', time = '10:00' } = {},
    ) {
      const pass = await studio.db
        .selectFrom('memberships')
        .selectAll()
        .where('id', '=', membershipId)
        .executeTakeFirstOrThrow();
      const session = await facility.session(classType, { day, time, instructorId: coach.id });
      return facility.booking(pass, session, { status } as never);
    },
    statusOf: async (booking: { id: string }) => (await member.get(`/bookings/${booking.id}`)).status,
    /** The month's income, and an instructor's net sales and pay. */
    async figures(month = '2026-09', instructorId = coach.id) {
      const { income, instructors } = await owner.get(`${path}/settlement/${month}`);
      const row = instructors.find((statement) => statement.instructorId === instructorId);
      return { income, netSales: row?.netSales ?? 0, pay: row?.total ?? 0 };
    },
    async lock(month: string) {
      const { fingerprint } = await owner.get(`${path}/settlement/${month}`);
      await owner.post(`${path}/settlement/${month}/lock`, { fingerprint });
    },
    async giveLevel(mileageRatePct: number) {
      const level = await owner.post(`${path}/levels`, { name: `Level ${mileageRatePct}`, mileageRatePct });
      await owner.patch(`${path}/members/${member.id}`, { levelId: level.id });
      return level;
    },
  };
}
