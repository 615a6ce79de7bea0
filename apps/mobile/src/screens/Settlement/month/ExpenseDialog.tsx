import type { Month } from '@facility/domain/calendar';
import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveExpense, useSaveExpense, type Expense, type ExpenseInput } from '../../../api/settlement';
import { Button, confirm, toastError } from '../../../components';
import { FormDialog, MoneyField, TextField, useForm } from '../../../forms';
import { useFacility } from '../../../session';

interface ExpenseDialogProps {
  month: Month;
  expense: Expense | undefined;
  onClose: () => void;
}

export function ExpenseDialog({ month, expense, onClose }: ExpenseDialogProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const save = useSaveExpense(month, expense?.id);
  const remove = useRemoveExpense(month);
  const form = useForm<ExpenseInput>({
    defaults: { label: expense?.label ?? '', amount: expense?.amount ?? null },
    onSubmit: (values) => save.mutateAsync(values),
    onSaved: onClose,
  });

  async function askToRemove({ id, label, amount }: Expense): Promise<void> {
    const confirmed = await confirm({
      title: t('settlement.expenses.remove'),
      message: t('settlement.expenses.removeQuestion', { label, amount: formatMoney(amount, currency) }),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (confirmed) remove.mutate(id, { onSuccess: onClose, onError: toastError });
  }

  return (
    <FormDialog
      title={t(expense ? 'settlement.expenses.edit' : 'settlement.expenses.add')}
      form={form}
      onClose={onClose}
      footer={
        expense && (
          <Button
            kind="danger"
            label={t('settlement.expenses.remove')}
            busy={remove.isPending}
            onPress={() => askToRemove(expense)}
          />
        )
      }
    >
      <TextField form={form} name="label" label={t('settlement.expenses.label')} autoFocus={!expense} />
      <MoneyField form={form} name="amount" label={t('settlement.expenses.amount')} currency={currency} />
    </FormDialog>
  );
}
