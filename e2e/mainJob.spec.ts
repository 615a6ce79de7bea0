import { controls, expect, test } from './support';
import { enterDigits, signInAtKiosk } from './support/kiosk';

const OWNER = { contact: 'owner@example.com', role: 'operator' };

test('acceptance 2: a new operator’s first session shows by day, week and month, is sold, attended and paid for', async ({
  app,
  page,
  anotherDevice,
  studio,
}) => {
  test.slow();
  const { press, field, pick, choose, button } = controls(page);

  await test.step('the operator follows the checklist', async () => {
    await app.signIn(OWNER);
    await field('Your name').fill('Rita Owner');
    await field('Facility name').fill('Riverside Yoga');
    await field('Area or address').fill('Mapo-gu, Seoul');
    await press(/^Sports:/);
    await page.getByRole('checkbox', { name: 'Yoga' }).click();
    await press('Done');
    await press(/^Time zone:/);
    await page.getByRole('searchbox').fill('korean');
    await choose(/Asia\/Seoul/);
    await pick('Currency', 'KRW');
    await press('Create facility');
    await expect(page.getByRole('progressbar', { name: '1 of 5 done' })).toBeVisible();

    await press(/Add a class type/);
    await field('Name').fill('Morning Flow');
    await field('Capacity').fill('12');
    await press('Save');

    await press(/Add a one-time pass/);
    await field('Name').fill('Drop-in');
    await field('Price').fill('25,000');
    await press('Save');

    await press(/Add an instructor/);
    await field('Name').fill('Mina Park');
    await field(/^Base/).fill('1,000,000');
    await field(/group class/i).fill('20,000');
    await press('Add instructor');

    await press(/Schedule a session/);
    await field('Date').fill('2026.9.15');
    await field('Starts at').fill('9:20am');
    await field('Capacity').fill('2');
    await press('Add to schedule');
  });

  await test.step('the session shows in each view', async () => {
    for (const [view, landmark] of [
      ['Day', button(/Sunday, September 20, 2026/)],
      ['Week', page.getByText('Sep 14 – Sep 20, 2026')],
      ['Month', button(/Wednesday, September 30, 2026/)],
    ]) {
      await choose(view);
      await expect(landmark).toBeVisible();
      await expect(button(/Morning Flow.*09:20–10:20.*Mina Park.*0\/2 booked/)).toBeVisible();
    }
    await page.getByRole('tab', { name: 'Dashboard' }).click();
    await expect(page.getByRole('heading', { name: 'Today’s sessions' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Setup checklist' })).toBeHidden();
  });

  await test.step('a consumer finds it and buys a ticket', async () => {
    const phone = await anotherDevice();
    const consumer = controls(phone.page);
    await phone.signIn({ contact: '+82 10 5555 4321', role: 'consumer' });
    await consumer.choose('Yoga');
    await consumer.press(/Riverside Yoga/);
    await consumer.press('Buy one-time ticket');
    await consumer.press(/^Morning Flow.*2 seats left/);
    await consumer.field('Name').fill('Jisoo Han');
    await consumer.press('Pay ₩25,000');
    await expect(consumer.title('Morning Flow')).toBeVisible();
    const rowsOf = (table) => studio.db.selectFrom(table).selectAll().execute();
    expect(await rowsOf('payments')).toMatchObject([{ status: 'paid', amount: 25_000 }]);
    expect(await rowsOf('memberships')).toMatchObject([{ kind: 'oneTime' }]);
    expect(await rowsOf('bookings')).toMatchObject([{ status: 'reserved' }]);
  });

  await test.step('the kiosk checks them in', async () => {
    await press(/Front-desk check-in/);
    await press('Start kiosk');
    await enterDigits(page, '4321');
    await expect(page.getByRole('status').filter({ hasText: 'Checked in' })).toContainText(
      'Welcome, J***o H*n',
    );
  });

  await test.step('Settlement shows the instructor’s lines and total', async () => {
    await app.setTime('2026-09-15T02:00:00Z');
    await signInAtKiosk(page, OWNER.contact);
    await page.getByRole('tab', { name: 'Settlement' }).click();
    await press(/Mina Park.*₩1,020,000/);
    await expect(button(/Base pay.*₩1,000,000/)).toBeVisible();
    await expect(button(/1 group class × ₩20,000/)).toBeVisible();
    await expect(page.getByRole('group', { name: 'Total', exact: true })).toContainText('₩1,020,000');
  });
});
