import { givenShop } from '../apps/server/src/features/bookings/testing/shop';
import { givenFullClass } from '../apps/server/src/features/waitlist/testing/fullClass';
import { controls, expect, test } from './support';

test('a member waits, gets a seat, gives it up late, and the next in line books it', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, text, inDialog, look } = controls(page);
  const { shop, session, seated, person, roster } = await givenFullClass(studio, { waiting: 0 });
  const [jisoo, mina] = [await person({ name: 'Jisoo Han' }), await person({ name: 'Mina Park' })];
  await shop.session(shop.pilates, { time: '12:00' });
  await app.open(`/app/memberships/${jisoo.pass.id}/book`, jisoo);
  const join = async () => {
    await press(/^Yoga.*join waitlist/);
    await inDialog.press('Join waitlist');
  };
  await expect(button(/^Yoga.*join waitlist/)).toBeVisible();
  await look('waitlist-full');
  await join();
  await press(/^Yoga.*No. 1 in line/);
  await expect(inDialog.text(/^Until Wed, Sep 16, 06:00, a seat/)).toBeVisible();
  await look('waitlist-place');
  await inDialog.press('Leave waitlist');
  await join();
  await expect(button(/^Yoga.*No. 1 in line/)).toBeVisible();
  await mina.join();
  await (await person({ name: 'Joon Lee' })).join();

  await seated[0].cancel();
  await studio.runJobs();
  await app.setTime('2026-09-16T09:00:00+09:00');
  await app.open('/app/bookings');
  await press(/^Yoga 10:00/);
  await expect(button('Cancel booking')).toBeDisabled();
  await look('cannot-come');
  await press('I can’t come');
  await inDialog.press('Give up seat');
  await expect(text(/so it counts as used/)).toBeVisible();
  expect(await shop.balance(jisoo.pass)).toBe(9);
  await studio.runJobs();

  await app.open('/app/bookings', mina);
  await expect(button(/^Yoga.*Seat free/)).toBeVisible();
  await look('waitlist-seat-free');
  await press(/^Yoga.*Seat free/);
  await inDialog.press('Book the seat');
  await expect(button('Check in to Yoga')).toBeVisible();
  expect(await roster()).toEqual([mina.id]);

  await app.open(`/app/sessions/${session.id}`, shop.owner);
  await expect(button(/Joon Lee.*No. 1 in line/)).toBeVisible();
  await expect(button(/Jisoo Han/)).toBeVisible();
  await look('waitlist-roster');
});

test('limits close later days to a member, who can decline a class that was moved', async ({
  app,
  page,
  studio,
}) => {
  const { button, press, field, text, inDialog, look } = controls(page);
  const shop = await givenShop(studio);
  const member = await shop.holder();
  const session = await shop.session(shop.yoga);
  await shop.session(shop.pilates, { day: '2026-09-20' });
  const { id } = (await member.book(session)).body;

  await app.open('/app/facility-setup/policies', shop.owner);
  await field(/^Days ahead/).fill('3');
  await field(/^Classes a day/).fill('2');
  await look('booking-limits');
  await press('Save');
  await expect.poll(() => shop.rows('facilities')).toMatchObject([{ bookAheadDays: 3, classesPerDay: 2 }]);
  await shop.owner.patch(`${shop.path}/sessions/${session.id}`, { day: shop.today(), startTime: '10:00' });

  await app.open(`/app/memberships/${member.pass.id}/book`, member);
  await expect(text(/Opens Sep 17/)).toBeVisible();
  await expect(button(/^Pilates/)).toBeHidden();
  await app.open(`/app/bookings/${id}`);
  await expect(button('Cancel booking')).toBeDisabled();
  await look('decline-change');
  await press('Decline the change');
  await inDialog.press('Decline the change');
  await expect(text(/^Cancelled$/)).toBeVisible();
  expect(await shop.balance(member.pass)).toBe(10);
});
