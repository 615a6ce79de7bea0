import type { ReactNode } from 'react';
import type { ScheduledSession } from '../../api/schedule';
import { Row } from '../../components';
import { formatTimeRange } from '../../locales';
import { useNav } from '../../navigation';
import { assistedBy, occupancyPill, teacherOf } from './sessionFacts';

export function SessionRow({ session }: { session: ScheduledSession }): ReactNode {
  const nav = useNav();
  return (
    <Row
      title={session.classType.name}
      colour={session.classType.colour}
      facts={[formatTimeRange(session.startTime, session.endTime), teacherOf(session), assistedBy(session)]}
      pill={occupancyPill(session)}
      onPress={() => nav.go('SessionDetail', { sessionId: session.id })}
    />
  );
}
