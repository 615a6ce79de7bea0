import { textOf } from '@facility/domain/imports/cells';
import { Interview } from '@facility/domain/imports/interview';
import { planImport } from '@facility/domain/imports/plan';
import type { Destination, NewPassType, Person, RowRead } from '@facility/domain/imports/reading';
import { gunzipSync } from 'node:zlib';
import { inBatches } from '../../../database/expressions';
import type { ImportCounts } from '../../../database/tables/imports';
import { packPart, packPeople } from '../../../records/imports/parts';
import type { ImportSettings, Part, PartContents, ShownRow } from '../../../records/imports/parts';
import { readTables } from './readTables';

export interface FileToRead {
  gzipped: Buffer;
  destination: Destination;
  settings: ImportSettings;
}

export interface FileRead extends Pick<PartContents['preview'], 'columns' | 'headings' | 'questions'> {
  counts: Pick<ImportCounts, 'leftOut' | 'problems' | 'toCheck'>;
  passTypes: NewPassType[];
  levels: string[];
  parts: Part[];
}

const ROWS_A_PAGE = 50;
/** How much one transaction takes on. A person counts as one, and so does each of their passes. */
const BATCH_WEIGHT = 200;

function inWeighedBatches(people: Person[]): Person[][] {
  const batches: Person[][] = [];
  let weight = Infinity;
  for (const person of people) {
    if (weight >= BATCH_WEIGHT) {
      batches.push([]);
      weight = 0;
    }
    batches.at(-1)?.push(person);
    weight += 1 + person.passes.length;
  }
  return batches;
}

const needsALook = ({ outcome, notices }: RowRead): boolean =>
  outcome === 'problem' || outcome === 'passedOver' || notices.length > 0;

export async function readFile({ gzipped, destination, settings }: FileToRead): Promise<FileRead> {
  const interview = new Interview(settings.answers);
  const tables = await readTables(gunzipSync(gzipped), interview);
  const { lines, headings, columns, rows, people, passTypes, levels } = planImport(
    tables,
    destination,
    interview,
    settings.columns,
  );
  const unread = new Set(
    rows.filter(({ person, outcome }) => !person || outcome === 'problem').map(({ row }) => row),
  );
  const cellsByRow = new Map(
    lines.filter(({ number }) => unread.has(number)).map(({ number, cells }) => [number, cells]),
  );
  const withCells = (read: RowRead): ShownRow =>
    unread.has(read.row) ? { cells: cellsByRow.get(read.row)?.map(textOf), ...read } : read;
  const toCheck = rows.filter(needsALook);
  const countOf = (wanted: RowRead['outcome']): number =>
    rows.filter(({ outcome }) => outcome === wanted).length;
  return {
    columns,
    headings: headings.map(textOf),
    questions: interview.questions,
    counts: { leftOut: countOf('leftOut'), problems: countOf('problem'), toCheck: toCheck.length },
    passTypes,
    levels,
    parts: [
      ...inBatches(rows, ROWS_A_PAGE).map((page, position) =>
        packPart('rows', position, page.map(withCells)),
      ),
      ...inBatches(toCheck, ROWS_A_PAGE).map((page, position) => {
        const contacts = page.flatMap(({ person }) => person?.contacts ?? []);
        return packPart('toCheck', position, page.map(withCells), contacts);
      }),
      ...inWeighedBatches(people).map((batch, position) => packPeople(position, batch)),
    ],
  };
}
