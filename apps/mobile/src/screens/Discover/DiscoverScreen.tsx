import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListings } from '../../api/discover';
import { Banner, IconButton, ListPage, Page, useDebounced } from '../../components';
import { loadMore } from '../../components/page/ListPage';
import { StaleNotice } from '../../components/states';
import { useNav } from '../../navigation';
import { InboxButton } from '../../notifications';
import { mapObstacle, PlacesMap, useFeature, usePosition } from '../../permissions';
import { useIsGuest } from '../../session';
import { SignInButton } from '../Account/guestParts';
import { byDistance, hasPosition } from './arrange';
import { ListingRow, openListing } from './ListingRow';
import { DistanceControl, Filters } from './SearchControls';
import { useEmptyState } from './useEmptyState';
import { useSearch } from './useSearch';

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const [search, change] = useSearch();
  const isGuest = useIsGuest();
  const text = useDebounced(search.text.trim());
  const sought = { ...search, text };
  const query = useListings(sought);
  const feature = useFeature('sortByDistance');
  const whereabouts = usePosition(feature);
  const [view, setView] = useState<'list' | 'map' | 'failed'>('list');

  const needsEveryMatch = feature.isOn || view === 'map' || query.data?.length === 0;
  useEffect(() => {
    if (needsEveryMatch) loadMore(query);
  }, [needsEveryMatch, query]);

  // Part of the matches could leave out the nearest, so the order stays by name until all are here.
  const origin = query.hasNextPage ? undefined : whereabouts.position;
  const { data } = query;
  const listings = useMemo(() => (data && origin ? byDistance(data, origin) : data), [data, origin]);
  const places = useMemo(() => data?.filter(hasPosition) ?? [], [data]);

  const empty = useEmptyState(sought, change, data?.length === 0);
  const noMap = view === 'failed' ? view : view === 'map' && mapObstacle();
  const frame = {
    title: t('discover.title'),
    actions: (
      <>
        <IconButton
          icon={view === 'list' ? 'map' : 'list'}
          label={t(view === 'list' ? 'discover.showMap' : 'discover.showList')}
          onPress={() => setView(view === 'list' ? 'map' : 'list')}
        />
        {isGuest ? <SignInButton /> : <InboxButton />}
      </>
    ),
    toolbar: <Filters search={search} change={change} />,
  };
  const order = <DistanceControl feature={feature} whereabouts={whereabouts} isSorted={!!origin} />;

  if (view === 'map' && !noMap) {
    return (
      <Page {...frame} scroll={false}>
        {order}
        <StaleNotice query={query} />
        {data?.length === 0 && <Banner tone="neutral" message={empty.title} />}
        <PlacesMap
          places={places}
          centre={text ? undefined : whereabouts.position}
          onOpen={(id) => openListing(nav, search.kind, id)}
          onFailed={() => setView('failed')}
        />
      </Page>
    );
  }

  return (
    <ListPage
      {...frame}
      query={{ ...query, data: listings }}
      listKey={JSON.stringify(sought)}
      keyOf={(listing) => listing.id}
      renderItem={(listing) => <ListingRow listing={listing} approximate={whereabouts.approximate} />}
      top={
        <>
          {order}
          {noMap && (
            <Banner
              tone="neutral"
              icon="map"
              message={t('discover.listInstead', { why: t(`permissions.map.${noMap}`) })}
            />
          )}
        </>
      }
      empty={empty}
    />
  );
}
