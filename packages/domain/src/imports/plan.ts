// From a file's tables to the people and passes that it would add. The same input always gives the same plan.
import { memoized } from '../memoized';
import { invalid } from '../refusal';
import { foldForSearch } from '../search';
import { excerptOf } from './cells';
import type { Cell, Table } from './cells';
import { askAboutCounts } from './countColumns';
import { FIELDS, REPEATABLE } from './fields';
import type { Columns, Field } from './fields';
import { findRowsAndPeople } from './findings';
import type { Finding } from './findings';
import { findHeadings, matchColumns } from './headings';
import { optionNamed } from './interview';
import type { Interview, Option } from './interview';
import { MAX_COLUMNS, MAX_NAMES } from './limits';
import { offerOf } from './reading';
import type { Destination, NewPassType, PassRead } from './reading';
import { rowReader } from './readRows';
import type { Positions } from './rowCells';
import { isInDoubt, joinSections } from './sections';

export interface ColumnRead {
  heading: string;
  /** Its first value. */
  example: string;
  field: Field | null;
}

export interface Plan {
  headings: Cell[];
  columns: ColumnRead[];
  /** The rows are read as these are taken, and only then has the interview all its questions. */
  findings: Generator<Finding>;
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

function assertFew(count: number, field: Field): void {
  if (count > MAX_NAMES) throw invalid({ code: 'tooManyNames', field, limit: MAX_NAMES }, 'base64');
}

/** Each takes its terms from the first pass of its name. */
function newPassTypes(firsts: PassRead[], destination: Destination, interview: Interview): NewPassType[] {
  const known = new Set(destination.passTypes.map(({ name }) => foldForSearch(name)));
  const options = destination.classTypes.map(({ id, name }) => optionNamed(id, name));
  const groupClasses = destination.classTypes.filter(({ isGroup }) => isGroup).map(({ id }) => id);
  return firsts
    .filter(({ name }) => !known.has(foldForSearch(name)))
    .map((pass) => {
      const { name } = pass;
      const asked = { id: `classes:${foldForSearch(name)}`, about: { code: 'classes', name } } as const;
      const chosen = options.length > 0 ? interview.choices(asked, options, groupClasses) : [];
      return { ...offerOf(pass), classTypeIds: [...new Set(chosen)] };
    });
}

/** Passes them on, and then gives the pass types and levels that their rows name. */
function* withCatalog(
  findings: Iterable<Finding>,
  destination: Destination,
  interview: Interview,
): Generator<Finding> {
  const [passes, levels] = [new Map<string, PassRead>(), new Map<string, string>()];
  const keyOf = memoized(foldForSearch);
  for (const finding of findings) {
    yield finding;
    if (finding.kind !== 'row' || finding.row.outcome === 'problem') continue;
    const { pass, person } = finding.row;
    if (pass && !passes.has(keyOf(pass.name))) passes.set(keyOf(pass.name), pass);
    if (person?.level && !levels.has(keyOf(person.level))) levels.set(keyOf(person.level), person.level);
  }
  assertFew(interview.questions.filter(({ id }) => id.startsWith('status:')).length, 'status');
  assertFew(passes.size, 'passName');
  assertFew(levels.size, 'level');
  const passTypes = newPassTypes([...passes.values()], destination, interview);
  yield { kind: 'catalog', passTypes, levels: [...levels.values()] };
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
  const { headings, lines } = joinSections(table.rows, first, interview);
  if (lines.length === 0) throw invalid('emptyFile', 'base64');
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
  const found = hasNames
    ? findRowsAndPeople(rowReader({ lines, headings, positions, inDoubt, waiting }, destination, interview))
    : [];
  return { headings, columns, findings: withCatalog(found, destination, interview) };
}
