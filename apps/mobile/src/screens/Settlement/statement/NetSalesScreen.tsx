import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNetSales, useStatement } from '../../../api/statements';
import { ListPage } from '../../../components';
import type { ScreenProps } from '../../../navigation';
import { useMonthParam } from '../months';
import { PinnedTotal } from '../parts';
import { PaymentRow } from '../rows';
import { useStatementCaption } from './useStatementCaption';

export function NetSalesScreen(params: ScreenProps<'NetSales'>): ReactNode {
  const { t } = useTranslation();
  const key = { ...params, month: useMonthParam(params.month) };
  const statement = useStatement(key).data;
  const title = t('settlement.statement.netSales');
  return (
    <ListPage
      title={title}
      subtitle={useStatementCaption(key)}
      query={useNetSales(key)}
      keyOf={({ paymentId }) => paymentId}
      renderItem={(payment) => <PaymentRow payment={payment} />}
      empty={{
        icon: 'receipt',
        title: t('settlement.netSales.none'),
        message: t('settlement.netSales.noneNext'),
      }}
      footer={
        statement && <PinnedTotal label={title} amount={statement.netSales} currency={statement.currency} />
      }
    />
  );
}
