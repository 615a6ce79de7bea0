import { controls, expect, saveScreenshots, test } from './support';

/** Minji holds ten sessions bought on 1 September and credited to Hana, has used two, and has one booked. */
async function givenDesk(studio) {
  const facility = await studio.facility({ refundFeeBasisPoints: 1000 });
  const yoga = await facility.classType();
  const ten = await facility.passType([yoga], { name: 'Yoga 10' });
  await facility.passType([yoga], { name: 'Yoga 20', sessions: 20, price: 360_000 });
  const coach = await facility.instructor({ name: 'Hana' });
  const member = await facility.member({ name: '김민지', contact: '010-1234-5678' });
  await facility.member({ name: 'Zoë Müller' });
  const sale = { instructorId: coach.id, method: 'card', paidAt: Date.parse('2026-09-01T03:00:00Z') };
  const pass = await facility.pass(member, ten, { sale });
  for (const day of ['2026-09-03', '2026-09-10']) {
    await facility.booking(pass, await facility.session(yoga, { day }), { status: 'attended' });
  }
  const booking = await facility.booking(pass, await facility.session(yoga, { day: '2026-09-22' }));
  const income = async () => (await facility.owner.get(`${facility.path}/settlement/2026-09`)).income;
  return { owner: facility.owner, member, pass, booking, income };
}

test('the desk finds members, adds a walk-in and sells them a pass', async ({ app, page, studio }) => {
  const { button, press, field, choose, pick, look } = controls(page);
  const { owner, income } = await givenDesk(studio);
  await app.open('/app/members', owner);
  await expect(button(/Zoë Müller/)).toBeVisible();
  await look('desk-members');
  await page.getByRole('searchbox').fill('zoe mull');
  await expect(button(/김민지/)).toBeHidden();
  await expect(button(/Zoë Müller/)).toBeVisible();
  await page.getByRole('searchbox').fill('010 1234 5678');
  await expect(button(/김민지.*7 left/)).toBeVisible();

  await press('Add member');
  await field('Name').fill('박서준');
  await field('Phone').fill('+82 10-1234-5678');
  await choose('Referral');
  await press('Add member');
  await expect(page.getByRole('dialog')).toContainText('A family can share one');
  await press('Cancel');
  await expect(page.getByRole('alert')).toHaveText('김민지 already has this contact.');
  await expect(field('Name')).toHaveValue('박서준');
  await expect(field('Phone')).toHaveValue('+82 10-1234-5678');
  await look('desk-add-member');
  await field('Phone').fill('+82 10-8765-4321');
  await press('Add member');

  await press('Assign pass');
  await pick('Pass:', 'Yoga 20');
  await expect(field('Price')).toHaveValue('360,000');
  await field('Price').fill('330,000');
  await pick('Credited to:', 'Hana');
  await look('desk-assign');
  await press('Record sale');
  await expect(button(/Yoga 20.*20 of 20 sessions left/)).toBeVisible();
  expect(await income()).toBe(530_000);
});

test('the desk sees a member’s cancellation, and refunds with the working shown', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, text, inDialog, look } = controls(page);
  const { owner, member, booking, income } = await givenDesk(studio);
  await app.open('/app/members', owner);
  await press(/김민지/);
  await expect(button(/7 of 10 sessions left/)).toBeVisible();
  await look('desk-member');
  await press('Back');
  await member.post(`/bookings/${booking.id}/cancel`);
  await press(/김민지/);
  await expect(button(/8 of 10 sessions left/)).toBeVisible();

  await press(/8 of 10 sessions left/);
  await press('Refund: Yoga 10');
  await expect(field('Amount to refund')).toHaveValue('140,000');
  await expect(text('Comes off Hana’s sales')).toBeVisible();
  await look('desk-refund');
  await field('Amount to refund').fill('200,001');
  await press('Refund ₩200,001');
  await expect(page.getByRole('alert')).toContainText('₩200,000');
  await field('Amount to refund').fill('150 000');
  await press('Refund ₩150,000');
  await inDialog.press('Refund ₩150,000');
  await expect(text('−₩150,000').first()).toBeVisible();
  await look('desk-pass');
  expect(await income()).toBe(50_000);
});

test('the desk freezes, changes and transfers a pass', async ({ app, page, studio }) => {
  const { press, field, pick, text, dialog, inDialog, look } = controls(page);
  const { owner, member, income } = await givenDesk(studio);
  await app.open(`/app/members/${member.id}`, owner);
  await press(/7 of 10 sessions left/);
  await press('Freeze: Yoga 10');
  await field('Last day').fill('2026. 9. 24');
  await expect(dialog).toContainText('10 days. The pass will end on Dec 9, 2026');
  await look('desk-freeze');
  await press('Freeze pass');
  await expect(text('8 / 10')).toBeVisible();
  await saveScreenshots(page, 'desk-frozen');
  await press('Change: Yoga 10');
  await expect(text('The freeze ends with this pass')).toBeVisible();
  await press('Back');
  await press('End freeze');
  await inDialog.press('End freeze');
  await expect(text(/^Nov 29$/)).toBeVisible();

  await press('Change: Yoga 10');
  await pick('New pass:', 'Yoga 20');
  await expect(text('Member pays')).toBeVisible();
  await look('desk-change');
  await press('Change pass');
  await expect(dialog).toContainText('Member pays ₩200,000.');
  await inDialog.press('Change pass');

  await press(/Yoga 20.*sessions left/);
  await press('Transfer: Yoga 20');
  await pick('New holder:', 'Zoë Müller');
  await expect(dialog).toContainText('₩360,000');
  await look('desk-transfer');
  await press('Transfer pass');
  await expect(text('Transferred Yoga 20 to Zoë Müller.')).toBeVisible();
  expect(await income()).toBe(400_000);
});

test('the desk re-credits and corrects a sale, and cannot void a used one', async ({ app, page, studio }) => {
  const { press, field, pick, text, dialog, inDialog, look } = controls(page);
  const { owner, pass, income } = await givenDesk(studio);
  await app.open(`/app/sales/${pass.purchaseId}`, owner);
  await pick('Credited to', 'Nobody');
  await expect(text('Moved the credit for Yoga 10 from Hana to nobody.')).toBeVisible();

  await press('Correct sale');
  await field('Price').fill('180000');
  await field('Reason').fill('Agreed discount');
  await look('desk-correct');
  await press('Save');
  await expect(text('₩200,000 to ₩180,000. Reason: Agreed discount')).toBeVisible();
  await look('desk-sale');
  expect(await income()).toBe(180_000);

  await press('Void sale');
  await field('Reason').fill('Entered twice');
  await inDialog.press('Void sale');
  await expect(dialog.getByRole('alert')).toContainText('This pass has been used');
  await expect(field('Reason')).toHaveValue('Entered twice');
});

test('the desk sets up a level, gives its benefits and carries a pass over', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, pick, text, inDialog, look } = controls(page);
  const { owner, member, income } = await givenDesk(studio);
  await app.open('/app/levels', owner);
  await press('Add level');
  await field('Name').fill('Gold');
  await field('Mileage rate').fill('2.5');
  await press('Save');
  await press('Issue coupon for Gold');
  await field('Name').fill('Autumn');
  await field('Percentage off').fill('10');
  await look('desk-coupon');
  await inDialog.press('Issue coupon');
  await expect(button('Withdraw Autumn')).toBeVisible();
  await look('desk-levels');

  await app.open(`/app/members/${member.id}`);
  await pick('Level', 'Gold');
  await expect(text('From their level')).toBeVisible();
  await press('Adjust mileage');
  await field('Amount').fill('5,000');
  await field('Reason').fill('Birthday');
  await press('Save');
  await expect(text('₩5,000 mileage')).toBeVisible();

  await press('Mileage history');
  await expect(text('Birthday')).toBeVisible();
  await look('desk-mileage');
  await press('Back');

  await press(/Carry over a pass/);
  await pick('Pass:', 'Yoga 20');
  await field('Sessions left').fill('12');
  await field('First day').fill('2026-06-01');
  await field('Last day').fill('2026/12/31');
  await look('desk-carry-over');
  await press('Carry over');
  await expect(button(/Yoga 20.*12 of 20 sessions left/)).toBeVisible();
  expect(await income()).toBe(200_000);
});

test('the desk edits a member and their weekly availability', async ({ app, page, studio }) => {
  const { button, press, field, text, title, look } = controls(page);
  const { owner, member } = await givenDesk(studio);
  await app.open(`/app/members/${member.id}`, owner);
  await press('Edit member');
  await field('Name').fill('김민정');
  await field('E-mail').fill('Minjung@Example.com');
  await expect(field('Phone')).toHaveValue('+82 10 1234 5678');
  await look('desk-edit');
  await press('Save');
  await expect(page.getByRole('heading', { name: '김민정' })).toBeVisible();
  await expect(text('minjung@example.com')).toBeVisible();
  await expect(text('+82 10 1234 5678')).toBeVisible();

  await press(/Weekly availability/);
  await press(/Add.*Monday/);
  await look('desk-availability');
  await press('Save');
  await expect(button(/Weekly availability.*1 time/)).toBeVisible();
  await page.reload();
  await press('Back');
  await expect(title('Members')).toBeVisible();
});

test('a new owner carries a member over, adding the pass and its class on the way', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, title } = controls(page);
  const facility = await studio.facility();
  const member = await facility.member();
  await app.open(`/app/members/${member.id}/carry-over`, facility.owner);
  await field('Last day').fill('2026-12-31');
  await press('Add a pass');
  await field('Name').fill('Old 30');
  await field('Number of sessions').fill('30');
  await field('Valid for').fill('180');
  await field('Price').fill('600,000');

  await press(/^Classes it allows/);
  await page.getByRole('searchbox').fill('Barre');
  await press('Add “Barre”');
  await field('Capacity').fill('8');
  await press('Save');
  await expect(button('Classes it allows: Barre')).toBeVisible();
  await expect(title('New class type')).toBeHidden();
  await press('Save');

  await expect(button('Pass: Old 30')).toBeVisible();
  await expect(field('Original price')).toHaveValue('600,000');
  await field('Sessions left').fill('11');
  await field('First day').fill('2026-07-05');
  await press('Carry over');
  await expect
    .poll(async () => (await member.get('/me/memberships')).items)
    .toMatchObject([{ name: 'Old 30', remainingSessions: 11, endsOn: '2026-12-31' }]);
});

test('a date and its placeholder show whole on the smallest phones', async ({ app, page, studio }) => {
  const { field } = controls(page);
  const { owner, member } = await givenDesk(studio);
  for (const [address, label] of [
    [`/app/members/${member.id}/carry-over`, 'Last day'],
    [`/app/members/${member.id}/assign`, 'First day'],
    ['/app/schedule/edit', 'Date'],
  ]) {
    await app.open(address, owner);
    await field(label).fill(await field(label).getAttribute('placeholder'));
    for (const width of [320, 360, 375, 390]) {
      await page.setViewportSize({ width, height: 640 });
      const cutOff = () => field(label).evaluate((input) => input.scrollWidth - input.clientWidth);
      await expect.poll(cutOff, `${label} at ${width}`).toBe(0);
    }
  }
});
