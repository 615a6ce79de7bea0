import type { Db } from './database';
import type { Row } from './tables';

type Key = Row<'settings'>['key'];

export async function readSetting(db: Db, key: Key): Promise<string | undefined> {
  return (await db.selectFrom('settings').select('value').where('key', '=', key).executeTakeFirst())?.value;
}

/** Stores `value` unless the key has one, and returns whichever stands. */
export async function setOnce(db: Db, key: Key, value: string): Promise<string> {
  await db
    .insertInto('settings')
    .values({ key, value })
    .onConflict((on) => on.doNothing())
    .execute();
  return (await readSetting(db, key)) ?? value;
}

export async function changeSetting(db: Db, key: Key, value: string): Promise<void> {
  await db.updateTable('settings').set({ value }).where('key', '=', key).execute();
}
