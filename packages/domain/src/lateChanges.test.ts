import { expect, test } from 'vitest';
import { forfeitsThatCount } from './lateChanges';

test.each([
  { capacity: 4, seated: 'x', counted: 'abc' },
  { capacity: 3, seated: 'x', counted: 'ab' },
  { capacity: 3, seated: 'xyz', counted: '' },
  { capacity: 3, seated: 'a', counted: 'bc' },
])(
  'with $capacity seats and $seated seated, those who count are "$counted"',
  ({ capacity, seated, counted }) => {
    const forfeits = [...'aabc'].map((memberId) => ({ memberId }));
    const heads = forfeitsThatCount(forfeits, { capacity, seated: [...seated] });
    expect(heads.map(({ memberId }) => memberId).join('')).toBe(counted);
  },
);
