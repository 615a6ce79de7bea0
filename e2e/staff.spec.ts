import { lock, statementPath } from '../apps/server/src/features/settlement/testing/months';
import { controls, expect, saveScreenshots, test } from './support';

const timelineOf = (page) => page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');

test('a newcomer adds an instructor with pay on one form, copies it, and adds a manager', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, choose, alert, dialog, look } = controls(page);
  const { owner, path } = await studio.facility();
  await app.open('/app/staff', owner);
  await press('Add instructor');
  await field('Name').fill('김하나');
  await field('Phone or e-mail').fill('hana@');
  await field('Base pay a month').fill('1,000,000');
  await field('Pay per group class').fill('20 000');
  await press('Add instructor');
  await expect(alert('e-mail address')).toBeVisible();
  await field('Phone or e-mail').fill('Hana@example.com');
  await look('new-instructor');
  await press('Add instructor');
  await expect(button(/₩1,000,000 a month.*₩20,000 for each group class/)).toBeVisible();

  await press('Add instructor');
  await field('Name').fill('José');
  await choose('Copy from someone');
  await press(/^Instructor to copy/);
  await choose(/김하나/);
  await expect(page.getByRole('main').getByText('₩1,000,000 a month', { exact: true })).toBeVisible();
  await field('Hire date').fill('2021.9.16');
  await press('Add instructor');
  await expect(dialog).toContainText('Every month from September 2021 on');
  await saveScreenshots(page, 'hired-long-ago');
  await controls(page).inDialog.press('Cancel');
  await expect(alert('Enter the day from which')).toBeVisible();
  await field('Hire date').fill('2026.9.16');
  await press('Add instructor');
  await expect(button(/José.*₩1,000,000/)).toBeVisible();
  const { items } = await owner.get(`${path}/instructors`);
  const totals = items.map(
    async ({ id }) => (await owner.get(`${path}/settlement/2026-09/statements/${id}`)).total,
  );
  expect(await Promise.all(totals)).toEqual([500_000, 1_000_000]);

  await press('Add manager or front desk');
  await field('Name').fill('Mina');
  await field('Phone or e-mail').fill('+82 10 5555 1234');
  await expect(dialog).toContainText('No message is sent.');
  await look('add-manager');
  await press('Save');
  await expect(button('Remove Mina')).toBeVisible();
  await look('staff');
  await press('Remove Mina');
  await press('Remove access');
  await expect(page.getByText('Nobody but the owner runs this facility.')).toBeVisible();
});

test('a raise is typed as bands, tried on a locked month, and saved with back pay', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, choose, alert, text, look } = controls(page);
  const facility = await studio.facility();
  const hana = await facility.instructor({ name: 'Hana Kim' });
  const yoga = await facility.classType();
  await facility.payRule(hana, { kind: 'base', amount: 1_000_000, startsOn: '2026-08-01' });
  await facility.payRule(hana, { kind: 'perGroupClass', amount: 20_000, startsOn: '2026-08-01' });
  const teach = (day) => facility.session(yoga, { day, instructorId: hana.id });
  const busy = await teach('2026-08-10');
  await teach('2026-08-17');
  const passType = await facility.passType([yoga]);
  for (let heads = 0; heads < 2; heads++) {
    await facility.booking(await facility.pass(await facility.member(), passType), busy, {
      status: 'attended',
    });
  }
  await lock(facility, '2026-08');
  const taxi = { amount: 3_000, reason: 'Taxi fare', correctsMonth: '2026-08' };
  await facility.owner.post(`${statementPath(facility, '2026-09', hana)}/adjustments`, taxi);

  await app.open(`/app/staff/${hana.id}/pay`, facility.owner);
  await press(/₩20,000 for each group class/);
  await expect(button(/^Correct a mistake/)).toBeDisabled();
  await look('rule-actions');
  await press(/Change from a date/);
  await choose('By heads');
  await field('Band 2 from').fill('2');
  await field('Band 2 rate').fill('15,000');
  await press('Add band');
  await press('Save rule');
  await expect(alert('Pay more than the band before.')).toBeVisible();
  await field('Band 2 rate').fill('25,000');
  const preview = page.getByRole('group', { name: 'Try it on a month' });
  await expect(text('October 2026')).toBeVisible();
  await press('Previous month');
  await press('Previous month');
  await expect(preview).toHaveText('Before₩1,040,000After₩1,045,000Difference+₩5,000');
  await look('rule-editor');
  await preview.scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'rule-preview');

  await field('New terms from').fill('2026-08-05');
  await press('Save rule');
  await expect(alert('August 2026 is locked. Ask for back pay')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Back pay' })).toContainText(/August 2026\+₩5,000.*Taxi fare/);
  await page.getByRole('switch', { name: 'Post this as back pay' }).click();
  await expect(alert('August 2026 is locked')).toHaveCount(0);
  await look('back-pay');
  await press('Next month');
  await expect(preview).toContainText('Difference+₩5,000');
  await text('₩0 → ₩5,000').scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'back-pay-tried');
  await press('Save rule');
  await expect(button(/rising to ₩25,000 from 2 heads/)).toContainText(
    'From Aug 5, 2026 · As back pay before Sep 1, 2026',
  );
  await press('Back');
  await expect(text(/^Changed “₩20,000 for each group class” to/)).toBeVisible();
  await look('pay');

  await page.goto(`/app/settlement/2026-08/statements/${hana.id}`);
  await expect(button(/Taxi fare/)).toBeVisible();
  await button(/^Back pay/).scrollIntoViewIfNeeded();
  await look('corrected-since');
  await press(/^Back pay/);
  await expect(text('₩5,000 (1 group class × ₩5,000)')).toBeVisible();
  await look('back-pay-line');
  expect((await facility.owner.get(statementPath(facility, '2026-08', hana))).total).toBe(1_040_000);
});

test('a rule is ended, though not within locked days, and then runs on again', async ({
  app,
  page,
  studio,
}) => {
  const { press, field, alert, dialog, look } = controls(page);
  const facility = await studio.facility();
  const hana = await facility.instructor({ name: 'Hana Kim' });
  await facility.payRule(hana, { kind: 'base', amount: 900_000, startsOn: '2026-07-10' });
  await lock(facility, '2026-07');
  await app.open(`/app/staff/${hana.id}/pay`, facility.owner);
  await press(/₩900,000 a month/);
  await press(/^End this rule/);
  await expect(dialog).toContainText(/From Oct 1, 2026Nothing is paid.*October 2026.*−₩900,000/);
  await look('rule-end');
  for (const [day, refusal] of [
    ['2026-07-09', 'Jul 10, 2026'],
    ['2026-07-20', 'July 2026 is locked'],
  ]) {
    await field('Last day').fill(day);
    await press('Save end');
    await expect(alert(refusal)).toBeVisible();
  }

  await field('Last day').fill('2026-09-20');
  await expect(dialog).toContainText('Before₩900,000After₩600,000');
  await expect(dialog).not.toContainText('Saving will not change');
  await press('Save end');
  await expect(timelineOf(page)).toHaveText([/Jul 10 – Sep 20, 2026/, /The rule has ended/]);
  await press(/^Change its end/);
  await field('Last day').fill('');
  await press('Save end');
  await expect(timelineOf(page)).toHaveText([/₩900,000 a month.*From Jul 10, 2026/]);
});

test('bad input is refused on its field, and the form keeps what was typed', async ({
  app,
  page,
  studio,
}) => {
  const { press, field, choose, alert, look } = controls(page);
  const facility = await studio.facility({ currency: 'USD' });
  const hana = await facility.instructor({ name: 'Hana Kim' });
  await facility.classType();
  await app.open(`/app/staff/${hana.id}/pay`, facility.owner);
  await press('Add rule');
  const refused = async (label: string, typed: string, message: string) => {
    await press('Save rule');
    await expect(alert(message)).toBeVisible();
    await expect(field(label)).toHaveAttribute('aria-invalid', 'true');
    await expect(field(label)).toHaveValue(typed);
  };

  await press(/^Kind of pay/);
  await saveScreenshots(page, 'rule-kinds');
  await choose(/Sales commission/);
  await field('Share of net sales').fill('120');
  await refused('Share of net sales', '120', '100');

  await press(/^Kind of pay/);
  await choose(/Extra-class bonus/);
  await field('Pay per extra class').fill('12.5050');
  await refused('Pay per extra class', '12.5050', 'decimals');
  await field('Pay per extra class').fill('12.50');
  await refused('Classes a month before it pays', '', 'Fill this in.');
  await field('Classes a month before it pays').fill('40');
  await field('Last day').fill('2026-08-31');
  await refused('Last day', '2026-08-31', 'The last day, Aug 31, 2026, cannot be before the first day');
  await field('Last day').fill('');

  await press('Add conditions');
  await press(/^Class types/);
  await page.getByRole('checkbox', { name: 'Yoga' }).click();
  await press('Done');
  await field('Minimum heads').fill('1');
  await look('rule-conditions');
  await press('Save rule');
  await press(/\$12.50 for each class of Yoga with at least 1 head after the first 40 in a month/);
  await press(/Delete this rule/);
  await expect(page.getByRole('group', { name: 'Try it on a month' })).toBeVisible();
  await saveScreenshots(page, 'rule-delete');
  await press('Delete rule');
  await expect(page.getByText('No pay rules yet')).toBeVisible();
  await saveScreenshots(page, 'pay-empty');
});

test('a template, withholding and a last day, which lists the sessions to reassign', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, choose, look } = controls(page);
  const facility = await studio.facility();
  const hana = await facility.instructor({ name: 'Hana Kim' });
  await facility.session(await facility.classType(), { day: '2026-09-28', instructorId: hana.id });
  await app.open(`/app/staff/${hana.id}/pay?month=2026-08`, facility.owner);
  await press('Use a template or copy');
  await choose('PT share');
  await field('Share of lesson value').fill('40');
  await saveScreenshots(page, 'template');
  await press('Add rules');
  await expect(button(/40% of the lesson value taught/)).toContainText('From Aug 1, 2026');

  await press(/^Withholding/);
  await choose('Korean 3.3%');
  await saveScreenshots(page, 'withholding');
  await press('Save');
  await expect(button(/3.3% withheld as a Korean freelancer/)).toBeVisible();

  await facility.payRule(hana, { kind: 'base', amount: 500_000, startsOn: '2026-10-01' });
  await press(/^Last day/);
  await field('Last working day').fill('2026-09-20');
  await press('Save last day');
  await expect(button(/40% of the lesson value taught/)).toContainText('Aug 1 – Sep 20, 2026');
  await expect(page.getByRole('heading', { name: 'On hold' })).toBeVisible();
  await saveScreenshots(page, 'leaving');
  await press('Reassign');
  await expect(button(/Yoga.*10:00–11:00/)).toBeVisible();
  await look('reassign');

  await press('Back');
  await press(/40% of the lesson value taught/);
  await press(/Correct a mistake/);
  await field('Share of lesson value').fill('42,5 %');
  await press('Save rule');
  await expect(timelineOf(page)).toHaveText([/42.5%/, /Not employed/]);
  await press('Back');
  await expect(button(/42.5% of the lesson value taught/)).toContainText('Aug 1 – Sep 20, 2026');
  await press(/^Last day/);
  await field('Last working day').fill('');
  await press('Save last day');
  await expect(button(/42.5% of the lesson value taught/)).toContainText('From Aug 1, 2026');
  await expect(button(/₩500,000 a month/)).toContainText('From Oct 1, 2026');
});

test('a rule has one rate a day through a raise, a week at another rate, and time away', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, alert, inDialog, dialog, look } = controls(page);
  const facility = await studio.facility();
  const hana = await facility.instructor({ name: 'Hana Kim' });
  await facility.payRule(hana, { kind: 'base', amount: 3_000_000, startsOn: '2026-08-01' });
  const totalIn = async (month: string) =>
    (await facility.owner.get(statementPath(facility, month, hana))).total;
  await app.open(`/app/staff/${hana.id}/pay`, facility.owner);
  await press(/₩3,000,000 a month/);
  await press(/^Change from a date/);
  await field(/a month/).fill('3,300,000');
  await press('Save rule');
  await press(/₩3,300,000 a month.*From Oct 1, 2026/);
  await inDialog.press(/Correct a mistake/);
  await field('First day').fill('2026-11-01');
  await expect(page.getByRole('group', { name: 'What changes' })).toContainText(
    /Oct 1 – .*31, 2026₩3,000,000 a monthIn place of ₩3,300,000 a month/,
  );
  await saveScreenshots(page, 'raise-postponed');
  await press('Save rule');
  await press(/^Change from a date/);
  await field(/a month/).fill('6,100,000');
  await field('New terms from').fill('2026-10-11');
  await field('Last day').fill('2026-10-17');
  await press('Save rule');
  await expect(timelineOf(page)).toHaveText([
    /₩3,000,000.*Oct 10/,
    /₩6,100,000/,
    /₩3,000,000.*Oct 18/,
    /₩3,300,000.*From Nov 1/,
  ]);
  expect(await totalIn('2026-10')).toBe(3_700_000);
  await press(/₩3,300,000 a month/);
  await look('rate-actions');
  await press(/Delete this rate/);
  await expect(dialog).toContainText(/November 2026.*Difference−₩300,000/);
  await saveScreenshots(page, 'raise-deleted');
  await press('Delete rate');
  await expect(timelineOf(page).last()).toContainText('From Oct 18, 2026');
  await press('Back');

  await press(/^Last day/);
  await field('Last working day').fill('2026-08-31');
  await press('Save last day');
  await press(/^Last day.*Aug 31/);
  await field('Last working day').fill('');
  await press('Save last day');
  await expect(alert('Fill this in.')).toBeVisible();
  await field('Paid again from').fill('2026-09-21');
  await look('coming-back');
  await press('Save last day');
  await expect(button(/₩3,000,000 a month.*Sep 21 – Oct 10, 2026/)).toBeVisible();
  await saveScreenshots(page, 'came-back');
  await press(/₩3,000,000 a month/);
  await expect(timelineOf(page).nth(1)).toContainText(/Not employed.*Sep 1/);
  await look('timeline');
  expect(await totalIn('2026-09')).toBe(1_000_000);
});

test('an instructor sets their hours, books a shared time, and only reads their pay', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, choose, look } = controls(page);
  const facility = await studio.facility();
  const hana = await facility.instructor({ name: 'Hana Kim' });
  await facility.payRule(hana, { kind: 'perPrivateClass', amount: 35_000 });
  const member = await facility.member({
    name: 'Yuna Park',
    availability: '[{"weekday":3,"start":"10:00","end":"13:00"}]',
  });
  await facility.pass(
    member,
    await facility.passType([await facility.classType({ kind: 'private', name: 'PT', capacity: 1 })]),
  );

  await app.open('/app/timetable', hana);
  await press('Edit availability');
  await press('Add hours on Wednesday');
  await field('Wednesday from').fill('9');
  await field('Wednesday until').fill('12:00');
  await press('Save');
  await press(/^Member:/);
  await page.getByRole('searchbox').fill('yuna');
  await choose(/Yuna Park/);
  const times = button(/^Book PT at/);
  await expect(times).toHaveText(['10:00', '10:30', '11:00']);
  await look('timetable');
  await press('Book PT at 10:00');
  await press('Book lesson');
  await expect(times).toHaveText(['11:00']);
  expect((await member.get('/me/bookings?when=upcoming')).items).toMatchObject([
    { session: { day: '2026-09-16', startTime: '10:00' } },
  ]);

  await press('My sports and bio');
  await field('Bio').fill('Ten years of strength coaching.');
  await press('Save');
  await press('My pay rules');
  await expect(button(/Add rule|Withholding/)).toHaveCount(0);
  await press(/₩35,000 for each private class/);
  await expect(timelineOf(page)).toHaveCount(1);
  await expect(button(/Change from a date|₩35,000/)).toHaveCount(0);
  expect((await hana.get(`${facility.path}/instructors/${hana.id}`)).bio).toBe(
    'Ten years of strength coaching.',
  );
});
