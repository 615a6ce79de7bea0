import { expect, test } from 'vitest';
import { MINUTE } from './calendar';
import { checkInWindow, maskName, publicLabel } from './checkIn';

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

test.each([
  ['Mina Park', '+821022225678', '김*수', null],
  ['김철수', '+821022225678', '김*수', '115678'],
  ['김철수', '+821022115678', '김민수', null],
  ['김철수', '+821011115678', '김민수', null],
  ['김민수', '+821022115678', '김*수', '1115678'],
  ['김민수', '+821011115678', '김*수', null],
])(
  'beside %s on %s, 김민수 on +821011115678 is shown as %s and %s',
  (name, phone, maskedName, phoneEnding) => {
    const minsu = { name: '김민수', phone: '+821011115678' };
    expect(publicLabel(minsu, [{ name, phone }])).toEqual({ maskedName, phoneEnding });
  },
);

test('of a longer name, only the letter that differs is shown', () => {
  const [mina, mira] = ['Mina  Park', 'Mira Park'].map((name) => ({ name, phone: '+821011115678' }));
  expect(publicLabel(mina, [mira]).maskedName).toBe('M*na P**k');
});
