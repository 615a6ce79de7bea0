import { controls, expect, saveScreenshots, test } from './support';

test('an operator adds assistants, evens out a series, is asked about the past, and follows a closing', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, choose, pick, dialog, look } = controls(page);
  const toast = (text) => page.getByRole('status').filter({ hasText: text });
  const facility = await studio.facility();
  const { owner, path } = facility;
  const yoga = await facility.classType({ name: 'Morning Flow' });
  await facility.instructor({ name: 'Mina Park' });
  const joon = await facility.instructor({ name: 'Joon Kim' });
  const sora = await facility.instructor({ name: 'Sora Lee' });

  await app.open(`/app/schedule?instructorId=${sora.id}`, owner);
  await press('New session');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  const suggested = await field('Until').inputValue();
  await field('Date').fill('2026-09-16');
  await expect(field('Until')).not.toHaveValue(suggested);
  await field('Starts at').fill('20');
  await pick('Instructor', 'Mina Park');
  await press(/^Assistants/);
  await dialog.getByRole('checkbox', { name: 'Joon Kim' }).click();
  await press('Done');
  await saveScreenshots(page, 'assistants-form');
  await press('Add to schedule');
  await expect(button(/Morning Flow.*Mina Park.*with Joon Kim/)).toBeVisible();

  const [first, second] = await studio.db.selectFrom('sessions').selectAll().orderBy('startsAt').execute();
  await owner.patch(`${path}/sessions/${second.id}`, { instructorId: sora.id });
  const ana = await facility.member({ name: 'Ana Souza' });
  await facility.booking(
    await facility.pass(ana, await facility.passType([yoga]), { startsOn: '2026-09-01' }),
    first,
  );
  await press(/Morning Flow/);
  await press('Edit session');
  await field('Date').fill('2026-09-06');
  await press('Save');
  await expect(dialog).toContainText('becomes a no-show');
  await dialog.getByRole('button', { name: 'Back' }).click();
  await field('Date').fill('2026-09-16');
  await choose('This and following');
  await press('Save');
  await expect(toast('Session changed')).toBeVisible();
  expect((await owner.get(`${path}/sessions/${second.id}`)).instructor.name).toBe('Mina Park');

  await app.open(`/app/sessions/${first.id}`, joon);
  await expect(page.getByRole('main')).toContainText('Ana Souza');
  await expect(button(/Add member|Ana Souza/)).toHaveCount(0);
  await look('assistants-roster');

  const repeat = { until: '2028-09-01', weekdays: [0, 1, 2, 3, 4, 5, 6] };
  for (const startTime of ['07:00', '11:00', '13:00']) {
    await owner.post(`${path}/sessions`, { classTypeId: yoga.id, day: '2026-09-16', startTime, repeat });
  }
  await owner.post(`${path}/close`);
  await app.open('/app/schedule?day=2026-09-16', owner);
  const progress = page.getByRole('progressbar', { name: 'Closing the facility' });
  await expect(progress).toBeVisible();
  await look('schedule-progress');
  while ((await owner.get(`${path}/schedule/changes`)).items[0].state === 'running') await studio.runJobs();
  await expect(progress).toBeHidden();
});

test('a leaver’s statement lists their classes, and offers no session that would refuse them', async ({
  app,
  page,
  studio,
}) => {
  const facility = await studio.facility();
  const yoga = await facility.classType({ name: 'Morning Flow' });
  for (const [lastDay, buttons] of [
    [null, 1],
    ['2026-09-10', 0],
  ]) {
    const teacher = await facility.instructor({ lastDay });
    await facility.session(yoga, { day: '2026-09-08', instructorId: teacher.id });
    await app.open(`/app/settlement/2026-09/statements/${teacher.id}/left-out`, teacher);
    await expect(page.getByRole('main')).toContainText('Morning Flow');
    await expect(controls(page).button(/Morning Flow/)).toHaveCount(buttons);
  }
});
