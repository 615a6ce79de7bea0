import { controls, expect, test } from './support';
import { LAPTOP } from './support/viewports';

test('an operator sees a week of 45 classes at once, closes part of it, and reopens a day', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, alert, text, inDialog, look } = controls(page);
  const facility = await studio.facility();
  const { owner, path } = facility;
  const everyDay = [0, 1, 2, 3, 4, 5, 6];
  const classTypes = [];
  for (const [name, colour, teacher, times, weekdays] of [
    ['Morning Flow', 'violet', 'Mina Park', ['06:30', '19:00'], everyDay],
    ['Reformer Pilates', 'teal', 'Joon Kim', ['10:00', '12:15', '19:30'], everyDay],
    ['Spin', 'amber', 'Sora Lee', ['19:00', '21:00'], [1, 2, 3, 4, 5]],
  ]) {
    const classType = await facility.classType({ name, colour });
    const instructorId = (await facility.instructor({ name: teacher })).id;
    classTypes.push(classType);
    for (const startTime of times) {
      const repeat = { until: '2026-09-27', weekdays };
      await owner.post(`${path}/sessions`, {
        classTypeId: classType.id,
        instructorId,
        day: '2026-09-21',
        startTime,
        repeat,
      });
    }
  }
  const ana = await facility.member();
  await facility.pass(ana, await facility.passType(classTypes));
  async function finish() {
    while ((await owner.get(`${path}/closures`)).items[0].state !== 'finished') await studio.runJobs();
  }

  await page.setViewportSize(LAPTOP);
  const week = '/app/schedule?view=week&day=2026-09-21';
  await app.open(week, owner);
  const tiles = button(/booked$/);
  await expect(tiles).toHaveCount(45);
  await expect(button(/^Spin · 21:00/).last()).toBeInViewport({ ratio: 1 });
  const evening = await button(/· 19:\d0–/).all();
  const [first, second] = [await evening[0].boundingBox(), await evening[1].boundingBox()];
  expect(second.y).toBe(first.y);
  expect(second.x).toBeGreaterThanOrEqual(first.x + first.width);
  expect(first.height).toBeGreaterThanOrEqual(44);
  await look('week-grid');

  await press('Closures');
  await press('New closure');
  await field('First closed day').fill('2026-09-25');
  await field('Last closed day').fill('2027-09-27');
  await press('Preview');
  await expect(alert('Check the month and the year')).toBeVisible();
  await field('Last closed day').fill('2026-09-27');
  await press('Preview');
  await expect(text('Sessions cancelled').locator('..')).toContainText('17');
  await look('closure-preview');
  await press('Close these days');
  await inDialog.press('Close these days');
  const progress = page.getByRole('progressbar', { name: 'Closing: telling members' });
  await expect(progress).toBeVisible();
  await look('closure-progress');
  await finish();
  await press(/^Reopen/);
  await inDialog.field('Open again from').fill('2026-09-27');
  await look('closure-reopen');
  await inDialog.press('Reopen');
  await expect(text('2 days')).toBeVisible();
  await finish();

  await app.open(week, owner);
  await expect(tiles).toHaveCount(33);
  await look('week-closed');
  await press('New session');
  await field('Date').fill('2026-09-26');
  await expect(text(/^Closed: Sep 25/)).toBeVisible();
  await field('Date').fill('2026-10-03');
  await field('Starts at').fill('21:30');
  await field(/^Length/).fill('60');
  await expect(text('outside the opening hours for Saturday')).toBeVisible();
  await look('session-notices');

  await app.open(`/app/facilities/${facility.id}/slots?day=2026-09-26`, ana);
  await expect(text(/^Closed: Sep 25/)).toBeVisible();
  await look('slots-closed');
});
