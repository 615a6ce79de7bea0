import type { Client } from '../../../testing/client';
import type { Studio } from '../../../testing/studio';

/** The write with this number, counted from now, does all of its work and dies before the commit. */
export function dieInWrite({ context: { database } }: Studio, fatal: number): void {
  const { write } = database;
  let writes = 0;
  database.write = (work) =>
    write(async (tx) => {
      const result = await work(tx);
      if (++writes === fatal) throw new Error('The process died');
      return result;
    });
}

/** Moves the clock into October first. */
export async function tryToLockSeptember(world: { studio: Studio; owner: Client; path: string }) {
  const { studio, owner, path } = world;
  studio.clock.set('2026-10-02T12:00+09:00');
  const month = `${path}/settlement/2026-09`;
  return owner.try.post(`${month}/lock`, { fingerprint: (await owner.get(month)).fingerprint });
}

/** A machine so slow that a batch's time is up whenever it looks. */
export function slowDown({ clock }: Studio): void {
  const now = clock.now.bind(clock);
  clock.now = () => {
    clock.advance(100);
    return now();
  };
}
