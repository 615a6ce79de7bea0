import { localTimeAt } from '@facility/domain/zones';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { databaseAddressOf, readEnvironment } from '../../../cli/environment';
import { storageForTest, studioForTest } from '../../../testing/forTest';
import { storedBackup } from '../../../testing/storedFormat';
import { copyDatabase } from '../../copy';
import { connect } from '../../database';

const NOW = '2027-01-06T10:33:00Z';

/** The sample studio of format 1, with what it lacks: a moved class, a cancelled one, and a change on two statements. */
function givenFormatOne() {
  const file = storedBackup();
  const db = new Sqlite(file);
  const rows = (query, ...values) => db.prepare(query).all(...values);
  const [moved, cancelled] = rows(
    `select b.*, u.phone, u.email, c.name as className from bookings b join members m on m.id = b.memberId
      join users u on u.id = m.userId join sessions s on s.id = b.sessionId join classTypes c on c.id = s.classTypeId
      join memberships p on p.id = b.membershipId
      where b.status = 'reserved' and p.kind = 'sessions' order by b.memberId, b.id limit 2`,
  );
  const at = Date.parse(NOW) - 1000;
  db.prepare(`update bookings set status = 'cancelled', cancelledAt = ? where id = ?`).run(at, cancelled.id);
  db.prepare(`update sessions set cancelledAt = ? where id = ?`).run(at, cancelled.sessionId);
  const alert = db.prepare(
    `insert into alerts (id, memberId, bookingId, kind, createdAt) values (?, ?, ?, ?, ?)`,
  );
  alert.run('00000000-0000-7000-8000-000000000001', moved.memberId, moved.id, 'sessionMoved', at);
  alert.run('00000000-0000-7000-8000-000000000002', cancelled.memberId, cancelled.id, 'sessionCancelled', at);
  db.prepare(`update alerts set readAt = ? where bookingId = ?`).run(at, cancelled.id);

  const [facility] = rows(
    'select f.*, u.phone, u.email from facilities f join users u on u.id = f.ownerId where f.id = ?',
    moved.facilityId,
  );
  const instructors = rows('select id from instructors where facilityId = ? limit 2', facility.id);
  const change = db.prepare(`insert into changes values (?, ?, ?, '2027-01', 'session', ?, null, ?, ?, ?)`);
  for (const [index, { id }] of instructors.entries()) {
    const changeId = `ffffffff-0000-7000-8000-00000000000${index}`;
    change.run(changeId, facility.id, id, moved.sessionId, 'A “substitute”.', facility.ownerId, at);
  }
  const stored = {
    changes: rows('select * from changes'),
    bookings: rows('select * from bookings'),
    payments: rows(`select * from payments where status = 'paid'`),
    mileage: rows('select id, reason from mileageEntries order by id'),
  };
  db.close();
  return { file, facility, instructors, moved, cancelled, stored };
}

/** A restore would refuse the edited file. */
async function upgraded(file) {
  const address = databaseAddressOf(readEnvironment(await storageForTest()));
  const [source, target] = [await connect({ engine: 'sqlite', file }), await connect(address)];
  await copyDatabase(source, target);
  await Promise.all([source.close(), target.close()]);
  return studioForTest({ address, now: NOW });
}

test('what format 1 knew becomes activity, and nothing else does', async () => {
  const { file, facility, instructors, moved, cancelled, stored } = givenFormatOne();
  const studio = await upgraded(file);
  const signIn = ({ phone, email }) => studio.person({ contact: phone ?? email });
  const owner = await signIn(facility);
  const path = `/facilities/${facility.id}`;
  const entries = await studio.db.selectFrom('activity').selectAll().execute();
  const ofKind = (kind) => entries.filter((entry) => entry.kind === kind);

  // Every sentence is kept, once, and is on each statement that it was on.
  const texts = new Map(ofKind('sentence').map(({ id, details }) => [id, JSON.parse(details).text]));
  const links = await studio.db.selectFrom('statementActivity').selectAll().execute();
  const placed = (month, instructorId, text) => `${month} ${instructorId} ${text}`;
  expect(
    links.map((link) => placed(link.month, link.instructorId, texts.get(link.activityId))).sort(),
  ).toEqual(
    stored.changes
      .filter(({ instructorId }) => instructorId)
      .map((row) => placed(row.month, row.instructorId, row.summary))
      .sort(),
  );
  expect([...texts.values()].filter((text) => text === 'A “substitute”.')).toHaveLength(1);
  for (const { id } of instructors) {
    const { items } = await owner.get(`${path}/settlement/2027-01/statements/${id}/changes`);
    expect(items[0]).toMatchObject({ subject: 'session', summary: 'A “substitute”.' });
    expect((await owner.get(`${path}/instructors/${id}/pay/history`)).items).not.toEqual([]);
  }
  const mileage = studio.db.selectFrom('mileageEntries').select(['id', 'reason']).orderBy('id');
  expect(await mileage.execute()).toEqual(stored.mileage);

  // Each payment is in its pass's history once, and each booking with no word of who made it.
  const onPasses = entries.filter(({ kind, membershipId }) => membershipId && /^(sale|sentence)/.test(kind));
  expect(onPasses.map(({ membershipId }) => membershipId).sort()).toEqual(
    stored.payments.map(({ membershipId }) => membershipId).sort(),
  );
  expect(ofKind('booking.madeEarlier').map(({ userId }) => userId)).toEqual(stored.bookings.map(() => null));
  expect(ofKind('booking.checkedIn')).toHaveLength(stored.bookings.filter((row) => row.checkInAt).length);

  const member = await signIn(cancelled);
  const { items: steps } = await member.get(`/me/memberships/${cancelled.membershipId}/activity`);
  expect(steps.filter(({ subjectId }) => subjectId === cancelled.id)).toMatchObject([
    { kind: 'booking.cancelled', sessions: 1, by: null },
    { kind: 'booking.madeEarlier', sessions: -1, by: null },
  ]);
  for (const [booking, kind] of [
    [moved, 'sessionMoved'],
    [cancelled, 'sessionCancelled'],
  ]) {
    const { day, time } = localTimeAt(booking.startsAt, facility.timeZone);
    expect((await (await signIn(booking)).get('/me/alerts')).items).toContainEqual(
      expect.objectContaining({ kind, className: booking.className, day, startTime: time, before: null }),
    );
  }
  expect((await owner.get(`${path}/sessions/${cancelled.sessionId}/cancelled-roster`)).items).toMatchObject([
    { bookingId: cancelled.id, sessionReturned: true, seen: true },
  ]);
});
