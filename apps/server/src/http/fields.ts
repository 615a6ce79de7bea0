// The kinds of input that routes share, each with its limit.
import { isDay, isMonth } from '@facility/domain/calendar';
import { chooseLocale, localeOf, tagOf } from '@facility/domain/locale';
import { MAX_AMOUNT, toBasisPoints } from '@facility/domain/money';
import type { Reason } from '@facility/domain/refusal';
import { MAX_NAME_LENGTH } from '@facility/domain/textLimits';
import { isBlank } from '@facility/domain/typed/tidy';
import { DESK_METHODS } from '@facility/domain/vocabulary';
import { hasPossibleEnd } from '@facility/domain/slots';
import { z } from 'zod';

/** The message of a check. Zod takes only text there, so the reason travels as JSON, and `validatorOf` reads it back. */
export const because = (reason: Reason): string => JSON.stringify(reason);

export const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const id = z.string().regex(ID_PATTERN, because('invalidInput.id'));
export const day = z.string().refine(isDay, because('invalidInput.day')).meta({ format: 'date' });
export const month = z
  .string()
  .refine(isMonth, because('invalidInput.month'))
  .meta({ examples: ['2026-09'] });
export const clockTime = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, because('invalidInput.time'));

/** An instant in a response, written by `iso`. */
export const instant = z.string().meta({ format: 'date-time' });
export const iso = (time: number): string => new Date(time).toISOString();

export const amount = z.int().min(0).max(MAX_AMOUNT);
export const signedAmount = z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT);
export const percent = z
  .number()
  .min(0)
  .max(100)
  .refine((pct) => toBasisPoints(pct) / 100 === pct, because('invalidInput.percentage'));

// PostgreSQL cannot store NUL, nor a spreadsheet the other control characters or half a surrogate pair.
const UNSTORABLE = /(?![\t\n\r])\p{Cc}|\p{Cs}|[\uFFFE\uFFFF]/u;

/** Trimmed text that may be empty and span lines. */
export const text = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .normalize()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), because('invalidInput.controlCharacters'))
    .overwrite((value) => (isBlank(value) ? '' : value));

/** A name or a title: required, and on one line. */
export const line = (maxLength = MAX_NAME_LENGTH): z.ZodString =>
  text(maxLength)
    .overwrite((value) => value.replace(/\s+/g, ' '))
    .min(1);

export const country = z
  .string()
  .regex(/^[A-Za-z]{2}$/, because('invalidInput.country'))
  .optional();

/** A phone number or e-mail address as typed. Read it with `parseContact`. */
export const contactFields = { contact: line(254), country };
export const contactKind = z
  .enum(['phone', 'email'])
  .optional()
  .describe('When given, the other kind is refused.');

export const idempotencyKey = z.string().regex(/^[\w-]{8,64}$/, because('invalidInput.key'));

export const weeklyBlocks = z
  .array(
    z.object({ weekday: z.int().min(0).max(6), start: clockTime, end: clockTime }).refine(hasPossibleEnd, {
      message: because('invalidInput.endBeforeStart'),
      path: ['end'],
    }),
  )
  .max(70);

/** The response of a request that has nothing to tell. */
export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export const deskMethod = z.enum(DESK_METHODS);

/** Stored without the parts that mean nothing here. */
export const localeTag = z
  .string()
  .max(80)
  .refine((tag) => chooseLocale([tag]), because('invalidInput.locale'))
  .overwrite((tag) => tagOf(localeOf(tag)))
  .describe('A language tag such as `ko-KR` or `en-US-u-hc-h23`.');
