import { isSoldAtDesk } from '@facility/domain/passes/onSale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClassTypes, usePassTypes } from '../../api/catalog';
import {
  IconButton,
  IconTile,
  ListPage,
  Money,
  Row,
  Segmented,
  Text,
  type ListQuery,
  type PageProps,
  type QueryLike,
} from '../../components';
import { nameOf } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { useFacility } from '../../session';
import { allowedClassNames } from './allowedClassNames';

/** What is on offer first, and what is archived after it. */
const asList = <Item extends { archived: boolean }>({
  data,
  error,
  refetch,
}: QueryLike<{ items: Item[] }>): ListQuery<Item> => ({
  data: data && [...data.items].sort((a, b) => Number(a.archived) - Number(b.archived)),
  error,
  refetch,
});

function ClassTypes(frame: PageProps): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  return (
    <ListPage
      {...frame}
      query={asList(useClassTypes())}
      keyOf={({ id }) => id}
      renderItem={({ id, name, kind, sport, colour, minutes, capacity, archived }) => (
        <Row
          title={name}
          colour={colour}
          facts={[
            nameOf('classKind', kind),
            nameOf('sport', sport),
            t('common.minutes', { count: minutes }),
            t('catalog.people', { count: capacity }),
          ]}
          pill={archived ? { label: t('catalog.archived') } : undefined}
          onPress={() => nav.go('ClassTypeForm', { classTypeId: id })}
        />
      )}
      empty={{
        icon: 'class',
        title: t('catalog.classType.empty'),
        message: t('catalog.classType.emptyHint'),
      }}
      add={{ label: t('catalog.classType.add'), onPress: () => nav.go('ClassTypeForm') }}
    />
  );
}

function PassTypes(frame: PageProps): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { currency } = useFacility();
  const classTypes = useClassTypes().data?.items ?? [];
  return (
    <ListPage
      {...frame}
      query={asList(usePassTypes())}
      keyOf={({ id }) => id}
      renderItem={({
        id,
        name,
        kind,
        sessions,
        days,
        price,
        allowedClassTypeIds,
        availability,
        firstTimersOnly,
      }) => (
        <Row
          title={name}
          leading={
            <IconTile
              name={kind === 'oneTime' ? 'ticket' : 'membership'}
              tone={isSoldAtDesk(availability) ? 'accent' : 'neutral'}
            />
          }
          facts={[
            kind === 'sessions' ? t('common.sessions', { count: sessions ?? 0 }) : nameOf('passKind', kind),
            days !== null && t('common.days', { count: days }),
            firstTimersOnly && t('catalog.firstTimer.only'),
          ]}
          value={<Money amount={price} currency={currency} />}
          pill={
            availability === 'everywhere'
              ? undefined
              : {
                  label: t(`catalog.availability.${availability}`),
                  tone: availability === 'noClass' ? 'warning' : 'neutral',
                }
          }
          onPress={() => nav.go('PassTypeForm', { passTypeId: id })}
        >
          <Text variant="small" color="muted" numberOfLines={2}>
            {allowedClassNames(allowedClassTypeIds, classTypes)}
          </Text>
        </Row>
      )}
      empty={{ icon: 'ticket', title: t('catalog.passType.empty'), message: t('catalog.passType.emptyHint') }}
      add={{ label: t('catalog.passType.add'), onPress: () => nav.go('PassTypeForm') }}
    />
  );
}

export function CatalogScreen({ show }: ScreenProps<'Catalog'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const shown = show === 'passes' ? show : 'classes';
  const List = shown === 'passes' ? PassTypes : ClassTypes;
  return (
    <List
      title={t('catalog.title')}
      help={t('catalog.help')}
      actions={<IconButton icon="level" label={t('loyalty.levels')} onPress={() => nav.go('Levels')} />}
      toolbar={
        <Segmented
          label={t('catalog.show')}
          options={(['classes', 'passes'] as const).map((value) => ({ value, label: t(`catalog.${value}`) }))}
          value={shown}
          onChange={(value) => nav.setParams({ show: value })}
        />
      }
    />
  );
}
