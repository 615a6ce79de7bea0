// Records hold members and authors by id. A view asks for each name where it shows one.
import { inBatches } from '../../database/expressions';
import type { NameSource } from './repository/names';

/** Null once the person has deleted their account. */
export type NameOf = (personId: string) => string | null;

/** Makes the view once with no names, to learn whose it needs. */
export function peopleIn(view: (nameOf: NameOf) => unknown, ids = new Set<string>()): Set<string> {
  view((id) => {
    ids.add(id);
    return null;
  });
  return ids;
}

export async function withNames<View>(source: NameSource, view: (nameOf: NameOf) => View): Promise<View> {
  const names = new Map<string, string | null>();
  for (const batch of inBatches([...peopleIn(view)])) {
    for (const { id, name } of await source(batch)) names.set(id, name);
  }
  return view((id) => names.get(id) ?? null);
}

export type Presenter<Item, View> = (item: Item, nameOf: NameOf) => View;

export const presentAll = <Item, View>(
  source: NameSource,
  items: readonly Item[],
  present: Presenter<Item, View>,
): Promise<View[]> => withNames(source, (nameOf) => items.map((item) => present(item, nameOf)));
