import { isTimeZone } from '@facility/domain/zones';
import { sql } from 'kysely';
import type { Tx } from '../../database';
import type { Step } from '../statement';

/** Format 1 took any name that Node knows, among them short ones of its own such as "JST". */
async function spellZonesOut(tx: Tx): Promise<void> {
  const { rows } = await sql<{ timeZone: string }>`select distinct "timeZone" from facilities`.execute(tx);
  for (const { timeZone } of rows.filter((row) => !isTimeZone(row.timeZone))) {
    const name = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    await sql`update facilities set "timeZone" = ${name} where "timeZone" = ${timeZone}`.execute(tx);
  }
}

export const zoneRules: Step[] = [
  `create table "zoneRules" ("facilityId" text primary key references facilities (id), offsets text not null)`,
  spellZonesOut,
];
