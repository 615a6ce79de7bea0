import { Kysely } from 'kysely';
import type { KyselyPlugin } from 'kysely';
import type { Database } from './database';
import { giveWay } from './giveWay';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

const MAX_READERS = 3;
const TURN_MS = 10;

function givingWay(): KyselyPlugin {
  let turnEnds = performance.now() + TURN_MS;
  return {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (performance.now() < turnEnds) return result;
      await giveWay();
      turnEnds = performance.now() + TURN_MS;
      return result;
    },
  };
}

/** Connections that only read, each opened when it is first needed. They leave the one that writes free. */
export function sqliteReaders(file: string): Pick<Database, 'longSnapshot' | 'close'> {
  const readers: { db: Kysely<Tables>; users: number }[] = [];

  function leastBusy(): (typeof readers)[number] {
    const [best] = readers.toSorted((a, b) => a.users - b.users);
    if (best && (best.users === 0 || readers.length === MAX_READERS)) return best;
    const reader = { db: new Kysely<Tables>({ dialect: sqliteDialect(file, true) }), users: 0 };
    readers.push(reader);
    return reader;
  }

  return {
    async longSnapshot(work) {
      const reader = leastBusy();
      reader.users += 1;
      const snapshot = reader.db.transaction().setAccessMode('read only');
      return snapshot.execute((tx) => work(tx.withPlugin(givingWay()))).finally(() => (reader.users -= 1));
    },
    close: async () => void (await Promise.all(readers.map(({ db }) => db.destroy()))),
  };
}
