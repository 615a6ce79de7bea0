import { controls, expect, test } from './support';

async function withEveningClass(studio) {
  const facility = await studio.facility();
  const yoga = await facility.classType();
  const session = await facility.owner.post(`${facility.path}/sessions`, {
    classTypeId: yoga.id,
    day: '2026-09-16',
    startTime: '19:30',
    minutes: 50,
  });
  const member = await facility.owner.post(`${facility.path}/members`, {
    name: 'Ana',
    contactPhone: '+821012345678',
  });
  await facility.owner.patch(`${facility.path}/setup`, {
    openHours: [{ weekday: 1, start: '10:00', end: '24:00' }],
  });
  return { facility, session, member };
}

test('a device with the 24-hour switch on keeps that clock', async ({ app, page, studio }) => {
  const { facility } = await withEveningClass(studio);
  await app.open('/app/schedule?day=2026-09-16', facility.owner);
  await expect(controls(page).button(/19:30–20:20/)).toBeVisible();
});

test.describe('in Texas', () => {
  test.use({ locale: 'en-US' });

  test('times have AM and PM, and Korean is fetched only once it is chosen', async ({
    app,
    page,
    studio,
  }) => {
    const { button, press, field, choose, title, look } = controls(page);
    const fetched = [];
    page.on('request', (request) => fetched.push(request.url()));
    const koreanFiles = () => fetched.filter((url) => /koreanPack|Pretendard/.test(url));
    const { facility } = await withEveningClass(studio);

    await app.open();
    await field('Phone or e-mail').fill('ana@example.com');
    await look('sign-in-english');
    expect(koreanFiles()).toEqual([]);
    await press('Language: English');
    await choose('한국어');
    await expect(field('전화번호 또는 이메일')).toHaveValue('ana@example.com');
    await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
    await expect.poll(koreanFiles).toHaveLength(3);
    await look('sign-in-korean');
    await page.reload();
    await expect(title('로그인')).toBeVisible();

    await app.open('/app/schedule?day=2026-09-16', facility.owner);
    await expect(button(/7:30–8:20 PM/)).toBeVisible();
    await look('schedule-texas');
    await app.open('/app/facility-setup/hours');
    await expect(field('Monday until')).toHaveValue('12:00 AM');
    await look('hours-texas');
  });
});

test.describe('in Seoul', () => {
  test.use({ locale: 'ko-KR' });

  test('times and numbers are Korean, are read back, and follow a change of language', async ({
    app,
    page,
    studio,
  }) => {
    const { button, press, field, text, pick, title, look } = controls(page);
    const { facility, session, member } = await withEveningClass(studio);
    const savedLocale = async () => (await facility.owner.get('/me')).locale;

    await app.open(`/app/members/${member.id}`, facility.owner);
    await expect(text('010-1234-5678')).toBeVisible();
    await expect.poll(savedLocale).toBe('ko-KR-u-hc-h12');

    await app.open(`/app/sessions/${session.id}`);
    await expect(text(/오후 7:30–8:20/)).toBeVisible();
    await press('수업 수정');
    const start = field('시작 시간');
    await expect(start).toHaveValue('오후 7:30');
    await start.fill('오후 8:30');
    await look('session-form-seoul');
    await press('저장');
    await expect(text(/오후 8:30–9:20/)).toBeVisible();

    await app.open('/app/settings');
    await expect(button(/한국어/)).toBeVisible();
    await look('settings-seoul');
    await pick('언어', 'English');
    await expect(title('Settings')).toBeVisible();
    await expect.poll(savedLocale).toBe('en-KR-u-hc-h12');
  });
});
