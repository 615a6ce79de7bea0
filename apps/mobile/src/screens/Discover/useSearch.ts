import { create } from 'zustand';
import type { ListingSearch } from '../../api/discover';
import { onSignOut, useSession } from '../../session';
import { deviceValue, isString } from '../../storage/deviceValue';

/** Remembered, so that someone without location does not type it on every visit. */
const lastText = deviceValue('discover.area', isString);

const firstSearch = (): ListingSearch => ({ kind: 'facilities', text: lastText.read() ?? '' });

// Kept outside the screen, which signing in replaces, so that a guest's search outlasts that.
const useKeptSearch = create(firstSearch);
onSignOut(() => {
  if (useSession.getState().tokens) return;
  lastText.clear();
  useKeptSearch.setState(firstSearch(), true);
});

export type ChangeSearch = (change: Partial<ListingSearch>) => void;

const changeSearch: ChangeSearch = (change) => {
  if (change.text !== undefined) lastText.write(change.text);
  useKeptSearch.setState(change);
};

export const useSearch = (): [ListingSearch, ChangeSearch] => [useKeptSearch(), changeSearch];
