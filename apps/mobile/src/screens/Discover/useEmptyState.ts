import { useTranslation } from 'react-i18next';
import { useFindsInAnySport, type ListingSearch } from '../../api/discover';
import type { EmptyProps } from '../../components/states';
import type { ChangeSearch } from './useSearch';

/** Names the filter that leaves nothing, and offers to lift it. */
export function useEmptyState(search: ListingSearch, change: ChangeSearch, isEmpty: boolean): EmptyProps {
  const { t } = useTranslation();
  const { kind, sport, text } = search;
  const textFinds = useFindsInAnySport(search, isEmpty && !!sport && !!text).data;
  const cause = sport && textFinds !== false ? 'sport' : text ? 'area' : 'none';
  const widen = (): void => change(cause === 'area' ? { text: '' } : { sport: undefined });
  return {
    icon: 'discover',
    title: t(`discover.empty.${kind}.${cause}`),
    message: t(`discover.emptyHint.${cause}`, { area: text }),
    action: cause === 'none' ? undefined : { label: t(`discover.widen.${cause}`), onPress: widen },
  };
}
