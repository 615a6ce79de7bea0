// Rows with the same name and a contact in common are one person. The same contact under another name is family.
import type { Reason } from '../refusal';
import { foldForSearch } from '../search';
import { addTo } from '../settlement/inputs';
import { MAX_CONTACTS, MAX_MEMBER_NOTES_LENGTH } from '../textLimits';
import type { Field } from './fields';
import { MAX_PASSES_EACH } from './limits';
import type { PassRead, Person, PersonRead, RowRead } from './reading';

type PersonRow = RowRead & { person: PersonRead };

const passKeyOf = ({ name, startsOn, endsOn }: PassRead): string =>
  `${foldForSearch(name)}|${startsOn}|${endsOn}`;

/** Namesakes' rows that have one of these in common are one person. */
function linksOf({ person, pass, memberRef }: PersonRow): string[] {
  const links = [...person.contacts, ...(memberRef ? [`number ${memberRef}`] : [])];
  return links.length > 0 ? links : [`pass ${pass ? passKeyOf(pass) : ''}`];
}

/** One row can join two others, if it has the phone number of one and the address of the other. */
function groupNamesakes(rows: PersonRow[]): PersonRow[][] {
  const leaders = new Map<string, string>();
  function leaderOf(link: string): string {
    let leader = link;
    for (let next = leaders.get(leader); next; next = leaders.get(leader)) leader = next;
    if (leader !== link) leaders.set(link, leader);
    return leader;
  }
  for (const row of rows) {
    const [first = '', ...others] = linksOf(row).map(leaderOf);
    for (const other of others) if (other !== first) leaders.set(other, first);
  }
  // A name with no contact and no running pass is no second person.
  const anyOther = rows.flatMap(linksOf).find((link) => link !== 'pass ');
  if (anyOther) leaders.set('pass ', anyOther);

  const groups = new Map<string, PersonRow[]>();
  for (const row of rows) addTo(groups, leaderOf(linksOf(row)[0] ?? ''), row);
  return [...groups.values()];
}

const sameness = ({ pass, passRef }: RowRead): string =>
  JSON.stringify(pass && [passKeyOf(pass), pass.totalSessions, pass.remainingSessions, pass.value, passRef]);

/** Adds a row to its person, or says why it cannot be. */
function join(person: Person, { person: read, pass }: PersonRow): [Field | null, Reason] | undefined {
  const row = person.rows[0] ?? 0;
  const [level, mileage] = [person.level ?? read.level, person.mileage ?? read.mileage];
  if (read.level && level && foldForSearch(read.level) !== foldForSearch(level)) {
    return ['level', { code: 'rowsDisagree', row }];
  }
  if ((read.mileage ?? mileage) !== mileage) return ['mileage', { code: 'rowsDisagree', row }];
  const contacts = [...new Set([...person.contacts, ...read.contacts])];
  if (contacts.length > MAX_CONTACTS) return [null, { code: 'tooManyContacts', limit: MAX_CONTACTS }];
  const notes = person.notes.includes(read.notes) ? person.notes : `${person.notes}\n${read.notes}`.trim();
  if (notes.length > MAX_MEMBER_NOTES_LENGTH) {
    return ['notes', { code: 'textTooLong', limit: MAX_MEMBER_NOTES_LENGTH }];
  }
  if (pass && person.passes.length >= MAX_PASSES_EACH) {
    return [null, { code: 'tooManyPasses', limit: MAX_PASSES_EACH }];
  }
  Object.assign(person, {
    level,
    mileage,
    contacts,
    notes,
    kioskPhone: person.kioskPhone ?? read.kioskPhone,
  });
  if (pass) person.passes.push(pass);
  return undefined;
}

function toPerson(rows: PersonRow[]): Person {
  const name = rows[0]?.person.name ?? '';
  const person: Person = {
    name,
    contacts: [],
    kioskPhone: null,
    notes: '',
    level: null,
    mileage: null,
    rows: [],
    passes: [],
  };
  const seen = new Map<string, number>();
  for (const row of rows) {
    const earlier = row.pass && seen.size > 0 && seen.get(sameness(row));
    if (earlier && row.outcome === 'read') {
      Object.assign(row, { outcome: 'repeated', pass: null, notices: [{ code: 'repeated', row: earlier }] });
    }
    const [field = null, reason] = join(person, row) ?? [];
    if (reason) {
      Object.assign(row, { outcome: 'problem', pass: null, notices: [] });
      row.problems.push({ field, text: '', reason });
      continue;
    }
    person.rows.push(row.row);
    if (row.pass && rows.length > 1) seen.set(sameness(row), row.row);
  }
  return person;
}

const bringsPerson = (row: RowRead): row is PersonRow => row.person !== null && row.outcome !== 'problem';

/** From all the rows of one name. It marks those that repeat or contradict an earlier one. */
export function gatherPeople(rows: RowRead[]): Person[] {
  const namesakes = rows.filter(bringsPerson);
  const groups = namesakes.length === 1 ? [namesakes] : groupNamesakes(namesakes);
  for (const group of groups) {
    const [first] = group;
    const other = groups[groups[0] === group ? 1 : 0]?.[0];
    const isInDoubt = group.every(({ person, memberRef }) => person.contacts.length === 0 && !memberRef);
    if (first && other && isInDoubt) first.notices.push({ code: 'namesake', row: other.row });
  }
  return groups.map(toPerson).filter((person) => person.rows.length > 0);
}
