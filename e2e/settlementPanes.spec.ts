import { controls, expect, test } from './support';

test('the pane lets go of a deleted instructor, and a crowded chart keeps whole labels', async ({
  app,
  page,
  studio,
}) => {
  const { press, inDialog, look } = controls(page);
  const facility = await studio.facility();
  const hana = await facility.instructor({ name: 'Hana Seo' });
  await facility.payRule(hana, { kind: 'base', amount: 1_000_000, startsOn: '2026-06-01' });
  await facility.instructor({ name: 'Jun Park' });
  const heading = (name: string) => page.getByRole('heading', { name, exact: true });

  await page.setViewportSize({ width: 1280, height: 800 });
  await app.open('/app/settlement', facility.owner);
  await press(/^Jun Park/);
  await expect(heading('Jun Park')).toBeVisible();
  await press('Staff and pay');
  await press(/^Jun Park/);
  await press(/^Profile/);
  await press('Delete instructor');
  await inDialog.press('Delete instructor');
  await expect(heading('Staff and pay')).toBeVisible();
  await press('Back');
  await expect(heading('Hana Seo')).toBeVisible();

  await page.setViewportSize({ width: 240, height: 800 });
  const chart = page.getByRole('group', { name: 'Twelve months' }).first();
  const labels = chart.getByText(/^[A-Z][a-z]{2}$/);
  await expect(labels).toHaveCount(6);
  expect(
    await labels.evaluateAll((all) => all.filter((label) => label.scrollWidth > label.clientWidth)),
  ).toEqual([]);
  await chart.scrollIntoViewIfNeeded();
  await look('year-chart');
});
