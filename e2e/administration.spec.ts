import { fullFacility } from '../apps/server/src/http/testing/fullFacility';
import { ADMINISTRATOR } from '../apps/server/src/testing/studio';
import { controls, expect, test } from './support';

test('a facility waits, is approved, is reported and is suspended', async ({ app, page, studio }) => {
  test.setTimeout(180_000);
  const { press, button, field, choose, text, look, inDialog } = controls(page);
  const { facility, owner, member } = await fullFacility(studio);
  const newcomer = await studio.facility({
    name: 'Han River Yoga',
    approval: 'waiting',
    description: 'By the river.',
  });
  const admin = await studio.person(ADMINISTRATOR);

  await app.open('/', newcomer.owner);
  await expect(text('Waiting for approval')).toBeVisible();
  await look('waiting');
  await press('Facility setup');
  await expect(button('Add photos')).toBeDisabled();

  await app.open(`/app${facility.path}`, member);
  for (const kind of ['facility', 'photo', 'review']) {
    await press(`Report ${kind}`);
    await field('What is wrong?').fill(`This ${kind} is not theirs`);
    await inDialog.press('Send report');
    await expect(field('What is wrong?')).toBeHidden();
  }
  await look('report-buttons');

  await app.open('/app/settings', admin);
  await press(/^Administration/);
  await expect(text('By the river.')).toBeVisible();
  await look('admin-waiting');
  await press(/^Approve.*Han River Yoga/);
  await expect(text('No facility is waiting')).toBeVisible();
  expect((await studio.nobody.get('/facilities')).items).toHaveLength(2);

  await choose('Reports');
  await expect(text('This review is not theirs')).toBeVisible();
  await look('admin-reports');
  await press('Hide review');
  await inDialog.press('Hide review');
  await expect(text('This review is not theirs')).toBeHidden();
  await press(/^Suspend.*Test Studio/);
  await field('Reason').fill('Another studio’s name');
  await inDialog.press('Suspend');
  await expect(text('No reports')).toBeVisible();
  await choose('Hidden');
  await press('Show again');
  await expect(text('Nothing is hidden')).toBeVisible();
  await choose('Facilities');
  await expect(text('Reason: Another studio’s name')).toBeVisible();

  await app.open('/', owner);
  await expect(text(/Reason: Another studio’s name/)).toBeVisible();
});

test('an invited manager keeps their landing screen, joins, blocks someone and accepts the facility', async ({
  app,
  page,
  studio,
}) => {
  test.setTimeout(120_000);
  const { press, button, title, text, look, inDialog, field } = controls(page);
  const [real, stranger] = [await studio.facility(), await studio.facility({ name: 'Strangers’ Gym' })];
  const sam = await studio.person({ role: 'operator', contact: 'sam@example.com' });
  for (const { owner, path } of [real, stranger]) {
    const { id: managerId } = await owner.post(`${path}/managers`, { name: 'Sam', contact: sam.contact });
    await owner.post(`${path}/hand-over`, { managerId });
  }
  const inquiry = await (
    await studio.person({ name: 'Pat' })
  ).post(`/me/inquiries/${real.id}`, { body: 'Buy my shoes' });

  await app.open('/', sam);
  await expect(title('Set up your facility')).toBeVisible();
  await look('invitations');
  await press('Decline Strangers’ Gym');
  await inDialog.press('Decline');
  await expect(button('Join Strangers’ Gym')).toBeHidden();
  await press('Join Test Studio');
  await expect(text('You are offered this facility')).toBeVisible();
  await look('offer');
  await press('Accept');
  await inDialog.press('Become the owner');
  await expect(text('You are offered this facility')).toBeHidden();
  expect((await sam.get('/me')).workplaces).toMatchObject([{ isOwner: true }]);

  await app.open(`/app/inquiries/${inquiry.id}`);
  await press('Block');
  await inDialog.press('Block');
  await expect(text('Pat is blocked')).toBeVisible();
  await look('blocked');
  await press('Unblock');
  await expect(field('Reply')).toBeVisible();
});
