import { expect, test } from 'vitest';
import { MINUTE } from './calendar';
import { checkInWindow, maskName } from './checkIn';

test.each([
  [-30 * MINUTE - 1, 'early'],
  [-30 * MINUTE, 'open'],
  [15 * MINUTE, 'open'],
  [15 * MINUTE + 1, 'closed'],
])('%i ms from the start, check-in is %s', (offset, expected) => {
  const startsAt = Date.parse('2027-03-02T10:00:00Z');
  expect(checkInWindow(startsAt, startsAt + offset)).toBe(expected);
});

test.each([
  ['김민수', '김*수'],
  ['김민수'.normalize('NFD'), '김*수'],
  ['이안', '이*'],
  ['남궁민수', '남**수'],
  ['  Mina   Park ', 'M**a P**k'],
  ['𠮷田 Jo', '𠮷* J*'],
])('%s is masked as %s', (name, masked) => {
  expect(maskName(name)).toBe(masked);
});
