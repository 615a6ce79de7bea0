import { parseContact } from '@facility/domain/contact';
import { expect, test } from 'vitest';
import { contactFields, line, text } from './fields';

const INVISIBLE = [
  '\u200B',
  '\u202A',
  '\u2060',
  '\uFEFF',
  '\uFE0F',
  '\u3164',
  '\u115F',
  '\u2800',
  '\u00AD',
  '\u034F',
];
const read = (typed, country) => parseContact(contactFields.contact.parse(typed), country).value;

test.each(INVISIBLE)('a contact pasted with %j is read as if typed', (mark) => {
  expect(read(`${mark}010-1234${mark}-5678${mark}`)).toBe('+821012345678');
  expect(read(`${mark}Ann@Example.com ${mark}`)).toBe('ann@example.com');
});

test.each(INVISIBLE)('text of %j alone is empty', (mark) => {
  expect(line().safeParse(`${mark} ${mark}`).success).toBe(false);
  expect(text(10).parse(mark)).toBe('');
});

test('a name keeps the joiners that its script needs', () => {
  expect(line().parse('علی\u200Cرضا')).toBe('علی\u200Cرضا');
});

test.each([
  ['JP', '090-1234-567', '090-1234-5678'],
  ['DE', '0151 234', '0151 23456789'],
  ['KR', '010-1234-567', '010-1234-5678'],
  ['GB', '07400 12345', '07400 123456'],
])('in %s, %s lacks a digit', (country, short, whole) => {
  expect(() => read(short, country)).toThrow('Check the digits');
  expect(read(whole, country)).toMatch(/^\+\d+$/);
});
