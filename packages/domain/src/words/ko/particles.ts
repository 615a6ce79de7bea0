// A Korean particle depends on the last sound of the word before it, so a name has to be read aloud first.
import { josa, numberToHangul } from 'es-hangul';

/** Each with how it is written when the sound cannot be told. */
const EITHER = {
  '은/는': '은(는)',
  '이/가': '이(가)',
  '을/를': '을(를)',
  '으로/로': '(으)로',
  '와/과': '와(과)',
} as const;

export type Particle = keyof typeof EITHER;
export const PARTICLES = Object.keys(EITHER) as Particle[];

/** Endings, each with a word that ends in the same sound. The first that matches counts. */
const SOUNDS: [RegExp, string | null][] = [
  [/%$/, '퍼센트'],
  [/₩[\d,.]+$/, '원'],
  [/¥[\d,.]+$/, '엔'],
  [/[$€£][\d,.]+$/, '달러'],
  [/(\p{Sc}|[A-Z]{3}\u00a0)[\d,.]+$/u, null],
  [/\d:00$/, '시'],
  [/\d:\d\d$/, '분'],
  // Capitals that stand alone are spelt out: PT, VIP, Room L.
  [/(^|[^A-Za-z])[A-Z]{0,2}[LR]$/, '엘'],
  [/(^|[^A-Za-z])[A-Z]{0,2}[MN]$/, '엠'],
  [/(^|[^A-Za-z])[A-Z]{1,3}$/, '티'],
  [/le?$/i, '엘'],
  [/(ng|[mn]e?)$/i, '엔'],
  // Park is 박 or 파크, and Ballet is 발레.
  [/[bcgkpqt]$/i, null],
  [/[a-z]$/i, '스'],
];

function lastSound(text: string): string | null {
  // A remark in brackets is not read, nor is a closing quote.
  const word = text
    .normalize('NFC')
    .replace(/(\S)\s?\([^()]*\)$/, '$1')
    .replace(/[\s\p{Pe}\p{Pf}"'.!?]+$/u, '');
  if (/[가-힣]$/.test(word)) return word;
  const known = SOUNDS.find(([ending]) => ending.test(word));
  if (known) return known[1];
  const digits = /\.\d*(\d)$|(\d[\d,]{0,15})$/.exec(word);
  return digits ? numberToHangul(Number((digits[1] ?? digits[2] ?? '').replaceAll(',', ''))) : null;
}

/** `withParticle('요가', '을/를')` is "요가를", and `withParticle('PT 10', '을/를')` is "PT 10을". */
export function withParticle(word: string | number, particle: Particle): string {
  const sound = lastSound(String(word));
  return `${word}${sound ? josa.pick(sound, particle) : EITHER[particle]}`;
}
