import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStudio } from '../testing/studio';
import { fullFacility } from './testing/fullFacility';
import { example, readOperations, send } from './testing/requests';

const F = '/facilities/{facilityId}';
const [MEMBER, PASS, SESSION] = [
  '/members/{memberId}',
  '/memberships/{membershipId}',
  '/sessions/{sessionId}',
];
const INQUIRY = '/inquiries/{inquiryId}';

/** All that the front desk can do at a facility. A route that says `frontDesk` belongs here too. */
const ALLOWED = [
  ...['GET /members', 'GET /member-names', 'POST /members', `GET ${MEMBER}`, `PATCH ${MEMBER}`],
  ...[`GET ${MEMBER}/activity`, `GET ${MEMBER}/mileage`, `GET ${MEMBER}/sales`],

  ...[`GET ${MEMBER}/memberships`, `GET ${PASS}/slots`, `POST ${SESSION}/walk-ins`],
  ...[`POST ${SESSION}/attendance`, `POST ${SESSION}/roster/{bookingId}/move`],

  ...['GET /class-types', 'GET /pass-types', 'GET /levels', 'GET /coupons', 'GET /instructors'],

  ...['POST /sales', 'GET /sales/{paymentId}', 'POST /sales/{paymentId}/payments'],
  ...['GET /balances', 'GET /balances/total'],

  ...[`GET ${PASS}`, `GET ${PASS}/history`, `GET ${PASS}/activity`],
  ...[`POST ${PASS}/freezes`, `POST ${PASS}/freezes/{freezeId}/end`],

  ...[
    'GET /schedule',
    'GET /schedule/days',
    'GET /closures',
    `GET ${SESSION}`,
    `GET ${SESSION}/cancelled-roster`,
  ],
  `GET ${SESSION}/waitlist`,

  ...['POST /slot-bookings', 'GET /instructors/{instructorId}/shared-times', `POST ${SESSION}/roster`],
  ...[`PUT ${SESSION}/roster/{bookingId}`, `DELETE ${SESSION}/roster/{bookingId}`],

  ...[
    'GET /messages',
    'GET /inquiries',
    `GET ${INQUIRY}`,
    `GET ${INQUIRY}/messages`,
    `POST ${INQUIRY}/messages`,
  ],
  `POST ${INQUIRY}/close`,

  ...['POST /kiosk', 'GET /dashboard', 'GET /till'],
];

const operations = (await readOperations()).filter(({ access }) =>
  ['payee', 'staff', 'operator', 'owner'].includes(access),
);
const shortName = ({ name }) => name.replace(F, '');

const RATE = 7_654_321;
let studio, place, desk, teachingDesk;

beforeAll(async () => {
  studio = await startStudio();
  place = await fullFacility(studio);
  const { facility, instructor } = place;
  await facility.payRule(instructor, { kind: 'perGroupClass', amount: RATE });
  desk = await facility.frontDesk();
  teachingDesk = await facility.frontDesk();
  await facility.instructor({ userId: teachingDesk.userId });
});
afterAll(() => studio.close());

const ask = (caller, operation) => send(caller, operation, example(operation.schema, place.values));

test('the routes that let the front desk in are exactly those listed', () => {
  expect(
    operations
      .filter(({ frontDesk }) => frontDesk)
      .map(shortName)
      .sort(),
  ).toEqual(ALLOWED.toSorted());
});

test('every other route refuses it, and teaching there opens nobody else’s pay', async () => {
  for (const operation of operations.filter(({ frontDesk }) => !frontDesk)) {
    expect((await ask(desk, operation)).status, operation.name).toBe(403);
    expect((await ask(teachingDesk, operation)).status, operation.name).toBe(403);
  }
});

test('the listed routes let it in, and no answer holds anyone’s pay', async () => {
  const pay = /7,?654,?321|900,?000|"(visitValue|withholding|bankAccount|payroll|statements?)"/;
  expect(JSON.stringify(await place.owner.get(`${place.facility.path}/instructors`))).toMatch(pay);
  const turnOf = ({ method }) => ({ get: 0, delete: 2 })[method] ?? 1;
  const inTurn = operations.toSorted((a, b) => turnOf(a) - turnOf(b));
  for (const operation of inTurn.filter(({ frontDesk }) => frontDesk)) {
    // Starting a kiosk signs its caller out.
    const { status, body } = await ask(await place.facility.frontDesk(), operation);
    expect([200, 201, 400, 409], `${operation.name} ${body.message}`).toContain(status);
    expect(JSON.stringify(body), operation.name).not.toMatch(pay);
  }
});
