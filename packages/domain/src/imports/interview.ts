// What a file leaves open is asked, never guessed.
import { MAX_AMOUNT } from '../money';
import { MAX_NAME_LENGTH } from '../textLimits';
import { isBlank } from '../typed/tidy';
import type { Saying, Words } from '../words';

export type Answer = string | number | string[];

/** By the id of their question. */
export type Answers = Partial<Record<string, Answer>>;

export interface Option {
  value: string;
  label: Saying<Words['imports']['options']>;
}

export interface Question {
  /** Such as `size:10er-karte`. The same file gives the same ids. */
  id: string;
  about: Saying<Words['imports']['questions']>;
  takes: 'choice' | 'choices' | 'count' | 'amount' | 'text';
  options: Option[];
  /** Null until it has one that fits. Some start with the usual one. */
  answer: Answer | null;
}

type Asked = Pick<Question, 'id' | 'about'>;

export const optionNamed = (value: string, text: string): Option => ({
  value,
  label: { code: 'named', text },
});

/** Each method notes its question, and gives the answer if there is one. */
export class Interview {
  private readonly asked = new Map<string, Question>();
  /** Grows whenever an answer is needed and missing, so a row can tell that it waits for one. */
  misses = 0;

  constructor(private readonly answers: Answers) {}

  get questions(): Question[] {
    return [...this.asked.values()];
  }

  choice(asked: Asked, options: Option[], usual?: string): string | undefined {
    const fits = (answer: Answer): boolean => options.some(({ value }) => value === answer);
    return this.ask({ ...asked, takes: 'choice', options }, fits, usual);
  }

  choices(asked: Asked, options: Option[], usual: string[]): string[] | undefined {
    const fits = (answer: Answer): boolean =>
      Array.isArray(answer) && answer.every((one) => options.some(({ value }) => value === one));
    return this.ask({ ...asked, takes: 'choices', options }, fits, usual);
  }

  count(asked: Asked, most: number): number | undefined {
    return this.ask<number>({ ...asked, takes: 'count', options: [] }, isWholeNumber(1, most));
  }

  amount(asked: Asked): number | undefined {
    return this.ask<number>({ ...asked, takes: 'amount', options: [] }, isWholeNumber(0, MAX_AMOUNT));
  }

  text(asked: Asked): string | undefined {
    const fits = (answer: Answer): boolean =>
      typeof answer === 'string' && !isBlank(answer) && answer.length <= MAX_NAME_LENGTH;
    return this.ask<string>({ ...asked, takes: 'text', options: [] }, fits);
  }

  private ask<Given extends Answer>(
    question: Omit<Question, 'answer'>,
    fits: (answer: Answer) => boolean,
    usual?: Given,
  ): Given | undefined {
    const given = this.answers[question.id] ?? usual;
    const answer = given !== undefined && fits(given) ? (given as Given) : undefined;
    if (!this.asked.has(question.id)) this.asked.set(question.id, { answer: answer ?? null, ...question });
    if (answer === undefined) this.misses += 1;
    return answer;
  }
}

const isWholeNumber =
  (least: number, most: number) =>
  (answer: Answer): boolean =>
    typeof answer === 'number' && Number.isInteger(answer) && answer >= least && answer <= most;
