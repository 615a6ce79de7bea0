import { expect, test } from 'vitest';
import { deskForTest } from '../../testing/desk';
import { rowsMatching } from '../../testing/dump';

const KNEE = 'Left knee: no jumps';

async function withNotes() {
  const desk = await deskForTest();
  const memberPath = `${desk.path}/members/${desk.member.id}`;
  await desk.owner.patch(memberPath, { notes: ` ${KNEE}\n` });
  return { ...desk, memberPath };
}

test('the desk reads the notes, and neither the member nor an instructor does', async () => {
  const { readMember, sell, visit, member, coach, path, memberPath } = await withNotes();
  const { membershipId } = await sell();
  const booking = await visit(membershipId, '2026-09-20');
  expect((await readMember()).notes).toBe(KNEE);
  const others = [
    await member.get('/me/records'),
    await member.get('/me/memberships'),
    await member.get(`/bookings/${booking.id}`),
    await coach.get(`${path}/member-names?search=minji`),
    await coach.get(`${path}/sessions/${booking.sessionId}`),
  ];
  expect(JSON.stringify(others)).not.toContain('knee');
  for (const person of [member, coach]) expect((await person.try.get(memberPath)).status).toBe(403);
});

test('a stale form overwrites nobody’s notes, and saving a name leaves them', async () => {
  const { owner, memberPath } = await withNotes();
  const stale = await owner.try.patch(memberPath, { notes: 'Mine', notesWere: '' });
  expect(stale.body).toMatchObject({ code: 'notesChanged', field: 'notes' });
  expect((await owner.patch(memberPath, { name: 'Min' })).notes).toBe(KNEE);
  expect((await owner.patch(memberPath, { notes: '', notesWere: KNEE })).notes).toBe('');
});

test('a merge keeps the notes of both, and deleting the account erases them', async () => {
  const { owner, member, path, memberPath, db } = await withNotes();
  const other = await owner.post(`${path}/members`, { name: 'M. Kim', notes: 'Pays by transfer' });
  const merged = await owner.post(`${memberPath}/merge`, { otherId: other.id });
  expect(merged.notes).toBe(`${KNEE}\n\nPays by transfer`);
  await member.delete('/me');
  expect(await rowsMatching(db, /knee|by transfer/)).toEqual([]);
});
