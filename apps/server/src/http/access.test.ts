import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { rowsMatching } from '../testing/dump';
import { startStudio } from '../testing/studio';
import { fullFacility, rightfulCaller } from './testing/fullFacility';
import { example, fieldsOf, readOperations, send } from './testing/requests';

const F = '/facilities/{facilityId}';
const STATEMENT = `${F}/settlement/{month}/statements/{instructorId}`;

/** A route under a facility is for its operators, one under /admin for administrators, and any other for whoever is signed in, unless it is listed. */
const EXCEPTIONS = {
  public: [
    ...['/auth/otp/request', '/auth/otp/verify', '/auth/refresh'].map((path) => `POST ${path}`),
    ...['/health', '/config', '/facilities', '/instructors', '/photos/{photoId}'].map(
      (path) => `GET ${path}`,
    ),
    ...['', '/slots', '/slot-days', '/notices', '/reviews'].map((path) => `GET ${F}${path}`),
    ...['', '/reviews'].map((path) => `GET /instructors/{instructorId}${path}`),
    `POST ${F}/kiosk/sign-in`,
  ],
  kiosk: ['POST /checkin', 'GET /kiosk', 'DELETE /kiosk'],
  payee: [
    `GET ${F}/class-types`,
    ...['GET', 'PUT', 'DELETE'].map((method) => `${method} ${F}/instructors/{instructorId}/bank-account`),
    `GET ${F}/instructors`,
    ...['', '/pay', '/pay/history'].map((path) => `GET ${F}/instructors/{instructorId}${path}`),
    ...['', '/facts', '/net-sales', '/left-out', '/changes', '/corrections', '/history', '/export'].map(
      (path) => `GET ${STATEMENT}${path}`,
    ),
  ],
  staff: [
    ...['/schedule', '/schedule/days', '/closures', '/sessions/{sessionId}', '/member-names'].map(
      (path) => `GET ${F}${path}`,
    ),
    `GET ${F}/instructors/{instructorId}/shared-times`,
    `PATCH ${F}/instructors/{instructorId}`,
    `POST ${F}/slot-bookings`,
    `GET ${F}/sessions/{sessionId}/cancelled-roster`,
    `GET ${F}/sessions/{sessionId}/waitlist`,
    `POST ${F}/sessions/{sessionId}/roster`,
    `POST ${F}/sessions/{sessionId}/attendance`,
    ...['PUT', 'DELETE'].map((method) => `${method} ${F}/sessions/{sessionId}/roster/{bookingId}`),
  ],
  owner: [
    ...['/hand-over', '/close', '/reopen', '/managers'].map((path) => `POST ${F}${path}`),
    `GET ${F}/close`,
    `DELETE ${F}/hand-over`,
    ...['PATCH', 'DELETE'].map((method) => `${method} ${F}/managers/{managerId}`),
  ],
};

const ruleFor = ({ name, template }) =>
  Object.keys(EXCEPTIONS).find((rule) => EXCEPTIONS[rule].includes(name)) ??
  (template.startsWith(F) ? 'operator' : template.startsWith('/admin/') ? 'administrator' : 'signedIn');

const OUTSIDERS = ['nobody', 'kiosk', 'consumer', 'member', 'otherOperator', 'removedManager'];
const SHUT_OUT = {
  public: [],
  signedIn: ['nobody', 'kiosk'],
  kiosk: [...OUTSIDERS.filter((who) => who !== 'kiosk'), 'instructor', 'manager', 'removedManagersKiosk'],
  administrator: [...OUTSIDERS, 'instructor', 'manager', 'owner'],
  payee: OUTSIDERS,
  staff: [...OUTSIDERS, 'formerInstructor'],
  operator: [...OUTSIDERS, 'formerInstructor', 'instructor'],
  owner: [...OUTSIDERS, 'formerInstructor', 'instructor', 'manager'],
};

const operations = await readOperations();
let studio, theirs, callers;

beforeAll(async () => {
  studio = await startStudio();
  theirs = await fullFacility(studio);
  const { facility } = theirs;
  const [removedManager, kioskManager] = [await facility.manager(), await facility.manager()];
  const { token } = await kioskManager.post(`${facility.path}/kiosk`);
  for (const { id } of [removedManager, kioskManager])
    await facility.owner.delete(`${facility.path}/managers/${id}`);
  callers = {
    ...theirs,
    nobody: studio.nobody,
    kiosk: await theirs.kiosk(),
    consumer: await studio.person({ role: 'operator' }),
    otherOperator: (await studio.facility()).owner,
    otherInstructor: await facility.instructor(),
    formerInstructor: await facility.instructor({ lastDay: '2026-09-14' }),
    removedManager,
    removedManagersKiosk: studio.clientWith(token),
  };
});
afterAll(() => studio.close());

const anyOf = (ids) => new RegExp(ids.join('|'));

/** Sends each request, and expects none to show or touch what `secrets` names. */
async function expectKeptFrom(caller, operation, requests, secrets) {
  const before = await rowsMatching(studio.db, anyOf(secrets));
  for (const request of requests) {
    const { status, body } = await send(caller, operation, request);
    const sent = JSON.stringify(request);
    expect(status, sent).toBeLessThan(500);
    // An id in the path is the subject of the request. Elsewhere it may be a filter that matches nothing.
    if (anyOf(secrets).test(JSON.stringify(request.path))) expect([403, 404, 409], sent).toContain(status);
    expect(JSON.stringify(body), sent).not.toMatch(anyOf(secrets));
  }
  expect(await rowsMatching(studio.db, anyOf(secrets))).toEqual(before);
}

test('every listed exception is still a route', () => {
  expect(operations.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.values(EXCEPTIONS).flat()),
  );
});

describe.each(operations.map((operation) => [operation.name, operation]))('%s', (_name, operation) => {
  const { access, schema, method, template } = operation;
  const idFields = fieldsOf(schema).filter(({ isId }) => isId);
  /** A request for each id that `names` has: that one is theirs, and the rest come from `values`. */
  const withTheirIds = (values, names) =>
    idFields
      .filter(({ name }) => names.includes(name))
      .map(({ way, name }) => example(schema, values, { way, value: theirs.ids[name] }));

  test('lets in only those whom its rule names', async () => {
    expect(access, 'A route with an unusual rule is listed in EXCEPTIONS').toBe(ruleFor(operation));
    for (const who of SHUT_OUT[access]) {
      const { status } = await send(callers[who], operation, example(schema, theirs.values));
      expect(status, who).toBe(['nobody', 'removedManagersKiosk'].includes(who) ? 401 : 403);
    }
  });

  if (!['public', 'administrator'].includes(access) && idFields.some(({ name }) => name !== 'facilityId'))
    test('keeps other people’s records from a rightful caller', async () => {
      expect(Object.keys(theirs.ids), 'fullFacility has one of everything').toEqual(
        expect.arrayContaining(idFields.map(({ name }) => name)),
      );
      const own = await fullFacility(studio);
      const caller = await rightfulCaller(own, access);
      // A member may name any facility's classes and passes, but not another member's own things.
      const names =
        access === 'signedIn'
          ? ['memberId', 'membershipId', 'bookingId', 'couponId', 'throughId', 'placeId']
          : Object.keys(theirs.ids);
      const secrets = names.map((name) => theirs.ids[name]);
      await expectKeptFrom(caller, operation, withTheirIds(own.values, names), secrets);
      if (access === 'signedIn')
        await expectKeptFrom(theirs.otherMember, operation, withTheirIds(theirs.values, names), secrets);

      // The control: with their own ids the same request gets past validation and finds what it names.
      const { status, body } = await send(caller, operation, example(schema, own.values));
      expect([401, 403, 404], JSON.stringify(body)).not.toContain(status);
      expect(body.code).not.toBe('invalidInput');
    });

  if (['staff', 'payee'].includes(access))
    test('keeps one instructor’s classes and pay from another', async () => {
      const names = ['instructorId', 'sessionId', 'bookingId', 'ruleIds', 'adjustmentId', 'paymentId'];
      const requests = [example(schema, theirs.values), ...withTheirIds(theirs.values, names)];
      await expectKeptFrom(
        callers.otherInstructor,
        operation,
        requests,
        names.map((name) => theirs.ids[name]),
      );
      if (method === 'get' && template.includes('{instructorId}')) {
        expect([200, 409]).toContain((await send(theirs.instructor, operation, requests[0])).status);
      }
    });
});
