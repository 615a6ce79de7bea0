import type { Day } from '@facility/domain/calendar';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Write } from '../../../api/hooks';
import {
  useCorrectPayment,
  useCorrectSale,
  useTakePayment,
  useWriteOff,
  type DeskMethod,
  type Sale,
  type SalePayment,
} from '../../../api/sales';
import { Banner, Button, Text, toast } from '../../../components';
import { ChoiceField, FormDialog, MoneyField, useForm } from '../../../forms';
import { useFacility } from '../../../session';
import { askIfDatedLongAgo } from './askIfDatedLongAgo';
import { MethodField, PaidOnField, ReasonField } from './saleFields';

interface Closable {
  onClose: () => void;
}

interface PaymentValues {
  amount: number;
  paidOn: Day;
  method: DeskMethod;
}

const typed = ({ amount, paidOn, method }: SalePayment) => ({
  amount,
  paidOn,
  method: method === 'app' ? null : method,
  reason: '',
});

const saying = (message: string, onClose: () => void) => (): void => {
  toast(message);
  onClose();
};

export function CorrectSaleDialog({ sale, onClose }: Closable & { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const { currency, today } = useFacility();
  const correct = useCorrectSale(sale.id);
  const isSingle = sale.payments.filter(({ status }) => status === 'paid').length === 1;
  const form = useForm<PaymentValues & { price: number; inFull: boolean; reason: string }>({
    defaults: { ...typed(sale), price: sale.price, inFull: sale.amount === sale.price },
    async onSubmit({ inFull, amount, method, ...values }) {
      if (values.paidOn !== sale.paidOn) await askIfDatedLongAgo(values.paidOn, today);
      return correct.mutateAsync({
        ...values,
        ...(isSingle && { method, amount: inFull ? values.price : amount }),
      });
    },
    onSaved: saying(t('members.sale.corrected'), onClose),
  });
  const inFull = useWatch({ control: form.control, name: 'inFull' });
  return (
    <FormDialog title={t('members.sale.correct')} form={form} onClose={onClose}>
      <Text color="muted">{t('members.sale.correctNote')}</Text>
      <MoneyField form={form} name="price" label={t('sales.price')} currency={currency} />
      {isSingle && (
        <>
          <ChoiceField
            form={form}
            name="inFull"
            label={t('sales.paying')}
            options={[
              { value: true, label: t('sales.inFull') },
              { value: false, label: t('sales.deposit') },
            ]}
          />
          {!inFull && <MoneyField form={form} name="amount" label={t('sales.amount')} currency={currency} />}
          <MethodField form={form} name="method" label={t('members.sale.method')} />
        </>
      )}
      <PaidOnField form={form} name="paidOn" />
      <ReasonField form={form} name="reason" />
    </FormDialog>
  );
}

export function CorrectPaymentDialog(
  props: Closable & { payment: SalePayment; onVoid?: () => void },
): ReactNode {
  const { payment, onVoid, onClose } = props;
  const { t } = useTranslation();
  const { currency, today } = useFacility();
  const correct = useCorrectPayment(payment.id);
  const form = useForm<PaymentValues & { reason: string }>({
    defaults: typed(payment),
    async onSubmit(values) {
      if (values.paidOn !== payment.paidOn) await askIfDatedLongAgo(values.paidOn, today);
      return correct.mutateAsync(values);
    },
    onSaved: saying(t('sales.payment.corrected'), onClose),
  });
  return (
    <FormDialog
      title={t('sales.payment.correct')}
      form={form}
      onClose={onClose}
      footer={onVoid && <Button kind="danger" label={t('sales.payment.void')} onPress={onVoid} />}
    >
      <Text color="muted">{t('sales.payment.correctNote')}</Text>
      <MoneyField form={form} name="amount" label={t('sales.amount')} currency={currency} />
      <MethodField form={form} name="method" label={t('members.sale.method')} />
      <PaidOnField form={form} name="paidOn" />
      <ReasonField form={form} name="reason" />
    </FormDialog>
  );
}

interface VoidDialogProps extends Closable {
  what: 'members.sale' | 'sales.payment';
  voiding: Write<{ reason: string }>;
  warning?: string | false;
}

export function VoidDialog({ what, voiding, warning, onClose }: VoidDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<{ reason: string }>({
    defaults: { reason: '' },
    onSubmit: (values) => voiding.mutateAsync(values),
    onSaved: saying(t(`${what}.voided`), onClose),
  });
  const title = t(`${what}.void`);
  return (
    <FormDialog danger title={title} submitLabel={title} form={form} onClose={onClose}>
      <Text color="muted">{t(`${what}.voidNote`)}</Text>
      {!!warning && <Banner tone="warning" message={warning} />}
      <ReasonField form={form} name="reason" autoFocus />
    </FormDialog>
  );
}

interface BalanceDialogProps extends Closable {
  saleId: string;
  owed: number;
}

export function TakePaymentDialog({ saleId, owed, onClose }: BalanceDialogProps): ReactNode {
  const { t } = useTranslation();
  const { currency, today } = useFacility();
  const take = useTakePayment(saleId);
  const form = useForm<PaymentValues>({
    defaults: { amount: owed, method: 'card', paidOn: today },
    async onSubmit(values) {
      await askIfDatedLongAgo(values.paidOn, today);
      return take.mutateAsync(values);
    },
    onSaved: saying(t('sales.payment.taken'), onClose),
  });
  return (
    <FormDialog
      title={t('sales.payment.take')}
      submitLabel={t('sales.payment.submit')}
      form={form}
      onClose={onClose}
    >
      <Text color="muted">{t('sales.payment.note')}</Text>
      <MoneyField
        form={form}
        name="amount"
        label={t('sales.amount')}
        currency={currency}
        min={1}
        max={owed}
      />
      <MethodField form={form} name="method" label={t('members.sale.method')} />
      <PaidOnField form={form} name="paidOn" />
    </FormDialog>
  );
}

export function WriteOffDialog({ saleId, owed, onClose }: BalanceDialogProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const writeOff = useWriteOff(saleId);
  const form = useForm<{ amount: number; reason: string }>({
    defaults: { amount: owed, reason: '' },
    onSubmit: (values) => writeOff.mutateAsync(values),
    onSaved: saying(t('sales.writeOff.done'), onClose),
  });
  return (
    <FormDialog
      title={t('sales.writeOff.title')}
      submitLabel={t('sales.writeOff.action')}
      form={form}
      onClose={onClose}
    >
      <Text color="muted">{t('sales.writeOff.note')}</Text>
      <MoneyField
        form={form}
        name="amount"
        label={t('sales.writeOff.amount')}
        currency={currency}
        min={1}
        max={owed}
      />
      <ReasonField form={form} name="reason" />
    </FormDialog>
  );
}
