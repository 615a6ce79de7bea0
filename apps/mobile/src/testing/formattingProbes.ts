// What the app formats and reads, for scripts/phones/checkHermes.ts to run on two engines and compare.
import { addMonths, daysFrom, isDay } from '@facility/domain/calendar';
import { maskName } from '@facility/domain/checkIn';
import { formatPosition, metresBetween, parsePosition } from '@facility/domain/geo';
import { localeOf } from '@facility/domain/locale';
import { CURRENCIES, formatMoney, MAX_AMOUNT, percentOf, scale } from '@facility/domain/money';
import { foldForSearch } from '@facility/domain/search';
import { parseDay } from '@facility/domain/typed/days';
import { amountText, parseAmount, parsePercent } from '@facility/domain/typed/numbers';
import { parseClockTime } from '@facility/domain/typed/times';
import { withParticle } from '@facility/domain/words/ko/particles';
import { t } from 'i18next';
import cases from '../../../../packages/domain/src/settlement/testing/cases.json';
import * as format from '../locales/format';
import { koreanPack } from '../locales/koreanPack';
import { ENGLISH_PACK, showIn } from '../locales/shown';
import { words } from '../locales/words';

const DAYS = [...daysFrom('2027-12-26', '2028-01-03'), '2028-02-29', '2027-03-14'];
const AMOUNTS = [0, 5, -1250, 1_240_000, MAX_AMOUNT];
const NAMES = ['Mina Park', '박민아', 'Zoë O’Brien', 'Łukasz Søren', 'ＭＩＮＡ', '👩‍🎤 Kim'];
const RULES = cases.flatMap(({ rules }) => rules);

const results = {};
function probe(name, inputs, run) {
  for (const input of inputs) results[`${name} ${JSON.stringify(input)}`] = run(input);
}

/** A refusal is an answer. Any other error stops the run. */
const orRefusal = (parse) => (typed) => {
  try {
    return parse(typed);
  } catch (error) {
    if (!error.code) throw error;
    return error.message;
  }
};

probe('day', DAYS, (day) => [
  format.formatDay(day),
  format.formatMonth(addMonths(day.slice(0, 7), 1)),
  format.formatFullDay(day),
  format.formatRelativeDay(day, '2027-12-31'),
  format.formatDayRange('2027-03-14', day),
  format.weekOf(day),
]);
probe('moment', ['2001-03-11T09:59:00.000Z', '2001-12-31T23:30:00+09:00'], format.formatMoment);
probe('isDay', ['2028-02-29', '2027-02-29', '2027-04-31', '2027-13-01', '2027-1-1'], isDay);
probe('money', CURRENCIES, (currency) =>
  AMOUNTS.map((amount) => [
    formatMoney(amount, currency),
    parseAmount(amountText(amount, currency), currency),
  ]),
);
probe('share', AMOUNTS, (amount) => [
  scale(amount, 17, 31),
  percentOf(amount, 3.3),
  format.formatCount(amount),
]);
probe('duration', [1, 59, 60, 135, 100_000], words.pay.formatDuration);
probe('rule', RULES, (rule) => [
  words.payRules.ruleSentence(rule, 'KRW'),
  words.pay.lineWords(
    { type: 'rule', rule, quantity: 12, conditionMet: true },
    { month: '2028-02', currency: 'USD' },
  ),
]);
probe('name', NAMES, (name) => [maskName(name), foldForSearch(name)]);
probe('distance', [0.001, 1, 170], (lng) =>
  Math.round(metresBetween({ lat: 37.5, lng: 0 }, { lat: 37.6, lng })),
);
probe(
  'typed amount',
  ['1.240,50 €', '１２，０００', '1 240', '$5', '1.240', '12\u200b3'],
  orRefusal((typed) => parseAmount(typed, 'EUR')),
);
probe('typed percent', ['3,3 %', '100', '0.001', '101'], orRefusal(parsePercent));
probe(
  'typed day',
  ['2027-1-5', '2027년 1월 5일', '5 Jan 2027', '31/12/2027', '2027-02-30'],
  orRefusal(parseDay),
);
probe('typed time', ['7', '7:30 pm', '0730', '오후 7시', '25:00'], orRefusal(parseClockTime));
probe(
  'typed position',
  ['37.5665, 126.978', '37°33′59″N 126°58′41″E', 'nowhere'],
  orRefusal((typed) => formatPosition(parsePosition(typed))),
);

probe('particle', ['요가', 'PT 10', 'Kim', '“수강권”', '₩20,000', 'Park'], (word) =>
  withParticle(word, '을/를'),
);
probe('locale', ['en-US', 'en-GB', 'ko-KR', 'ko-KR-u-hc-h23'], (tag) => {
  const locale = localeOf(tag);
  showIn(locale, locale.language === 'ko' ? koreanPack() : ENGLISH_PACK);
  return [
    format.formatLocalMoment({ day: '2027-09-05', time: '19:30' }),
    format.formatTimeRange('11:30', '12:20'),
    parseClockTime(format.formatTime('00:05')),
    t('common.days', { count: 1 }),
    words.payRules.ruleSentence(RULES[0], 'KRW'),
  ];
});

globalThis.print(JSON.stringify(results));
