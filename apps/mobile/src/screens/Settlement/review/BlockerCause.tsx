import { type Month } from '@facility/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthOverview } from '../../../api/settlement';
import { Panel, PanelRow } from '../../../components';
import { formatDay, formatMonth } from '../../../locales';
import { useNav } from '../../../navigation';

type Cause = NonNullable<NonNullable<MonthOverview['lockBlocker']>['cause']>;

/** What makes an earlier month need locking, one tap from where a wrong date is put right. */
export function BlockerCause({
  cause: { kind, id, name, day },
  month,
}: {
  cause: Cause;
  month: Month;
}): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const open: Record<Cause['kind'], () => void> = {
    salary: () => nav.go('InstructorPay', { instructorId: id, month }),
    sale: () => nav.go('SaleDetail', { paymentId: id }),
    refund: () => nav.go('PassDetail', { membershipId: id }),
    session: () => nav.go('SessionDetail', { sessionId: id }),
    adjustment: () => nav.go('Statement', { month, instructorId: id }),
    expense: () => nav.go('Expenses', { month }),
  };
  return (
    <Panel>
      <PanelRow
        label={t(`sales.blocker.${kind}`, { name, day: day ? formatDay(day) : '' })}
        detail={t('sales.blocker.hint', { month: formatMonth(month) })}
        onPress={open[kind]}
      />
    </Panel>
  );
}
