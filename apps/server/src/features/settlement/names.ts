// Views are built and stored without people's names, which are filled in on the way out.
import { inBatches } from '../../database/expressions';
import type { NameSource } from './repository/names';

type Holder = Record<string, unknown>;

const NAMED = [
  ['memberId', 'memberName'],
  ['authorId', 'authorName'],
  ['byId', 'byName'],
] as const;

function visitPeople(view: unknown, visit: (id: string, holder: Holder, nameKey: string) => void): void {
  if (typeof view !== 'object' || view === null) return;
  const holder = view as Holder;
  for (const [idKey, nameKey] of NAMED) {
    const id = holder[idKey];
    if (typeof id === 'string') visit(id, holder, nameKey);
  }
  for (const child of Object.values(holder)) visitPeople(child, visit);
}

export function collectPeople(view: unknown, ids: Set<string>): void {
  visitPeople(view, (id) => ids.add(id));
}

export async function withNames<T>(view: T, source: NameSource): Promise<T> {
  const ids = new Set<string>();
  collectPeople(view, ids);
  const names = new Map<string, string | null>();
  for (const batch of inBatches([...ids])) {
    for (const { id, name } of await source(batch)) names.set(id, name);
  }
  visitPeople(view, (id, holder, nameKey) => {
    holder[nameKey] = names.get(id) ?? null;
  });
  return view;
}
