import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { useUpCode } from '../../../records/accounts/codeRepository';
import { throwAwayDatabase } from '../../../testing/database';
import { connect } from '../../database';
import { migrate } from '../../migrate';
import { MIGRATIONS } from '..';

test('a code sent before the upgrade works after it', async () => {
  const { address, drop } = await throwAwayDatabase();
  const database = await connect(address);
  onTestFinished(() => database.close().then(drop));
  await migrate(database, MIGRATIONS.slice(0, 1));
  await sql`insert into "signInCodes" values ('ana', 'her code', 2000)`.execute(database.db);

  await migrate(database);
  const guess = { contactHash: 'ana', addressHash: 'home', codeHash: 'her code' };
  expect(await useUpCode(database.db, guess, 1000)).toBe(true);
});
