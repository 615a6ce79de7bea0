// Every sentence that the server or a rule can say. A second language is another object of the type `Words`.
import { tableExports } from './en/exports';
import { files } from './en/files';
import { imports } from './en/imports';
import { messages } from './en/messages';
import { mileage } from './en/mileage';
import { pay } from './en/pay';
import { payRules } from './en/payRules';
import { people } from './en/people';
import { refusals } from './en/refusals';
import { signIn } from './en/signIn';

export const ENGLISH = {
  refusals,
  pay,
  payRules,
  mileage,
  files,
  imports,
  exports: tableExports,
  people,
  signIn,
  messages,
};

export type Words = typeof ENGLISH;

/** Sentences by their code: text, or a function of the values that it names. */
type Catalogue = Record<string, string | ((values: never) => string)>;

/** What to say, in no language: a code alone, or a code with the values that its sentence needs. */
export type Saying<Sentences extends Catalogue> = {
  [Code in keyof Sentences]: Sentences[Code] extends (values: infer Values) => string
    ? { code: Code } & Values
    : Code;
}[keyof Sentences & string];

export const codeOf = (saying: string | { code: string }): string =>
  typeof saying === 'string' ? saying : saying.code;

export function say<Sentences extends Catalogue>(sentences: Sentences, saying: Saying<Sentences>): string {
  const sentence = sentences[codeOf(saying as string | { code: string })];
  return typeof sentence === 'function' ? sentence(saying as never) : (sentence ?? '');
}
