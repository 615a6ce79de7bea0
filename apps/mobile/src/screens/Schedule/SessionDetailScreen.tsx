import { monthOf } from '@facility/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionDetail, type SessionDetail } from '../../api/schedule';
import { Banner, Fact, IconButton, Loaded, Page, Panel } from '../../components';
import { formatFullDay, formatMonth, formatTimeRange, joinFacts, nameOf } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { useManages } from '../../session';
import { CancelledRoster } from './CancelledRoster';
import { ChangesUnderWay } from './ChangesUnderWay';
import { Roster } from './Roster';
import { SessionActions } from './SessionActions';
import { SessionQueue } from './SessionQueue';
import { assistantNames, isFixed, teacherOf } from './sessionFacts';

function Facts({ session }: { session: SessionDetail }): ReactNode {
  const { t } = useTranslation();
  const { day, startTime, endTime, minutes, classType, spaceName, following, status } = session;
  const teacher = teacherOf(session);
  return (
    <Panel>
      <Fact label={t('schedule.form.day')} value={formatFullDay(day)} />
      <Fact
        label={t('schedule.detail.time')}
        value={joinFacts([formatTimeRange(startTime, endTime), t('common.minutes', { count: minutes })])}
      />
      {!!teacher && <Fact label={t('schedule.instructor')} value={teacher} />}
      {session.assistants.length > 0 && (
        <Fact label={t('schedule.assistants')} value={assistantNames(session)} />
      )}
      {!!spaceName && classType.kind !== 'space' && (
        <Fact label={t('schedule.form.space')} value={spaceName} />
      )}
      {following > 0 && status !== 'cancelled' && (
        <Fact
          label={t('schedule.detail.repeats')}
          value={t('schedule.detail.following', { count: following })}
        />
      )}
    </Panel>
  );
}

export function SessionDetailScreen({ sessionId }: ScreenProps<'SessionDetail'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const query = useSessionDetail(sessionId);
  const { classType, status, monthLocked } = query.data ?? {};
  const isCancelled = status === 'cancelled';
  const manages = useManages();
  const canChange = manages && !!query.data && !isFixed(query.data);
  return (
    <Page
      title={classType?.name ?? t('schedule.detail.title')}
      subtitle={
        classType && joinFacts([nameOf('classKind', classType.kind), nameOf('sport', classType.sport)])
      }
      actions={
        canChange && (
          <IconButton
            icon="edit"
            label={t('schedule.form.edit')}
            onPress={() => nav.go('SessionForm', { sessionId })}
          />
        )
      }
    >
      <Loaded query={query}>
        {(session) => (
          <>
            {manages && <ChangesUnderWay runningOnly />}
            {session.changing && !isCancelled && (
              <Banner tone="neutral" message={t('schedule.detail.changing')} />
            )}
            {isCancelled && <Banner tone="warning" message={t('schedule.detail.wasCancelled')} />}
            {monthLocked && (
              <Banner
                tone="neutral"
                icon="lock"
                message={t('schedule.detail.locked', { month: formatMonth(monthOf(session.day)) })}
              />
            )}
            <Facts session={session} />
            {!isCancelled && <Roster session={session} />}
            {!isCancelled && session.classType.kind === 'group' && <SessionQueue session={session} />}
            {/* In a long series, its bookings are given back a moment after it is cancelled. */}
            {isCancelled && session.roster.length === 0 && <CancelledRoster sessionId={sessionId} />}
            {canChange && <SessionActions session={session} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
