import { controls, expect, test } from './support';

const [PHONE, EMAIL] = ['+821012345678', 'mina@example.com'];

async function givenStudio(studio) {
  const facility = await studio.facility({ name: 'Han River Yoga' });
  const yoga = await facility.classType();
  const ten = await facility.passType([yoga], { name: 'Yoga 10' });
  async function add(name, details) {
    const member = await facility.owner.post(`${facility.path}/members`, { name, ...details });
    await facility.pass(member, ten);
    return member;
  }
  const read = ({ id }) => facility.owner.get(`${facility.path}/members/${id}`);
  return { ...facility, yoga, ten, add, read };
}

test('the desk merges two records side by side, and is warned before a contact goes', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, text, pick, title, dialog, inDialog, look } = controls(page);
  const { owner, add, read } = await givenStudio(studio);
  const kept = await add('Mina Park', { contactPhone: PHONE });
  const other = await add('박미나', {
    contactPhone: '+821087654321',
    email: 'mina.park.pilates@example.com',
  });
  const mina = await studio.person({ contact: '+821087654321' });
  await app.open(`/app/members/${kept.id}`, owner);
  await press(/Merge records/);
  await pick('The other record', '박미나');
  await expect(text('mina.park.pilates@example.com')).toBeVisible();
  await look('contacts-merge');
  await press('Merge');
  await inDialog.press('Merge');
  await expect(title('Mina Park')).toBeVisible();
  await expect(button(/^Yoga 10.*sessions left/)).toHaveCount(2);
  expect((await mina.get('/me/memberships')).items).toHaveLength(2);

  // A locked month may still link to the record that went.
  await app.open(`/app/members/${other.id}`);
  await look('contacts-merged');
  await press('Edit member');
  await expect(page).toHaveURL(new RegExp(kept.id));
  await look('contacts-edit');
  await field('E-mail').fill('010 1111 2222');
  await press('Remove +82 10 8765 4321');
  await press('Save');
  await expect(dialog).toContainText('mina.park.pilates@example.com, +82 10 8765 4321 will lose sight');
  await look('contacts-warning');
  await inDialog.press('Cancel');
  await press('Save');
  await inDialog.press('Remove and save');
  await expect(text('Enter an e-mail address')).toBeVisible();
  await field('E-mail').fill('Mina.Park.Pilates@example.com');
  await press('Save');
  await inDialog.press('Remove and save');
  await expect(title('Edit member')).toBeHidden();
  expect((await read(kept)).contacts).toMatchObject([{ value: PHONE }, { kind: 'email' }]);
  expect((await mina.get('/me/memberships')).items).toEqual([]);
});

test('a parent says which member they are, books for both, and keeps their profile', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, text, inDialog, look } = controls(page);
  const { id, add, read, session, yoga, ten } = await givenStudio(studio);
  const [own, child] = [await add('Mina', { email: EMAIL }), await add('Jun', { email: EMAIL })];
  await session(yoga, { day: '2026-09-20' });
  await studio.person({ contact: 'taken@example.com' });
  await app.open('/app/memberships', await studio.person({ contact: EMAIL, name: '' }));
  await expect(text('Are you Mina?')).toBeVisible();
  await look('contacts-who');
  await app.open(`/app/facilities/${id}/checkout?passTypeId=${ten.id}`);
  await expect(text('What you buy here goes to Mina, unless you choose “Someone else”.')).toBeVisible();
  await look('contacts-who-buys');
  await press('This is me');
  await expect(text('Are you Jun?')).toBeVisible();
  await expect(text(/What you buy here/)).toBeHidden();
  await press('Someone else');
  await expect(button('This is me')).toBeHidden();
  await app.open('/app/memberships');
  for (const index of [0, 1]) {
    await button(/^Book a class with/)
      .nth(index)
      .click();
    if (index === 0) await look('contacts-book-for');
    await press(/^Yoga.*10:00/);
    await inDialog.press('Reserve');
    await expect(button(/^Yoga.*Booked/)).toBeVisible();
    await press('Back');
  }
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await expect(button(/Jun.*Han River Yoga/)).toBeVisible();
  await look('contacts-family');

  await app.open('/app/settings/profile');
  await field('Phone number for check-in').fill('+82 10 5555 6666');
  await press('Save');
  await expect.poll(async () => (await read(own)).phone).toBe('+821055556666');
  await app.open('/app/settings/profile');
  await field('Name').fill('Mina Park');
  await field('Phone number for check-in').clear();
  await press(/^E-mail/);
  await inDialog.field('E-mail').fill('010 1234 5678');
  await inDialog.press('Send code');
  await expect(inDialog.alert('Enter an e-mail address')).toBeVisible();
  await inDialog.field('E-mail').fill('taken@example.com');
  await inDialog.press('Send code');
  await inDialog.field('Code').fill('000000');
  await inDialog.press('Verify');
  await expect(inDialog.alert('Another account signs in with that')).toBeVisible();
  await look('contacts-taken');
  await inDialog.press('Use another address');
  await inDialog.field('E-mail').fill('new@example.com');
  await inDialog.press('Send code');
  await inDialog.field('Code').fill('000000');
  await inDialog.press('Verify');
  await expect(button(/new@example.com/)).toBeVisible();
  await look('contacts-profile');
  await press('Save');
  await expect.poll(() => read(own)).toMatchObject({ name: 'Mina Park', phone: null });
  expect(await read(child)).toMatchObject({ name: 'Jun', contact: EMAIL });
});
