import { databaseAddressOf, readEnvironment } from '../cli/environment';
import { connect } from '../database/database';
import { newId } from '../database/ids';
import { migrate } from '../database/migrate';
import { MIGRATIONS } from '../database/migrations';
import { storageForTest, studioForTest } from './forTest';

/** Writes rows as format 1 stored them, and then starts today's server on them. */
export async function formatOne() {
  const address = databaseAddressOf(readEnvironment(await storageForTest()));
  const database = await connect(address);
  await migrate(database, MIGRATIONS.slice(0, 1));
  async function add(table, row) {
    const id = newId();
    await database.db
      .insertInto(table)
      .values({ id, ...row })
      .execute();
    return id;
  }
  const user = (row) => add('users', { role: 'member', createdAt: 0, ...row });
  const ownerId = await user({ email: 'owner@example.com' });
  const texts = {
    name: 'Studio',
    areaText: 'Seoul',
    searchName: 'studio',
    searchArea: 'seoul',
    sports: '[]',
    openHours: '[]',
  };
  const facilityId = await add('facilities', {
    ...texts,
    ownerId,
    timeZone: 'Asia/Seoul',
    currency: 'KRW',
    createdAt: 0,
  });
  return {
    add,
    user,
    ownerId,
    facilityId,
    member: (name, row) =>
      add('members', { facilityId, name, searchName: name, inflowSource: 'walkIn', createdAt: 0, ...row }),
    upgrade: () => database.close().then(() => studioForTest({ address })),
  };
}
