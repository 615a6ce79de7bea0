import { givenShop } from '../apps/server/src/features/bookings/testing/shop';
import { liveServices, startMailServer } from '../apps/server/src/testing/senders';
import { test as base, controls, expect } from './support';

const test = base.extend<{ mail: Awaited<ReturnType<typeof startMailServer>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
  mail: async ({}, use) => {
    const mail = await startMailServer();
    await use(mail);
    await mail.close();
  },
  studioOptions: ({ mail }, use) => use({ services: liveServices({ mail }) }),
});

test('in live mode a guest signs in and waits, a seat and a cancellation are mailed, staff see who was not reached, and messages can be turned off', async ({
  app,
  page,
  studio,
  mail,
}) => {
  const { button, press, choose, text, title, inDialog, look } = controls(page);
  const shop = await givenShop(studio);
  const mina = await shop.instructor({ name: 'Mina Park', contact: 'mina@example.com' });
  const session = await shop.session(shop.yoga, { instructorId: mina.id });
  const ana = await shop.holder({ name: 'Ana Souza', contact: 'ana@example.com' });
  const others = [{ name: 'Bo Lee' }, { name: 'Cy Oh', contact: 'bounce@example.com' }];
  const [bo, cy] = await Promise.all(others.map((who) => shop.holder(who)));
  for (const member of [ana, bo, cy]) await member.book(session);

  const full = await shop.session(shop.pilates, { day: '2026-09-18', capacity: 1 });
  const { body: seat } = await bo.book(full);
  await app.open(`/app${shop.path}`);
  await press('Buy one-time ticket');
  await press('Friday, September 18, 2026');
  await press('Sign in');
  await app.signIn(
    { contact: 'ana@example.com', role: 'member' },
    () => /\d{6}/.exec(mail.inbox.pop().body)[0],
  );
  await expect(page).toHaveURL(/slots\?day=2026-09-18$/);
  await press('Book with it');
  await press(/^Pilates.*join waitlist/);
  await inDialog.press('Join waitlist');
  await expect(button(/^Pilates.*No. 1 in line/)).toBeVisible();
  await bo.post(`/bookings/${seat.id}/cancel`);
  await studio.runJobs();
  await studio.runJobs();
  expect(mail.inbox.splice(0)).toMatchObject([
    { to: ['ana@example.com'], subject: 'Test Studio: You have a seat in Pilates' },
  ]);

  await app.open(`/app/sessions/${session.id}`, shop.owner);
  await press('Cancel session');
  await inDialog.press('Cancel this session');
  await expect(button(/Ana Souza.*waiting to be sent/)).toBeVisible();
  await studio.runJobs();
  expect(mail.inbox.flatMap(({ to }) => to).sort()).toEqual(['ana@example.com', 'mina@example.com']);
  await page.reload();
  await expect(button(/Ana Souza.*Sent, unless they opted out/)).toBeVisible();
  await expect(button(/Bo Lee.*no contact to send to/)).toBeVisible();
  await look('messages-roster');

  await app.open('/app/settings');
  await press('Sent messages');
  await expect(button(/Ana Souza.*Yoga was cancelled/)).toBeVisible();
  await look('messages-sent');
  await choose('Not reached');
  await expect(button(/Cy Oh.*contact was refused/)).toBeVisible();
  await expect(button(/Ana Souza/)).toBeHidden();

  await app.open('/app/settings/messages', mina);
  await press('Inbox');
  await expect(title('Inbox')).toBeVisible();
  await expect(button(/Yoga was cancelled.*New/)).toBeVisible();
  await look('messages-instructor');
  await press(/Yoga was cancelled.*New/);
  await expect(title('Yoga')).toBeVisible();

  const link = new URL(/off: (\S+)/.exec(mail.inbox.find(({ to }) => to[0] === 'ana@example.com').body)[1]);
  await page.goto(link.pathname + link.search);
  await press('Turn them off');
  await expect(title('Messages from Test Studio are off')).toBeVisible();
  await look('messages-link');

  await app.open('/app/settings', ana);
  await press('Messages');
  await expect(text(/turned off messages from Test Studio/)).toBeVisible();
  await look('messages-settings');
  await press('Turn on');
  await expect(text(/turned off messages/)).toBeHidden();
  await page.getByRole('switch', { name: 'Also send them to me' }).click();
  await expect(text(/You are not sent any/)).toBeVisible();
  expect(await ana.get('/me/message-settings')).toMatchObject({ on: false, stopped: [] });
});
