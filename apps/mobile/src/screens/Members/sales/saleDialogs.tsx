import { MAX_REASON_LENGTH } from '@facility/domain/textLimits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCorrectSale, useVoidSale, type Sale, type SaleCorrection } from '../../../api/sales';
import { Text, toast } from '../../../components';
import { FormDialog, MoneyField, TextField, useForm } from '../../../forms';
import { MethodField, PaidOnField } from './saleFields';

interface SaleDialogProps {
  sale: Sale;
  onClose: () => void;
}

export function CorrectSaleDialog({ sale, onClose }: SaleDialogProps): ReactNode {
  const { t } = useTranslation();
  const correct = useCorrectSale(sale.id);
  const { amount, paidOn, method } = sale;
  const form = useForm<SaleCorrection>({
    defaults: { amount, paidOn, method: method === 'app' ? null : method, reason: '' },
    onSubmit: (values) => correct.mutateAsync(values),
    onSaved() {
      toast(t('members.sale.corrected'));
      onClose();
    },
  });
  return (
    <FormDialog title={t('members.sale.correct')} form={form} onClose={onClose}>
      <Text color="muted">{t('members.sale.correctNote')}</Text>
      <MoneyField form={form} name="amount" label={t('members.assign.amount')} currency={sale.currency} />
      <PaidOnField form={form} name="paidOn" />
      <MethodField form={form} name="method" label={t('members.sale.method')} />
      <TextField
        form={form}
        name="reason"
        label={t('members.sale.reason')}
        maxLength={MAX_REASON_LENGTH}
        submits
      />
    </FormDialog>
  );
}

export function VoidSaleDialog({ sale, onClose }: SaleDialogProps): ReactNode {
  const { t } = useTranslation();
  const voiding = useVoidSale(sale.id);
  const form = useForm<{ reason: string }>({
    defaults: { reason: '' },
    onSubmit: (values) => voiding.mutateAsync(values),
    onSaved() {
      toast(t('members.sale.voided'));
      onClose();
    },
  });
  const title = t('members.sale.void');
  return (
    <FormDialog danger title={title} submitLabel={title} form={form} onClose={onClose}>
      <Text color="muted">{t('members.sale.voidNote')}</Text>
      <TextField
        form={form}
        name="reason"
        label={t('members.sale.reason')}
        maxLength={MAX_REASON_LENGTH}
        autoFocus
      />
    </FormDialog>
  );
}
