import { addMonths } from '@facility/domain/calendar';
import { INSTRUCTOR, MEMBER, OPERATOR } from '../apps/server/src/sample/people';
import { fillIn, findLandmarks } from '../apps/server/src/testing/landmarks';
import { controls, expect, LAPTOP, saveScreenshots, test } from './support';
import { explorer, moveTo } from './support/explore';
import { allScreens } from './support/screens';
import { faultsInKorean, faultsNow, typedInto } from './support/wording';

test.use({ locale: 'ko-KR', contextOptions: { reducedMotion: 'reduce' } });

/** Some of the dialogs that each walk must reach, so that it cannot pass by opening none. */
const DIALOGS = {
  owner: ['수강권 홀딩', '수강권 양도', '결제 받기', '수업 취소', '공지를 삭제할까요?', '대시보드'],
  member: ['언어', '불참을 알릴까요?', '계정을 삭제할까요?'],
};

/** Screens that offer other actions for a locked month, a sale that is not paid up, or a booking that is to come. */
async function otherStates({ owner, member }, { facilityId, month, instructorId }) {
  const locked = addMonths(month, -1);
  const [unpaid] = (await owner.get(`/facilities/${facilityId}/balances`)).items;
  const coming = (await member.get('/me/bookings?when=upcoming')).items.at(-1);
  return [
    ['owner', 'locked month', `settlement?month=${locked}`],
    ['owner', 'locked statement', `settlement/${locked}/statements/${instructorId}`],
    ['owner', 'unpaid sale', `sales/${unpaid.saleId}`],
    ['member', 'coming booking', `bookings/${coming.id}`],
  ].map(([as, path, address]) => ({ as, path, address: `/app/${address}` }));
}

test.describe('in the sample studio', () => {
  test.use({ sample: true, studioOptions: { services: { adminContacts: [OPERATOR.contact] } } });

  for (const who of ['owner', 'member'] as const) {
    test(`no ${who}’s screen or dialog has English of ours, or text that is cut off on a phone`, async ({
      app,
      page,
      studio,
    }) => {
      test.setTimeout(400_000);
      const people = { owner: await studio.person(OPERATOR), member: await studio.person(MEMBER) };
      const landmarks = await findLandmarks(people.owner, people.member);
      const screens = [...allScreens(), ...(await otherStates(people, landmarks))];
      // The headings and rows of an import's preview are not records yet.
      const typed = await typedInto(studio, ['Name', 'Phone', 'Ana Sample', 'Bo Sample']);
      const [faults, dialogs] = [[], []];
      const explore = await explorer(page, async (name, isDialog) => {
        faults.push(...(await faultsNow(page, typed)).map((fault) => `${name} — ${fault}`));
        if (isDialog) dialogs.push(name);
      });

      await app.open('/', people[who]);
      await expect(page.getByRole('tab', { name: '설정' })).toBeVisible();
      for (const { path, address } of screens.filter(({ as }) => as === who)) {
        await test.step(path, async () => {
          const url = fillIn(address, landmarks);
          await moveTo(page, url);
          await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
          await expect(page.getByRole('progressbar', { name: '불러오는 중' })).toHaveCount(0);
          faults.push(...(await faultsInKorean(page, typed)).map((fault) => `${path} — ${fault}`));
          await saveScreenshots(page, `ko-${path.replace(/\W+/g, '-')}`);
          await explore();
          expect(new URL(page.url()).pathname).toBe(url.split('?')[0]);
        });
      }
      expect(faults).toEqual([]);
      expect(dialogs).toEqual(expect.arrayContaining(DIALOGS[who]));
    });
  }

  test('nor have a guest’s, an instructor’s, a laptop’s and a running kiosk’s', async ({
    app,
    page,
    studio,
  }) => {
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

    const phone = page.viewportSize();
    await page.setViewportSize(LAPTOP);
    await app.open('/', await studio.person(OPERATOR));
    for (const name of ['대시보드', '일정', '회원', '정산']) {
      await page.getByRole('tab', { name }).click();
      await expectKorean(`laptop-${name}`);
    }

    await page.setViewportSize(phone);
    await app.open('/app/kiosk');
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
