import { textOf } from '@facility/domain/imports/cells';
import { Interview } from '@facility/domain/imports/interview';
import { planImport } from '@facility/domain/imports/plan';
import type { Destination, NewPassType, Person, RowRead } from '@facility/domain/imports/reading';
import { gunzipSync } from 'node:zlib';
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
}

const ROWS_A_PAGE = 50;
/** How much one transaction takes on. A person counts as one, and so does each of their passes. */
const BATCH_WEIGHT = 200;

/** Collects a list's items, and hands on a part whenever they weigh `full`. */
function packer<Item>(full: number, handOn: (position: number, items: Item[]) => void) {
  let [items, weight, position] = [[] as Item[], 0, 0];
  function flush(): void {
    if (items.length > 0) handOn(position++, items);
    [items, weight] = [[], 0];
  }
  function add(item: Item, itsWeight = 1): void {
    items.push(item);
    weight += itsWeight;
    if (weight >= full) flush();
  }
  return { add, flush };
}

const needsALook = ({ outcome, notices }: RowRead): boolean =>
  outcome === 'problem' || outcome === 'passedOver' || notices.length > 0;

export async function readFile(
  { gzipped, destination, settings }: FileToRead,
  send: (part: Part) => Promise<void>,
): Promise<FileRead> {
  const interview = new Interview(settings.answers);
  const tables = await readTables(gunzipSync(gzipped), interview);
  const { headings, columns, findings } = planImport(tables, destination, interview, settings.columns);

  const ready: Part[] = [];
  const sendReady = (): Promise<unknown> => Promise.all(ready.splice(0).map(send));
  const people = packer<Person>(BATCH_WEIGHT, (position, batch) => ready.push(packPeople(position, batch)));
  const rows = packer<ShownRow>(ROWS_A_PAGE, (position, page) =>
    ready.push(packPart('rows', position, page)),
  );
  const toCheck = packer<ShownRow>(ROWS_A_PAGE, (position, page) => {
    const contacts = page.flatMap(({ person }) => person?.contacts ?? []);
    ready.push(packPart('toCheck', position, page, contacts));
  });
  const counts = { leftOut: 0, problems: 0, toCheck: 0 };
  let catalog: Pick<FileRead, 'passTypes' | 'levels'> = { passTypes: [], levels: [] };
  for (const finding of findings) {
    if (finding.kind === 'person') people.add(finding.person, 1 + finding.person.passes.length);
    else if (finding.kind === 'catalog') catalog = { passTypes: finding.passTypes, levels: finding.levels };
    else {
      const { row, cells } = finding;
      const shown = row.person && row.outcome !== 'problem' ? row : { cells: cells.map(textOf), ...row };
      rows.add(shown);
      if (needsALook(row)) toCheck.add(shown);
      counts.toCheck += Number(needsALook(row));
      counts.leftOut += Number(row.outcome === 'leftOut');
      counts.problems += Number(row.outcome === 'problem');
    }
    if (ready.length > 0) await sendReady();
  }
  for (const list of [people, rows, toCheck]) list.flush();
  await sendReady();
  return { columns, headings: headings.map(textOf), questions: interview.questions, counts, ...catalog };
}
