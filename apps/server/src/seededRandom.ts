import { hash } from 'node:crypto';

/** Numbers from 0 up to 1, the same for the same seed. */
export function seededRandom(seed: string | number): () => number {
  let drawn = 0;
  return () => hash('sha1', `${seed} ${(drawn += 1)}`, 'buffer').readUInt32BE() / 2 ** 32;
}
