import { givenShop } from '../apps/server/src/features/bookings/testing/shop';
import { crowd } from '../apps/server/src/testing/crowded';
import { controls, expect, test } from './support';

test('among 1,000 instructors and 199 class types, the last free time can be found and booked', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, title, inDialog, look } = controls(page);
  const shop = await givenShop(studio);
  const { lessons } = await crowd(studio.db, shop.id);
  const member = await shop.holder({}, {}, await shop.passType(lessons));
  await shop.passType(lessons, { kind: 'oneTime' });
  async function narrowToTheLast() {
    for (const [filter, name] of [
      ['Instructor: All instructors', 'Teacher 1000'],
      ['Class: All classes', 'Lesson 199'],
    ]) {
      await press(filter);
      await page.getByRole('searchbox').fill(name);
      await page.getByRole('radio', { name }).click();
    }
  }

  await app.open(`/app/facilities/${shop.id}/slots`, member);
  await expect(button(/^Lesson 1.*Teacher 2\D/)).toBeVisible();
  await look('slot-picker-crowded');
  await narrowToTheLast();
  await expect(button(/^Lesson 199.*Teacher 1000/)).toBeVisible();

  await press('Book with it');
  await narrowToTheLast();
  await look('book-class-crowded');
  await button(/^Lesson 199.*Teacher 1000.*48 free times/)
    .first()
    .click();
  await page.getByRole('radio', { name: '23:30' }).click();
  await inDialog.press(/^Continue with 23:30/);
  await inDialog.press('Reserve');
  await expect(title('Lesson 199')).toBeVisible();
});
