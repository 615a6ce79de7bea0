import { expect, test } from 'vitest';
import { PARTICLES, withParticle } from './particles';

const OPEN = ['는', '가', '를', '로', '와'];
const CLOSED = ['은', '이', '을', '으로', '과'];
const IN_L = ['은', '이', '을', '로', '과'];
const UNKNOWN = ['은(는)', '이(가)', '을(를)', '(으)로', '와(과)'];

test.each([
  [
    OPEN,
    [
      '요가',
      '“요가”',
      '요가 (초급)',
      'Yoga',
      'Pilates',
      'PT',
      'VIP',
      'Room 2',
      '3.5',
      '10%',
      '$5.00',
      '7:00',
    ],
  ],
  [
    CLOSED,
    ['수강권', '수강권'.normalize('NFD'), 'Kim', 'Spinning', 'Jane', 'PT 10', 0, '1,000', '₩20,002', '7:32'],
  ],
  [IN_L, ['3개월', 'Daniel', 'Cycle', 'QR', 'Studio 1', 27]],
  [UNKNOWN, ['Park', 'Ballet', '李', '🙂', 'CHF\u00a05.00', '']],
])('takes %j', (particles, words) => {
  for (const word of words) {
    expect(PARTICLES.map((particle) => withParticle(word, particle))).toEqual(
      particles.map((particle) => `${word}${particle}`),
    );
  }
});
