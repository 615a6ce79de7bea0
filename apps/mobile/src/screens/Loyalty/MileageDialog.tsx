import { MAX_REASON_LENGTH } from '@facility/domain/textLimits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdjustMileage } from '../../api/loyalty';
import { toast } from '../../components';
import { ChoiceField, FormDialog, MoneyField, TextField, useForm } from '../../forms';
import { useFacility } from '../../session';

export function MileageDialog({ memberId, onClose }: { memberId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const adjust = useAdjustMileage(memberId);
  const form = useForm<{ sign: number; delta: number; reason: string }>({
    defaults: { sign: 1, delta: null, reason: '' },
    onSubmit: ({ sign, delta, reason }) => adjust.mutateAsync({ delta: sign * delta, reason }),
    onSaved() {
      toast(t('loyalty.mileage.done'));
      onClose();
    },
  });
  return (
    <FormDialog title={t('loyalty.mileage.adjust')} form={form} onClose={onClose}>
      <ChoiceField
        form={form}
        name="sign"
        label={t('loyalty.mileage.direction')}
        options={[
          { value: 1, label: t('loyalty.mileage.give') },
          { value: -1, label: t('loyalty.mileage.take') },
        ]}
      />
      <MoneyField form={form} name="delta" label={t('loyalty.mileage.amount')} currency={currency} min={1} />
      <TextField
        form={form}
        name="reason"
        label={t('loyalty.mileage.reason')}
        maxLength={MAX_REASON_LENGTH}
        submits
      />
    </FormDialog>
  );
}
