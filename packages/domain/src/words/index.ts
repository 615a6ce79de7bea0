// Every sentence that the server or a rule can say. This file holds English alone, so the app loads no more than it needs.
import { formatsFor } from '../formats';
import type { Formats } from '../formats';
import { PLAIN_ENGLISH } from '../locale';
import type { Locale } from '../locale';
import type { Currency } from '../money';
import type { LineWords, NamedLine, Period } from '../settlement/namedLines';
import type { PayoutStep } from '../settlement/payout';
import { english } from './en';

/** One language's sentences. English sets the type, so a missing sentence or value does not compile. */
export type Catalogue = typeof english;

/** A catalogue for one reader. `say`, `wordActivity` and `wordMessage` hand `formats` to its sentences. */
export interface Words extends Omit<Catalogue, 'pay'> {
  formats: Formats;
  pay: Omit<Catalogue['pay'], 'lineWords' | 'stepWords'> & {
    lineWords: (line: NamedLine, period: Period) => LineWords;
    stepWords: (step: PayoutStep, currency: Currency) => ReturnType<Catalogue['pay']['stepWords']>;
  };
}

export function wordsFrom(catalogue: Catalogue, locale: Locale): Words {
  const formats = formatsFor(locale);
  const { pay } = catalogue;
  return {
    ...catalogue,
    formats,
    pay: {
      ...pay,
      lineWords: (line, period) => pay.lineWords(line, period, formats),
      stepWords: (step, currency) => pay.stepWords(step, currency, formats),
    },
  };
}

/** For logs, and for readers of whom nothing is known. */
export const ENGLISH = wordsFrom(english, PLAIN_ENGLISH);

/** Sentences by their code: text, or a function of the values that it names. */
type ByCode = Record<string, string | ((values: never, formats: Formats) => string)>;

/** What to say, in no language: a code alone, or a code with the values that its sentence needs. */
export type Saying<Sentences extends ByCode> = {
  [Code in keyof Sentences]: Sentences[Code] extends (values: infer Values, formats: Formats) => string
    ? { code: Code } & Values
    : Code;
}[keyof Sentences & string];

export const codeOf = (saying: string | { code: string }): string =>
  typeof saying === 'string' ? saying : saying.code;

export function say<Sentences extends ByCode>(
  sentences: Sentences,
  saying: Saying<Sentences>,
  formats: Formats,
): string {
  const sentence = sentences[codeOf(saying as string | { code: string })];
  return typeof sentence === 'function' ? sentence(saying as never, formats) : (sentence ?? '');
}
