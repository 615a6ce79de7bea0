import { addMonths, type Month } from '@facility/domain/calendar';
import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatementHistory, type Statement } from '../../../api/statements';
import { BarChart, Loaded, Money, Panel, PanelRow, Section } from '../../../components';
import { formatDay, formatMonth, formatShortMonth, joinFacts } from '../../../locales';
import { useChartEnd, useRunningMonth } from '../months';
import { changeSentence, statePill } from '../parts';

const useHistory = ({ month, instructorId }: Statement) =>
  useStatementHistory({ month: useChartEnd(month), instructorId });

export function useChangeFromLastMonth(statement: Statement): string | undefined {
  const running = useRunningMonth();
  const before = addMonths(statement.month, -1);
  const previous = useHistory(statement).data?.months.find(({ month }) => month === before);
  return previous?.total
    ? changeSentence(statement.total - previous.total, statement.month, running, statement.currency)
    : undefined;
}

export function HistorySection(props: { statement: Statement; onMonth: (month: Month) => void }): ReactNode {
  const { statement, onMonth } = props;
  const { currency } = statement;
  const { t } = useTranslation();
  const query = useHistory(statement);
  const paidMonths = query.data?.months.filter(({ total }) => total !== 0).reverse();
  if (paidMonths?.length === 0) return null;
  return (
    <Section title={t('settlement.statement.history')}>
      <Loaded quiet query={query}>
        {({ months }) => (
          <>
            <Panel padded>
              <BarChart
                sequence
                label={t('settlement.year')}
                bars={months.map(({ month, total }) => ({
                  label: formatShortMonth(month),
                  value: total,
                  spoken: t('settlement.statement.historyBar', {
                    month: formatMonth(month),
                    total: formatMoney(total, currency),
                  }),
                  selected: month === statement.month,
                  onPress: () => onMonth(month),
                }))}
              />
            </Panel>
            <Panel>
              {paidMonths?.map(({ month, state, total, paidOn }) => (
                <PanelRow
                  key={month}
                  label={formatMonth(month)}
                  detail={joinFacts([
                    statePill(state).label,
                    paidOn && t('settlement.paid.paidOn', { day: formatDay(paidOn) }),
                  ])}
                  value={<Money amount={total} currency={currency} />}
                  onPress={() => onMonth(month)}
                />
              ))}
            </Panel>
          </>
        )}
      </Loaded>
    </Section>
  );
}
