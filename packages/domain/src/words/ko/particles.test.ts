import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PARTICLES, withParticle } from './particles';

const OPEN = ['는', '가', '를', '로', '와'];
const CLOSED = ['은', '이', '을', '으로', '과'];
const IN_L = ['은', '이', '을', '로', '과'];

const particlesOf = (word) =>
  PARTICLES.map((particle) => withParticle(word, particle).slice(String(word).length));

test.each([
  [
    OPEN,
    ['요가', '“요가”', '요가 (초급)', '요가 🧘‍♀️', 'Room 2', '3.5', '10%', '$5.00', '₹20', '7:00', '골드+'],
  ],
  [OPEN, ['Yoga', 'Pilates', 'PT', 'VIP', 'Park', 'Ballet', 'Mat', 'Diet', 'HIIT', 'Café', '李', '🙂', '']],
  [CLOSED, ['수강권', '수강권'.normalize('NFD'), '★수강권★', 'PT 10', 0, '1,000', '₩20,002', '7:32']],
  [CLOSED, ['Kim', 'Spinning', 'Jane', 'CrossFit', 'Kick', 'Club', 'Basic', 'Group', 'ana@example.com']],
  [IN_L, ['3개월', 'Daniel', 'Cycle', 'QR', 'Studio 1', 27, 'ana@example.co.kr', '010-1234-5678']],
])('takes %j', (particles, words) => {
  for (const word of words) expect(particlesOf(word), String(word)).toEqual(particles);
});

test('any text gets one particle, never both', () => {
  const typed = fc.oneof(
    fc.string(),
    fc.string({ unit: 'grapheme' }),
    fc.stringMatching(/^[\d,.:$₩]{1,30}$/),
  );
  fc.assert(
    fc.property(typed, (word) => void expect([OPEN, CLOSED, IN_L]).toContainEqual(particlesOf(word))),
    { seed: 1, numRuns: 2000 },
  );
});
