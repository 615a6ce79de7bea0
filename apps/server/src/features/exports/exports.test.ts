import { addDays } from '@facility/domain/calendar';
import { parse } from 'csv-parse/sync';
import ExcelJS from 'exceljs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { givenMover, MOVING_DAY } from '../imports/testing/moving';

const AWKWARD = [
  '=1+1',
  '-',
  '+82',
  '@x',
  'Kim, Minji',
  'Total',
  'N/A',
  '0123',
  '"a";b',
  '<b>&',
  '😀',
  '김',
  'Zoë',
  '1e5',
];
const words = (glue) =>
  fc.array(fc.constantFrom(...AWKWARD), { minLength: 1, maxLength: 2 }).map((some) => some.join(glue));

const pass = fc.record({
  name: fc.constantFrom('=Ten', '-', '그룹 10회'),
  sessions: fc.option(fc.tuple(fc.integer({ min: 1, max: 9 }), fc.nat(990)), { freq: 2 }),
  price: fc.oneof(fc.nat(2000), fc.nat(1e9)),
  startsOn: fc.constantFrom('2027-01-02', '2027-03-04'),
  days: fc.constantFrom(90, 365),
  freezes: fc.subarray([5, 20]),
});
const member = fc.record({
  name: words(' '),
  contacts: fc.subarray(['+821040000001', '+4915123456701', 'a@example.com', 'b@example.com']),
  notes: fc.oneof(fc.constant(''), words('\n')),
  level: fc.option(fc.constantFrom('Gold', '-', '골드'), { freq: 2 }),
  mileage: fc.nat(100_000),
  passes: fc.array(pass, { maxLength: 3 }),
});

async function fill(mover, members) {
  const { owner, path } = mover;
  const yoga = await mover.classType();
  const levels = {};
  for (const name of ['Gold', '-', '골드'])
    levels[name] = (await owner.post(`${path}/levels`, { name, mileageRatePct: 1 })).id;
  for (const { name, contacts, notes, level, mileage, passes } of members) {
    const added = await owner.try.post(`${path}/members`, {
      name,
      notes,
      contact: contacts[0],
      levelId: levels[level],
    });
    if (added.body.code === 'alreadyMember') continue;
    const at = `${path}/members/${added.body.id}`;
    for (const contact of contacts.slice(1)) await owner.try.patch(at, { contact, removeContacts: [] });
    if (mileage > 0) await owner.post(`${at}/mileage`, { delta: mileage, reason: 'Welcome' });
    for (const { name: passName, sessions, price, startsOn, days, freezes } of passes) {
      const size = sessions ? { sessions: sessions[0] + sessions[1] } : { kind: 'period' };
      const type = await mover.passType([yoga], { name: passName, price, days, ...size });
      const { id } = await mover.pass(added.body, type, {
        startsOn,
        remainingSessions: sessions?.[0] ?? null,
      });
      for (const from of freezes.map((ahead) => addDays('2027-03-05', ahead))) {
        await owner.post(`${path}/memberships/${id}/freezes`, { startsOn: from, endsOn: addDays(from, 3) });
      }
    }
  }
}

const sorted = (items) => items.map((item) => JSON.stringify(item)).sort();

const carried = (members) =>
  sorted(
    members.map(({ name, contacts, notes, level, mileage, memberships }) => ({
      ...{ name, notes, mileage, level: level?.name, contacts: sorted(contacts) },
      passes: sorted(
        memberships.map((one) => [
          ...[
            one.name,
            one.kind,
            one.startsOn,
            one.endsOn,
            one.totalSessions,
            one.remainingSessions,
            one.totalDays,
            one.value,
          ],
          one.freezes.map(({ startsOn, endsOn }) => [startsOn, endsOn]),
        ]),
      ),
    })),
  );

test.each([
  ['KRW', 'ko', 1],
  ['EUR', 'en', 2],
  ['KWD', 'en', 3],
])(
  'random members in %s export in %s, and import into an empty facility as they were',
  { timeout: 120_000 },
  async (currency, language, seed) => {
    const studio = await studioForTest({ now: MOVING_DAY });
    const from = await givenMover(studio, { currency });
    await from.owner.patch(`${from.path}/setup`, { language });
    await fill(from, fc.sample(member, { numRuns: 40, seed }));
    const before = carried(await from.members());
    expect(before.length).toBeGreaterThan(25);
    for (const format of ['csv', 'xlsx']) {
      const file = await from.owner.get(`${from.path}/exports/members?format=${format}`);
      const to = await givenMover(studio, { currency });
      const { id } = await to.preview(file);
      expect((await to.owner.get(`${to.imports}/${id}/rows?list=toCheck`)).items, format).toEqual([]);
      await to.owner.post(`${to.imports}/${id}/commit`, {});
      expect(carried(await to.members()), format).toEqual(before);
      if (format === 'csv')
        expect((await from.preview(file)).counts).toMatchObject({ newMembers: 0, newPasses: 0 });
    }
  },
);

test('passes, bookings and payments are listed, and users’ text stays text', async () => {
  const studio = await studioForTest();
  const facility = await studio.facility({ currency: 'USD' });
  const [yoga, instructor] = [await facility.classType(), await facility.instructor({ name: 'Ines' })];
  const holder = await facility.member({ name: '=HYPERLINK("x")' });
  const held = await facility.pass(holder, await facility.passType([yoga], { price: 12_050 }), {
    sale: { instructorId: instructor.id },
  });
  await facility.booking(
    held,
    await facility.session(yoga, { instructorId: instructor.id, day: '2026-09-14' }),
  );
  await facility.owner.post(`${facility.path}/memberships/${held.id}/refunds`, {
    amount: 2000,
    endsPass: false,
    method: 'cash',
    idempotencyKey: 'one-refund',
  });
  const other = await studio.facility();
  await other.pass(await other.member(), await other.passType([await other.classType()]));

  const download = (table, format) =>
    facility.owner.get(`${facility.path}/exports/${table}?format=${format}`);
  const rowsOf = async (table) => parse(await download(table, 'csv'), { columns: true, bom: true });
  const Member = '\'=HYPERLINK("x")';
  expect(await rowsOf('passes')).toMatchObject([
    { Name: Member, Status: 'Active', 'Sessions left': '9', Price: '120.50' },
  ]);
  expect(await rowsOf('bookings')).toMatchObject([
    { Day: '2026-09-14', Time: '10:00', Member, Class: 'Yoga', Instructor: 'Ines', Status: 'No-show' },
  ]);
  expect(await rowsOf('payments')).toMatchObject([
    { Member, Payment: 'Payment', Amount: '120.50', Method: 'Cash', 'Credited to': 'Ines' },
    { Payment: 'Refund', Amount: '-20.00', 'Credited to': 'Ines' },
  ]);
  const workbook = await new ExcelJS.Workbook().xlsx.load(await download('payments', 'xlsx'));
  expect(workbook.getWorksheet('Payments').getRow(2).values.slice(1, 7)).toEqual([
    ...[new Date('2026-09-15'), '09:00', '=HYPERLINK("x")', '10 sessions', 'Payment', 120.5],
  ]);
});
