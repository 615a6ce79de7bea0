import { t } from 'i18next';
import type { ListingSearch } from '../../api/discover';
import type { EmptyProps } from '../../components/states';
import type { ChangeSearch } from './useSearch';

/** Names the narrowest filter, and offers to lift it. */
export function emptyStateOf({ kind, sport, area }: ListingSearch, change: ChangeSearch): EmptyProps {
  const cause = area ? 'area' : sport ? 'sport' : 'none';
  const widen = (): void => change(cause === 'area' ? { area: '' } : { sport: undefined });
  return {
    icon: 'discover',
    title: t(`discover.empty.${kind}.${cause}`),
    message: t(`discover.emptyHint.${cause}`, { area }),
    action: cause === 'none' ? undefined : { label: t(`discover.widen.${cause}`), onPress: widen },
  };
}
