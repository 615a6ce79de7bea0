import { FIELDS } from '@facility/domain/imports/fields';
import { MAX_COLUMNS, MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@facility/domain/imports/limits';
import { OUTCOMES } from '@facility/domain/imports/reading';
import { z } from 'zod';
import { IMPORT_STATES } from '../../database/tables/imports';
import { because, country, day, id, line, text } from '../../http/fields';
import { pageOf } from '../../http/paging';
import { MAX_CATALOG_ITEMS } from '../../records/catalog/limits';
import { shownContact } from '../../http/shownFields';

export const MAX_FILE_CHARACTERS = Math.ceil(MAX_FILE_BYTES / 3) * 4;

export const upload = z.object({
  fileName: line(255),
  base64: z
    .string()
    .max(MAX_FILE_CHARACTERS, because({ code: 'invalidInput.fileSize', megabytes: MAX_FILE_MEGABYTES })),
  country: country.describe('Of phone numbers with no country code. The facility’s unless given.'),
});

const answer = z.union([text(200), z.number(), z.array(id).max(MAX_CATALOG_ITEMS)]);
const answers = z.record(z.string().max(300), answer).optional().describe('By the id of their question.');
const field = z.enum(FIELDS).nullable();

export const draftChanges = z.object({
  country,
  columns: z
    .array(field)
    .max(MAX_COLUMNS)
    .optional()
    .describe('What each column holds, in the file’s order.'),
  answers,
});

export const confirmation = z.object({
  answers,
  revision: z
    .int()
    .min(1)
    .max(1e9)
    .optional()
    .describe('When given, a preview that has changed since is refused.'),
});

const remark = z.object({ code: z.string(), message: z.string() });

export const rowView = z.object({
  row: z.int(),
  outcome: z.enum(OUTCOMES),
  person: z
    .object({
      name: z.string(),
      contacts: z.array(z.object({ value: z.string(), text: shownContact })),
      notes: z.string(),
      level: z.string().nullable(),
      mileage: z.int().nullable(),
      isKnown: z.boolean().describe('They are a member already, whose details stay as they are.'),
    })
    .nullable(),
  pass: z
    .object({
      name: z.string(),
      startsOn: day,
      endsOn: day,
      totalSessions: z.int().nullable(),
      remainingSessions: z.int().nullable(),
      value: z.int(),
      freezes: z.array(z.object({ startsOn: day, endsOn: day })),
      isKnown: z.boolean(),
    })
    .nullable(),
  problems: z.array(remark.extend({ field })),
  notices: z.array(remark),
  text: z.string().describe('The start of a row that is passed over or has a problem.'),
});

export const importSummary = z.object({
  id,
  fileName: z.string(),
  state: z.enum(IMPORT_STATES),
  day,
  progress: z.number().describe('The part of the file that is in, from 0 to 1. Undoing takes it back to 0.'),
  counts: z.object({
    newMembers: z.int(),
    newPasses: z.int(),
    knownMembers: z.int(),
    knownPasses: z.int(),
    leftOut: z.int(),
    problems: z.int(),
    toCheck: z.int(),
  }),
});

export const importView = importSummary.extend({
  preview: z
    .object({
      revision: z.int(),
      country: z.string(),
      columns: z.array(z.object({ heading: z.string(), example: z.string(), field })),
      questions: z.array(
        remark.extend({
          id: z.string(),
          takes: z.enum(['choice', 'choices', 'count', 'amount', 'text']),
          options: z.array(z.object({ value: z.string(), label: z.string() })),
          answer: z.union([z.string(), z.number(), z.array(z.string())]).nullable(),
        }),
      ),
      newPassTypes: z.array(z.object({ name: z.string(), classTypeIds: z.array(z.string()) })),
      newLevels: z.array(z.string()),
      rows: pageOf(rowView),
    })
    .nullable()
    .describe('Only a draft has one.'),
});

export const passOnHold = z.object({
  memberId: id,
  name: z.string(),
  membershipId: id,
  passName: z.string(),
});

export type Upload = z.infer<typeof upload>;
export type DraftChanges = z.infer<typeof draftChanges>;
export type Confirmation = z.infer<typeof confirmation>;
export type RowView = z.infer<typeof rowView>;
export type ImportSummary = z.infer<typeof importSummary>;
export type ImportView = z.infer<typeof importView>;
