import { PARTICLES } from '@facility/domain/words/ko/particles';
import * as en from './en';
import * as ko from './ko';

const flat = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flat(value, `${prefix}${key}.`),
  );

const placeholdersIn = (text) =>
  [...text.matchAll(/{{(.*?)}}/g)].map(([, inside]) => inside.split(',').map((part) => part.trim()));

const namesByKey = (strings) =>
  Object.fromEntries(
    strings.map(([key, text]) => [key, [...new Set(placeholdersIn(text).map(([name]) => name))].sort()]),
  );

test('Korean has English’s keys and placeholders, with one plural form', () => {
  expect(namesByKey(flat(ko))).toEqual(namesByKey(flat(en).filter(([key]) => !key.endsWith('_one'))));
});

test.each([
  ['English', en, ['number']],
  ['Korean', ko, ['number', ...PARTICLES]],
])('%s names only formatters that exist', (_, strings, known) => {
  const named = flat(strings).flatMap(([, text]) => placeholdersIn(text).flatMap((parts) => parts.slice(1)));
  expect(named.filter((formatter) => !known.includes(formatter))).toEqual([]);
});
