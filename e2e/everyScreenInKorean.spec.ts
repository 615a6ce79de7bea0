import { INSTRUCTOR, MEMBER, OPERATOR } from '../apps/server/src/sample/people';
import { fillIn, findLandmarks } from '../apps/server/src/testing/landmarks';
import { controls, expect, saveScreenshots, test } from './support';
import { allScreens } from './support/screens';
import { faultsInKorean, typedInto } from './support/wording';

test.use({ locale: 'ko-KR', contextOptions: { reducedMotion: 'reduce' } });

/** As the browser's Forward button does, which spares starting the app anew for every screen. */
const moveTo = (page, url: string) =>
  page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);

test.describe('in the sample studio', () => {
  test.use({ sample: true, studioOptions: { services: { adminContacts: [OPERATOR.contact] } } });

  test('no screen has English of ours, or text that is cut off on a phone', async ({ app, page, studio }) => {
    test.setTimeout(400_000);
    const people = { owner: await studio.person(OPERATOR), member: await studio.person(MEMBER) };
    const landmarks = await findLandmarks(people.owner, people.member);
    // The rows of an import's preview are not records yet.
    const typed = await typedInto(studio, ['Ana Sample', 'Bo Sample']);
    const faults = [];

    for (const [who, person] of Object.entries(people)) {
      await app.open('/', person);
      await expect(page.getByRole('tab', { name: '설정' })).toBeVisible();
      for (const { path, address } of allScreens().filter(({ as }) => as === who)) {
        await test.step(path, async () => {
          const url = fillIn(address, landmarks);
          await moveTo(page, url);
          await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
          await expect(page.getByRole('progressbar', { name: '불러오는 중' })).toHaveCount(0);
          faults.push(...(await faultsInKorean(page, typed)).map((fault) => `${path} — ${fault}`));
          expect.soft(new URL(page.url()).pathname).toBe(url.split('?')[0]);
          await saveScreenshots(page, `ko-${path.replace(/\W+/g, '-')}`);
        });
      }
    }
    expect(faults).toEqual([]);
  });

  test('nor have a guest’s, an instructor’s and a running kiosk’s', async ({ app, page, studio }) => {
    const { button, press } = controls(page);
    const typed = await typedInto(studio, []);
    async function expectKorean(name: string) {
      await expect(page.getByRole('progressbar', { name: '불러오는 중' })).toHaveCount(0);
      expect(await faultsInKorean(page, typed), name).toEqual([]);
      await saveScreenshots(page, `ko-${name}`);
    }

    await app.open('/app/discover');
    await expect(button(/^Riverside/)).toBeVisible();
    await expectKorean('guest-discover');
    await press(/^Riverside/);
    await expect(page.getByRole('heading', { level: 1, name: /^Riverside/ })).toBeVisible();
    await expectKorean('guest-facility');

    await app.open('/', await studio.person(INSTRUCTOR));
    for (const name of ['일정', '시간표', '정산', '설정']) {
      await page.getByRole('tab', { name }).click();
      await expectKorean(`instructor-${name}`);
    }

    await app.open('/app/kiosk', await studio.person(OPERATOR));
    await press('키오스크 시작');
    for (const digit of '0000') await press(digit);
    await press('체크인');
    await expect(page.getByRole('alert')).toBeVisible();
    await expectKorean('kiosk-running');
  });
});

test('the check passes the sign-in screen, and finds faults that are planted on it', async ({
  app,
  page,
}) => {
  const { button, text } = controls(page);
  await app.open();
  await expect(button('인증번호 받기')).toBeVisible();
  expect(await faultsInKorean(page, [])).toEqual([]);

  await text('인증번호 받기').evaluate((label) => (label.textContent = 'Rita 님, 7:30 PM'));
  await page.getByRole('textbox').evaluate((input) => input.setAttribute('aria-label', 'Phone'));
  await text('이용 유형').evaluate(({ style }) =>
    Object.assign(style, { width: '20px', height: '16px', overflow: 'hidden' }),
  );
  await text('처음이신가요?').evaluate((intro) => {
    intro.textContent = '가'.repeat(40);
    intro.style.whiteSpace = 'nowrap';
  });
  expect((await faultsInKorean(page, ['Rita'])).sort()).toEqual([
    `Cut off: ${'가'.repeat(40)}`,
    'Cut off: 이용 유형',
    'English: Phone',
    'English: Rita 님, 7:30 PM',
  ]);
});
