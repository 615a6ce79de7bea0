import { excerptOf } from '@facility/domain/imports/cells';
import type { Problem } from '@facility/domain/imports/reading';
import { codeOf, say } from '@facility/domain/words/index';
import type { Words } from '@facility/domain/words/index';
import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { fromJson } from '../../database/tables/columns';
import { readCursor, writeCursor } from '../../http/paging';
import type { Page } from '../../http/paging';
import type { Facility } from '../../records/facilities/facility';
import { unpackPart } from '../../records/imports/parts';
import type { ShownRow } from '../../records/imports/parts';
import { findPart, getImport } from '../../records/imports/repository';
import type { Import } from '../../records/imports/repository';
import { assertDraft, readPart } from './draft';
import type { ImportSummary, ImportView, RowView } from './schemas';

export function wordProblem(words: Words, { field, text, reason }: Problem): string {
  const cause = say(words.refusals, reason, words.formats);
  return field ? words.imports.problem({ field, text, cause }) : cause;
}

function toRowView(words: Words, read: ShownRow, known: Record<'members' | 'passes', Set<number>>): RowView {
  const { row, outcome, person, pass, cells = [] } = read;
  return {
    row,
    outcome,
    person: person && {
      ...person,
      contacts: person.contacts.map((value) => ({ value, text: value })),
      isKnown: known.members.has(row),
    },
    pass: pass && outcome === 'read' ? { ...pass, isKnown: known.passes.has(row) } : null,
    problems: read.problems.map((problem) => ({
      field: problem.field,
      code: codeOf(problem.reason),
      message: wordProblem(words, problem),
    })),
    notices: read.notices.map((notice) => ({
      code: codeOf(notice),
      message: say(words.imports.notices, notice, words.formats),
    })),
    text: excerptOf(cells.filter(Boolean).join(' · '), 120),
  };
}

/** A page is a stored part, so its size is fixed. */
export async function readRowPage(
  db: Db,
  words: Words,
  draft: Import,
  { list, cursor }: { list: 'rows' | 'toCheck'; cursor?: string },
): Promise<Page<RowView>> {
  assertDraft(draft);
  const position = readCursor(cursor, z.int().min(0).max(1e6)) ?? 0;
  const { knownMemberRows, knownPassRows } = await readPart(db, draft.id, 'preview');
  const known = { members: new Set(knownMemberRows), passes: new Set(knownPassRows) };
  const bytes = await findPart(db, draft.id, list, position);
  const rows = bytes ? unpackPart<typeof list>(bytes) : [];
  return {
    items: rows.map((row) => toRowView(words, row, known)),
    nextCursor: (await findPart(db, draft.id, list, position + 1)) ? writeCursor(position + 1) : null,
  };
}

export const toSummary = (work: Import, { timeZone }: Facility): ImportSummary => ({
  ...work,
  day: dayAt(work.createdAt, timeZone),
  progress: work.batches > 0 ? work.batchesDone / work.batches : Number(work.state === 'done'),
  counts: fromJson(work.counts),
});

export async function readImport(db: Db, words: Words, facility: Facility, id: string): Promise<ImportView> {
  const work = await getImport(db, facility.id, id);
  if (work.state !== 'draft') return { ...toSummary(work, facility), preview: null };
  const { settings, columns, questions } = await readPart(db, id, 'preview');
  const { newPassTypes, newLevels } = await readPart(db, id, 'terms');
  return {
    ...toSummary(work, facility),
    preview: {
      revision: work.revision,
      country: settings.country.toUpperCase(),
      columns,
      questions: questions.map(({ about, options, ...question }) => ({
        ...question,
        code: codeOf(about),
        message: say(words.imports.questions, about, words.formats),
        options: options.map(({ value, label }) => ({
          value,
          label: say(words.imports.options, label, words.formats),
        })),
      })),
      newPassTypes,
      newLevels,
      rows: await readRowPage(db, words, work, { list: 'rows' }),
    },
  };
}
