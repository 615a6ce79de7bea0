import { readPdf } from '../apps/server/src/features/settlement/exports/testing/readers';
import { STAND_IN_CODE } from '../apps/server/src/services/codeSender';
import { controls, expect, saveScreenshots, test } from './support';
import { faultsInKorean } from './support/wording';

test.use({ locale: 'en-US' });

test('an owner chooses Korean at sign-in, and goes from an empty studio to a Korean PDF statement', async ({
  app,
  page,
}) => {
  test.slow();
  const { press, field, pick, choose, button, title, text, alert, dialog, inDialog, download } =
    controls(page);
  // All that is typed here is Hangul, so any English is ours.
  async function look(name) {
    expect.soft(await faultsInKorean(page, []), name).toEqual([]);
    await saveScreenshots(page, `ko-job-${name}`);
  }

  await test.step('sign in, on a device that is set to English', async () => {
    await app.open();
    await expect(title('Sign in')).toBeVisible();
    await pick('Language', '한국어');
    await field('전화번호 또는 이메일').fill('owner@example.com');
    await choose(/^운영자/);
    await press('인증번호 받기');
    await field('인증번호').fill('123456');
    await press('로그인');
    await expect(alert(/인증번호/)).toBeVisible();
    await look('wrong-code');
    await field('인증번호').fill(STAND_IN_CODE);
    await press('로그인');
  });

  await test.step('follow the checklist', async () => {
    await field('내 이름').fill('이대표');
    await field('센터 이름').fill('강변 요가');
    await field('지역 또는 주소').fill('서울 마포구');
    await press(/^종목:/);
    await page.getByRole('checkbox', { name: '요가' }).click();
    await press('완료');
    await pick('통화', 'KRW');
    await look('new-facility');
    await press('센터 만들기');
    await expect(page.getByRole('progressbar', { name: '5개 중 1개 완료' })).toBeVisible();
    await look('checklist');

    await press(/수업 종류 추가/);
    await field('이름').fill('아침 요가');
    await field('정원').fill('12');
    await press('저장');

    await press(/1회권 추가/);
    await field('이름').fill('체험권');
    await field('가격').fill('25,000');
    await press('저장');

    await press(/강사와 급여 추가/);
    await field('이름').fill('박민아');
    await field(/^월 기본급/).fill('1,000,000');
    await field(/^그룹 수업당 단가/).fill('20,000');
    await press('강사 추가');

    await press(/수업 일정 추가/);
    await field('날짜').fill('2026.9.15');
    await field('시작 시간').fill('오전 9:20');
    await press('일정에 추가');
    await choose('주간');
    await expect(text('2026년 9월 14일 – 9월 20일')).toBeVisible();
    await look('week');
    await choose('월간');
    await look('month');
  });

  await test.step('sell a ticket to a walk-in, and check them in', async () => {
    await press(/아침 요가.*오전 9:20.*박민아.*예약 0\/12/);
    await press('회원 추가');
    await page.getByRole('searchbox').fill('한지수');
    await press('“한지수” 추가');
    await field('전화번호').fill('+82 10 5555 4321');
    await choose('현금');
    await look('walk-in');
    await press('판매 등록 후 체크인');
    await expect(button(/한지수.*출석/)).toBeVisible();
    await look('roster');
  });

  await test.step('lock the month once it has ended', async () => {
    await app.setTime('2026-10-01T01:00:00Z');
    await app.open('/app/settlement?month=2026-09');
    await press('점검 후 마감');
    await press('2026년 9월 마감');
    await expect(dialog).toContainText('2026년 9월을 마감할까요?');
    await expect(dialog).toContainText('강사 급여 ₩1,020,000이 확정됩니다.');
    await look('lock');
    await inDialog.press('마감 확정');
    await expect(page.getByRole('status')).toHaveText('2026년 9월을 마감했습니다');
  });

  await test.step('export the statement', async () => {
    await press(/박민아.*₩1,020,000/);
    await expect(button(/그룹 수업 1회 × ₩20,000/)).toBeVisible();
    await look('statement');
    await press('정산서 내보내기');
    await look('export');
    const statement = await readPdf((await download(/^PDF 정산서/)).bytes);
    for (const words of [
      '박민아 2026년 9월 급여 정산서',
      '실지급액 ₩1,020,000',
      '기본급',
      '그룹 수업 1회 × ₩20,000',
      '아침 요가',
    ]) {
      expect(statement).toContain(words);
    }
    expect(statement.replaceAll('KRW', '')).not.toMatch(/[a-z]/i);
  });
});
