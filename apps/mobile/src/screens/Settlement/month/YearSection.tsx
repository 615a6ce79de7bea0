import { type Month } from '@facility/domain/calendar';
import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useYearChart } from '../../../api/settlement';
import { BarChart, Loaded, Panel, Section } from '../../../components';
import { formatMonth, formatShortMonth } from '../../../locales';
import { useFacility } from '../../../session';
import { useChartEnd } from '../months';

export function YearSection({
  month,
  onMonth,
}: {
  month: Month;
  onMonth: (month: Month) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const query = useYearChart(useChartEnd(month));
  const tallest = Math.max(0, ...(query.data?.months.flatMap((bar) => [bar.income, bar.expenses]) ?? []));
  return (
    <Section
      title={t('settlement.year')}
      aside={tallest > 0 && t('settlement.tallestBar', { amount: formatMoney(tallest, currency) })}
    >
      <Panel padded>
        <Loaded quiet query={query}>
          {({ months }) => (
            <BarChart
              sequence
              label={t('settlement.year')}
              series={[t('settlement.income.title'), t('settlement.expenses.title')]}
              bars={months.map((bar) => ({
                label: formatShortMonth(bar.month),
                value: [bar.income, bar.expenses],
                spoken: t('settlement.yearBar', {
                  month: formatMonth(bar.month),
                  income: formatMoney(bar.income, currency),
                  expenses: formatMoney(bar.expenses, currency),
                }),
                selected: bar.month === month,
                onPress: () => onMonth(bar.month),
              }))}
            />
          )}
        </Loaded>
      </Panel>
    </Section>
  );
}
