import { nearestFirst, type Position } from '@facility/domain/geo';
import type { Listing } from '../../api/discover';

export type RankedListing = Listing & { metres?: number };

export const hasPosition = <Place extends Listing>(listing: Place): listing is Place & Position =>
  listing.lat !== null && listing.lng !== null;

/** Nearest first, and then those whose facility gave no position, in the order that they came. */
export const byDistance = (listings: readonly Listing[], origin: Position): RankedListing[] => [
  ...nearestFirst(listings.filter(hasPosition), origin),
  ...listings.filter((listing) => !hasPosition(listing)),
];
