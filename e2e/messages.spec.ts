import { controls, expect, expectAccessible, saveScreenshots, test } from './support';

test('a notice reaches a member, and the operator sees that it was read', async ({
  app,
  page,
  studio,
  anotherDevice,
}) => {
  const facility = await studio.facility();
  const member = await facility.member();
  await facility.pass(member, await facility.passType([await facility.classType()]));

  await app.open('/app/notices', facility.owner);
  await page.getByRole('button', { name: 'New notice' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Closed on Friday');
  await page.getByRole('button', { name: 'Post' }).click();
  await expect(page.getByRole('alert')).toHaveText('Fill this in.');
  await page.getByRole('textbox', { name: 'Message' }).fill('The floor is being sanded.');
  await saveScreenshots(page, 'notice-editor');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Post' }).click();
  await expect(page.getByRole('button', { name: /Closed on Friday/ })).toContainText('Read by 0 of 1');

  const phone = await anotherDevice();
  await phone.open('/app/settings', member);
  await expect(phone.page.getByRole('tab', { name: 'Settings, needs attention' })).toBeVisible();
  await phone.page.getByRole('button', { name: 'Notices' }).click();
  await phone.page.getByRole('button', { name: /Closed on Friday/ }).click();
  await expect(phone.page.getByRole('dialog')).toContainText('The floor is being sanded.');
  await expect(phone.page.getByText('New', { exact: true })).toBeHidden();

  await page.reload();
  await page.getByRole('button', { name: /Read by 1 of 1/ }).click();
  await page.getByRole('button', { name: 'Delete notice' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No notices yet')).toBeVisible();
});

test('an inquiry is answered, and one sent offline is kept and never replayed', async ({
  app,
  page,
  studio,
  anotherDevice,
}) => {
  const facility = await studio.facility();
  const asker = await studio.person({ name: '' });
  await app.open(`/app/facilities/${facility.id}`, asker);
  await page.getByRole('button', { name: 'Inquire' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Sol Han');
  const message = page.getByRole('textbox', { name: 'Message' });
  await message.fill('Is there parking?');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('alert')).toHaveText("You're offline — try again");
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(message).toBeEmpty();
  expect((await asker.get(`/me/inquiries/${facility.id}`)).items).toMatchObject([
    { body: 'Is there parking?' },
  ]);

  // An open thread would read the reply as it comes.
  await page.getByRole('button', { name: 'Back' }).click();
  const { page: desk, open } = await anotherDevice();
  await open('/app/inquiries', facility.owner);
  await saveScreenshots(desk, 'inquiries');
  await desk.getByRole('button', { name: /Sol Han/ }).click();
  await desk.getByRole('textbox', { name: 'Reply' }).fill('Yes, two hours free.');
  await desk.getByRole('button', { name: 'Send' }).click();
  await expect(desk.getByRole('textbox', { name: 'Reply' })).toBeEmpty();
  await desk.getByRole('button', { name: 'Back' }).click();
  await expect(desk.getByText('No open inquiries')).toBeVisible();

  await app.open('/app/discover');
  const banner = page.getByRole('region', { name: 'New message' });
  await expect(banner).toContainText('You have a reply');
  await page.getByRole('tab', { name: 'Settings, needs attention' }).click();
  await page.getByRole('button', { name: 'Inquiries, needs attention' }).click();
  await saveScreenshots(page, 'new-reply');
  await page.getByRole('button', { name: /New reply/ }).click();
  await expect(page.getByText('Yes, two hours free.').last()).toBeVisible();
  await expect(banner).toBeHidden();
  await saveScreenshots(page, 'thread');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Answered/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Settings', exact: true })).toBeVisible();
});

test('an open thread shows what the other side writes, and keeps a message half typed', async ({
  app,
  page,
  studio,
  anotherDevice,
}) => {
  const facility = await studio.facility();
  const asker = await studio.person({ name: 'Sol Han' });
  const ownThread = `/me/inquiries/${facility.id}`;
  const { id } = await asker.post(ownThread, { body: 'Is there parking?' });
  const desk = await anotherDevice();
  await app.open(`/app/facilities/${facility.id}/inquire`, asker);
  await desk.open(`/app/inquiries/${id}`, facility.owner);
  const sides = [page, desk.page];
  for (const side of sides) {
    await expect(controls(side).text('Is there parking?')).toBeVisible();
    await side.getByRole('textbox').fill('Half typed');
  }

  await asker.post(ownThread, { body: 'For a van, too?' });
  await facility.owner.post(`${facility.path}/inquiries/${id}/messages`, { body: 'Yes, for both.' });
  for (const side of sides) {
    await side.clock.fastForward(10_000);
    await expect(side.getByRole('main')).toContainText(/For a van, too\?.*Yes, for both\./);
    await expect(side.getByRole('textbox')).toHaveValue('Half typed');
  }
  await expect.poll(async () => (await asker.get('/me/inquiries')).items[0].replyUnread).toBe(false);
});
