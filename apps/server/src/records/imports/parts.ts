// What is kept of a file. Confirming deletes all but `terms` and `people`, and each batch then deletes its people.
// A draft that is not confirmed goes whole.
import type { Columns } from '@facility/domain/imports/fields';
import type { Answers, Question } from '@facility/domain/imports/interview';
import type { ColumnRead } from '@facility/domain/imports/plan';
import type { NewPassType, Person, RowRead } from '@facility/domain/imports/reading';
import type { Currency } from '@facility/domain/money';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { Row } from '../../database/tables';

/** What the operator has said about the file. */
export interface ImportSettings {
  country: string;
  columns?: Columns;
  answers: Answers;
}

/** A row that is not imported keeps its cells. */
export type ShownRow = RowRead & { cells?: string[] };

export interface PartContents {
  preview: {
    settings: ImportSettings;
    columns: ColumnRead[];
    headings: string[];
    questions: Question[];
    /** The rows whose person, and whose pass, the facility has already. */
    knownMemberRows: number[];
    knownPassRows: number[];
  };
  terms: {
    currency: Currency;
    newPassTypes: NewPassType[];
    /** The facility's own at the preview, which may be renamed or archived before the last batch. */
    knownPassTypes: { id: string; name: string }[];
    newLevels: string[];
  };
  /** A page of the preview, with all rows or only some. */
  rows: ShownRow[];
  toCheck: ShownRow[];
  /** A batch. */
  people: Person[];
}

export type Part = Omit<Row<'importParts'>, 'importId'>;

export const packPart = <List extends keyof PartContents>(
  list: List,
  position: number,
  contents: PartContents[List],
  contacts: string[] = [],
): Part => ({
  list,
  position,
  contacts: ` ${contacts.join(' ')} `,
  bytes: gzipSync(JSON.stringify(contents), { level: 1 }),
});

export const packPeople = (position: number, people: Person[]): Part =>
  packPart(
    'people',
    position,
    people,
    people.flatMap(({ contacts, kioskPhone }) => (kioskPhone ? [...contacts, kioskPhone] : contacts)),
  );

/** A part is small, and handing it to another thread would cost more than unpacking it. */
export const unpackPart = <List extends keyof PartContents>(bytes: Buffer): PartContents[List] =>
  JSON.parse(gunzipSync(bytes).toString()) as PartContents[List];
