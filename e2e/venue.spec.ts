import { expect, expectAccessible, saveScreenshots, test } from './support';

test('acceptance 12: a second review of an attended booking is refused', async ({
  app,
  page,
  studio,
  anotherDevice,
}) => {
  const facility = await studio.facility({
    description: 'A bright loft with twelve mats.',
    houseRules: 'Socks on the reformers.',
  });
  const yoga = await facility.classType();
  const availability = [1, 2, 3].map((weekday) => ({ weekday, start: '09:00', end: '13:00' }));
  const instructor = await facility.instructor({ name: 'Hana Seo', bio: 'Teaches slow flow.' });
  await facility.owner.patch(`${facility.path}/instructors/${instructor.id}`, { availability });
  await facility.passType([yoga], { kind: 'oneTime' });
  await facility.session(yoga, { instructorId: instructor.id });
  await facility.owner.post(`${facility.path}/notices`, { title: 'New mats', body: 'Cork ones.' });
  const member = await facility.member({ name: 'Minji Kim' });
  const pass = await facility.pass(member, await facility.passType([yoga]));
  const held = await facility.session(yoga, { day: '2026-09-14', instructorId: instructor.id });
  const booking = await facility.booking(pass, held, { status: 'attended' });

  // Both forms are open before either is sent, as on a phone and a laptop.
  const other = await anotherDevice();
  await other.open(`/app/bookings/${booking.id}/review`, member);
  await other.page.getByRole('radio', { name: '1 star' }).click();
  await other.page.getByRole('textbox', { name: 'Your review' }).fill('Second thoughts');
  await app.open(`/app/bookings/${booking.id}/review`, member);
  await page.getByRole('button', { name: 'Submit review' }).click();
  await expect(page.getByRole('alert')).toHaveText('Choose from 1 to 5 stars.');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill('Calm and clear.');
  await saveScreenshots(page, 'review');
  await page.getByRole('button', { name: 'Submit review' }).click();
  await expect(page.getByRole('status')).toHaveText('Thank you for your review');

  await other.page.getByRole('button', { name: 'Submit review' }).click();
  await expect(other.page.getByRole('alert')).toHaveText('You have already reviewed this booking.');

  await app.open(`/app/facilities/${facility.id}`);
  await expect(page.getByText('Calm and clear.')).toBeVisible();
  await expect(page.getByText('Second thoughts')).toBeHidden();
  await saveScreenshots(page, 'facility');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Hana Seo/ }).click();
  await expect(page.getByRole('img', { name: 'Rated 4.0 of 5 in 1 review' })).toBeVisible();
  await expect(page.getByText('Monday – Wednesday')).toBeVisible();
  await saveScreenshots(page, 'instructor');
});

test.describe('with no payment service', () => {
  test.use({ studioOptions: { services: { payments: null } } });

  test('a facility says to buy at the desk, and offers Inquire', async ({ app, page, studio }) => {
    const facility = await studio.facility();
    await facility.passType([await facility.classType()], { kind: 'oneTime' });
    await app.open(`/app/facilities/${facility.id}`, await studio.person());
    await expect(page.getByText('Buy tickets and passes at the desk.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Inquire' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Buy one-time ticket' })).toBeHidden();
  });
});
