import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLaterSessions, useStaffInstructor } from '../../api/staff';
import { ListPage, Row } from '../../components';
import { formatRelativeDay, formatTimeRange } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { useFacility } from '../../session';

export function LaterSessionsScreen({ instructorId }: ScreenProps<'LaterSessions'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { today } = useFacility();
  return (
    <ListPage
      title={t('staff.lastDay.later')}
      subtitle={useStaffInstructor(instructorId).data?.name}
      help={t('staff.lastDay.laterHelp')}
      query={useLaterSessions(instructorId)}
      keyOf={(session) => session.id}
      sectionOf={(session) => formatRelativeDay(session.day, today)}
      renderItem={(session) => (
        <Row
          colour={session.colour}
          title={session.className}
          facts={[
            formatTimeRange(session.startTime, session.endTime),
            session.isAssisting && t('schedule.assisting'),
            t('staff.lastDay.booked', { count: session.bookedCount }),
            session.seriesId && t('staff.lastDay.weekly'),
          ]}
          onPress={() => nav.go('SessionForm', { sessionId: session.id })}
        />
      )}
      empty={{
        icon: 'checkCircle',
        tone: 'success',
        title: t('staff.lastDay.noneLater'),
        message: t('staff.lastDay.noneLaterHint'),
      }}
    />
  );
}
