import { HOUR } from '@facility/domain/calendar';
import { act, screen } from '@testing-library/react-native';
import * as localization from 'expo-localization';
import { t } from 'i18next';
import { fakePhone, GRANTED } from '../testing/fakePhone';
import { answerWith, openApp, press, PROFILE, requestsTo, see, waitForScreen } from '../testing/openApp';
import { formatLocalMoment } from '.';
import * as ko from './ko';
import { chooseLanguage } from './language';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US' }]),
  getCalendars: jest.fn(() => [{ uses24hourClock: true }]),
}));

function setDevice(tags, uses24hourClock) {
  localization.getLocales.mockReturnValue(
    tags.map((tag) => ({ languageTag: tag, languageCode: tag.slice(0, 2), regionCode: tag.slice(3) })),
  );
  localization.getCalendars.mockReturnValue([{ uses24hourClock }]);
  return chooseLanguage('device');
}

test.each([
  [['en-US'], false, 'Wed, Sep 16, 7:30 PM'],
  [['en-US'], true, 'Wed, Sep 16, 19:30'],
  [['ko-KR'], false, '9월 16일 (수) 오후 7:30'],
  [['ja-JP', 'ko-JP'], true, '9월 16일 (수) 19:30'],
  [['cy-GB'], true, expect.stringMatching(/^Wed,? 16 Sept?, 19:30$/)],
])('a phone in %j, with the 24-hour switch %j', async (tags, isFullClock, shown) => {
  await setDevice(tags, isFullClock);
  expect(formatLocalMoment({ day: '2026-09-16', time: '19:30' })).toEqual(shown);
});

test('Korean has its particles, and a singular for an engine with no plural rules', async () => {
  await setDevice(['ko-KR'], false);
  expect(t('members.change.paysSentence', { amount: '₩20,000' })).toContain('₩20,000을 ');
  expect(t('common.days_one', { count: 1 })).toBe(t('common.days', { count: 1 }));
});

test('a change of language reaches the screen, the answers, the reminders and the server', async () => {
  await setDevice(['en-US'], false);
  const phone = fakePhone({ notifications: GRANTED });
  const startsAt = new Date(Date.now() + 3 * HOUR).toISOString();
  const session = { startsAt, day: '2026-09-15', startTime: '18:30', classType: { name: 'Yoga' } };
  answerWith({
    '/me': { ...PROFILE, locale: 'en-US-u-hc-h12' },
    '/me/bookings': {
      items: [{ id: 'a', status: 'reserved', facility: { name: 'Han' }, session }],
      nextCursor: null,
    },
  });
  const titles = () => [...phone.scheduled.values()].map(({ content }) => content.title);
  const told = () =>
    requestsTo('/me').flatMap(([, { method, body }]) => (method === 'PATCH' ? JSON.parse(body) : []));
  await openApp('/app/settings');
  expect([titles(), told()]).toEqual([['Yoga at 6:30 PM'], []]);

  await press(/^Language/);
  await press('한국어', 'radio');
  await see(ko.account.appearance.title);
  await waitForScreen();
  expect(titles()).toEqual([expect.stringContaining('오후 6:30')]);
  expect(told()).toEqual([{ locale: 'ko-US-u-hc-h12' }]);
  expect(requestsTo('/me/bookings').at(-1)[1].headers['accept-language']).toBe('ko-US-u-hc-h12');

  await act(() => chooseLanguage('device'));
  await waitForScreen();
  expect(screen.getByText('Appearance')).toBeOnTheScreen();
});
