import { formatMoney } from '@facility/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddAdvance, useRemoveAdvance, type AdvanceInput } from '../../../api/payout';
import type { Statement } from '../../../api/statements';
import { Button, confirm, IconButton, Text, toastError } from '../../../components';
import { ChoiceField, DateField, FormDialog, MoneyField, useForm } from '../../../forms';
import { useFacility } from '../../../session';
import { formatMonth } from '../../../locales';

function AdvanceDialog({ statement, onClose }: { statement: Statement; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { today } = useFacility();
  const { month, instructorId, instructorName, currency } = statement;
  const add = useAddAdvance({ month, instructorId });
  const form = useForm<AdvanceInput & { sign: number }>({
    defaults: { sign: 1, amount: null, paidOn: today },
    onSubmit: ({ sign, amount, paidOn }) => add.mutateAsync({ amount: sign * amount, paidOn }),
    onSaved: onClose,
  });
  return (
    <FormDialog title={t('payout.advance.add')} form={form} onClose={onClose}>
      <Text color="muted">
        {t('payout.advance.about', { name: instructorName, month: formatMonth(month) })}
      </Text>
      {statement.advanceIn + statement.advanced > 0 && (
        <ChoiceField
          form={form}
          name="sign"
          label={t('payout.advance.direction')}
          options={[
            { value: 1, label: t('payout.advance.given') },
            { value: -1, label: t('payout.advance.paidBack') },
          ]}
        />
      )}
      <MoneyField form={form} name="amount" label={t('payout.advance.amount')} currency={currency} />
      <DateField form={form} name="paidOn" label={t('payout.advance.day')} max={today} />
    </FormDialog>
  );
}

export function AddAdvanceButton({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon="add" label={t('payout.advance.add')} onPress={() => setOpen(true)} />
      {open && <AdvanceDialog statement={statement} onClose={() => setOpen(false)} />}
    </>
  );
}

interface RemoveAdvanceProps {
  statement: Statement;
  advance: { id: string; amount: number };
}

export function RemoveAdvanceButton({
  statement: { month, instructorId, currency },
  advance,
}: RemoveAdvanceProps): ReactNode {
  const { t } = useTranslation();
  const remove = useRemoveAdvance({ month, instructorId });

  async function askToRemove(): Promise<void> {
    const confirmed = await confirm({
      title: t('payout.advance.remove'),
      message: t('payout.advance.removeQuestion', {
        amount: formatMoney(Math.abs(advance.amount), currency),
      }),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (confirmed) remove.mutate(advance.id, { onError: toastError });
  }

  return <IconButton icon="delete" label={t('payout.advance.remove')} onPress={askToRemove} />;
}
