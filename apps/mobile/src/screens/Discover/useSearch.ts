import { useState } from 'react';
import type { ListingSearch } from '../../api/discover';
import { onSignOut } from '../../session';
import { deviceValue, isString } from '../../storage/deviceValue';

const lastArea = deviceValue('discover.area', isString);
onSignOut(() => lastArea.clear());

export type ChangeSearch = (change: Partial<ListingSearch>) => void;

/** The area is remembered, so that someone without location does not type it on every visit. */
export function useSearch(): [ListingSearch, ChangeSearch] {
  const [search, setSearch] = useState<ListingSearch>(() => ({
    kind: 'facilities',
    area: lastArea.read() ?? '',
  }));
  return [
    search,
    (change) => {
      if (change.area !== undefined) lastArea.write(change.area);
      setSearch((before) => ({ ...before, ...change }));
    },
  ];
}
