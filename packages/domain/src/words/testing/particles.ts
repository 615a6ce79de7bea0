/** A value of each kind of ending, with the particles that must not follow it. */
export const ENDINGS: Record<string, string> = {
  ...Object.fromEntries(
    ['나래', 'Park', 'Room 2', '바레 ★', 'Yoga 🙂'].map((word) => [word, '은|이|을|으로|과|이라|이에요']),
  ),
  ...Object.fromEntries(['가람', 'Kim', 'Room 3', '킥 ★'].map((word) => [word, '는|가|를|로|와|라|예요'])),
};

const DOUBLED = /[은는이가을를와과로][(/][은는이가을를와과로]|\((으|이)\)/;

/** The first particle in a sentence that is doubled, as in 을(를), or does not fit one of `ENDINGS`. */
export function badParticleIn(sentence: string): string | undefined {
  const misfits = Object.entries(ENDINGS).map(
    ([word, wrong]) => new RegExp(`${word}”?(${wrong})(?![가-힣])`),
  );
  return [DOUBLED, ...misfits].map((fault) => fault.exec(sentence)?.[0]).find(Boolean);
}
