import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useYearOfPay, type YearOfPay } from '../../../api/payout';
import { Empty, Fact, Loaded, Money, Page, Panel, Section } from '../../../components';
import { formatMonth, words } from '../../../locales';
import type { ScreenProps } from '../../../navigation';
import { ExportButton } from '../export/ExportButton';
import { useMonthParam } from '../months';
import { PinnedTotal } from '../parts';

function InstructorsYears({ year, currency, instructors }: YearOfPay): ReactNode {
  const { t } = useTranslation();
  if (instructors.length === 0) {
    return (
      <Empty icon="receipt" title={t('payout.year.none', { year })} message={t('payout.year.noneNext')} />
    );
  }
  const figure = (label: string, amount: number): ReactNode => (
    <Fact key={label} label={label} value={<Money amount={amount} currency={currency} />} />
  );
  return instructors.map(({ instructorId, instructorName, months, gross, taxes, payable }) => (
    <Section
      key={instructorId}
      title={instructorName}
      aside={t('payout.year.months', { count: months.length })}
    >
      <Panel>
        {figure(t('payout.year.gross'), gross)}
        {taxes.map(({ kind, amount }) => figure(words.pay.taxNames[kind], 0 - amount))}
        {figure(t('settlement.statement.payable'), payable)}
      </Panel>
    </Section>
  ));
}

export function YearOfPayScreen(params: ScreenProps<'YearOfPay'>): ReactNode {
  const { t } = useTranslation();
  const month = useMonthParam(params.month);
  const query = useYearOfPay(month);
  const summary = query.data;
  return (
    <Page
      title={t('payout.year.title', { year: month.slice(0, 4) })}
      subtitle={
        summary?.through ? t('payout.year.through', { month: formatMonth(summary.through) }) : undefined
      }
      footer={
        !!summary?.instructors.length && (
          <PinnedTotal
            label={t('settlement.statement.payable')}
            amount={summary.total.payable}
            currency={summary.currency}
          >
            <ExportButton month={month} table="year" kind="main" />
          </PinnedTotal>
        )
      }
    >
      <Loaded query={query}>{(loaded) => <InstructorsYears {...loaded} />}</Loaded>
    </Page>
  );
}
