import { EXPIRING_WITHIN_DAYS, MEMBER_FILTERS, NEW_FOR_DAYS } from '@facility/domain/passes/memberStatus';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers, type MemberRow } from '../../api/members';
import {
  Avatar,
  Chips,
  IconButton,
  ListPage,
  Row,
  SearchBox,
  Stack,
  Text,
  useDebounced,
} from '../../components';
import { formatDay, joinFacts } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { useLevelOptions } from '../Loyalty/useLevelOptions';
import { memberPill } from './memberPill';

const WINDOW_DAYS = { new: NEW_FOR_DAYS, expiring: EXPIRING_WITHIN_DAYS };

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
  const levels = useLevelOptions();
  const [typed, setTyped] = useState(params.search ?? '');
  const search = useDebounced(typed.trim());
  const status = MEMBER_FILTERS.find((filter) => filter === params.status);
  const levelId = levels.find((level) => level.value === params.levelId)?.value;

  // In the address, so that a reload keeps it.
  const { setParams } = nav;
  useEffect(() => {
    if (search !== (params.search ?? '')) setParams({ search: search || undefined });
  }, [search, params.search, setParams]);

  function clearFilters(): void {
    setTyped('');
    setParams({ status: undefined, levelId: undefined });
  }

  return (
    <ListPage
      title={t('members.title')}
      subtitle={
        status === 'new' || status === 'expiring'
          ? t(`members.filterNote.${status}`, { days: WINDOW_DAYS[status] })
          : undefined
      }
      actions={<IconButton icon="level" label={t('loyalty.levels')} onPress={() => nav.go('Levels')} />}
      toolbar={
        <Stack gap="xs">
          <SearchBox label={t('members.search')} value={typed} onChange={setTyped} />
          <Chips<string | undefined>
            label={t('members.statusFilter')}
            options={[
              { value: undefined, label: t('common.all') },
              ...MEMBER_FILTERS.map((value) => ({ value, label: t(`members.status.${value}`) })),
            ]}
            value={status}
            onChange={(chosen) => setParams({ status: chosen })}
          />
          {levels.length > 0 && (
            <Chips<string | undefined>
              label={t('loyalty.level')}
              options={[{ value: undefined, label: t('members.allLevels') }, ...levels]}
              value={levelId}
              onChange={(chosen) => setParams({ levelId: chosen })}
            />
          )}
        </Stack>
      }
      query={useMembers({ search, status, levelId })}
      listKey={[search, status, levelId].join()}
      keyOf={(member) => member.id}
      renderItem={(member) => <MemberLine member={member} />}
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
      add={{ label: t('members.add'), onPress: () => nav.go('AddMember') }}
    />
  );
}
