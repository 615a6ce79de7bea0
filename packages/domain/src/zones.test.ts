import { expect, test } from 'vitest';
import { offsetIn } from './offsetTable';
import { clockTimeAt, instantOf, isTimeZone, offsetAt, offsetTableOf } from './zones';

test.each([
  ['America/Vancouver', '2027-01-10', '19:00', '-07:00'],
  ['America/Edmonton', '2027-01-10', '19:00', '-06:00'],
  ['Africa/Casablanca', '2027-01-10', '19:00', '+00:00'],
  ['Asia/Kathmandu', '2027-01-10', '19:00', '+05:45'],
  ['America/New_York', '2099-07-01', '19:00', '-04:00'],
  // The first of the two 01:30s.
  ['America/New_York', '2026-11-01', '01:30', '-04:00'],
])('in %s, %s %s is at UTC%s', (zone, day, time, offset) => {
  const instant = Date.parse(`${day}T${time}${offset}`);
  expect(instantOf(day, time, zone)).toBe(instant);
  expect(clockTimeAt(instant, zone)).toBe(time);
  expect(offsetIn(offsetTableOf(zone), instant)).toBe(offsetAt(instant, zone));
});

test('a time that the clocks skip moves forward with them', () => {
  expect(instantOf('2027-03-14', '02:30', 'America/New_York')).toBe(Date.parse('2027-03-14T03:30-04:00'));
});

test('only a zone’s name is a zone', () => {
  expect(['Asia/Seoul', 'asia/seoul', 'UTC', '+09:00', 'constructor', ''].filter(isTimeZone)).toHaveLength(3);
});
