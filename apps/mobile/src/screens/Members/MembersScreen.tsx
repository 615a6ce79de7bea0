import {
  EXPIRING_WITHIN_DAYS,
  LOW_SESSIONS,
  MEMBER_FILTERS,
  MEMBER_SORTS,
  NEW_FOR_DAYS,
  SORT_ORDERS,
} from '@facility/domain/passes/memberStatus';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMembers, type MemberRow } from '../../api/members';
import {
  Avatar,
  Chips,
  Empty,
  IconButton,
  ListPage,
  Row,
  SearchBox,
  Stack,
  Text,
  TwoPane,
  useDebounced,
} from '../../components';
import { formatCount, formatDay, joinFacts } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { useManages } from '../../session';
import { useIsWide } from '../../theme';
import { useLevelOptions } from '../Loyalty/useLevelOptions';
import { MemberPage } from './MemberDetailScreen';
import { memberPill } from './memberPill';
import { MemberTableHead, MemberTableRow, useIsRoomy, type ColumnFilter } from './MemberTable';

const FILTER_LIMITS = { new: NEW_FOR_DAYS, expiring: EXPIRING_WITHIN_DAYS, runningLow: LOW_SESSIONS };
const SEARCH_WIDTH = 240;

function MemberLine({ member }: { member: MemberRow }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { pass } = member;
  return (
    <Row
      leading={<Avatar name={member.name} />}
      title={member.name}
      facts={[member.phoneText, member.level?.name]}
      pill={memberPill(member.status)}
      onPress={() => nav.go('MemberDetail', { memberId: member.id })}
    >
      {pass && (
        <Text variant="small" color="muted">
          {joinFacts([
            pass.remainingSessions === null
              ? pass.name
              : t('members.sessionsLeft', { count: pass.remainingSessions }),
            t('members.until', { day: formatDay(pass.endsOn) }),
          ])}
        </Text>
      )}
    </Row>
  );
}

export function MembersScreen(params: ScreenProps<'Members'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const isWide = useIsWide();
  const isRoomy = useIsRoomy();
  const manages = useManages();
  const levels = useLevelOptions();
  const [typed, setTyped] = useState(params.search ?? '');
  const search = useDebounced(typed.trim());
  const status = MEMBER_FILTERS.find((filter) => filter === params.status);
  const levelId = levels.find((level) => level.value === params.levelId)?.value;
  const sorting = {
    sort: MEMBER_SORTS.find((sort) => sort === params.sort) ?? 'name',
    order: SORT_ORDERS.find((order) => order === params.order) ?? 'asc',
  };
  const filter = { search, status, levelId, ...sorting };
  const query = useMembers(filter);

  // In the address, so that a reload keeps it.
  const { setParams } = nav;
  useEffect(() => {
    if (search !== (params.search ?? '')) setParams({ search: search || undefined });
  }, [search, params.search, setParams]);

  function clearFilters(): void {
    setTyped('');
    setParams({ status: undefined, levelId: undefined });
  }

  const byStatus: ColumnFilter = {
    label: t('members.statusFilter'),
    options: [
      { value: undefined, label: t('common.all') },
      ...MEMBER_FILTERS.map((value) => ({ value, label: t(`members.status.${value}`) })),
    ],
    value: status,
    onChange: (chosen) => setParams({ status: chosen }),
  };
  const byLevel: ColumnFilter = {
    label: t('loyalty.level'),
    options: [{ value: undefined, label: t('members.allLevels') }, ...levels],
    value: levelId,
    onChange: (chosen) => setParams({ levelId: chosen }),
  };
  const hasLevels = levels.length > 0;
  const searchBox = <SearchBox label={t('members.search')} value={typed} onChange={setTyped} />;
  const add = { label: t('members.add'), onPress: () => nav.go('AddMember') };
  const total = query.data?.total;

  const list = (
    <ListPage
      title={t('members.title')}
      subtitle={joinFacts([
        total !== undefined && t('members.total', { count: total, shown: formatCount(total) }),
        (status === 'new' || status === 'expiring' || status === 'runningLow') &&
          t(`members.filterNote.${status}`, { limit: FILTER_LIMITS[status] }),
      ])}
      actions={
        <>
          {isRoomy && <View style={{ width: SEARCH_WIDTH }}>{searchBox}</View>}
          {isWide && <IconButton icon="personAdd" {...add} />}
          {manages && (
            <IconButton icon="transfer" label={t('moving.title')} onPress={() => nav.go('Moving')} />
          )}
          {manages && (
            <IconButton icon="level" label={t('loyalty.levels')} onPress={() => nav.go('Levels')} />
          )}
        </>
      }
      toolbar={
        isWide ? (
          <>
            {!isRoomy && searchBox}
            <MemberTableHead
              sorting={sorting}
              onSort={({ sort, order }) => setParams({ sort, order })}
              status={byStatus}
              level={hasLevels ? byLevel : undefined}
            />
          </>
        ) : (
          <Stack gap="xs">
            {searchBox}
            <Chips wrap {...byStatus} />
          </Stack>
        )
      }
      top={!isWide && hasLevels && <Chips wrap {...byLevel} />}
      wide={isWide}
      dense={isWide}
      query={{ ...query, data: query.data?.items }}
      listKey={Object.values(filter).join()}
      keyOf={(member) => member.id}
      renderItem={(member) =>
        isWide ? (
          <MemberTableRow
            member={member}
            showsLevel={hasLevels}
            selected={member.id === params.chosenId}
            onPress={() => setParams({ chosenId: member.id })}
          />
        ) : (
          <MemberLine member={member} />
        )
      }
      empty={
        search || status || levelId
          ? {
              icon: 'search',
              title: t('members.noMatch'),
              message: t('members.noMatchHint'),
              action: { label: t('members.clearFilters'), onPress: clearFilters },
            }
          : { icon: 'members', title: t('members.none'), message: t('members.noneHint') }
      }
      add={isWide ? undefined : add}
    />
  );
  const detail = params.chosenId ? (
    <MemberPage key={params.chosenId} anyId={params.chosenId} inPane />
  ) : (
    <Stack grow style={{ justifyContent: 'center' }}>
      <Empty icon="person" title={t('members.table.choose')} message={t('members.table.chooseHint')} />
    </Stack>
  );
  return <TwoPane broadList list={list} detail={detail} />;
}
