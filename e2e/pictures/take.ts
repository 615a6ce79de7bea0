import { MEMBER, OPERATOR } from '../../apps/server/src/sample/people';
import { controls, expect, LAPTOP, test } from '../support';
import { albumOf } from './album';

// The pictures of the README and the owner's guide, taken on a Tuesday afternoon in Seoul.
test.use({ studioOptions: { now: '2026-09-15T05:10:00Z' } });

const MEMBER_LIST = `Name,Phone,Pass,First day,Last day,Total sessions,Sessions left,Price
Ana Sample,010-0000-4001,10 classes,2026-08-20,2026-11-17,10,6,240000
Bo Sample,010-0000-4002,10 classes,2026-09-01,2026-11-29,10,9,240000
Cy Sample,010-0000-4003,Unlimited month,2026-09-07,2026-10-06,Unlimited,,260000`;

test('an empty studio', async ({ app, page }) => {
  const { press, field, pick, choose, text, title } = controls(page);
  const { take, save } = albumOf(page);

  await app.signIn(OPERATOR);
  await field('Your name').fill(OPERATOR.name);
  await field('Facility name').fill('Riverside Sample Studio');
  await field('Area or address').fill('Mapo-gu, Seoul');
  await press(/^Sports:/);
  await page.getByRole('checkbox', { name: 'Yoga' }).click();
  await press('Done');
  await pick('Currency', 'KRW');
  await text(/^Start with the basics/).evaluate((intro) => intro.scrollIntoView({ block: 'end' }));
  await take();
  await press('Create facility');
  await expect(page.getByRole('progressbar', { name: '1 of 5 done' })).toBeVisible();
  await take();
  await press(/Add a class type/);
  await field('Name').fill('Vinyasa Yoga');
  await field('Capacity').fill('12');
  await press('Save');
  await press(/Add a one-time pass/);
  await field('Name').fill('10 classes');
  await choose('Sessions');
  await field('Number of sessions').fill('10');
  await field(/^Valid for/).fill('90');
  await field('Price').fill('240,000');
  await take();
  await save('set-up');
  await press('Save');

  await press(/^Import members/);
  await expect(title('Import and export')).toBeVisible();
  await take();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose a file')]);
  await chooser.setFiles({ name: 'members.csv', mimeType: 'text/csv', buffer: Buffer.from(MEMBER_LIST) });
  await expect(title('Check the import')).toBeVisible({ timeout: 60_000 });
  await take();
  await save('import');
});

test.describe(() => {
  test.use({ sample: true });

  test('the sample studio', async ({ app, page, studio }) => {
    const { press, field, choose, button, text, inDialog } = controls(page);
    const { take, save } = albumOf(page);
    const [owner, member] = [await studio.person(OPERATOR), await studio.person(MEMBER)];
    const [{ facilityId }] = (await owner.get('/me')).workplaces;
    const first = async (client, path: string) => (await client.get(path)).items[0];
    const debtor = await first(owner, `/facilities/${facilityId}/balances`);
    const place = await first(member, '/me/waitlist');
    const booking = await first(member, '/me/bookings?when=upcoming');
    const { instructors } = await owner.get(`/facilities/${facilityId}/settlement/2026-08`);
    const august = '/app/settlement?month=2026-08';
    async function show(address: string, person?: typeof owner) {
      await app.open(`/app/${address}`, person);
      await take();
    }

    await show('discover', member);
    await show(`bookings/${booking.id}/check-in`);
    await show('dashboard', owner);
    await show('schedule');
    await show(`settlement/2026-08/statements/${instructors[0].instructorId}`);
    await save('phones');

    await app.open(`/app/members/${place.memberId}`);
    await take();
    await press(/^Renew/);
    await choose('Deposit or split');
    await field('Payment 1').fill('100,000');
    await take();
    await show(`members/${debtor.memberId}`);
    await save('selling');

    await show('levels');
    await show(`members/${place.memberId}/mileage`);
    await save('levels');

    await app.open('/app/schedule/closures/new');
    await field('First closed day').fill('2026-09-21');
    await field('Last closed day').fill('2026-09-23');
    await press('Preview');
    await expect(button('Close these days')).toBeVisible();
    await take();
    await save('closure');

    const phone = page.viewportSize();
    await page.setViewportSize(LAPTOP);
    await show('schedule?view=week');
    await save('timetable');
    await app.open(august);
    await expect(text('Team commission')).toBeVisible();
    await take();
    await save('settlement');
    await page.setViewportSize(phone);

    await app.open(august);
    await take();
    await press(/^Review and lock/);
    await expect(button(/^Lock August/)).toBeVisible();
    await take();
    await press(/^Lock August/);
    await inDialog.press('Lock for good');
    await expect(text('August 2026 is locked')).toBeVisible();
    await app.open(august);
    await take();
    await save('lock');

    await app.open(`/app/sessions/${place.session.id}`);
    await text('3 waiting').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
    await take();
    await show('dashboard/till');
    await app.open('/app/kiosk');
    await press('Start kiosk');
    await expect(button('Check in')).toBeVisible();
    await take();
    await save('desk');
  });
});
