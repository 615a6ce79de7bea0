// A Korean particle depends on the last sound of the word before it, so a name has to be read aloud first.
import { josa, numberToHangul } from 'es-hangul';

export const PARTICLES = ['은/는', '이/가', '을/를', '으로/로', '와/과'] as const;
export type Particle = (typeof PARTICLES)[number];

/** The three endings that particles tell apart. */
const [VOWEL, CONSONANT, L] = ['아', '안', '알'];

/** How Koreans read what is not Hangul. The first that matches counts. */
const SOUNDS: [RegExp, string][] = [
  // 퍼센트, 플러스; 원, 엔, 동; 달러, 유로, 파운드; 시; 분.
  [/[%+]$/, VOWEL],
  [/[₩¥₫][\d,.]+$/, CONSONANT],
  [/\p{Sc}[\d,.]+$/u, VOWEL],
  [/\d:00$/, VOWEL],
  [/\d:\d\d$/, CONSONANT],
  // These are spelt out: PT, VIP, Room L, and the end of a Korean address.
  [/(^|[^A-Za-z])[A-Z]{0,2}[LR]$|\.kr$/, L],
  [/(^|[^A-Za-z])[A-Z]{0,2}[MN]$/, CONSONANT],
  [/(^|[^A-Za-z])[A-Z]{1,3}$/, VOWEL],
  [/le?$/i, L],
  [/(ng|[mn]e?)$/i, CONSONANT],
  // Words of the trade that break the rule below: 발레, 매트, 세트; 그룹, 워크아웃, 서킷, 북.
  [/(ballet|\bmat|\bset)$/i, VOWEL],
  [/(group|out|cuit|ook)$/i, CONSONANT],
  // A stop closes the syllable after a short vowel (핏, 킥, 클럽), and otherwise gains a vowel (파크, 다이어트).
  [/(^|[^aeiou])[aeiou](ck|[bckpt])$/i, CONSONANT],
];

function lastSound(text: string): string {
  // A remark in brackets is not read, nor is a closing quote, a symbol or an emoji.
  const word = text
    .normalize('NFC')
    .replace(/(\S)\s?\([^()]*\)$/, '$1')
    .replace(/[^\p{L}\d%+]+$/u, '');
  if (/[가-힣]$/.test(word)) return word;
  const known = SOUNDS.find(([ending]) => ending.test(word));
  if (known) return known[1];
  const digits = /\.\d*(\d)$|(\d[\d,]{0,15})$/.exec(word);
  return digits ? numberToHangul(Number((digits[1] ?? digits[2] ?? '').replaceAll(',', ''))) : VOWEL;
}

/** `withParticle('요가', '을/를')` is "요가를", and `withParticle('PT 10', '을/를')` is "PT 10을". */
export const withParticle = (word: string | number, particle: Particle): string =>
  `${word}${josa.pick(lastSound(String(word)), particle)}`;
