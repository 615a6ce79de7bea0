import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { ScheduledSession } from '../../api/schedule';
import { Row, type PillProps } from '../../components';
import { formatTimeRange } from '../../locales';
import { useNav } from '../../navigation';

export function seatsPill({ status, bookedCount, capacity }: ScheduledSession): PillProps {
  if (status === 'cancelled') return { label: t('schedule.cancelled'), tone: 'danger' };
  if (status === 'full') return { label: t('schedule.full'), tone: 'success' };
  return {
    label: t('schedule.seats', { bookedCount, capacity }),
    tone: bookedCount > 0 ? 'accent' : 'neutral',
  };
}

/** A space needs no instructor, so it is not said to lack one. */
export const teacherOf = ({ instructor, classType }: ScheduledSession): string | undefined =>
  instructor?.name ?? (classType.kind === 'space' ? undefined : t('schedule.noInstructor'));

export function SessionRow({ session }: { session: ScheduledSession }): ReactNode {
  const nav = useNav();
  return (
    <Row
      title={session.classType.name}
      colour={session.classType.colour}
      facts={[formatTimeRange(session.startTime, session.endTime), teacherOf(session)]}
      pill={seatsPill(session)}
      onPress={() => nav.go('SessionDetail', { sessionId: session.id })}
    />
  );
}
