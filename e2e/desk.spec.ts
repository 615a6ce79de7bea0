import { expect, expectAccessible, saveScreenshots, test } from './support';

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

function controls(page) {
  const dialog = page.getByRole('dialog').last();
  return {
    dialog,
    button: (name) => page.getByRole('button', { name }),
    field: (name) => page.getByRole('textbox', { name }),
    /** Opens a picker and chooses from it. */
    async choose(picker, option) {
      await page.getByRole('button', { name: picker }).click();
      await dialog.getByRole('radio', { name: option }).click();
    },
    text: (words) => page.getByText(words).filter({ visible: true }),
    async check(name) {
      await expectAccessible(page);
      await saveScreenshots(page, `desk-${name}`);
    },
  };
}

test('the desk finds members, adds a walk-in and sells them a pass', async ({ app, page, studio }) => {
  const { owner, income } = await givenDesk(studio);
  const { button, field, choose, check } = controls(page);
  await app.open('/app/members', owner);
  await expect(button(/Zoë Müller/)).toBeVisible();
  await check('members');
  await page.getByRole('searchbox').fill('zoe mull');
  await expect(button(/김민지/)).toBeHidden();
  await expect(button(/Zoë Müller/)).toBeVisible();
  await page.getByRole('searchbox').fill('010 1234 5678');
  await expect(button(/김민지.*7 left/)).toBeVisible();

  await button('Add member').click();
  await field('Name').fill('박서준');
  await field('Phone or e-mail').fill('+82 10-1234-5678');
  await page.getByRole('radio', { name: 'Referral' }).click();
  await button('Add member').click();
  await expect(page.getByRole('alert')).toHaveText('That person is already a member here, as 김민지.');
  await expect(field('Name')).toHaveValue('박서준');
  await expect(field('Phone or e-mail')).toHaveValue('+82 10-1234-5678');
  await check('add-member');
  await field('Phone or e-mail').fill('+82 10-8765-4321');
  await button('Add member').click();

  await button('Assign pass').click();
  await choose('Pass: Choose', 'Yoga 20');
  await expect(field('Amount paid')).toHaveValue('360,000');
  await field('Amount paid').fill('330,000');
  await choose('Credited to: Nobody', 'Hana');
  await check('assign');
  await button('Record sale').click();
  await expect(button(/Yoga 20.*20 of 20 sessions left/)).toBeVisible();
  expect(await income()).toBe(530_000);
});

test('the desk sees a member’s cancellation, and refunds with the working shown', async ({
  app,
  page,
  studio,
}) => {
  const { owner, member, booking, income } = await givenDesk(studio);
  const { button, field, dialog, text, check } = controls(page);
  await app.open('/app/members', owner);
  await button(/김민지/).click();
  await expect(button(/7 of 10 sessions left/)).toBeVisible();
  await check('member');
  await button('Back').click();
  await member.post(`/bookings/${booking.id}/cancel`);
  await button(/김민지/).click();
  await expect(button(/8 of 10 sessions left/)).toBeVisible();

  await button('Refund: Yoga 10').click();
  await expect(field('Amount to refund')).toHaveValue('140,000');
  await expect(text('Comes off Hana’s sales')).toBeVisible();
  await check('refund');
  await field('Amount to refund').fill('200,001');
  await button('Refund ₩200,001').click();
  await expect(page.getByRole('alert')).toContainText('₩200,000');
  await field('Amount to refund').fill('150 000');
  await button('Refund ₩150,000').click();
  await dialog.getByRole('button', { name: 'Refund ₩150,000' }).click();
  await button(/Yoga 10.*Refunded/).click();
  await expect(text('−₩150,000').first()).toBeVisible();
  await check('pass');
  expect(await income()).toBe(50_000);
});

test('the desk freezes, changes and transfers a pass', async ({ app, page, studio }) => {
  const { owner, member, income } = await givenDesk(studio);
  const { button, field, dialog, choose, text, check } = controls(page);
  await app.open(`/app/members/${member.id}`, owner);
  await button('Freeze: Yoga 10').click();
  await field('Last day').fill('2026. 9. 24');
  await expect(dialog).toContainText('10 days. The pass will end on Dec 9, 2026');
  await check('freeze');
  await button('Freeze pass').click();
  await expect(button(/8 of 10 sessions left.*Dec 9.*Frozen/)).toBeVisible();
  await saveScreenshots(page, 'desk-frozen');
  await button('End freeze').click();
  await dialog.getByRole('button', { name: 'End freeze' }).click();
  await expect(button(/Nov 29.*Active/)).toBeVisible();

  await button('Change: Yoga 10').click();
  await choose('New pass: Choose', 'Yoga 20');
  await expect(text('Member pays')).toBeVisible();
  await check('change');
  await button('Change pass').click();
  await expect(dialog).toContainText('Member pays ₩200,000.');
  await dialog.getByRole('button', { name: 'Change pass' }).click();

  await button('Transfer: Yoga 20').click();
  await choose('New holder: Choose', 'Zoë Müller');
  await expect(dialog).toContainText('₩360,000');
  await check('transfer');
  await button('Transfer pass').click();
  await expect(button(/Yoga 20.*Transferred/)).toBeVisible();
  expect(await income()).toBe(400_000);
});

test('the desk re-credits and corrects a sale, and cannot void a used one', async ({ app, page, studio }) => {
  const { owner, pass, income } = await givenDesk(studio);
  const { button, field, dialog, choose, text, check } = controls(page);
  await app.open(`/app/sales/${pass.purchaseId}`, owner);
  await choose(/Credited to.*Hana/, 'Nobody');
  await expect(text('Moved the credit for Yoga 10 from Hana to nobody.')).toBeVisible();

  await button('Correct sale').click();
  await field('Amount paid').fill('180000');
  await field('Reason').fill('Agreed discount');
  await check('correct');
  await button('Save').click();
  await expect(text('₩200,000 to ₩180,000. Reason: Agreed discount')).toBeVisible();
  await check('sale');
  expect(await income()).toBe(180_000);

  await button('Void sale').click();
  await field('Reason').fill('Entered twice');
  await dialog.getByRole('button', { name: 'Void sale' }).click();
  await expect(dialog.getByRole('alert')).toContainText('This pass has been used');
  await expect(field('Reason')).toHaveValue('Entered twice');
});

test('the desk sets up a level, gives its benefits and carries a pass over', async ({
  app,
  page,
  studio,
}) => {
  const { owner, member, income } = await givenDesk(studio);
  const { button, field, dialog, choose, text, check } = controls(page);
  await app.open('/app/levels', owner);
  await button('Add level').click();
  await field('Name').fill('Gold');
  await field('Mileage rate').fill('2.5');
  await button('Save').click();
  await button('Issue coupon for Gold').click();
  await field('Name').fill('Autumn');
  await field('Percentage off').fill('10');
  await check('coupon');
  await dialog.getByRole('button', { name: 'Issue coupon' }).click();
  await expect(button('Withdraw Autumn')).toBeVisible();
  await check('levels');

  await app.open(`/app/members/${member.id}`);
  await choose(/Level.*No level/, 'Gold');
  await expect(text('From their level')).toBeVisible();
  await button('Adjust mileage').click();
  await field('Amount').fill('5,000');
  await field('Reason').fill('Birthday');
  await button('Save').click();
  await expect(text('₩5,000')).toBeVisible();

  await button('Mileage history').click();
  await expect(text('Birthday')).toBeVisible();
  await check('mileage');
  await button('Back').click();

  await button('Carry over a pass').click();
  await choose('Pass: Choose', 'Yoga 20');
  await field('Sessions left').fill('12');
  await field('First day').fill('2026-06-01');
  await field('Last day').fill('2026/12/31');
  await check('carry-over');
  await button('Carry over').click();
  await expect(button(/Yoga 20.*12 of 20 sessions left/)).toBeVisible();
  expect(await income()).toBe(200_000);
});

test('the desk edits a member and their weekly availability', async ({ app, page, studio }) => {
  const { owner, member } = await givenDesk(studio);
  const { button, field, text, check } = controls(page);
  await app.open(`/app/members/${member.id}`, owner);
  await button('Edit member').click();
  await field('Name').fill('김민정');
  await field('Phone or e-mail').fill('Minjung@Example.com');
  await expect(field('Phone for the kiosk')).toHaveValue('+82 10 1234 5678');
  await check('edit');
  await button('Save').click();
  await expect(page.getByRole('heading', { name: '김민정' })).toBeVisible();
  await expect(text('minjung@example.com')).toBeVisible();
  await expect(text('+82 10 1234 5678')).toBeVisible();

  await button('Weekly availability').click();
  await button(/Add.*Monday/).click();
  await check('availability');
  await button('Save').click();
  await expect(button(/Weekly availability.*1 time/)).toBeVisible();
});
