import { expect, it } from 'vitest';
import { isLongAgo } from './longAgo';

it.each([
  ['2026-11-10', '2027-01-10', false],
  ['2026-11-09', '2027-01-10', true],
  ['2017-01-10', '2027-01-10', true],
  ['2027-03-01', '2027-04-30', false],
  ['2027-02-28', '2027-04-30', true],
])('%s seen from %s: %s', (day, today, expected) => {
  expect(isLongAgo(day, today)).toBe(expected);
});
