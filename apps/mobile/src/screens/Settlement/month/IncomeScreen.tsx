import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMonthOverview, useMonthPayments } from '../../../api/settlement';
import { ListPage, Segmented } from '../../../components';
import { useNav, type ScreenProps } from '../../../navigation';
import { useMonthParam } from '../months';
import { PinnedTotal } from '../parts';
import { PaymentRow } from '../rows';
import { formatMonth } from '../../../locales';

const GROUPS = ['sales', 'refunds', 'earlierRefunds'] as const;

export function IncomeScreen(params: ScreenProps<'Income'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const month = useMonthParam(params.month);
  const group = GROUPS.find((known) => known === params.group) ?? 'sales';
  const overview = useMonthOverview(month).data;
  return (
    <ListPage
      title={t('settlement.income.title')}
      subtitle={formatMonth(month)}
      toolbar={
        <Segmented
          label={t('settlement.income.show')}
          options={GROUPS.map((value) => ({ value, label: t(`settlement.income.${value}`) }))}
          value={group}
          onChange={(chosen) => nav.setParams({ group: chosen })}
        />
      }
      query={useMonthPayments(month, group)}
      keyOf={({ paymentId }) => paymentId}
      renderItem={(payment) => <PaymentRow withCredit payment={payment} />}
      empty={{
        icon: 'receipt',
        title: t('settlement.income.none'),
        message: t('settlement.income.noneNext'),
      }}
      footer={
        overview && (
          <PinnedTotal
            label={t(`settlement.income.sum.${group}`)}
            amount={overview.incomeGroups[group].amount}
            currency={overview.currency}
          />
        )
      }
    />
  );
}
