import { parsePhone } from '../contact';
import { MAX_CONTACTS, MAX_LEVEL_NAME_LENGTH, MAX_MEMBER_NOTES_LENGTH, MAX_NAME_LENGTH } from '../textLimits';
import { textOf } from './cells';
import type { Cell } from './cells';
import type { PersonRead } from './reading';
import type { RowCells } from './rowCells';
import { inSpokenOrder, joinName, readContacts, readLine, readText } from './values';

export const CONTACT_FIELDS = ['phone', 'email', 'otherContacts'] as const;

/** "As above", which is no name. */
const DITTO = /^(["'”〃↑]+|ditto|same( as above)?|상동|동일)$/i;

const isKoreanWith = (name: string, familyName: string): boolean =>
  /^\p{sc=Hangul}{3,}$/u.test(name) && name.startsWith(familyName);

export function readName(row: RowCells): string {
  const [whole = '', first, last = ''] = (['name', 'firstName', 'lastName'] as const).map((field) =>
    row.read(field, (cell) => readLine(cell, MAX_NAME_LENGTH)),
  );
  if (row.verbatim) return whole;
  // Beside a last name, "Name" and 이름 can be the first name or the whole one.
  const isWhole = !last || ` ${whole.replace(',', ' ')} `.includes(` ${last} `) || isKoreanWith(whole, last);
  return whole && (isWhole || first) ? inSpokenOrder(whole) : joinName(first ?? whole, last);
}

export function readPerson(row: RowCells, country: string, readMileage: (cell: Cell) => number): PersonRead {
  const name = readName(row);
  const isDitto = !row.verbatim && DITTO.test(name);
  if ((name === '' || isDitto) && row.problems.length === 0) row.refuse('name', 'nameMissing');
  if (name.length > MAX_NAME_LENGTH)
    row.refuse('name', { code: 'textTooLong', limit: MAX_NAME_LENGTH }, name);

  const listed: string[] = [];
  for (const field of CONTACT_FIELDS)
    row.readAll(field, (cell) => listed.push(...readContacts(cell, country)));
  const contacts = [...new Set(listed)];
  if (contacts.length > MAX_CONTACTS) row.refuse(null, { code: 'tooManyContacts', limit: MAX_CONTACTS });
  return {
    name,
    contacts,
    kioskPhone: row.read('kioskPhone', (cell) => parsePhone(textOf(cell), country)) ?? null,
    notes: row.readAll('notes', (cell) => readText(cell, MAX_MEMBER_NOTES_LENGTH)).join('\n'),
    level: row.read('level', (cell) => readLine(cell, MAX_LEVEL_NAME_LENGTH)) ?? null,
    mileage: row.read('mileage', readMileage) ?? null,
  };
}
