import { localDigitsOf } from '@facility/domain/contact';
import { sql } from 'kysely';
import type { Tx } from '../../database';
import { inBatches } from '../../expressions';
import type { Step } from '../statement';

type Swap = [from: string, to: string];

const LETTERS: Swap[] = Object.entries({
  ...{ ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ŧ: 't' },
  ...{ æ: 'ae', œ: 'oe', þ: 'th', ß: 'ss' },
});
const JOINERS = [..." '‘’ʻʼ`′‐‒–—−-"].map((mark): Swap => [mark.replace("'", "''"), '']);

/** What is stored is folded already, but for these. */
function refold(table: string, column: string, swaps: Swap[]): string {
  const folded = swaps.reduce((inner, [from, to]) => `replace(${inner}, '${from}', '${to}')`, `"${column}"`);
  return `update ${table} set "${column}" = ${folded} where "${column}" <> ${folded}`;
}

/** A search compares with what the running version makes of a number, so this takes that version's own rule. */
async function fillLocalNumbers(tx: Tx): Promise<void> {
  const numbers = await sql<{ phone: string }>`select phone from members where phone is not null
    union select contact from "memberContacts" where contact not like '%@%'`.execute(tx);
  for (const batch of inBatches(numbers.rows)) {
    const rows = batch.map(({ phone }) => sql`(${phone}, ${localDigitsOf(phone)})`);
    await sql`insert into "localNumbers" values ${sql.join(rows)}`.execute(tx);
  }
}

export const search: Step[] = [
  'drop index member_contacts_by_facility',
  refold('members', 'searchName', [...LETTERS, ...JOINERS]),
  refold('facilities', 'searchName', LETTERS),
  refold('facilities', 'searchArea', LETTERS),

  'alter table members add column "localDigits" text',
  'alter table "memberContacts" add column "localDigits" text',
  'create table "localNumbers" (number text primary key, digits text not null)',
  fillLocalNumbers,
  `update members set "localDigits" = (select digits from "localNumbers" where number = phone)
    where phone is not null`,
  `update "memberContacts" set "localDigits" = (select digits from "localNumbers" where number = contact)`,
  'drop table "localNumbers"',

  // Each holds every column that the list searches or filters on, so that a scan reads no rows.
  `create index members_by_name
    on members ("facilityId", "searchName", id, listed, "deletedAt", phone, "localDigits", "levelId")`,
  'create index member_contacts_by_facility on "memberContacts" ("facilityId", contact, "memberId", "localDigits")',
];
