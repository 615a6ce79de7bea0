import { invalid } from '@facility/domain/refusal';
import type { Refusal } from '@facility/domain/refusal';
import type { z } from 'zod';

const TYPE_NAMES: Record<string, string> = {
  int: 'a whole number',
  number: 'a number',
  string: 'text',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};
const UNITS: Record<string, string> = { string: ' characters', array: ' items' };

/** `rules.0.classTypeIds` reads "Class type". */
function labelOf(path: PropertyKey[] = []): string {
  const name = path.findLast((part) => typeof part === 'string');
  if (!name) return 'The request';
  const words = name.replace(/Ids?$/, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.replace(/^pct$/, 'percentage').replace(/^./, (letter) => letter.toUpperCase());
}

const count = (limit: number | bigint, origin: string): string =>
  limit.toLocaleString('en') + (UNITS[origin] ?? '');

function sentenceFor(issue: z.core.$ZodRawIssue): string {
  const label = labelOf(issue.path);
  if (issue.input === undefined && issue.path?.length) return `${label} is required.`;
  switch (issue.code) {
    case 'invalid_type':
      return `${label} must be ${TYPE_NAMES[issue.expected] ?? issue.expected}.`;
    case 'too_small':
      if (issue.origin in UNITS && issue.minimum === 1) return `${label} is required.`;
      return `${label} must be ${issue.inclusive ? 'at least' : 'more than'} ${count(issue.minimum, issue.origin)}.`;
    case 'too_big':
      return `${label} must be ${issue.inclusive ? 'at most' : 'less than'} ${count(issue.maximum, issue.origin)}.`;
    case 'invalid_value':
      return `${label} must be one of: ${issue.values.join(', ')}.`;
    default:
      return `${label} is not in a form that we can read.`;
  }
}

/** Checks one part of a request, and names the first field at fault in a plain sentence. */
export function validate(schema: z.ZodType, input: unknown): { value: unknown } | { error: Refusal } {
  const result = schema.safeParse(input, { error: sentenceFor });
  if (result.success) return { value: result.data };
  const [issue] = result.error.issues;
  return {
    error: invalid(
      'invalidInput',
      issue?.message ?? result.error.message,
      issue?.path.join('.') || undefined,
    ),
  };
}
