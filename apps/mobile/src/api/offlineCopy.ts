// The user's own bookings, passes and benefits, kept on the device so that they can be read with no connection.
import type { Query as CachedQuery, QueryKey } from '@tanstack/react-query';
import { onSignOut, useSession } from '../session/store';
import { deviceValue, isRecord } from '../storage/deviceValue';
import { isRefusal } from './errors';
import { queryClient } from './queryClient';

/** Only queries whose key starts with this are kept. */
export const KEPT = 'kept';

interface Copy {
  key: QueryKey;
  data: unknown;
  updatedAt: number;
}

const isCopy = (stored: unknown): stored is Copy =>
  isRecord(stored) &&
  Array.isArray(stored.key) &&
  stored.key[0] === KEPT &&
  typeof stored.updatedAt === 'number' &&
  (Array.isArray(stored.data) || (isRecord(stored.data) && Array.isArray(stored.data.pages)));

// Give the key a new number when a kept answer changes shape.
const copies = deviceValue(
  'offline.1',
  (stored): stored is Copy[] => Array.isArray(stored) && stored.every(isCopy),
);

/** Of a paged list, the first page is kept. */
function copyOf({ queryKey, state: { data, dataUpdatedAt, error } }: CachedQuery): Copy[] {
  if (data === undefined || isRefusal(error)) return [];
  const pages = isRecord(data) && Array.isArray(data.pages) ? data.pages.slice(0, 1) : undefined;
  return [{ key: queryKey, data: pages ? { pages, pageParams: [''] } : data, updatedAt: dataUpdatedAt }];
}

queryClient.setQueryDefaults([KEPT], { gcTime: Infinity });

if (useSession.getState().tokens) {
  for (const { key, data, updatedAt } of copies.read() ?? [])
    queryClient.setQueryData(key, data, { updatedAt });
}

const cache = queryClient.getQueryCache();
cache.subscribe((event) => {
  const arrived = event.type === 'updated' && event.action.type === 'success';
  if (arrived && event.query.queryKey[0] === KEPT && useSession.getState().tokens) {
    copies.write(cache.findAll({ queryKey: [KEPT] }).flatMap(copyOf));
  }
});

onSignOut(copies.clear);

/** Query options that show one item of a kept list until, or unless, the server answers. */
export function startingFromKept<Item extends { id: string }>(
  listKey: QueryKey,
  id: string,
): { initialData: () => Item | undefined; initialDataUpdatedAt: () => number | undefined } {
  const find = (): { item: Item; updatedAt: number } | undefined =>
    cache
      .findAll({ queryKey: listKey })
      .flatMap(({ state }) => {
        const data = state.data as Item[] | { pages: { items: Item[] }[] } | undefined;
        const items = Array.isArray(data) ? data : data?.pages.flatMap((page) => page.items);
        const item = items?.find((candidate) => candidate.id === id);
        return item ? [{ item, updatedAt: state.dataUpdatedAt }] : [];
      })
      .sort((a, b) => b.updatedAt - a.updatedAt)[0];
  return { initialData: () => find()?.item, initialDataUpdatedAt: () => find()?.updatedAt };
}
