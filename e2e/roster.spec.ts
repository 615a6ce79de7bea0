import { addDays } from '@facility/domain/calendar';
import { controls, expect, LAPTOP, test } from './support';

const GIVEN = ['Ana', 'Bo-ra', 'Chidi', 'Dana', 'Émile', 'Farah', 'Goran', 'Hye-jin', 'Ines', 'Jun'];
const FAMILY = ['Kim', 'Lee', 'Okafor', 'Park', 'Rossi', 'Silva', 'Yamamoto'];
const LONG_ADDRESS = 'minji.with.a.very.long.address.indeed@mail.of-a-long-company-name.example.com';

/** 350 members and 45 classes a week. It is 09:00 on 15 September, and check-in for the 09:20 class is open. */
async function givenBusyStudio(studio) {
  const facility = await studio.facility();
  const { owner, path } = facility;
  const yoga = await facility.classType({ capacity: 12 });
  const [ten, month] = [await facility.passType([yoga]), await facility.passType([yoga], { kind: 'period' })];
  await facility.passType([yoga], { kind: 'oneTime' });
  const { id: instructorId } = await facility.instructor({ name: 'Hana' });
  const gold = await owner.post(`${path}/levels`, { name: 'Gold', mileageRatePct: 2 });
  const classes = [];
  for (let count = 0; count < 45; count += 1) {
    const time = ['09:20', '11:00', '13:00', '15:00', '17:00', '19:00', '20:30'][count % 7];
    const day = addDays(facility.today(), Math.floor(count / 7));
    classes.push(await facility.session(yoga, { day, time, instructorId }));
  }
  for (let count = 0; count < 349; count += 1) {
    const name = `${GIVEN[count % 10]} ${FAMILY[count % 7]}`;
    const details = { name, contactPhone: `+8210555${10_000 + count}`, levelId: count % 4 ? null : gold.id };
    const member = await owner.post(`${path}/members`, details);
    const sale = { paidAt: studio.clock.now() - (count % 100) * 86_400_000 };
    const pass = await facility.pass(member, count % 3 ? ten : month, { sale });
    await studio.db
      .updateTable('members')
      .set({ joinedAt: sale.paidAt })
      .where('id', '=', member.id)
      .execute();
    if (count < 3) await facility.booking(pass, classes[0]);
  }
  const minji = await facility.member({ name: 'Minji Cho', contact: LONG_ADDRESS });
  const pass = await facility.pass(minji, month, { startsOn: '2026-08-26' });
  await facility.booking(pass, await facility.session(yoga, { day: '2026-09-10' }), { status: 'attended' });
  await facility.booking(pass, classes[0]);
  await owner.post(`${path}/members/${minji.id}/mileage`, { delta: 5000, reason: 'Birthday' });
  const coupon = { name: 'Autumn', memberId: minji.id, discountPct: 10, expiresOn: '2026-10-31' };
  await owner.post(`${path}/coupons`, coupon);
  return {
    facility,
    classes,
    minji,
    rosterOf: async ({ id }) => (await owner.get(`${path}/sessions/${id}`)).roster,
  };
}

/** The presses that the page really received. Typing makes none. */
async function tapsIn(page, work) {
  const taps = await page.evaluateHandle(() => {
    const counted = { count: 0 };
    document.addEventListener('pointerdown', () => (counted.count += 1), true);
    return counted;
  });
  await work();
  return taps.evaluate(({ count }) => count);
}

test('the front desk seats a walk-in in 5 taps, moves a booking in 4 and renews in 3', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, choose, pick, text, inDialog, look } = controls(page);
  const { facility, classes, minji, rosterOf } = await givenBusyStudio(studio);
  const status = page.getByRole('status');
  await app.open(`/app/sessions/${classes[0].id}`, await facility.frontDesk());

  await expect(button('Add member')).toBeVisible();
  const walkIn = await tapsIn(page, async () => {
    await press('Add member');
    await page.getByRole('searchbox').fill('Noor Haddad');
    await press('Add “Noor Haddad”');
    await field('Phone').fill('010 7777 0199');
    await choose('10 sessions');
    await choose('Cash');
    await look('roster-walk-in');
    await press('Record sale and check in');
    await expect(button(/Noor Haddad.*9 left.*Attended/)).toBeVisible();
  });
  const move = await tapsIn(page, async () => {
    await press(/Minji Cho.*Reserved/);
    await press('Move booking');
    await expect(button(/19:00–20:00/).first()).toBeVisible();
    await look('roster-move');
    await button(/19:00–20:00/)
      .first()
      .click();
    await inDialog.press('Move');
    await expect(status).toContainText('Minji Cho was moved');
  });
  expect(await rosterOf(classes[5])).toMatchObject([{ name: 'Minji Cho' }]);
  await expect(button('Mark all attended')).toBeVisible();
  await look('roster');
  await press('Mark all attended');
  await inDialog.press('Mark all attended');
  await expect(button(/Attended$/)).toHaveCount(4);

  await page.goto('/app/members');
  await page.getByRole('searchbox').fill('minji');
  const renewal = await tapsIn(page, async () => {
    await press(/Minji Cho/);
    await press('Renew');
    await press('Record sale');
    await expect(button(/^30 days.*Sep 25.*Oct 24/)).toBeVisible();
  });
  expect({ walkIn, move, renewal }).toEqual({ walkIn: 5, move: 4, renewal: 3 });

  await press(/^Staff notes/);
  await field('Notes').fill('Left knee: no jumps');
  await press('Save');
  await expect(button(/Staff notes.*Left knee/)).toBeVisible();
  await expect(button(/Next booking.*Today.*19:00/)).toBeVisible();
  await expect(button(/Last visit.*Sep 10/)).toBeVisible();
  await expect(button(/Merge records|Carry over/)).toHaveCount(0);
  const address = await text(LONG_ADDRESS).boundingBox();
  expect(address.x + address.width).toBeLessThan(page.viewportSize().width - 16);
  await look('member');
  await press('Book');
  await button(/11:00–12:00/)
    .first()
    .click();
  await inDialog.press('Book');
  await expect(button(/Next booking.*11:00/)).toBeVisible();

  await press('Assign pass');
  await pick('Pass:', '10 sessions');
  await pick('Coupon:', 'Autumn');
  await press('Use all mileage');
  await expect(text('₩175,000')).toBeVisible();
  await look('member-sell');
  await press('Record sale');
  await expect(button(/^10 sessions.*10 of 10/)).toBeVisible();
  expect((await minji.get('/me/memberships')).items[0]).toMatchObject({ value: 175_000, owed: 0 });

  // A member whose pass has run out is sold one on the spot.
  await page.goto(`/app/sessions/${classes[1].id}`);
  await press('Add member');
  await page.getByRole('searchbox').fill('555 1 0099');
  await choose(/ends in 0099/);
  await press('Record sale and book');
  await expect(button(/Drop-in.*Reserved/)).toBeVisible();
});

test('on a laptop 350 members are a table that sorts and filters, beside the chosen one', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, pick, text, look } = controls(page);
  const { facility } = await givenBusyStudio(studio);
  await app.open('/app/members', facility.owner);
  await expect(page.getByRole('radio', { name: 'No pass' })).toBeInViewport({ ratio: 1 });

  await page.setViewportSize(LAPTOP);
  const rows = button(/(Active|Expired)$/).filter({ hasText: /\+82|010|Minji/ });
  await expect(text('350 members')).toBeVisible();
  await expect(rows.nth(14)).toBeInViewport({ ratio: 1 });
  await press('Sort by Last day');
  await expect(rows.first()).toContainText('Sep 15, 2026');
  await press('Last day, sorted ascending');
  await expect(rows.first()).toContainText('Dec 13, 2026');
  await pick('Status:', 'Expiring');
  await expect(rows.first()).toContainText('Sep 29, 2026');
  await press(/^Minji Cho/);
  await page.reload();
  await expect(button(/Next booking.*09:20/)).toBeVisible();
  await expect(rows.first()).toContainText('Sep 29, 2026');
  await look('members-table');
});

test('the desk is told beforehand what else an action does, and large text breaks no amount', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, choose, text, dialog, look } = controls(page);
  const facility = await studio.facility();
  const { owner, path } = facility;
  const lesson = await facility.classType({ name: 'Lesson', kind: 'private', capacity: 1 });
  const [coach, member] = [await facility.instructor(), await facility.member({ name: 'Minji' })];
  const month = await facility.passType([lesson], { kind: 'period' });
  const held = await facility.pass(member, month);
  await facility.pass(member, month, { startsOn: '2026-10-15' });
  const session = await facility.session(lesson, { instructorId: coach.id, onDemand: 1 });
  await facility.booking(held, session);

  await app.open(`/app/sessions/${session.id}`, coach);
  await expect(text('Every seat is taken. Remove someone to add a member.')).toBeVisible();
  await press(/Minji/);
  await press('Remove from roster');
  await expect(dialog).toContainText('the session is cancelled too');

  await app.open(`/app/member-passes/${held.id}/refund`, owner);
  await expect(text('Their renewal, 30 days, then starts on Sep 16, 2026.')).toBeVisible();
  const order = { passTypeId: (await facility.passType([lesson])).id, price: 12_345_000, method: 'card' };
  const { membership } = await owner.post(`${path}/memberships/${held.id}/change`, order);
  await app.open(`/app/sales/${membership.purchaseId}`);
  await press('Void sale');
  await expect(dialog).toContainText('Voiding it brings back 30 days.');
  await look('sale-void-difference');

  await app.open(`/app/member-passes/${membership.id}`);
  await choose('Visits, payments');
  await expect(button(/₩12,200,000/)).toBeVisible();
  const lines = await text(/^₩[\d,]+$/).evaluateAll((amounts) =>
    amounts.map((amount) => {
      amount.style.fontSize = `${2 * parseFloat(getComputedStyle(amount).fontSize)}px`;
      const range = document.createRange();
      range.selectNodeContents(amount);
      return range.getClientRects().length;
    }),
  );
  expect(lines).toEqual([1, 1]);
});
