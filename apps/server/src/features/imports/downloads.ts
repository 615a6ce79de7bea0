import type { Field } from '@facility/domain/imports/fields';
import type { Words } from '@facility/domain/words/index';
import type { Readable } from 'node:stream';
import type { Db } from '../../database/database';
import { giveWay } from '../../database/giveWay';
import { text } from '../../files/columns';
import type { Column } from '../../files/columns';
import { streamCsv } from '../../files/csv';
import type { Facility } from '../../records/facilities/facility';
import { unpackPart } from '../../records/imports/parts';
import type { ShownRow } from '../../records/imports/parts';
import { findPart } from '../../records/imports/repository';
import type { Import } from '../../records/imports/repository';
import { assertDraft, readPart } from './draft';
import { wordProblem } from './present';

const TEMPLATE: Field[] = [
  ...(['name', 'phone', 'email', 'notes', 'passName', 'startsOn', 'endsOn'] as const),
  ...(['totalSessions', 'remainingSessions', 'price'] as const),
];

/** Headings alone: a row of sample data would be imported by whoever forgot to take it out. */
export const templateColumns = (words: Words): Column<never>[] =>
  TEMPLATE.map((field) => text(words.imports.fields[field], 18, () => null));

/** The rows as they were, behind their number and problem, so that they can be put right and imported. */
export async function streamProblemRows(
  db: Db,
  words: Words,
  facility: Facility,
  draft: Import,
): Promise<Readable> {
  assertDraft(draft);
  const { headings } = await readPart(db, draft.id, 'preview');
  async function* pages(): AsyncGenerator<ShownRow[]> {
    for (let position = 0; ; position += 1) {
      const bytes = await findPart(db, draft.id, 'toCheck', position);
      if (!bytes) return;
      await giveWay();
      yield unpackPart<'toCheck'>(bytes).filter(({ outcome }) => outcome === 'problem');
    }
  }
  const columns: Column<ShownRow>[] = [
    text(words.imports.rowHeading, 8, ({ row }) => String(row)),
    text(words.imports.problemHeading, 40, ({ problems }) =>
      problems.map((one) => wordProblem(words, one)).join(' '),
    ),
    // Cells beyond the headings go in the last column, so that none is lost.
    ...headings.map((heading, index) =>
      text<ShownRow>(heading, 18, ({ cells = [] }) =>
        cells.slice(index, index + 1 < headings.length ? index + 1 : undefined).join(','),
      ),
    ),
  ];
  return streamCsv(columns, pages(), facility.currency);
}
