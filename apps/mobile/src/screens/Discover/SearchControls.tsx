import { SPORTS } from '@facility/domain/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListingSearch } from '../../api/discover';
import { Button, Chips, Icon, Inline, SearchBox, Segmented, Stack, Text } from '../../components';
import { choicesOf } from '../../locales';
import { FeatureControl, FeatureLine, type Feature, type Whereabouts } from '../../permissions';
import { useIsWide } from '../../theme';
import type { ChangeSearch } from './useSearch';

export function Filters({ search, change }: { search: ListingSearch; change: ChangeSearch }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const Pair = isWide ? Inline : Stack;
  return (
    <Stack gap="xs">
      <Pair gap="sm">
        <Stack grow={isWide}>
          <Segmented<ListingSearch['kind']>
            label={t('discover.show')}
            value={search.kind}
            onChange={(kind) => change({ kind })}
            options={[
              { value: 'facilities', label: t('discover.facilities') },
              { value: 'instructors', label: t('discover.instructors') },
            ]}
          />
        </Stack>
        <Stack grow={isWide}>
          <SearchBox
            label={t(`discover.search.${search.kind}`)}
            value={search.text}
            onChange={(text) => change({ text })}
          />
        </Stack>
      </Pair>
      <Chips
        label={t('discover.sport')}
        value={search.sport}
        onChange={(sport) => change({ sport })}
        options={[{ value: undefined, label: t('discover.allSports') }, ...choicesOf('sport', SPORTS)]}
      />
    </Stack>
  );
}

interface OrderProps {
  feature: Feature;
  whereabouts: Whereabouts;
  isSorted: boolean;
}

function OrderStatus({ feature, whereabouts, isSorted }: OrderProps): ReactNode {
  const { t } = useTranslation();
  if (whereabouts.notFound) {
    return (
      <FeatureLine words={`${t('permissions.noPosition')} ${t(feature.fallback)}`}>
        <Button compact label={t('common.retry')} onPress={whereabouts.retry} />
      </FeatureLine>
    );
  }
  const order = whereabouts.approximate ? 'discover.nearestFirstRoughly' : 'discover.nearestFirst';
  return (
    <Inline gap="xs">
      <Icon name="navigate" size={14} color="accent" weight="fill" />
      <Text variant="small" color="muted" aria-live="polite" style={{ flexShrink: 1 }}>
        {t(isSorted ? order : 'permissions.locating')}
      </Text>
    </Inline>
  );
}

export function DistanceControl(props: OrderProps): ReactNode {
  return <FeatureControl feature={props.feature} whileOn={<OrderStatus {...props} />} />;
}
