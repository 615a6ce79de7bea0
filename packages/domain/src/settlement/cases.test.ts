import { describe, expect, test } from 'vitest';
import { comparable, figuresOf, readCases, settleInOrder } from './testing/cases';

describe('settlement cases', () => {
  test.each(readCases().map((entry) => [entry.name, entry]))('%s', (_name, entry) => {
    expect.hasAssertions();
    const months = Object.keys(entry.expected).sort();
    settleInOrder(entry, months).forEach((settlement, index) => {
      const expected = comparable(entry.expected[months[index]]);
      const { instructors, ...facility } = comparable(figuresOf(settlement));
      // A case may leave out an instructor with nothing to show; the month's expenses still cover them.
      const listed = Object.fromEntries(Object.keys(expected.instructors).map((id) => [id, instructors[id]]));
      expect({ ...facility, instructors: listed }, months[index]).toEqual(expected);
    });
  });
});
