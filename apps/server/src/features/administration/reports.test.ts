import { DAY } from '@facility/domain/calendar';
import { expect, test } from 'vitest';
import { fullFacility } from '../../http/testing/fullFacility';
import { studioForTest } from '../../testing/forTest';

async function givenStudio() {
  const studio = await studioForTest();
  const place = await fullFacility(studio);
  const [admin, visitor] = [await place.administrator(), await studio.person()];
  const reports = async () => (await admin.get('/admin/reports')).items;
  return { ...place, ...place.ids, studio, admin, visitor, reports, path: place.facility.path };
}

test('a hidden review leaves every list and rating, and can be shown again', async () => {
  const { studio, admin, visitor, reports, path, reviewId, instructorId } = await givenStudio();
  const shown = async () => [
    (await studio.nobody.get(`${path}/reviews`)).items.length,
    (await studio.nobody.get(`/instructors/${instructorId}/reviews`)).items.length,
    (await studio.nobody.get(path)).rating?.count ?? 0,
    (await studio.nobody.get(`/instructors/${instructorId}`)).rating?.count ?? 0,
  ];
  for (const reason of ['Rude', 'Names a person'])
    await visitor.post(`/reports/reviews/${reviewId}`, { reason });
  expect(await reports()).toMatchObject([
    { kind: 'review', text: 'Good', stars: 4, reason: 'Names a person' },
  ]);
  expect(await shown()).toEqual([1, 1, 1, 1]);

  await admin.put(`/admin/reviews/${reviewId}/hidden`, { hidden: true });
  expect(await shown()).toEqual([0, 0, 0, 0]);
  expect(await reports()).toEqual([]);
  expect((await visitor.try.post(`/reports/reviews/${reviewId}`, { reason: 'Again' })).status).toBe(404);
  expect((await admin.get('/admin/hidden')).items).toMatchObject([
    { kind: 'review', subjectId: reviewId, text: 'Good' },
  ]);

  await admin.put(`/admin/reviews/${reviewId}/hidden`, { hidden: false });
  expect(await shown()).toEqual([1, 1, 1, 1]);
});

test('a hidden photo is neither listed nor served', async () => {
  const { studio, admin, path, photoId } = await givenStudio();
  await admin.put(`/admin/photos/${photoId}/hidden`, { hidden: true });
  expect(await studio.nobody.get(path)).toMatchObject({ photoIds: [], coverPhotoId: null });
  expect((await studio.nobody.try.get(`/photos/${photoId}`)).status).toBe(404);
  expect((await admin.get('/admin/hidden')).items).toMatchObject([{ kind: 'photo', subjectId: photoId }]);
  await admin.put(`/admin/photos/${photoId}/hidden`, { hidden: false });
  expect((await studio.nobody.try.get(`/photos/${photoId}`)).status).toBe(200);
});

test('a report goes when it is dismissed, or its photo or its writer’s account is deleted', async () => {
  const { studio, admin, owner, visitor, member, reports, path, photoId } = await givenStudio();
  await member.post(`/reports${path}`, { reason: 'Closed down' });
  await member.post(`/reports/photos/${photoId}`, { reason: 'It shows me' });
  await visitor.post(`/reports${path}`, { reason: 'I am its real owner' });
  await admin.delete(`/admin/reports/${(await reports())[0].id}`);
  await owner.delete(`${path}/photos/${photoId}`);
  expect(await reports()).toMatchObject([{ kind: 'facility', reason: 'I am its real owner' }]);
  await visitor.delete('/me');
  expect(
    await studio.db.selectFrom('reports').select('id').where('userId', '=', visitor.userId).execute(),
  ).toEqual([]);
});

test('a person sends at most ten reports a day', async () => {
  const { studio, visitor, member, path } = await givenStudio();
  const report = async (who) => (await who.try.post(`/reports${path}`, { reason: 'Spam' })).status;
  for (let count = 0; count < 10; count += 1) expect(await report(visitor)).toBe(201);
  expect([await report(visitor), await report(member)]).toEqual([429, 201]);
  studio.clock.set(studio.clock.now() + DAY);
  expect(await report(visitor)).toBe(201);
});
