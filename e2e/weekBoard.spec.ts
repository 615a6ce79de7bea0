import { controls, expect, LAPTOP, test } from './support';

test.use({ viewport: LAPTOP });

test('four classes at once are each wide enough to press, on one day of the week or on all', async ({
  app,
  page,
  studio,
}) => {
  const { press, title, look } = controls(page);
  const facility = await studio.facility();
  const busyDays = ['09-16', '09-21', '09-22', '09-23', '09-24', '09-25', '09-26', '09-27'];
  for (const name of ['Yoga', 'Barre', 'Pilates', 'Boxing']) {
    const { id: classTypeId } = await facility.classType({ name });
    for (const day of busyDays) {
      const session = { classTypeId, day: `2026-${day}`, startTime: '10:00', minutes: 50 };
      await facility.owner.post(`${facility.path}/sessions`, session);
    }
  }
  const tiles = page.getByRole('button', { name: '10:00–10:50' });
  async function expectTiles(count: number) {
    await expect(tiles).toHaveCount(count);
    const widths = await tiles.evaluateAll((all) => all.map((tile) => tile.getBoundingClientRect().width));
    expect(Math.min(...widths)).toBeGreaterThanOrEqual(44);
    await look(`week-of-${count}`);
  }

  await app.open('/app/schedule?day=2026-09-16&view=week', facility.owner);
  await expectTiles(4);
  await expect(page.getByRole('button', { name: 'Sun, Sep 20' })).toBeInViewport({ ratio: 0.99 });
  await press('Next week');
  await expectTiles(28);
  await page.getByRole('group', { name: 'Sun, Sep 27' }).getByRole('button', { name: 'Boxing' }).click();
  await expect(title('Boxing')).toBeVisible();
});
