import { isDay } from '@facility/domain/calendar';
import type { Credit } from '@facility/domain/credits';
import { formatMoney } from '@facility/domain/money';
import { figuresOf } from '@facility/domain/passes/value';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useChangePass,
  useDeskPass,
  useRefundQuote,
  type ChangeResult,
  type RefundQuote,
} from '../../../api/passes';
import type { DeskMethod } from '../../../api/sales';
import { Banner, toast, WhenLoaded } from '../../../components';
import { FormPage, MoneyField, useForm, type Form } from '../../../forms';
import { useNav, type ScreenProps } from '../../../navigation';
import { useFacility } from '../../../session';
import { AmountLine } from '../sales/AmountLine';
import { CreditField } from '../sales/credit';
import { MethodField } from '../sales/saleFields';
import { askingFirst } from './askingFirst';
import { FirstDayField } from './FirstDayField';
import { NewFigures } from './NewFigures';
import { isOnSale, PassTypeField, usePassType } from './PassTypeField';
import { isPaidAtDesk, RefundRoute, usualMethod } from './RefundRoute';
import { useFirstDayOfChange, useRenewalNotice } from './renewals';
import { usePassCaption } from './usePassCaption';
import { Working } from './Working';

interface ChangeValues {
  passTypeId: string;
  price: number;
  startsOn: string;
  method: DeskMethod;
  credits: Credit[];
}

function ChangeForm({ membershipId, quote }: { membershipId: string; quote: RefundQuote }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { currency, today } = useFacility();
  const changing = useChangePass(membershipId);
  const [quoted, setQuoted] = useState(figuresOf(quote));
  const form: Form<ChangeValues> = useForm<ChangeValues, ChangeResult>({
    defaults: {
      passTypeId: null,
      price: null,
      startsOn: today,
      method: usualMethod(quote),
      credits: quote.sources[0]?.credits.map(({ instructorId, pct }) => ({ instructorId, pct })) ?? [],
    },
    onSubmit: ({ startsOn, ...values }) =>
      changing.mutateAsync({ ...values, ...(startsOn !== firstDay && { startsOn }), quoted }),
    onSaved({ status, membership }) {
      toast(t(status === 'paid' ? 'members.change.done' : 'members.change.pending'));
      // Back would show the pass that has just ended.
      nav.finishAt('MemberDetail', { memberId: membership.memberId });
    },
  });
  const [passTypeId, price, startsOn] = useWatch({
    control: form.control,
    name: ['passTypeId', 'price', 'startsOn'],
  });
  const pass = useDeskPass(membershipId).data;
  const passType = usePassType(passTypeId);
  const firstDay = useFirstDayOfChange(pass, passType);
  const change = passType && isDay(startsOn ?? '') ? { passType, startsOn } : undefined;
  const renewalNotice = useRenewalNotice(pass, change);
  const warnings = [
    pass?.freezes.some(({ endsOn }) => endsOn >= today) && t('members.change.dropsFreeze'),
    change && renewalNotice,
  ].filter((warning) => typeof warning === 'string');
  const difference = price === null ? 0 : price - quote.paidValue;
  const direction = t(difference < 0 ? 'members.change.toRefund' : 'members.change.toPay');
  const title = t('members.change.title');
  return (
    <FormPage
      title={title}
      subtitle={usePassCaption(membershipId)}
      help={t('members.change.help')}
      submitLabel={title}
      form={askingFirst(form, {
        title: t('members.change.confirm', { name: passType?.name ?? '' }),
        message: [
          t(difference < 0 ? 'members.change.getsBackSentence' : 'members.change.paysSentence', {
            amount: formatMoney(Math.abs(difference), currency),
          }),
          ...warnings,
        ].join('\n\n'),
        confirmLabel: title,
      })}
      footer={price !== null && <AmountLine label={direction} amount={Math.abs(difference)} />}
    >
      <NewFigures
        quote={quote}
        quoted={quoted}
        onTake={(figures) => {
          setQuoted(figures);
          form.clearErrors();
        }}
      />
      {warnings.map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      <Working quote={quote} />
      <PassTypeField
        form={form}
        name="passTypeId"
        label={t('members.change.newPass')}
        offers={isOnSale}
        onChoose={(chosen) => form.setValue('price', chosen.price, { shouldValidate: true })}
      />
      <MoneyField form={form} name="price" label={t('members.change.price')} currency={currency} />
      <FirstDayField
        form={form}
        passType={passType}
        suggested={firstDay}
        renews={firstDay > today && firstDay !== pass?.startsOn}
      />
      {difference > 0 && (
        <>
          <MethodField form={form} name="method" label={t('members.sale.method')} />
          <CreditField form={form} name="credits" />
        </>
      )}
      {difference < 0 && isPaidAtDesk(-difference, quote) && (
        <MethodField form={form} name="method" label={t('members.refund.method')} />
      )}
      <RefundRoute amount={-difference} quote={quote} />
      {quote.futureBookings > 0 && <Banner message={t('members.change.bookings')} />}
    </FormPage>
  );
}

export function ChangePassScreen({ membershipId }: ScreenProps<'ChangePass'>): ReactNode {
  const { t } = useTranslation();
  return (
    <WhenLoaded title={t('members.change.title')} query={useRefundQuote(membershipId)}>
      {(quote) => <ChangeForm membershipId={membershipId} quote={quote} />}
    </WhenLoaded>
  );
}
