import type { Month } from '@facility/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthSwitch } from '../../components';
import { useNav, type ScreenProps } from '../../navigation';
import { useFacility } from '../../session';
import { MonthPage } from './month/MonthPage';
import { useIsOperator, useMonthParam, useRunningMonth } from './months';
import { StatementPage } from './statement/StatementPage';

function usePeriod(param: string | undefined) {
  const nav = useNav();
  const month = useMonthParam(param);
  const onMonth = (chosen: Month): void => nav.setParams({ month: chosen });
  return {
    month,
    onMonth,
    toolbar: <MonthSwitch month={month} max={useRunningMonth()} onChange={onMonth} />,
  };
}

/** The tab: the whole month for an operator, and for an instructor their own statement. */
export function SettlementScreen({ month, instructorId }: ScreenProps<'Settlement'>): ReactNode {
  const { t } = useTranslation();
  const ownId = useFacility().instructorId;
  const period = usePeriod(month);
  return useIsOperator() || !ownId ? (
    <MonthPage {...period} chosenId={instructorId} />
  ) : (
    <StatementPage {...period} title={t('settlement.title')} instructorId={ownId} />
  );
}

export function StatementScreen({ month, instructorId }: ScreenProps<'Statement'>): ReactNode {
  return <StatementPage {...usePeriod(month)} instructorId={instructorId} />;
}
