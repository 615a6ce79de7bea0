import type { Sport } from '@facility/domain/vocabulary';
import { api } from './client';
import { usePagedQuery, type PagedQuery } from './hooks';
import type { ItemOf } from './types';

export type Listing = ItemOf<'/facilities'> | ItemOf<'/instructors'>;

/** There is no position here, on purpose: it never leaves the device. */
export interface ListingSearch {
  kind: 'facilities' | 'instructors';
  sport?: Sport;
  area: string;
}

/** Long pages, because sorting by distance needs every match. */
const PAGE_LENGTH = 500;

export const useListings = ({ kind, sport, area }: ListingSearch): PagedQuery<Listing> =>
  usePagedQuery<Listing>(
    ['discover', kind, sport, area],
    (cursor) => {
      const params = { query: { sport, area: area || undefined, cursor, limit: PAGE_LENGTH } };
      return kind === 'facilities' ? api.GET('/facilities', { params }) : api.GET('/instructors', { params });
    },
    { keepPrevious: true },
  );
