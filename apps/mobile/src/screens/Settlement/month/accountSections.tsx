import type { IncomeGroup } from '@facility/domain/settlement/settle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwedInAll } from '../../../api/sales';
import { useMonthPayments, type MonthOverview } from '../../../api/settlement';
import { Fact, Money, Panel, PanelRow, Section } from '../../../components';
import { joinFacts } from '../../../locales';
import { useNav } from '../../../navigation';
import { space } from '../../../theme';
import { paymentWords, useOpenPayment } from '../rows';

/** With more refunds of earlier sales than this, their lines are one tap away. */
const MOST_IN_PLACE = 5;
/** Lines an amount up with those that have a chevron after them. */
const IN_COLUMN = { marginRight: space.lg + space.md };

export function IncomeSection({ overview }: { overview: MonthOverview }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const openPayment = useOpenPayment();
  const { month, currency, income, incomeGroups } = overview;
  const { count } = incomeGroups.earlierRefunds;
  const inPlace = count > 0 && count <= MOST_IN_PLACE;
  const loaded = useMonthPayments(month, 'earlierRefunds', inPlace).data;
  const earlierRefunds = inPlace && loaded?.length === count ? loaded : undefined;

  const balances = useOwedInAll().data;

  const sumRow = (group: IncomeGroup): ReactNode => (
    <PanelRow
      label={t(`settlement.income.sum.${group}`)}
      detail={t('settlement.income.payments', { count: incomeGroups[group].count })}
      value={<Money amount={incomeGroups[group].amount} currency={currency} />}
      onPress={() => nav.go('Income', { month, group })}
    />
  );
  return (
    <Section title={t('settlement.income.title')}>
      <Panel>
        {sumRow('sales')}
        {incomeGroups.refunds.count > 0 && sumRow('refunds')}
        {earlierRefunds?.map((refund) => {
          const { title, facts } = paymentWords(refund, true);
          return (
            <PanelRow
              key={refund.paymentId}
              label={title}
              detail={joinFacts(facts)}
              value={<Money amount={refund.amount} currency={currency} />}
              onPress={() => openPayment(refund)}
            />
          );
        }) ??
          (count > 0 && sumRow('earlierRefunds'))}
        <Fact
          strong
          label={t('settlement.income.title')}
          value={<Money amount={income} currency={currency} style={IN_COLUMN} />}
        />
      </Panel>
      {!!balances?.count && (
        <Panel>
          <PanelRow
            label={t('sales.balances.title')}
            detail={t('sales.balances.detail', { count: balances.count })}
            value={<Money amount={balances.owed} currency={currency} />}
            onPress={() => nav.go('Balances')}
          />
        </Panel>
      )}
    </Section>
  );
}

export function ExpensesSection({ overview }: { overview: MonthOverview }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { month, currency, instructorPay, otherExpenses, expenses } = overview;
  return (
    <Section title={t('settlement.expenses.title')}>
      <Panel>
        <PanelRow
          label={t('settlement.instructorPay')}
          value={<Money amount={instructorPay} currency={currency} style={IN_COLUMN} />}
        />
        <PanelRow
          label={t('settlement.expenses.other')}
          detail={t('settlement.expenses.otherDetail')}
          value={<Money amount={otherExpenses} currency={currency} />}
          onPress={() => nav.go('Expenses', { month })}
        />
        <Fact
          strong
          label={t('settlement.expenses.title')}
          value={<Money amount={expenses} currency={currency} style={IN_COLUMN} />}
        />
      </Panel>
    </Section>
  );
}
