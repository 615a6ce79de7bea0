import { controls, expect, test } from './support';

async function givenDesk(studio) {
  const facility = await studio.facility({ refundFeeBasisPoints: 1000 });
  const ten = await facility.passType([await facility.classType()], { name: 'PT 10', price: 770_000 });
  const [hana] = [await facility.instructor({ name: 'Hana' }), await facility.instructor({ name: 'Joon' })];
  const member = await facility.member({ name: 'Minji' });
  const month = (name = '2026-09') => facility.owner.get(`${facility.path}/settlement/${name}`);
  return { facility, owner: facility.owner, ten, hana, member, month };
}

test('the desk sells a shared pass in parts, takes more, writes off the rest and refunds', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, choose, pick, text, alert, inDialog, look } = controls(page);
  const { owner, member, month } = await givenDesk(studio);
  await app.open(`/app/members/${member.id}/assign`, owner);
  await pick('Pass:', 'PT 10');
  await choose('Deposit or split');
  await field('Payment 1').fill('200,000');
  await press('Add a payment');
  await expect(field('Payment 2')).toHaveValue('570,000');
  await field('Payment 2').fill('100000');
  await pick('Credited to:', 'Hana');
  await pick('Credited to:', 'Share between several');
  await inDialog.press('Save');
  await expect(inDialog.alert(/Choose/)).toBeVisible();
  await pick('Instructor 2', 'Joon');
  await field('Share 1').fill('60');
  await inDialog.press('Save');
  await expect(alert('add up to 110%')).toBeVisible();
  await look('parts-share');
  await field('Share 2').fill('40');
  await inDialog.press('Save');
  await expect(button(/Hana 60%, Joon 40%/)).toBeVisible();
  await look('parts-assign');
  await press('Record sale');

  await expect(text('₩470,000 still to pay')).toBeVisible();
  await look('parts-member');
  await expect(button(/^Take payment.*₩470,000/)).toBeVisible();
  await press(/^PT 10/);
  await expect(button('Refund: PT 10')).toBeVisible();
  await expect(button('Transfer: PT 10')).toBeHidden();
  await press('Take payment: PT 10');
  await field('Amount paid').fill('400000');
  await press('Record payment');
  await expect(text('₩70,000 still to pay').first()).toBeVisible();
  expect((await month()).instructors.map(({ netSales }) => netSales)).toEqual([420_000, 280_000]);

  await app.open('/app/settlement', owner);
  await press(/^Balances to collect/);
  await expect(button(/Minji.*₩70,000/)).toBeVisible();
  await look('parts-balances');
  await press(/Minji.*₩70,000/);
  await press('Write off');
  await field('Reason').fill('Brought a friend');
  await inDialog.press('Write off');
  await press(/Card.*₩400,000/);
  await press('Void payment');
  await field('Reason').fill('The card was declined');
  await inDialog.press('Void payment');
  await pick('New or renewal', /^Renewal/);
  await expect(text('Marked the sale of PT 10 as a renewal.')).toBeVisible();
  await look('parts-sale');

  await press(/^Pass PT 10/);
  await press('Refund: PT 10');
  await expect(field('Amount to refund')).toHaveValue('270,000');
  await look('parts-refund');
  await press('Refund ₩270,000');
  await inDialog.press('Refund ₩270,000');
  await expect(text('Refund recorded')).toBeVisible();
  expect((await month()).income).toBe(30_000);
});

test('a member sees what they owe, also before leaving', async ({ app, page, studio }) => {
  const { press, choose, text, look } = controls(page);
  const { facility, ten, member } = await givenDesk(studio);
  await facility.pass(member, ten, { value: 770_000, owed: 470_000, sale: { amount: 300_000 } });
  await app.open('/app/memberships', member);
  await press(/PT 10.*₩470,000 still to pay/);
  await choose('Visits, payments');
  await expect(text('₩300,000').first()).toBeVisible();
  await look('parts-own-pass');
  await app.open(`/app/settings/facilities/${facility.id}`, member);
  await expect(text('₩470,000 still to pay')).toBeVisible();
});

test('a sale in the wrong year is asked about, and the lock leads back to it', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, pick, text, alert, inDialog, look } = controls(page);
  const { owner, member, month } = await givenDesk(studio);
  await app.open(`/app/members/${member.id}/assign`, owner);
  await pick('Pass:', 'PT 10');
  await field('Paid on').fill('2016-08-10');
  await press('Record sale');
  await inDialog.press('Cancel');
  await expect(alert('more than two months back')).toBeVisible();
  await press('Record sale');
  await press('Use that date');
  await expect(text('Sale recorded')).toBeVisible();

  await app.open('/app/settlement/2026-08/review', owner);
  await expect(button(/^Sale of PT 10/)).toBeVisible();
  await look('parts-blocker');
  await press(/^Sale of PT 10/);
  await press('Correct sale');
  await field('Paid on').fill('2026-08-10');
  await field('Reason').fill('Wrong year');
  await press('Save');
  await expect(text('Sale corrected')).toBeVisible();
  expect(await month('2026-08')).toMatchObject({ income: 770_000, lockBlocker: null });
});
