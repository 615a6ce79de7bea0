import { formatMoney } from '@facility/domain/money';
import { figuresOf } from '@facility/domain/passes/value';
import { MAX_REASON_LENGTH } from '@facility/domain/textLimits';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useDeskPass,
  useRefundPass,
  useRefundQuote,
  type RefundQuote,
  type RefundResult,
} from '../../../api/passes';
import type { DeskMethod } from '../../../api/sales';
import { toast, WhenLoaded } from '../../../components';
import { ChoiceField, FormPage, MoneyField, TextField, useForm } from '../../../forms';
import { useNav, type ScreenProps } from '../../../navigation';
import { useFacility } from '../../../session';
import { MethodField } from '../sales/saleFields';
import { askingFirst } from './askingFirst';
import { NewFigures } from './NewFigures';
import { isPaidAtDesk, RefundRoute, usualMethod } from './RefundRoute';
import { useRenewalNotice } from './renewals';
import { usePassCaption } from './usePassCaption';
import { cancelledBookings, Working } from './Working';

interface RefundValues {
  amount: number;
  endsPass: boolean;
  method: DeskMethod;
  reason: string;
}

function RefundForm({ membershipId, quote }: { membershipId: string; quote: RefundQuote }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { currency } = useFacility();
  const refund = useRefundPass(membershipId);
  const [quoted, setQuoted] = useState(figuresOf(quote));
  const form = useForm<RefundValues, RefundResult>({
    defaults: { amount: quote.suggested, endsPass: true, method: usualMethod(quote), reason: '' },
    onSubmit: (values) => refund.mutateAsync({ ...values, quoted }),
    onSaved({ status }) {
      toast(t(status === 'paid' ? 'members.refund.done' : 'members.refund.pending'));
      nav.back();
    },
  });
  const [typed, endsPass] = useWatch({ control: form.control, name: ['amount', 'endsPass'] });
  const amount = typed ?? 0;
  const money = { amount: formatMoney(amount, currency) };
  const clears =
    quote.owed > 0 && t('members.refund.clearsMessage', { amount: formatMoney(quote.owed, currency) });
  const renewalMoves = useRenewalNotice(useDeskPass(membershipId).data);
  const onEnding = [cancelledBookings(quote), clears, renewalMoves].filter(Boolean).join(' ');
  const outcome = endsPass
    ? `${t('members.refund.endsMessage')} ${onEnding}`.trim()
    : t('members.refund.staysMessage');
  const submitLabel = t('members.refund.submit', money);
  return (
    <FormPage
      title={t('members.refund.title')}
      subtitle={usePassCaption(membershipId)}
      help={t('members.refund.help')}
      submitLabel={submitLabel}
      form={askingFirst(form, {
        title: t('members.refund.confirm', money),
        message: `${outcome} ${t('members.refund.final')}`,
        confirmLabel: submitLabel,
        danger: true,
      })}
    >
      <NewFigures
        quote={quote}
        quoted={quoted}
        onTake={(figures) => {
          setQuoted(figures);
          form.setValue('amount', quote.suggested);
          form.clearErrors();
        }}
      />
      <Working quote={quote} withFee />
      <MoneyField
        form={form}
        name="amount"
        label={t('members.refund.amount')}
        hint={t('members.refund.upTo', { amount: formatMoney(quote.refundable, currency) })}
        currency={currency}
        max={quote.refundable}
      />
      <ChoiceField
        form={form}
        name="endsPass"
        label={t('members.refund.afterwards')}
        hint={endsPass ? onEnding : undefined}
        options={[
          { value: true, label: t('members.refund.ends') },
          { value: false, label: t('members.refund.stays') },
        ]}
      />
      {isPaidAtDesk(amount, quote) && (
        <MethodField form={form} name="method" label={t('members.refund.method')} />
      )}
      <RefundRoute amount={amount} quote={quote} />
      <TextField
        form={form}
        name="reason"
        label={t('members.sale.reason')}
        maxLength={MAX_REASON_LENGTH}
        optional
      />
    </FormPage>
  );
}

export function RefundPassScreen({ membershipId }: ScreenProps<'RefundPass'>): ReactNode {
  const { t } = useTranslation();
  return (
    <WhenLoaded title={t('members.refund.title')} query={useRefundQuote(membershipId)}>
      {(quote) => <RefundForm membershipId={membershipId} quote={quote} />}
    </WhenLoaded>
  );
}
