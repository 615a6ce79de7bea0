import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Membership } from '../../api/memberships';
import { Pill, SummaryCard } from '../../components';
import { formatDayRange, formatShortDay, joinFacts, nameOf } from '../../locales';
import { passPill, stillToPay } from './passFacts';

export function PassSummary({ pass }: { pass: Membership }): ReactNode {
  const { t } = useTranslation();
  const hasLapsed = pass.status === 'expired' && pass.remainingSessions !== 0;
  const balance =
    pass.totalSessions === null
      ? { label: t('memberships.figures.days'), value: pass.remainingDays }
      : {
          label: t(hasLapsed ? 'memberships.figures.lapsed' : 'memberships.figures.sessions'),
          value: `${pass.current || hasLapsed ? pass.remainingSessions : 0} / ${pass.totalSessions}`,
        };
  return (
    <SummaryCard
      title={nameOf('passKind', pass.kind)}
      aside={<Pill {...passPill(pass)} />}
      figures={[balance, { label: t('memberships.figures.lastDay'), value: formatShortDay(pass.endsOn) }]}
      note={joinFacts([formatDayRange(pass.startsOn, pass.endsOn), stillToPay(pass)])}
    />
  );
}
