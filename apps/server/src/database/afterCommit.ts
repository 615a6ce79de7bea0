import type { Database, Tx } from './database';

const waiting = new WeakMap<Tx, Set<() => void>>();

/** Calls `react` once, when other connections can see what `tx` wrote, and never if that is undone. */
export const afterCommit = (tx: Tx, react: () => void): void => void waiting.get(tx)?.add(react);

/** Stands for one call of `database.write`. A `tx` does not: writes that share a commit share it. */
export const currentWrite = (tx: Tx): object => waiting.get(tx) ?? tx;

export const withAfterCommit =
  (write: Database['write']): Database['write'] =>
  async (work) => {
    const reactions = new Set<() => void>();
    const result = await write((tx) => {
      waiting.set(tx, reactions);
      return work(tx);
    });
    for (const react of reactions) react();
    return result;
  };
