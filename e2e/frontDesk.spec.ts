import { MEMBER, OPERATOR } from '../apps/server/src/sample/people';
import { withKey } from '../apps/server/src/testing/client';
import { fillIn, findLandmarks } from '../apps/server/src/testing/landmarks';
import { controls, expect, saveScreenshots, test } from './support';
import { allScreens } from './support/screens';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('the owner hires for the desk, who closes an inquiry and watches the till', async ({
  app,
  page,
  studio,
}) => {
  const { press, button, field, choose, text, title, look } = controls(page);
  const facility = await studio.facility({ timeZone: 'America/New_York', currency: 'USD' });
  const { owner, path } = facility;
  const passType = await facility.passType([await facility.classType()], { price: 20_000 });
  const member = await facility.member({ name: 'Jun Park' });
  await member.post(`/me/inquiries/${facility.id}`, { body: 'Thanks, see you on Monday!' });

  await app.open('/app/staff', owner);
  await press('Add manager or front desk');
  await expect(button('Country: US')).toBeVisible();
  await field('Name').fill('Dana');
  await field('Phone or e-mail').fill('dana@example.com');
  await choose('Manager');
  await press('Save');
  await press('Change the role of Dana');
  await choose('Front desk');
  await look('role');
  await press('Save');
  await expect(text('Front desk · dana@example.com')).toBeVisible();

  const dana = await studio.person({ role: 'operator', name: 'Dana', contact: 'dana@example.com' });
  await page.clock.install();
  await app.open('/app/settings', dana);
  await press(/^Join/);
  await expect(page.getByRole('tab')).toHaveText(['Dashboard', 'Schedule', 'Members', 'Settings']);
  await expect(text('No money taken yet today')).toBeVisible();
  const sale = { memberId: member.id, passTypeId: passType.id, price: 20_000 };
  const sold = await dana.post(
    `${path}/sales`,
    { ...sale, amount: 5000, method: 'cash' },
    withKey('deposit-1'),
  );
  studio.clock.advance(1000);
  await owner.post(
    `${path}/sales/${sold.id}/payments`,
    { amount: 15_000, method: 'card' },
    withKey('balance-1'),
  );
  await owner.post(
    `${path}/memberships/${sold.membershipId}/refunds`,
    { amount: 2000, endsPass: false },
    withKey('refund-1'),
  );
  await page.clock.fastForward(30_000);
  await expect(text('$180.00')).toBeVisible();
  await look('desk-dashboard');

  await press('Details');
  await expect(text('Handled by you')).toBeVisible();
  await look('till');
  await press('Previous week');
  await expect(text('No money taken on this day')).toBeVisible();

  await page.goto('/app/inquiries');
  await press(/Jun Park/);
  await expect(button('Open the member’s page')).toBeVisible();
  await expect(button('Block')).toBeHidden();
  await look('inquiry');
  await press('Close without a reply');
  await expect(text('No open inquiries')).toBeVisible();
  await look('inquiries');

  await page.goto('/app/settlement');
  await expect(text('Only the owner or a manager can open this page')).toBeVisible();
  await look('not-for-desk');
  await press('Go to the dashboard');
  await expect(title('Dashboard')).toBeVisible();
});

test('a desk-only ticket sets no price, and a first-timer is offered theirs', async ({
  app,
  page,
  studio,
}) => {
  const { press, button, field, text, look } = controls(page);
  const facility = await studio.facility();
  const yoga = await facility.classType();
  const session = await facility.session(yoga);
  const dropIn = await facility.passType([yoga], { kind: 'oneTime' });
  await facility.passType([yoga], { kind: 'oneTime', name: 'Trial', price: 5000, firstTimersOnly: 1 });
  await facility.passType([await facility.classType({ name: 'Barre', archivedAt: 1 })]);

  await app.open('/app/catalog?show=passes', facility.owner);
  await press('New pass');
  await field('Name').fill('Staff');
  await field('Price').fill('0');
  await page.getByRole('switch', { name: /^Desk only/ }).click();
  await look('pass-type');
  await press('Save');
  await expect(button(/Staff.*Desk only/)).toBeVisible();
  await expect(button(/10 sessions.*Not on sale/)).toBeVisible();
  await look('pass-types');

  await app.open('/app/discover', await studio.person());
  await expect(text(/₩25,000/)).toBeVisible();
  await page.goto(`/app/facilities/${facility.id}/checkout?passTypeId=${dropIn.id}&sessionId=${session.id}`);
  await expect(button('Choose it')).toBeVisible();
  await look('first-timer');
  await press('Choose it');
  await press('Pay ₩5,000');
  await expect(page).toHaveURL(/\/app\/bookings\//);
});

test.describe('in the sample studio', () => {
  test.use({ sample: true });

  test('no screen of the desk’s asks for, or offers, what it may not have', async ({ app, page, studio }) => {
    test.setTimeout(120_000);
    const landmarks = await findLandmarks(await studio.person(OPERATOR), await studio.person(MEMBER));
    const desk = await studio.person({ role: 'operator', contact: 'desk@example.com' });
    await desk.post(`/me/workplaces/${landmarks.facilityId}/join`);
    await app.open('/', desk);
    const refused = [];
    page.on('response', (response) => response.status() >= 400 && refused.push(response.url()));
    const notTheirs =
      /^(Refund|Void|Transfer|Change pass|Adjust|Correct|Write off|Merge|Carry over|Import|Export|Issue|New session|Edit session|Cancel session|Edit availability|Facility setup)/;

    for (const { path, address } of allScreens().filter(
      ({ frontDesk, path }) => frontDesk || path === 'settings',
    )) {
      await page.goto(fillIn(address, landmarks));
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await expect.soft(page.getByRole('button', { name: notTheirs }), path).toHaveCount(0, { timeout: 100 });
      await saveScreenshots(page, `desk-${path.replace(/\W+/g, '-')}`);
    }
    expect(refused).toEqual([]);
  });
});
