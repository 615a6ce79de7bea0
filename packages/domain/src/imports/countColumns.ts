// A pass with no count is unlimited, so a column that may hold its count is never left out unasked.
import { tidy } from '../typed/tidy';
import { excerptOf, isNothing, textOf, wordOf } from './cells';
import type { Cell } from './cells';
import { isOwnExport } from './fields';
import type { Columns } from './fields';
import type { Interview, Option } from './interview';
import { COUNT_FIELDS } from './readPass';
import { SAYS_UNLIMITED } from './values';

/** "7", "7회", "7 left" or "7/10". */
const COUNT = /^\d{1,3}([.,]0+)?( ?(\/|of) ?\d{1,3})?( ?\p{L}[\p{L} ]*)?(\/ ?\d{1,3} ?회)?$/u;
const COUNTS_SESSIONS = /credit|session|visit|class|lesson|punch|count|balance|횟수|회차|회수|잔여/;
const COUNTS_NO_SESSIONS =
  /^(row|rowinyourfile|age|locker(no|number)?|순번|연번|원본행번호|나이|(락커|라커|사물함)(번호)?)$/;

const OPTIONS = [...COUNT_FIELDS, 'noCount' as const].map((value): Option => ({ value, label: value }));

const isCount = (cell: Cell = ''): boolean => COUNT.test(tidy(textOf(cell)));

/** "No." over 1, 2, 3. */
const numbersRows = (word: string, cells: Cell[]): boolean =>
  /^(no|nr|번호|)$/.test(word) &&
  cells.length > 1 &&
  cells.every((cell, index) => Number(textOf(cell)) === index + 1);

function mayCountSessions(heading: Cell, cells: Cell[]): boolean {
  const word = wordOf(textOf(heading));
  const counts = cells.filter(isCount);
  if (COUNTS_NO_SESSIONS.test(word) || numbersRows(word, counts)) return false;
  const others = cells.filter((cell) => !isNothing(cell) && !SAYS_UNLIMITED.test(tidy(textOf(cell))));
  return COUNTS_SESSIONS.test(word) || counts.length * 2 >= others.length;
}

/** Gives the columns with the answers put in, and the rows that wait for one. */
export function askAboutCounts(
  headings: Cell[],
  rows: Cell[][],
  claims: Columns,
  interview: Interview,
): { claims: Columns; waiting: Set<Cell[]> } {
  const waiting = new Set<Cell[]>();
  if (!claims.includes(null) || isOwnExport(claims)) return { claims, waiting };
  const has = (row: Cell[], ...fields: Columns): boolean =>
    claims.some((claim, index) => fields.includes(claim) && !isNothing(row[index] ?? ''));
  const uncounted = rows.filter(
    (row) =>
      !has(row, 'totalSessions', 'remainingSessions') &&
      has(row, 'passName', 'endsOn') &&
      !SAYS_UNLIMITED.test(tidy(textOf(row[claims.indexOf('passName')]))),
  );
  const answered = claims.map((claim, index) => {
    const inDoubt = claim ? [] : uncounted.filter((row) => isCount(row[index]));
    const heading = headings[index] ?? '';
    const cells = inDoubt.length > 0 ? rows.map((row) => row[index] ?? '') : [];
    if (inDoubt.length === 0 || !mayCountSessions(heading, cells)) return claim;
    const column = {
      number: index + 1,
      heading: excerptOf(heading),
      example: excerptOf(inDoubt[0]?.[index]),
    };
    const id = `counts:${index}:${wordOf(column.heading)}`;
    const answer = interview.choice({ id, about: { code: 'counts', ...column } }, OPTIONS);
    if (answer === undefined) for (const row of inDoubt) waiting.add(row);
    return COUNT_FIELDS.find((field) => field === answer) ?? null;
  });
  return { claims: answered, waiting };
}
