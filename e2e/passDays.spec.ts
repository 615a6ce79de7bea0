import { controls, expect, test } from './support';

test('the desk finds a member, renews and adjusts a pass, and is stopped from a stale refund', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, choose, pick, look } = controls(page);
  const facility = await studio.facility();
  const yoga = await facility.classType();
  const month = await facility.passType([yoga], { name: 'Month', kind: 'period', sessions: null, days: 30 });
  const member = await facility.member({ name: 'Orla O’Brien' });
  await facility.member({ name: 'Zoe' });
  await facility.pass(member, month, { startsOn: '2026-08-26', endsOn: '2026-09-24' });
  const ten = await facility.passType([yoga], { name: 'Yoga 10' });
  const pass = await facility.pass(member, ten, { sale: { method: 'card' } });
  const lapsed = await facility.pass(member, ten, { startsOn: '2026-05-01', endsOn: '2026-07-29' });

  await app.open('/app/members', facility.owner);
  await page.getByRole('searchbox').fill("o'brien");
  await expect(page).toHaveURL(/search=o/);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue("o'brien");
  await expect(button(/Orla/)).toBeVisible();
  await expect(button(/Zoe/)).toBeHidden();

  await button(/Orla/).click();
  await press('Assign pass');
  await pick('Pass:', 'Month');
  await expect(page.getByText(/The day after the pass that they hold. Valid until .*Oct 24/)).toBeVisible();
  await look('pass-renewal');
  await press('Record sale');
  await expect(button(/Month.*Sep 25/)).toBeVisible();

  await page.goto(new URL(`/app/member-passes/${lapsed.id}`, page.url()).href);
  await expect(page.getByText('Sessions lapsed')).toBeVisible();
  await look('pass-lapsed');

  await page.goto(new URL(`/app/member-passes/${pass.id}`, page.url()).href);
  await button(/^Adjust pass/).click();
  await choose('Take off');
  await page.getByRole('textbox', { name: /^Sessions/ }).fill('2');
  await field('Reason').fill('Came with a friend');
  await look('pass-adjust');
  await page.getByRole('dialog').getByRole('button', { name: 'Adjust pass' }).click();
  await expect(page.getByText('8 / 10')).toBeVisible();

  await page.goto(`${page.url()}/refund`);
  await expect(field('Amount to refund')).toHaveValue('160,000');
  await facility.booking(pass, await facility.session(yoga, { day: '2026-09-15' }), { status: 'attended' });
  await button(/^Refund ₩160,000/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Refund/ })
    .click();
  await expect(button('Use the new figures')).toBeVisible();
  await look('pass-stale-refund');
  await press('Use the new figures');
  await expect(field('Amount to refund')).toHaveValue('140,000');
});

test('saving a name keeps a level that was set meanwhile', async ({ app, page, studio }) => {
  const { press, field } = controls(page);
  const facility = await studio.facility();
  const { owner, path } = facility;
  const { id } = await facility.member({ name: 'Mina' });
  const gold = await owner.post(`${path}/levels`, { name: 'Gold', mileageRatePct: 1 });
  await app.open(`/app/members/${id}/edit`, owner);
  await field('Name').fill('Mina Park');
  await owner.patch(`${path}/members/${id}`, { levelId: gold.id });
  await press('Save');
  await expect
    .poll(() => owner.get(`${path}/members/${id}`))
    .toMatchObject({ name: 'Mina Park', level: { name: 'Gold' } });
});

test('a sale, a freeze and a change say the last day that a closure gives, and a stale renewal loses none', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, pick, text, inDialog, look } = controls(page);
  const facility = await studio.facility();
  const { owner, path } = facility;
  const yoga = await facility.classType();
  const month = await facility.passType([yoga], { name: 'Month', kind: 'period' });
  await facility.passType([yoga], { name: 'Two months', kind: 'period', days: 60, price: 280_000 });
  const member = await facility.member();
  const pass = await facility.pass(member, month, { startsOn: '2026-09-01' });
  await owner.post(`${path}/closures`, { startsOn: '2026-10-05', endsOn: '2026-10-11', extendsPasses: true });
  const held = async () => (await owner.get(`${path}/members/${member.id}`)).memberships;

  await app.open(`/app/members/${member.id}`, owner);
  await press('Renew');
  await expect(text(/Valid until .*Nov 6/)).toBeVisible();
  await owner.post(`${path}/memberships/${pass.id}/freezes`, {
    startsOn: '2026-09-20',
    endsOn: '2026-09-21',
  });
  await press('Record sale');
  await expect.poll(held).toMatchObject([{ startsOn: '2026-10-03', endsOn: '2026-11-08' }, {}]);

  const [renewal] = await held();
  await app.open(`/app/member-passes/${renewal.id}`, owner);
  await button(/^Freeze/).click();
  await inDialog.field('Last day').fill('2026-10-06');
  await expect(text(/4 days\. The pass will end on .*Nov 10/)).toBeVisible();
  await inDialog.press('Freeze pass');
  await expect.poll(held).toMatchObject([{ endsOn: '2026-11-10' }, {}]);

  await button(/^Change/).click();
  await pick('New pass', 'Two months');
  await expect(field('First day')).toHaveValue('2026-10-03');
  await expect(text(/Valid until .*Dec 8/)).toBeVisible();
  await look('pass-change-renewal');
});
