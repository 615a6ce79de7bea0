import { PARTICLES } from '@facility/domain/words/ko/particles';
import { badParticleIn, ENDINGS } from '@facility/domain/words/testing/particles';
import i18next from 'i18next';
import * as en from './en';
import './i18n';
import * as ko from './ko';
import { koreanPack } from './koreanPack';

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

test('every Korean particle fits the value before it, whatever that ends in', () => {
  koreanPack();
  const faults = flat(ko).flatMap(([key, text]) =>
    Object.keys(ENDINGS).flatMap((ending) => {
      const replace = Object.fromEntries(placeholdersIn(text).map(([name]) => [name, ending]));
      const sentence = i18next.t(key, { lng: 'ko', replace });
      return badParticleIn(sentence) ? [sentence] : [];
    }),
  );
  expect(faults).toEqual([]);
  expect(i18next.t('payment.bought', { lng: 'ko', replace: { name: 'Park' } })).toBe('Park를 구매했습니다');
});
