import { firstDayOf, type Day, type Month } from '@facility/domain/calendar';
import { formatMoney, sum } from '@facility/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PayrollEntry } from '../../api/settlement';
import { useMarkPaid } from '../../api/statements';
import { Button, Progress, Stack, Text, toastError } from '../../components';
import { DateField, FormDialog, useForm } from '../../forms';
import { useFacility } from '../../session';

interface PaidDialogProps {
  month: Month;
  payees: Pick<PayrollEntry, 'instructorId' | 'instructorName' | 'toTransfer' | 'paidOn'>[];
  onClose: () => void;
}

export function PaidDialog({ month, payees, onClose }: PaidDialogProps): ReactNode {
  const { t } = useTranslation();
  const { today, currency } = useFacility();
  const mark = useMarkPaid(month);
  const [marked, setMarked] = useState(0);
  const [first] = payees;
  const count = payees.length;
  const instructorIds = payees.map(({ instructorId }) => instructorId);
  const form = useForm<{ paidOn: Day }>({
    defaults: { paidOn: first?.paidOn ?? today },
    onSubmit: ({ paidOn }) => mark.mutateAsync({ instructorIds, paidOn, onProgress: setMarked }),
    onSaved: onClose,
  });
  const unmark = (): void =>
    mark.mutate({ instructorIds, paidOn: null }, { onSuccess: onClose, onError: toastError });
  const amount = formatMoney(sum(payees.map(({ toTransfer }) => toTransfer)), currency);
  const progress = t('settlement.paid.progress', { marked, count });

  return (
    <FormDialog
      title={t('settlement.paid.mark')}
      form={form}
      onClose={onClose}
      footer={
        !!first?.paidOn && (
          <Button
            kind="quiet"
            label={t('settlement.paid.unmark')}
            disabled={mark.isPending}
            onPress={unmark}
          />
        )
      }
    >
      <Text color="muted">
        {t('settlement.paid.about', { count, amount, name: first?.instructorName ?? '' })}
      </Text>
      <DateField
        form={form}
        name="paidOn"
        label={t('settlement.paid.day')}
        min={firstDayOf(month)}
        max={today}
      />
      {count > 1 && (form.busy || marked > 0) && (
        <Stack gap="xs">
          <Progress label={progress} value={marked} max={count} />
          <Text variant="small" color="muted">
            {progress}
          </Text>
        </Stack>
      )}
    </FormDialog>
  );
}
