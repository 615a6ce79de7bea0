import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WHILE_OPEN } from '../../api/facility';
import { useSchedule, type ScheduledSession } from '../../api/schedule';
import { Button, IconTile, Loaded, Row, Section } from '../../components';
import { useNav } from '../../navigation';
import { useFacility, useManages } from '../../session';
import { SessionRow } from '../Schedule/SessionRow';

const MOST_ROWS = 6;

/** On a busy day, sessions that have ended make room for those still to come. */
function around(now: number, sessions: ScheduledSession[]): ScheduledSession[] {
  const next = sessions.findIndex(({ endsAt }) => Date.parse(endsAt) > now);
  return sessions.slice(0, next === -1 ? undefined : next + MOST_ROWS).slice(-MOST_ROWS);
}

export function TodaysSessions(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { today } = useFacility();
  const manages = useManages();
  const query = useSchedule({ from: today, to: today, limit: 200 }, WHILE_OPEN);
  const openSchedule = (): void => nav.go('Schedule', { day: today });
  const hasMore = (query.data?.length ?? 0) > MOST_ROWS;
  return (
    <Section
      title={t('dashboard.today')}
      aside={hasMore && <Button compact kind="quiet" label={t('dashboard.seeAll')} onPress={openSchedule} />}
    >
      <Loaded quiet query={query}>
        {(sessions) =>
          sessions.length === 0 ? (
            <Row
              leading={<IconTile name="calendar" tone="neutral" />}
              title={t('dashboard.nothingToday')}
              facts={[manages && t('dashboard.openSchedule')]}
              onPress={openSchedule}
            />
          ) : (
            around(query.dataUpdatedAt, sessions).map((session) => (
              <SessionRow key={session.id} session={session} />
            ))
          )
        }
      </Loaded>
    </Section>
  );
}
