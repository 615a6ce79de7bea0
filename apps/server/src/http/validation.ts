import { invalid } from '@facility/domain/refusal';
import type { Reason, Refusal } from '@facility/domain/refusal';
import type { z } from 'zod';
import { compiledOnUse } from './compiled';
import { because } from './fields';

function reasonFor(issue: z.core.$ZodRawIssue): Reason {
  const field = issue.path?.findLast((part) => typeof part === 'string') ?? null;
  if (issue.input === undefined && issue.path?.length) return { code: 'invalidInput.required', field };
  switch (issue.code) {
    case 'invalid_type':
      return { code: 'invalidInput.type', field, type: issue.expected };
    case 'too_small': {
      const { origin: type, minimum, inclusive = false } = issue;
      if ((type === 'string' || type === 'array') && minimum === 1)
        return { code: 'invalidInput.required', field };
      return { code: 'invalidInput.tooSmall', field, type, inclusive, limit: Number(minimum) };
    }
    case 'too_big': {
      const { origin: type, maximum, inclusive = false } = issue;
      return { code: 'invalidInput.tooBig', field, type, inclusive, limit: Number(maximum) };
    }
    case 'invalid_value':
      return { code: 'invalidInput.choice', field, choices: issue.values.map(String) };
    default:
      return { code: 'invalidInput', field };
  }
}

/** Checks one part of a request, and names the first field at fault. */
export function validatorOf<T>(schema: z.ZodType<T>): (input: unknown) => { value: T } | { error: Refusal } {
  const compiled = compiledOnUse(schema);
  return (input) => {
    // Zod is several times slower with options, and only a refusal needs them.
    const plain = compiled().safeParse(input);
    const result = plain.success
      ? plain
      : schema.safeParse(input, { error: (issue) => because(reasonFor(issue)) });
    if (result.success) return { value: result.data };
    const [{ message, path }] = result.error.issues as [z.core.$ZodIssue];
    return { error: invalid(JSON.parse(message) as Reason, path.join('.') || undefined) };
  };
}
