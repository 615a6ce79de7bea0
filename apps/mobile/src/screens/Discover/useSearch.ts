import { useState } from 'react';
import type { ListingSearch } from '../../api/discover';
import { onSignOut, useSession } from '../../session';
import { deviceValue, isString } from '../../storage/deviceValue';

const lastText = deviceValue('discover.area', isString);
// A guest's search outlasts their signing in.
onSignOut(() => useSession.getState().tokens || lastText.clear());

export type ChangeSearch = (change: Partial<ListingSearch>) => void;

/** The text is remembered, so that someone without location does not type it on every visit. */
export function useSearch(): [ListingSearch, ChangeSearch] {
  const [search, setSearch] = useState<ListingSearch>(() => ({
    kind: 'facilities',
    text: lastText.read() ?? '',
  }));
  return [
    search,
    (change) => {
      if (change.text !== undefined) lastText.write(change.text);
      setSearch((before) => ({ ...before, ...change }));
    },
  ];
}
