import { sum } from '@facility/domain/money';
import { isLocked } from '@facility/domain/openMonth';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopyExpenses, useExpenses, useMonthOverview, type Expense } from '../../../api/settlement';
import { Banner, Button, Fact, ListPage, Money, Panel, Row, toast, toastError } from '../../../components';
import type { ScreenProps } from '../../../navigation';
import { useFacility } from '../../../session';
import { useMonthParam } from '../months';
import { PinnedTotal } from '../parts';
import { ExpenseDialog } from './ExpenseDialog';
import { formatMonth } from '../../../locales';

export function ExpensesScreen(params: ScreenProps<'Expenses'>): ReactNode {
  const { t } = useTranslation();
  const facility = useFacility();
  const { currency } = facility;
  const month = useMonthParam(params.month);
  const overview = useMonthOverview(month).data;
  const query = useExpenses(month);
  const copy = useCopyExpenses(month);
  const [editing, setEditing] = useState<{ expense?: Expense }>();
  const open = !isLocked(facility, month);
  const expenses = query.data;

  const copyLastMonth = (): void =>
    copy.mutate(undefined, {
      onSuccess: ({ items }) =>
        toast(t('settlement.expenses.copied', { count: items.length - (expenses?.length ?? 0) })),
      onError: toastError,
    });

  return (
    <ListPage
      title={t('settlement.expenses.title')}
      subtitle={formatMonth(month)}
      query={query}
      top={
        <>
          {!open && (
            <Banner
              tone="neutral"
              icon="lock"
              message={t('settlement.expenses.locked', { month: formatMonth(month) })}
            />
          )}
          {overview && (
            <Panel>
              <Fact
                label={t('settlement.instructorPay')}
                value={<Money amount={overview.instructorPay} currency={currency} />}
              />
            </Panel>
          )}
        </>
      }
      keyOf={({ id }) => id}
      sectionOf={() => t('settlement.expenses.other')}
      renderItem={(expense) => (
        <Row
          title={expense.label}
          value={<Money amount={expense.amount} currency={currency} />}
          onPress={open ? () => setEditing({ expense }) : undefined}
        />
      )}
      empty={{
        icon: 'receipt',
        title: t('settlement.expenses.none'),
        message: open ? t('settlement.expenses.noneNext') : undefined,
      }}
      add={open ? { label: t('settlement.expenses.add'), onPress: () => setEditing({}) } : undefined}
      footer={
        overview &&
        expenses && (
          <PinnedTotal
            label={t('settlement.expenses.title')}
            amount={overview.instructorPay + sum(expenses.map(({ amount }) => amount))}
            currency={currency}
          >
            {open && (
              <Button
                compact
                icon="copy"
                label={t('settlement.expenses.copy')}
                busy={copy.isPending}
                onPress={copyLastMonth}
              />
            )}
          </PinnedTotal>
        )
      }
    >
      {editing && (
        <ExpenseDialog month={month} expense={editing.expense} onClose={() => setEditing(undefined)} />
      )}
    </ListPage>
  );
}
