import { fieldName, UNNAMED_FIELD } from '@facility/domain/words/ko/fieldNames';
import { expect, test } from 'vitest';
import { givenLiveShop } from '../features/alerts/testing/liveShop';
import { givenMover, MOVING_DAY } from '../features/imports/testing/moving';
import { studioForTest } from '../testing/forTest';
import { policy as english } from './privacyPolicy/en';
import { policy as korean } from './privacyPolicy/ko';

const SEOUL = { 'accept-language': 'ko-KR' };

function fieldsIn(schema) {
  if (typeof schema !== 'object' || !schema) return [];
  return [...Object.keys(schema.properties ?? {}), ...Object.values(schema).flatMap(fieldsIn)];
}

test('every field of a request has a Korean name, which its refusal uses', async () => {
  const studio = await studioForTest();
  const fields = Object.values((await studio.nobody.get('/openapi.json')).paths)
    .flatMap(Object.values)
    .flatMap(({ parameters = [], requestBody }) => [
      ...parameters.filter((one) => one.in !== 'header').map(({ name }) => name),
      ...fieldsIn(requestBody),
    ]);
  expect(fields).toContain('houseRules');
  const unnamed = new Set(fields.filter((field) => fieldName(field) === UNNAMED_FIELD));
  expect([...unnamed], 'Name these in words/ko/fieldNames.ts').toEqual([]);

  const { owner, path } = await studio.facility();
  const refused = await owner.try.post(`${path}/levels`, { name: '골드', mileageRatePct: '많이' }, SEOUL);
  expect(refused.body).toMatchObject({
    field: 'mileageRatePct',
    message: '적립률은 숫자 형식이어야 합니다.',
  });
});

test('a Korean e-mail and text arrive whole', async () => {
  const { mail, sms, shop, booked, cancel, send } = await givenLiveShop({
    texts: true,
    row: { name: '한강 요가' },
  });
  await shop.owner.patch(`${shop.path}/setup`, { language: 'ko' });
  await booked('김민지', ['minji@example.com']);
  await booked('박서준', ['010-1111-0002']);
  await cancel();
  await send();
  const [title, line] = [
    `[한강 요가] ${shop.yoga.name} 취소 안내`,
    `2026년 9월 16일 오전 10:00 ${shop.yoga.name} 일정이 취소되었습니다.`,
  ];
  expect(mail.inbox).toMatchObject([{ subject: title, body: expect.stringContaining(line) }]);
  expect(JSON.stringify(sms.posts)).toContain(`${title}\\n${line}`);
});

test('the privacy policy makes the same points in both languages', () => {
  const pointsIn = ({ sections }) => sections.map(({ points }) => points.length);
  expect(pointsIn(korean)).toEqual(pointsIn(english));
});

test('the Korean template imports once it is filled in', async () => {
  const mover = await givenMover(await studioForTest({ now: MOVING_DAY }));
  await mover.owner.patch(`${mover.path}/setup`, { language: 'ko' });
  await mover.passType([await mover.classType()], { name: '그룹 10회' });
  const template = String(await mover.owner.get(`${mover.path}/import-template?format=csv`));
  expect(template).toContain('회원명,전화번호');
  await mover.bringIn(
    `${template}김민지,010-4000-0001,a@example.com,무릎,그룹 10회,2027-01-02,2027-06-30,10,4,200000`,
  );
  const pass = {
    name: '그룹 10회',
    startsOn: '2027-01-02',
    endsOn: '2027-06-30',
    totalSessions: 10,
    remainingSessions: 4,
    value: 200_000,
  };
  expect(await mover.members()).toMatchObject([
    { name: '김민지', notes: '무릎', contacts: [{}, {}], memberships: [pass] },
  ]);
});
