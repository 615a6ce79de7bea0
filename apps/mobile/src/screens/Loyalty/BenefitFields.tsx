import { formatMoney, type Currency } from '@facility/domain/money';
import { billFor, type Bill } from '@facility/domain/pricing';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OwnCoupon } from '../../api/memberships';
import { Button, Stack } from '../../components';
import { MoneyField, SelectField, type Form } from '../../forms';
import { couponFacts } from '../Memberships/passFacts';

/** What a member can pay with besides money. */
export interface Spendable {
  coupons: readonly OwnCoupon[];
  mileageBalance: number;
}

export interface BenefitValues {
  couponId: string | null;
  mileage: number | null;
}

export function billWith(
  { coupons, mileageBalance }: Spendable,
  price: number | null | undefined,
  { couponId, mileage }: Partial<BenefitValues>,
): Bill & { couponId?: string } {
  const coupon = coupons.find(({ id }) => id === couponId);
  const offered = typeof mileage === 'number' && mileage > 0 ? Math.min(mileage, mileageBalance) : 0;
  return { ...billFor(price ?? 0, coupon, offered), couponId: coupon?.id };
}

interface BenefitFieldsProps<Values extends BenefitValues> {
  form: Form<Values>;
  spendable: Spendable;
  price: number | null;
  currency: Currency;
  /** Staff read of another person's balance. */
  atDesk?: boolean;
}

/** Nothing for a member who has neither a coupon nor mileage. */
export function BenefitFields<Values extends BenefitValues>(props: BenefitFieldsProps<Values>): ReactNode {
  const { spendable, price, currency, atDesk } = props;
  // react-hook-form cannot tell that a form with more values has these two.
  const form = props.form as unknown as Form<BenefitValues>;
  const { t } = useTranslation();
  const { coupons, mileageBalance } = spendable;
  const couponId = useWatch({ control: form.control, name: 'couponId' });
  const most = billWith(spendable, price, { couponId, mileage: mileageBalance }).mileageUsed;
  const amount = formatMoney(mileageBalance, currency);
  return (
    <>
      {coupons.length > 0 && (
        <SelectField
          form={form}
          name="couponId"
          optional
          label={t('booking.checkout.coupon')}
          placeholder={t('booking.checkout.noCoupon')}
          options={coupons.map((coupon) => ({
            value: coupon.id,
            label: coupon.name,
            detail: couponFacts(coupon, currency),
          }))}
        />
      )}
      {mileageBalance > 0 && (
        <Stack gap="sm">
          <MoneyField
            form={form}
            name="mileage"
            optional
            max={mileageBalance}
            currency={currency}
            label={t('booking.checkout.mileage')}
            hint={t(atDesk ? 'members.assign.mileageBalance' : 'booking.checkout.mileageBalance', { amount })}
          />
          <Button
            compact
            icon="mileage"
            label={t('booking.checkout.useAllMileage')}
            onPress={() => form.setValue('mileage', most, { shouldValidate: true })}
          />
        </Stack>
      )}
    </>
  );
}
