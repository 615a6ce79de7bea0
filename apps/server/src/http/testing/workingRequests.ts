// A request that succeeds, for every write. Most need nothing here: `example` makes them from `fullFacility`.
import { newId } from '../../database/ids';
import { STAND_IN_CODE } from '../../services/codeSender';
import type { Studio } from '../../testing/studio';
import { fullFacility, rightfulCaller } from './fullFacility';
import { example } from './requests';

let contacts = 0;
const newContact = () => `newcomer.${(contacts += 1)}@example.com`;

const PASS = '~/memberships/{membershipId}';
const MONTH = '~/settlement/{month}';

const unusedPass = async ({ facility, member, passType }) => {
  const { id, purchaseId } = await facility.pass(member, passType);
  return { membershipId: id, paymentId: purchaseId };
};
async function withDeposit({ facility, owner, member, passType }) {
  const sales = `${facility.path}/sales`;
  const order = { memberId: member.id, passTypeId: passType.id, price: 200_000, method: 'card' };
  const { id } = await owner.post(sales, { ...order, amount: 50_000, idempotencyKey: newId() });
  await owner.post(`${sales}/${id}/payments`, { amount: 50_000, method: 'cash' });
  const { payments, writeOffs } = await owner.post(`${sales}/${id}/write-offs`, { amount: 1, reason: 'Odd' });
  return { paymentId: payments[1].id, writeOffId: writeOffs[0].id };
}
const emptySession = async ({ facility, classType }) => ({
  sessionId: (await facility.session(classType, { time: '15:00' })).id,
});
async function offeredToManager({ facility, owner, manager }) {
  await owner.post(`${facility.path}/hand-over`, { managerId: manager.id });
  return { caller: manager };
}
async function august({ facility, owner, instructor }) {
  await facility.payRule(instructor, {
    kind: 'base',
    amount: 1000,
    startsOn: '2026-08-01',
    endsOn: '2026-08-31',
  });
  const address = `${facility.path}/settlement/2026-08`;
  await owner.post(`${address}/expenses`, { label: 'Water', amount: 1000 });
  return { month: '2026-08', fingerprint: (await owner.get(address)).fingerprint };
}

const memberList = () => ({ fileName: 'members.csv', base64: btoa('Name,Notes\nNewcomer,Knee') });
const draftImport = async ({ facility, owner }) => ({
  importId: (await owner.post(`${facility.path}/imports`, memberList())).id,
});

/** Each returns values to use in place of the usual ones, optional fields as `body`, or another `caller`. `~` is a facility. */
const SET_UP = {
  async 'PUT /me/contact'({ studio }) {
    const contact = newContact();
    await studio.nobody.post('/auth/otp/request', { contact });
    return { contact, code: STAND_IN_CODE };
  },
  'POST /bookings': emptySession,
  'POST /bookings/{bookingId}/change': emptySession,
  async 'POST /waitlist'({ facility, classType, passType, otherMember }) {
    const session = await facility.session(classType, { time: '15:00', capacity: 1 });
    await facility.booking(await facility.pass(otherMember, passType), session);
    return { sessionId: session.id };
  },
  async 'POST /bookings/{bookingId}/cannot-come'({ facility, classType, pass }) {
    const session = await facility.session(classType, { time: '10:00', day: facility.today() });
    return { bookingId: (await facility.booking(pass, session)).id };
  },
  async 'POST /bookings/{bookingId}/decline'({ facility, owner, ids }) {
    await owner.patch(`${facility.path}/sessions/${ids.sessionId}`, { startTime: '12:00' });
  },
  async 'POST /bookings/{bookingId}/refund'(place) {
    const { facility, member, classType } = place;
    const ticket = await facility.passType([classType], { kind: 'oneTime' });
    const order = { passTypeId: ticket.id, slot: await emptySession(place), idempotencyKey: newId() };
    const { bookingId } = await member.post('/checkout', order);
    await member.post(`/bookings/${bookingId}/cancel`);
    return { bookingId };
  },
  async 'POST /bookings/{bookingId}/review'({ facility, classType, pass }) {
    const session = await facility.session(classType, { time: '07:00', day: facility.today() });
    return { bookingId: (await facility.booking(pass, session, { status: 'attended' })).id };
  },
  async 'POST /checkin'({ facility, classType, pass, values }) {
    await facility.booking(pass, await facility.session(classType, { time: '09:10', day: facility.today() }));
    return { body: { last4: values.last4 } };
  },
  'POST ~/hand-over/accept': offeredToManager,
  'POST ~/hand-over/decline': offeredToManager,
  'POST ~/slot-bookings': ({ ids }) => ({ classTypeId: ids.spaceId }),
  'POST ~/closures': () => ({ startsOn: '2026-09-16' }),
  'POST ~/pass-types': () => ({ body: { sessions: 5, days: 30 } }),
  'POST ~/sessions/{sessionId}/roster': emptySession,
  'POST ~/sessions/{sessionId}/roster/{bookingId}/move': async (place) => ({
    body: { slot: await emptySession(place) },
  }),
  'POST ~/sessions/{sessionId}/walk-ins': () => ({ body: { name: 'Walk-in' } }),
  async 'POST ~/sessions/{sessionId}/attendance'({ facility, classType, pass }) {
    const session = await facility.session(classType, { time: '07:00', day: facility.today() });
    return { sessionId: session.id, body: { bookingIds: [(await facility.booking(pass, session)).id] } };
  },
  'DELETE ~/instructors/{instructorId}': async ({ facility }) => ({
    instructorId: (await facility.instructor()).id,
  }),
  'PUT ~/instructors/{instructorId}/bank-account': () => ({ body: { number: '110-123-456789' } }),
  [`POST ${MONTH}/statements/{instructorId}/advances`]: ({ facility }) => ({ paidOn: facility.today() }),
  [`POST ${MONTH}/lock`]: august,
  [`POST ${MONTH}/expenses/copy`]: async (place) => ({ ...(await august(place)), month: '2026-09' }),
  async [`PUT ${MONTH}/statements/{instructorId}/paid`](place) {
    const { month, fingerprint } = await august(place);
    await place.owner.post(`${place.facility.path}/settlement/${month}/lock`, { fingerprint });
    return { month, paidOn: place.facility.today() };
  },
  'POST ~/coupons': ({ member }) => ({ body: { memberId: member.id, discountPct: 5 } }),
  'PATCH ~/sales/{paymentId}': () => ({ body: { amount: 150_000 } }),
  'POST ~/sales/{paymentId}/void': unusedPass,
  'PUT ~/sales/{paymentId}/credit': () => ({ body: { instructorId: null } }),
  'POST ~/sales/{paymentId}/payments': withDeposit,
  'POST ~/sales/{paymentId}/write-offs': withDeposit,
  'DELETE ~/sales/{paymentId}/write-offs/{writeOffId}': withDeposit,
  'PATCH ~/payments/{paymentId}': () => ({ body: { amount: 150_000 } }),
  'POST ~/payments/{paymentId}/void': withDeposit,
  'POST ~/imports': memberList,
  'PATCH ~/imports/{importId}': draftImport,
  'DELETE ~/imports/{importId}': draftImport,
  'POST ~/imports/{importId}/commit': draftImport,
  'POST ~/carry-overs': () => ({ body: { remainingSessions: 5 } }),
  [`POST ${PASS}/void`]: async ({ facility, member, passType }) => ({
    membershipId: (await facility.pass(member, passType, { origin: 'carriedOver' })).id,
  }),
  [`POST ${PASS}/adjustments`]: () => ({ body: { sessions: 1, days: 1 } }),
  [`POST ${PASS}/freezes`]: () => ({ startsOn: '2026-09-18' }),
  [`POST ${PASS}/transfer`]: ({ otherMember }) => ({ memberId: otherMember.id }),
};

export async function workingRequest(studio: Studio, operation) {
  const place = await fullFacility(studio);
  const name = operation.name.replace('/facilities/{facilityId}/', '~/');
  const { body, caller, ...values } = (await SET_UP[name]?.({ ...place, studio })) ?? {};
  const request = example(operation.schema, { ...place.values, contact: newContact(), ...values });
  const { token, userId } = caller ?? (await rightfulCaller(place, operation.access));
  return {
    token,
    userId,
    request: body ? { ...request, body: { ...request.body, ...body } } : request,
  };
}
