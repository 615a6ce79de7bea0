// A sale's credit as requests give it and answers show it.
import { assertCredits, MAX_CREDITS, soleCredit } from '@facility/domain/credits';
import type { Credit } from '@facility/domain/credits';
import { invalid } from '@facility/domain/refusal';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { id, percent } from '../../http/fields';
import { creditsOf } from '../payments/credits';
import type { CreditColumns } from '../payments/credits';
import { getInstructor } from '../staff/instructorRepository';

/** Spread into a route's body. */
export const creditInput = {
  instructorId: id.nullish().describe('The one instructor who is credited. Null for nobody.'),
  credits: z
    .array(z.object({ instructorId: id, pct: percent.min(0.01) }))
    .max(MAX_CREDITS)
    .optional()
    .describe('In place of instructorId, to share the credit. The percentages add up to 100.'),
};

/** Undefined when the request says nothing of the credit. */
export async function readCredits(
  db: Db,
  facilityId: string,
  { instructorId, credits }: z.infer<z.ZodObject<typeof creditInput>>,
): Promise<Credit[] | undefined> {
  if (credits && instructorId) throw invalid('creditGivenTwice', 'credits');
  const given = credits ?? (instructorId === undefined ? undefined : soleCredit(instructorId));
  if (!given) return undefined;
  assertCredits(given);
  for (const credit of given) {
    await getInstructor(db, facilityId, credit.instructorId, credits ? 'credits' : 'instructorId');
  }
  return given;
}

/** Spread into a view. */
export const creditFields = {
  instructor: z
    .object({ id: z.string(), name: z.string() })
    .nullable()
    .describe('Who is credited, or the first named of several.'),
  credits: z.array(z.object({ instructorId: z.string(), name: z.string(), pct: z.number() })),
};

export function showCredits(
  payment: CreditColumns,
  instructors: readonly { id: string; name: string }[],
): z.infer<z.ZodObject<typeof creditFields>> {
  const find = (instructorId: string | null) => instructors.find((known) => known.id === instructorId);
  return {
    instructor: find(payment.instructorId) ?? null,
    credits: creditsOf(payment).map((credit) => ({ ...credit, name: find(credit.instructorId)?.name ?? '' })),
  };
}
