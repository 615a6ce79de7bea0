import { formatMoney } from '@facility/domain/money';
import { mileageEarned } from '@facility/domain/passes/mileage';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../api/account';
import { useBookWithPass, type SlotChoice } from '../../api/bookings';
import type { Goods, Quote } from '../../api/checkout';
import { isFor, isUnfinished, pay, usePayment } from '../../api/payment';
import { Banner, Button, Fact, Panel, Section, Text, toastError } from '../../components';
import { ContactField, FormPage, TextField, useForm } from '../../forms';
import { useNav } from '../../navigation';
import { WhoIsThis } from '../Account/WhoIsThis';
import { BenefitFields, billWith, type BenefitValues } from '../Loyalty/BenefitFields';
import { BuyAtDeskNotice } from './BuyAtDeskNotice';
import { FirstTimerOffer } from './FirstTimerOffer';
import { OrderSummary } from './OrderSummary';
import { useWaitingMessage } from './paymentParts';
import { Terms } from './Terms';

interface Choices extends BenefitValues {
  name: string;
  kioskPhone: string;
  country: string | null;
}

function UsePassOffer({ membershipId, slot }: { membershipId: string; slot: SlotChoice }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const book = useBookWithPass();
  const reserve = (): Promise<void> =>
    book
      .mutateAsync({ membershipId, slot })
      .then(({ id }) => nav.finishAt('BookingDetail', { bookingId: id }), toastError);
  return (
    <Banner
      icon="membership"
      message={t('booking.checkout.holdsPass')}
      action={
        <Button
          compact
          kind="quiet"
          label={t('booking.checkout.usePass')}
          busy={book.isPending}
          onPress={reserve}
        />
      }
    />
  );
}

export function CheckoutForm({ goods, quote }: { goods: Goods; quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const latest = usePayment();
  const payment = isFor(latest, goods) ? latest : null;
  const waitsForAnother = !payment && isUnfinished(latest);
  const waiting = useWaitingMessage(payment?.name);
  const isStandIn = useServerConfig().data?.mode === 'local';
  const { facility, passType, termsVersion } = quote;
  const money = (amount: number): string => formatMoney(amount, facility.currency);

  const form = useForm<Choices>({
    defaults: { couponId: null, mileage: null, name: '', kioskPhone: '', country: null },
    onSubmit(choices) {
      const { total, couponId, mileageUsed } = billWith(quote, passType.price, choices);
      const order = {
        ...goods,
        couponId,
        mileage: mileageUsed,
        expectedTotal: total,
        termsVersion,
        name: choices.name || undefined,
        kioskPhone: choices.kioskPhone || undefined,
        country: choices.country ?? undefined,
      };
      return pay(order, { name: quote.slot?.classType.name ?? passType.name, facilityId: facility.id });
    },
  });
  const bill = billWith(quote, passType.price, useWatch({ control: form.control }));
  const earned = mileageEarned(bill.total, quote.mileageRatePct);
  const mustUseDesk = bill.total > 0 && !quote.canPayInApp;
  const isFinal = quote.slot?.canStillCancel === false;
  const usablePassId = quote.slot?.usablePassId;

  function noteAbovePay(): ReactNode {
    if (payment?.status === 'unknown')
      return <Banner icon="card" title={t('payment.inProgress')} message={waiting} />;
    if (latest && waitsForAnother)
      return <Banner message={t('payment.anotherFirst', { name: latest.name })} />;
    if (mustUseDesk) return <BuyAtDeskNotice facilityId={facility.id} />;
    return (
      <Text variant="small" color={isFinal ? 'warning' : 'muted'} align="center">
        {t(isFinal ? 'booking.checkout.acceptingFinal' : 'booking.checkout.accepting')}
      </Text>
    );
  }

  return (
    <FormPage
      title={t('booking.checkout.title')}
      subtitle={facility.name}
      form={{
        ...form,
        busy: form.busy || isUnfinished(payment),
        problem: payment?.status === 'failed' ? payment.message : form.problem,
      }}
      submitLabel={
        bill.total > 0
          ? t('booking.checkout.pay', { amount: money(bill.total) })
          : t('booking.checkout.confirmFree')
      }
      submitDisabled={mustUseDesk || waitsForAnother}
      footer={noteAbovePay()}
    >
      <OrderSummary quote={quote} />
      <WhoIsThis facilityId={facility.id} />
      {usablePassId && goods.slot && <UsePassOffer membershipId={usablePassId} slot={goods.slot} />}
      <FirstTimerOffer quote={quote} />
      {quote.needsName && (
        <TextField form={form} name="name" label={t('booking.checkout.name')} autoComplete="name" />
      )}
      {quote.needsPhone && (
        <ContactField
          form={form}
          name="kioskPhone"
          phoneOnly
          optional
          label={t('booking.checkout.phone')}
          hint={t('booking.checkout.phoneHint')}
        />
      )}
      <BenefitFields form={form} spendable={quote} price={passType.price} currency={facility.currency} />
      <Section title={t('booking.checkout.bill')}>
        <Panel>
          <Fact label={passType.name} value={money(bill.price)} />
          {bill.couponDiscount > 0 && (
            <Fact label={t('booking.checkout.coupon')} value={money(-bill.couponDiscount)} />
          )}
          {bill.mileageUsed > 0 && (
            <Fact label={t('booking.checkout.mileageUsed')} value={money(-bill.mileageUsed)} />
          )}
          <Fact strong label={t('booking.checkout.total')} value={money(bill.total)} />
        </Panel>
        {earned > 0 && (
          <Text variant="small" color="success">
            {t('booking.checkout.earns', { amount: money(earned) })}
          </Text>
        )}
        {isStandIn && (
          <Text variant="small" color="muted">
            {t('booking.checkout.standIn')}
          </Text>
        )}
      </Section>
      <Section title={t('booking.checkout.terms')}>
        <Terms kind={passType.kind} terms={quote.terms} slot={quote.slot} />
      </Section>
    </FormPage>
  );
}
