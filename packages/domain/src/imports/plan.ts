// From a file's tables to the people and passes that it would add. The same input always gives the same plan.
import { invalid } from '../refusal';
import { foldForSearch } from '../search';
import { excerptOf } from './cells';
import type { Cell, Table } from './cells';
import { askAboutCounts } from './countColumns';
import { FIELDS, REPEATABLE } from './fields';
import type { Columns, Field } from './fields';
import { findHeadings, matchColumns } from './headings';
import { optionNamed } from './interview';
import type { Interview, Option } from './interview';
import { MAX_COLUMNS, MAX_NAMES, MAX_ROWS } from './limits';
import { gatherPeople } from './people';
import { offerOf } from './reading';
import type { Destination, NewPassType, PassRead, Person, RowRead } from './reading';
import { readRows } from './readRows';
import type { Positions } from './rowCells';
import { isInDoubt, joinSections } from './sections';
import type { Line } from './sections';

export interface ColumnRead {
  heading: string;
  /** Its first value. */
  example: string;
  field: Field | null;
}

export interface Plan {
  headings: Cell[];
  lines: Line[];
  columns: ColumnRead[];
  rows: RowRead[];
  people: Person[];
  passTypes: NewPassType[];
  levels: string[];
}

function chooseTable(tables: Table[], interview: Interview): Table {
  const filled = tables.filter(({ rows }) => rows.some((row) => row.some((cell) => cell !== '')));
  const ofPeople = filled.filter(({ rows }) => findHeadings(rows).known > 1);
  const choices = ofPeople.length > 0 ? ofPeople : filled;
  const options = choices.map((table) => optionNamed(String(tables.indexOf(table)), excerptOf(table.name)));
  const answer = choices.length > 1 ? interview.choice({ id: 'sheet', about: 'sheet' }, options) : undefined;
  const table = answer === undefined ? choices[0] : tables[Number(answer)];
  if (!table) throw invalid('emptyFile', 'base64');
  return table;
}

/** A lower table's own column takes no field from the first table. */
function matchAll(headings: Cell[], firstWidth: number): Columns {
  const first = matchColumns(headings.slice(0, firstWidth));
  const isFree = (field: Field): boolean => REPEATABLE.includes(field) || !first.includes(field);
  const more = matchColumns(headings.slice(firstWidth));
  return [...first, ...more.map((field) => (field && isFree(field) ? field : null))];
}

/** Where two columns claim one field, or none holds a name, the operator says which does. */
function settlePositions(
  columns: Omit<ColumnRead, 'field'>[],
  claims: Columns,
  interview: Interview,
): Positions {
  const optionOf = (index: number): Option => ({
    value: String(index),
    label: { code: 'column', number: index + 1, heading: '', example: '', ...columns[index] },
  });
  const hasName = claims.some((field) => field === 'name' || field === 'firstName');
  const positions: Positions = {};
  for (const field of FIELDS) {
    const isMissing = field === 'name' && !hasName;
    const claiming = claims.flatMap((claim, index) => (claim === (isMissing ? null : field) ? index : []));
    if (isMissing || (claiming.length > 1 && !REPEATABLE.includes(field))) {
      const asked = { id: `column:${field}`, about: { code: 'column', field } } as const;
      const answer = interview.choice(asked, claiming.map(optionOf)) ?? (isMissing ? undefined : claiming[0]);
      if (answer !== undefined) positions[field] = [Number(answer)];
    } else if (claiming.length > 0) positions[field] = claiming;
  }
  return positions;
}

function distinct<Item>(items: Item[], nameOf: (item: Item) => string, field: Field): Item[] {
  const firsts = new Map(items.toReversed().map((item) => [nameOf(item), item]));
  const folded = new Map([...firsts].map(([name, item]) => [foldForSearch(name), item]));
  if (folded.size > MAX_NAMES) throw invalid({ code: 'tooManyNames', field, limit: MAX_NAMES }, 'base64');
  return [...folded.values()].reverse();
}

/** Each takes its terms from the first pass of its name. */
function newPassTypes(passes: PassRead[], destination: Destination, interview: Interview): NewPassType[] {
  const known = new Set(destination.passTypes.map(({ name }) => foldForSearch(name)));
  const options = destination.classTypes.map(({ id, name }) => optionNamed(id, name));
  const groupClasses = destination.classTypes.filter(({ isGroup }) => isGroup).map(({ id }) => id);
  return distinct(passes, ({ name }) => name, 'passName')
    .filter(({ name }) => !known.has(foldForSearch(name)))
    .map((pass) => {
      const { name } = pass;
      const asked = { id: `classes:${foldForSearch(name)}`, about: { code: 'classes', name } } as const;
      const chosen = options.length > 0 ? interview.choices(asked, options, groupClasses) : [];
      return { ...offerOf(pass), classTypeIds: [...new Set(chosen)] };
    });
}

/** `assigned` replaces the matching of columns by their headings. */
export function planImport(
  tables: Table[],
  destination: Destination,
  interview: Interview,
  assigned?: Columns,
): Plan {
  const table = chooseTable(tables, interview);
  const first = findHeadings(table.rows);
  const { headings, lines } = joinSections(table.rows, first);
  if (lines.length === 0) throw invalid('emptyFile', 'base64');
  if (lines.length > MAX_ROWS) throw invalid({ code: 'tooManyRows', limit: MAX_ROWS }, 'base64');
  const examples = headings.map((heading, index) => ({
    heading: excerptOf(heading),
    example: excerptOf(
      lines.find(({ cells, isHeading }) => !isHeading && (cells[index] ?? '') !== '')?.cells[index],
    ),
  }));
  const width = examples.findLastIndex(({ heading, example }) => heading || example) + 1;
  if (width > MAX_COLUMNS) throw invalid({ code: 'tooManyColumns', limit: MAX_COLUMNS }, 'base64');

  const shown = examples.slice(0, width);
  const matched = matchAll(headings, first.cells.length);
  const given = shown.map((_column, index) => (assigned ?? matched)[index] ?? null);
  const inDoubt = new Set(lines.filter((line) => isInDoubt(line, given, first.cells.length)));
  const sure = lines.filter((line) => !line.isHeading && !inDoubt.has(line)).map(({ cells }) => cells);
  const { claims, waiting } = askAboutCounts(headings, sure, given, interview);
  const positions = settlePositions(shown, claims, interview);
  const columns = shown.map((column, index) => ({
    ...column,
    field: FIELDS.find((field) => positions[field]?.includes(index)) ?? null,
  }));

  const hasNames = positions.name ?? positions.firstName;
  const rows = hasNames
    ? readRows({ lines, headings, positions, inDoubt, waiting }, destination, interview)
    : [];
  const statuses = interview.questions.filter(({ id }) => id.startsWith('status:'));
  distinct(statuses, ({ id }) => id, 'status');
  const people = gatherPeople(rows);
  const passes = people.flatMap((person) => person.passes);
  const levels = people.flatMap(({ level }) => level ?? []);
  return {
    headings,
    lines,
    columns,
    rows,
    people,
    passTypes: newPassTypes(passes, destination, interview),
    levels: distinct(levels, (name) => name, 'level'),
  };
}
