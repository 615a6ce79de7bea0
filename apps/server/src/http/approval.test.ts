// Made from the route list, so that a new route cannot show an unapproved facility or let it act.
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startStudio } from '../testing/studio';
import { fullFacility } from './testing/fullFacility';
import { example, fieldsOf, readOperations, send } from './testing/requests';
import { workingRequest } from './testing/workingRequests';
import { STILL_ALLOWED } from './unapproved';

const F = '/facilities/{facilityId}';
const operations = await readOperations();
const writes = operations.filter(({ method }) => method !== 'get');
const staffWrites = writes.filter(({ template }) => template.startsWith(F));
const listedName = ({ name }) => name.replace(F, '').replace(/\{(\w+)\}/g, ':$1');

let studio;
beforeAll(async () => void (studio = await startStudio()));
afterAll(() => studio.close());

const setApproval = ({ ids }, approval) =>
  studio.db.updateTable('facilities').set({ approval }).where('id', '=', ids.facilityId).execute();

/** The request with what it must have, and again with each id or contact that it can have. */
const requestsFor = ({ schema }, values) => [
  example(schema, values),
  ...fieldsOf(schema)
    .filter(({ isId, name, way }) => way[0] !== 'path' && (isId || name === 'contact') && values[name])
    .map(({ way, name }) => example(schema, values, { way, value: values[name] })),
];

/** Everything by which a facility takes on a person, a photo, a message or money. */
async function reach() {
  const idsIn = (table, narrow = (query) => query) =>
    narrow(studio.db.selectFrom(table).select('id')).execute();
  const tables = ['members', 'managers', 'photos', 'notices', 'inquiryMessages', 'memberships', 'bookings'];
  const rows = await Promise.all([
    ...tables.map((table) => idsIn(table)),
    idsIn('payments', (query) => query.where('type', '=', 'purchase')),
    idsIn('instructors', (query) => query.where('contact', '=', 'someone@example.com')),
  ]);
  return rows.flat().map(({ id }) => id);
}

async function expectNoMoreReach(caller, operation, requests) {
  const before = new Set(await reach());
  for (const request of requests)
    expect((await send(caller, operation, request)).status, operation.name).toBeLessThan(500);
  expect(
    (await reach()).filter((id) => !before.has(id)),
    operation.name,
  ).toEqual([]);
}

test('everything listed as still allowed is a route', () => {
  expect(staffWrites.map(listedName)).toEqual(expect.arrayContaining(Object.values(STILL_ALLOWED).flat()));
});

describe.each([
  ['waiting', 'facilityWaiting'],
  ['suspended', 'facilitySuspended'],
])('a %s facility', (approval, code) => {
  async function unapproved() {
    const place = await fullFacility(studio);
    await setApproval(place, approval);
    return place;
  }
  const isListed = (operation) => STILL_ALLOWED[approval].includes(listedName(operation));

  test('is in no public answer', async () => {
    const place = await fullFacility(studio);
    const ids = new RegExp(Object.values(place.ids).join('|'));
    const shownBy = async () => {
      const names = [];
      for (const operation of operations.filter(
        ({ access, method }) => access === 'public' && method === 'get',
      )) {
        const { status, body } = await send(
          studio.nobody,
          operation,
          example(operation.schema, place.values),
        );
        const isAboutIt = /\{\w+Id\}/.test(operation.template);
        if (isAboutIt ? status !== 404 : ids.test(JSON.stringify(body))) names.push(operation.name);
      }
      return names;
    };
    expect((await shownBy()).length).toBeGreaterThanOrEqual(10);
    await setApproval(place, approval);
    expect(await shownBy()).toEqual([]);
  });

  test('is refused every write that is not listed', async () => {
    const { owner, values } = await unapproved();
    for (const operation of staffWrites.filter((write) => write.access !== 'public' && !isListed(write))) {
      const { status, body } = await send(owner, operation, example(operation.schema, values));
      expect({ status, code: body.code }, operation.name).toEqual({ status: 403, code });
    }
  });

  test('gains no person, photo, message or money by the writes that are', async () => {
    const place = await unapproved();
    // Starting the kiosk ends the sign-in that asks, and closing would refuse the rest for another reason.
    const endsTheRest = ({ template }) => Number(/\/(kiosk|close)$/.test(template));
    const listed = staffWrites.filter(isListed).toSorted((a, b) => endsTheRest(a) - endsTheRest(b));
    for (const operation of listed) {
      const caller = await studio.person({ contact: place.owner.contact });
      await expectNoMoreReach(caller, operation, requestsFor(operation, place.values));
    }
  });

  test('cannot be bought from, booked at or written to, by requests that otherwise work', async () => {
    for (const operation of writes.filter(({ access }) => access === 'signedIn')) {
      const { token, request } = await workingRequest(studio, operation);
      await studio.db.updateTable('facilities').set({ approval }).execute();
      await expectNoMoreReach(studio.clientWith(token), operation, [request]);
    }
  });
});
