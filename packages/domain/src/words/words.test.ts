import { expect, test } from 'vitest';
import { conflict } from '../refusal';
import { REFUSAL_AREAS, refusals } from './en/refusals';
import { ENGLISH } from './index';

test('no code has a sentence in two areas', () => {
  expect(Object.values(REFUSAL_AREAS).flatMap(Object.keys)).toHaveLength(Object.keys(refusals).length);
});

test('a refusal keeps its values, so another catalogue can word it', () => {
  const refusal = conflict({ code: 'passNotStarted', day: '2027-02-15' });
  const korean = {
    ...ENGLISH,
    refusals: { ...refusals, passNotStarted: ({ day }) => `${day}부터 쓸 수 있습니다.` },
  };
  expect(refusal.message).toBe('This pass starts on Feb 15, 2027.');
  expect(refusal.wordedIn(korean)).toBe('2027-02-15부터 쓸 수 있습니다.');
});

test('programs see one code for all its variants', () => {
  expect(conflict('passEnded.voided').code).toBe('passEnded');
});
