import type { Sport } from '@facility/domain/vocabulary';
import { api, type Call } from './client';
import { useApiQuery, usePagedQuery, type PagedQuery, type Query } from './hooks';
import type { ItemOf } from './types';

export type Listing = ItemOf<'/facilities'> | ItemOf<'/instructors'>;

/** There is no position here, on purpose: it never leaves the device. */
export interface ListingSearch {
  kind: 'facilities' | 'instructors';
  sport?: Sport;
  /** An area, a facility's name, or both. */
  text: string;
}

/** Long pages, because sorting by distance needs every match. */
const PAGE_LENGTH = 500;

function readListings(
  { kind, sport, text }: ListingSearch,
  page: { cursor?: string; limit: number },
): Call<{ items: Listing[]; nextCursor: string | null }> {
  const params = { query: { sport, search: text || undefined, ...page } };
  return kind === 'facilities' ? api.GET('/facilities', { params }) : api.GET('/instructors', { params });
}

export const useListings = (search: ListingSearch): PagedQuery<Listing> =>
  usePagedQuery(['discover', search], (cursor) => readListings(search, { cursor, limit: PAGE_LENGTH }), {
    keepPrevious: true,
  });

/** Whether the text finds anything in any sport. */
export const useFindsInAnySport = ({ kind, text }: ListingSearch, enabled: boolean): Query<boolean> =>
  useApiQuery(['discoverAny', kind, text], () => readListings({ kind, text }, { limit: 20 }), {
    enabled,
    select: ({ items }) => items.length > 0,
  });
