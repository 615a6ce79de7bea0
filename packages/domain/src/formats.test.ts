import { expect, test } from 'vitest';
import { clockTimeOf } from './calendar';
import { formatsFor } from './formats';
import { chooseLocale, tagOf } from './locale';
import { parseClockTime } from './typed/times';

const formatsOf = (tag) => formatsFor(chooseLocale([tag]));

test.each([
  ['en', 'Sep 5, 2026', 'September 2026', '19:30', '19:30–20:20', '11:30–24:00'],
  ['en-US', 'Sep 5, 2026', 'September 2026', '7:30 PM', '7:30–8:20 PM', '11:30 AM–12:00 AM'],
  ['en-US-u-hc-h23', 'Sep 5, 2026', 'September 2026', '19:30', '19:30–20:20', '11:30–24:00'],
  ['ko-KR', '2026년 9월 5일', '2026년 9월', '오후 7:30', '오후 7:30–8:20', '오전 11:30–오전 12:00'],
  ['ko-Kore-KR-u-ca-gregory-hc-h23', '2026년 9월 5일', '2026년 9월', '19:30', '19:30–20:20', '11:30–24:00'],
])('%s', (tag, ...shown) => {
  const { date, month, time, timeRange } = formatsOf(tag);
  expect([
    date('2026-09-05'),
    month('2026-09'),
    time('19:30'),
    timeRange('19:30', '20:20'),
    timeRange('11:30', '24:00'),
  ]).toEqual(shown);
});

test('Britain puts the day first, and has the 24-hour clock', () => {
  const { date, time } = formatsOf('en-gb');
  expect([date('2026-10-05'), time('19:30')]).toEqual(['5 Oct 2026', '19:30']);
});

test.each(['en', 'en-US', 'ko-KR'])('every time shown in %s is read back', (tag) => {
  const times = Array.from({ length: 24 * 60 }, (_, minutes) => clockTimeOf(minutes));
  expect(times.map(formatsOf(tag).time).map((shown) => parseClockTime(shown))).toEqual(times);
});

test('the first tag in a language of ours is chosen', () => {
  expect(tagOf(chooseLocale(['fr-FR', 'kok-IN', '*', 'KO-kr-u-hc-h11', 'en']))).toBe('ko-KR-u-hc-h12');
  expect(tagOf(chooseLocale(['en-419']))).toBe('en');
  expect(chooseLocale(['fr', ''])).toBeUndefined();
});

test('times are read as Koreans type them', () => {
  const typed = ['오후7시', '오후 7시 반', '오전 12시 5분', '19시 30분', '7:30 오후', '정오'];
  expect(typed.map((text) => parseClockTime(text))).toEqual([
    '19:00',
    '19:30',
    '00:05',
    '19:30',
    '19:30',
    '12:00',
  ]);
});
