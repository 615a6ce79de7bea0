import { expect, expectAccessible, saveScreenshots, test } from './support';

test('a member leaves a facility, comes back, and deletes their account without their child’s record', async ({
  app,
  page,
  studio,
}) => {
  const facility = await studio.facility();
  const yoga = await facility.classType();
  const ten = await facility.passType([yoga]);
  const member = await facility.member({ name: 'Sol Han', mileage: 3000 });
  const pass = await facility.pass(member, ten);
  for (const day of [facility.today(), '2026-09-18'])
    await facility.booking(pass, await facility.session(yoga, { day }));
  for (const name of ['Milo Han', 'S. Han']) {
    const other = await facility.owner.post(`${facility.path}/members`, { name, contact: member.contact });
    await facility.pass(other, ten, { name: `${name}’s ten` });
    await member.put(`/me/records/${other.id}`, { isMe: false });
  }
  const button = (name) => page.getByRole('button', { name, exact: true });

  await app.open('/app/settings', member);
  await button('My facilities').click();
  await page.getByRole('button', { name: /^Test Studio/ }).click();
  await expect(page.getByText('Too late to cancel')).toBeVisible();
  await saveScreenshots(page, 'leaving');
  await expectAccessible(page);
  await button('Leave this facility').click();
  await expect(page.getByRole('dialog')).toContainText('1 booking will be cancelled');
  await button('Leave').click();
  await expect(page.getByText('You left this facility')).toBeVisible();
  await saveScreenshots(page, 'left');
  await button('Back').click();
  await expect(page.getByText('Hidden until you come back')).toBeVisible();
  await saveScreenshots(page, 'my-facilities');
  await button('Back').click();
  await page.getByRole('tab', { name: 'Memberships' }).click();
  await expect(page.getByText('No memberships yet')).toBeVisible();

  await page.goto('/app/settings/facilities');
  await page.getByRole('button', { name: /^Test Studio/ }).click();
  await button('Come back').click();
  await expect(page.getByText(/^9 sessions left · until/)).toBeVisible();

  await page.goto('/app/settings/delete-account');
  await page.getByRole('switch', { name: 'S. Han at Test Studio' }).click();
  await expect(page.getByText('S. Han’s ten')).toBeVisible();
  await expect(page.getByText('Milo Han’s ten')).toHaveCount(0);
  await saveScreenshots(page, 'delete-account-family');
  await button('Delete my account').click();
  await button('Delete').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  const records = await studio.db.selectFrom('members').select('name').orderBy('name').execute();
  expect(records.map(({ name }) => name)).toEqual(['', '', 'Milo Han']);
});
