import { localeOf } from '@facility/domain/locale';
import { wordsIn } from '@facility/domain/words/everyLanguage';
import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { givenLiveShop } from '../alerts/testing/liveShop';
import { givenShop } from '../bookings/testing/shop';
import { readPdf } from '../settlement/exports/testing/readers';
import { lock, statementPath } from '../settlement/testing/months';

const asking = (tags) => ({ 'accept-language': tags });
const [SEOUL, TEXAS] = [asking('ko-KR'), asking('en-US')];
const korean = wordsIn(localeOf('ko-KR'));

test.each([
  [{}, 'Sep 16, 2026', '10:00.'],
  [asking('fr-FR, *;q=0.5, ;;='), 'Sep 16, 2026', '10:00.'],
  [asking('en-US-u-hc-h23'), 'Sep 16, 2026', '10:00.'],
  [TEXAS, 'Sep 16, 2026', '10:00 AM.'],
  [asking('fr, en;q=0.5, ko-KR;q=0.8'), '2026년 9월 16일', '오전 10:00'],
])('refusals and activity follow %j', async (headers, day, time) => {
  const shop = await givenShop(await studioForTest());
  const { owner, path } = shop;
  const member = await shop.member();
  const [pass, session] = [await shop.pass(member, shop.tenPass), await shop.session(shop.yoga)];
  await member.post('/bookings', { membershipId: pass.id, slot: { sessionId: session.id } });
  const { items } = await owner.get(`${path}/members/${member.id}/activity`, undefined, headers);
  const freeze = { startsOn: '2026-09-17', endsOn: '2026-09-16' };
  const refused = await owner.try.post(`${path}/memberships/${pass.id}/freezes`, freeze, headers);
  expect(items[0].summary).toContain(day);
  expect(items[0].summary).toContain(time);
  expect(refused.body).toMatchObject({ code: 'datesReversed', message: expect.stringContaining(day) });
});

test('a number has no code only in its own country, a repeat follows its own reader, and what is shown can be sent back', async () => {
  const { owner, path } = await (await studioForTest()).facility();
  const add = (headers, contactPhone = '+821012345678', key = 'the-same-key') =>
    owner.post(`${path}/members`, { name: 'Ana', contactPhone }, { ...headers, 'idempotency-key': key });
  const [first, repeat] = [await add(SEOUL), await add({})];
  expect([first.phoneText, repeat.phoneText, repeat.id]).toEqual([
    '010-1234-5678',
    '+82 10 1234 5678',
    first.id,
  ]);
  // The desk is in Seoul, where a Texan number typed with no code would be misread.
  for (const [index, headers] of [SEOUL, TEXAS].entries())
    expect((await add(headers, `+1512555010${index}`, `texan-key-${index}`)).phoneText).toBe(
      `+1 512 555 010${index}`,
    );
  const removal = { removeContacts: [first.contacts[0].text], country: 'US' };
  expect((await owner.patch(`${path}/members/${first.id}`, removal)).contacts).toEqual([]);
});

test('an erased name is worded for its reader', async () => {
  const facility = await (await studioForTest()).facility();
  const member = await facility.member();
  await member.delete('/me');
  const read = (headers) => facility.owner.get(`${facility.path}/members/${member.id}`, undefined, headers);
  expect([(await read({})).name, (await read(SEOUL)).name]).toEqual([
    'Deleted account',
    korean.people.deletedAccount,
  ]);
});

test('a message is in its person’s language, or else the facility’s, and a code in its request’s', async () => {
  const { mail, studio, shop, booked, cancel, send } = await givenLiveShop();
  await shop.owner.patch(`${shop.path}/setup`, { language: 'ko' });
  const texan = await studio.person({ contact: 'tex@example.com' });
  expect((await texan.patch('/me', { locale: 'EN-us-u-ca-gregory' })).locale).toBe('en-US');
  expect((await texan.try.patch('/me', { locale: 'fr-FR' })).body.field).toBe('locale');
  await booked('Tex', ['tex@example.com']);
  await booked('Bo', ['bo@example.com']);
  await cancel();
  await send();
  const bodyTo = (address) => mail.inbox.find(({ to }) => to.includes(address)).body;
  expect(bodyTo('tex@example.com')).toContain('Sep 16, 2026 at 10:00 AM');
  expect(bodyTo('bo@example.com')).toContain('오전 10:00');
  const url = /\/messages\/off\S+/.exec(bodyTo('bo@example.com'))[0];
  expect((await studio.app.inject({ url, headers: TEXAS })).body).toContain('<html lang="ko">');

  await studio.nobody.post('/auth/otp/request', { contact: 'new@example.com' }, SEOUL);
  expect(mail.inbox.at(-1).subject).toBe(korean.signIn.subject);
});

test('a facility starts in its creator’s language', async () => {
  const owner = await (await studioForTest()).person({ role: 'operator' });
  const facility = { name: 'A', areaText: 'B', sports: ['yoga'], timeZone: 'Asia/Seoul', currency: 'KRW' };
  expect((await owner.post('/facilities', facility, SEOUL)).language).toBe('ko');
  expect((await owner.post('/facilities', { ...facility, name: 'C' })).language).toBe('en');
});

test('files are in the facility’s language, whoever asks', async () => {
  const studio = await studioForTest({ now: Date.parse('2026-08-20T03:00:00Z') });
  const facility = await studio.facility();
  const { owner, path } = facility;
  const hana = await facility.instructor();
  await facility.payRule(hana, { kind: 'base', amount: 1000, startsOn: '2026-07-01' });
  await lock(facility, '2026-07');
  const pdf = async (headers) =>
    JSON.stringify(
      await readPdf(
        await owner.get(`${statementPath(facility, '2026-07', hana)}/export`, undefined, headers),
      ),
    );
  expect(await pdf(SEOUL)).toContain('Aug 20, 2026');
  await owner.patch(`${path}/setup`, { language: 'ko' });
  expect(await pdf(TEXAS)).toContain('2026년 8월 20일');
  const template = await owner.get(`${path}/import-template?format=csv`, undefined, TEXAS);
  expect(String(template)).toContain(korean.imports.fields.name);
});

test.each([
  ['/privacy', {}, 'en'],
  ['/privacy', SEOUL, 'ko'],
  ['/privacy?lang=en', SEOUL, 'en'],
])('%s with %j is in %s', async (url, headers, language) => {
  const { app } = await studioForTest();
  expect((await app.inject({ url, headers })).body).toContain(`<html lang="${language}">`);
});
