import type { Day } from '@facility/domain/calendar';
import type { Credit } from '@facility/domain/credits';
import { sum } from '@facility/domain/money';
import { MAX_PAYMENTS_AT_ONCE } from '@facility/domain/passes/sale';
import { DESK_METHODS } from '@facility/domain/vocabulary';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePassTypes, type PassType } from '../../../api/catalog';
import { useMember } from '../../../api/members';
import { useSellPass, type DeskMethod, type NewSale } from '../../../api/sales';
import { Button, toast, WhenLoaded } from '../../../components';
import { ChoiceField, FieldRow, FormPage, MoneyField, SelectField, useForm, type Form } from '../../../forms';
import { choicesOf } from '../../../locales';
import { useNav, type ScreenProps } from '../../../navigation';
import { useFacility } from '../../../session';
import { BenefitFields, billWith, type BenefitValues, type Spendable } from '../../Loyalty/BenefitFields';
import { AmountLine } from '../sales/AmountLine';
import { askIfDatedLongAgo } from '../sales/askIfDatedLongAgo';
import { CreditField } from '../sales/credit';
import { RemovableRow } from '../sales/RemovableRow';
import { kindOptions, MethodField, PaidOnField } from '../sales/saleFields';
import { useSpendable } from '../sales/useSpendable';
import { FirstDayField } from './FirstDayField';
import { isOnSale, PassTypeField, usePassType } from './PassTypeField';
import { useFirstDay } from './renewals';

interface SaleValues extends BenefitValues {
  passTypeId: string;
  price: number;
  inParts: boolean;
  method: DeskMethod;
  /** Only `inParts`. */
  parts: { amount: number | null; method: DeskMethod }[];
  paidOn: Day;
  startsOn: Day;
  credits: Credit[];
  renewal: boolean | null;
}

function toSale({ inParts, parts, ...sale }: SaleValues, spendable: Spendable): Omit<NewSale, 'memberId'> {
  const [first, ...otherPayments] = parts.map(({ amount, method }) => ({ amount: amount ?? 0, method }));
  const { total, couponId, mileageUsed: mileage } = billWith(spendable, sale.price, sale);
  return { ...sale, couponId, mileage, amount: total, ...(inParts && { ...first, otherPayments }) };
}

function PartFields({ form, unpaid }: { form: Form<SaleValues>; unpaid: number }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'parts' });
  return (
    <>
      {fields.map(({ id }, row) => {
        const number = row + 1;
        return (
          <RemovableRow
            key={id}
            removeLabel={t('sales.removePart', { number })}
            onRemove={fields.length > 1 && (() => remove(row))}
          >
            <MoneyField
              form={form}
              name={`parts.${row}.amount`}
              label={t('sales.part', { number })}
              currency={currency}
              min={fields.length > 1 ? 1 : 0}
            />
            <SelectField
              form={form}
              name={`parts.${row}.method`}
              label={t('sales.partMethod', { number })}
              options={choicesOf('paymentMethod', DESK_METHODS)}
            />
          </RemovableRow>
        );
      })}
      {fields.length < MAX_PAYMENTS_AT_ONCE && (
        <Button
          compact
          icon="add"
          label={t('sales.addPart')}
          onPress={() => append({ amount: unpaid > 0 ? unpaid : null, method: 'cash' })}
        />
      )}
    </>
  );
}

function SaleForm({ memberId, renewed }: { memberId: string; renewed?: PassType }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { currency, today } = useFacility();
  const sell = useSellPass();
  const spendable = useSpendable(memberId);
  const form: Form<SaleValues> = useForm<SaleValues>({
    defaults: {
      passTypeId: renewed?.id ?? null,
      price: renewed?.price ?? null,
      couponId: null,
      mileage: null,
      inParts: false,
      method: 'card',
      parts: [{ amount: null, method: 'card' }],
      paidOn: today,
      startsOn: today,
      credits: [],
      renewal: null,
    },
    async onSubmit(values) {
      await askIfDatedLongAgo(values.paidOn, today);
      // The server works it out afresh, as their pass may have been frozen or renewed since the form opened.
      const isAsSuggested = values.startsOn === firstDay && values.paidOn === today;
      const startsOn = isAsSuggested ? undefined : values.startsOn;
      return sell.mutateAsync({ ...toSale(values, spendable), memberId, startsOn });
    },
    onSaved() {
      toast(t('members.assign.done'));
      nav.back();
    },
  });
  const { passTypeId, inParts, price, parts = [], ...benefits } = useWatch({ control: form.control });
  const passType = usePassType(passTypeId ?? null);
  const firstDay = useFirstDay(memberId, passType);
  const bill = billWith(spendable, price, benefits);
  const unpaid = bill.total - sum(parts.map(({ amount }) => amount ?? 0));
  return (
    <FormPage
      title={t('members.assign.title')}
      subtitle={useMember(memberId).data?.name}
      help={t('members.assign.help')}
      submitLabel={t('members.assign.submit')}
      form={form}
      footer={
        <>
          {bill.total !== bill.price && <AmountLine label={t('members.assign.toPay')} amount={bill.total} />}
          {inParts && (
            <AmountLine
              label={t(unpaid < 0 ? 'sales.over' : 'sales.later')}
              amount={Math.abs(unpaid)}
              danger={unpaid < 0}
            />
          )}
        </>
      }
    >
      <PassTypeField
        form={form}
        name="passTypeId"
        label={t('members.pass.type')}
        offers={isOnSale}
        onChoose={(chosen) => form.setValue('price', chosen.price, { shouldValidate: true })}
      />
      <MoneyField
        form={form}
        name="price"
        label={t('sales.price')}
        hint={t('sales.priceHint')}
        currency={currency}
      />
      <BenefitFields atDesk form={form} spendable={spendable} price={bill.price} currency={currency} />
      <ChoiceField
        form={form}
        name="inParts"
        label={t('sales.paying')}
        options={[
          { value: false, label: t('sales.inFull') },
          { value: true, label: t('sales.inParts') },
        ]}
      />
      {inParts ? (
        <PartFields form={form} unpaid={unpaid} />
      ) : (
        <MethodField form={form} name="method" label={t('members.sale.method')} />
      )}
      <FieldRow hasDate>
        <PaidOnField form={form} name="paidOn" />
        <FirstDayField form={form} passType={passType} suggested={firstDay} renews={firstDay !== today} />
      </FieldRow>
      <CreditField form={form} name="credits" />
      <SelectField
        form={form}
        name="renewal"
        label={t('sales.kind.label')}
        placeholder={t('sales.kind.derived')}
        options={kindOptions()}
        optional
      />
    </FormPage>
  );
}

/** With a pass type, as from Renew, the form starts filled in. */
export function AssignPassScreen({ memberId, passTypeId }: ScreenProps<'AssignPass'>): ReactNode {
  const { t } = useTranslation();
  const title = t('members.assign.title');
  const passTypes = usePassTypes();
  return (
    <WhenLoaded title={title} query={useMember(memberId)}>
      {() => (
        <WhenLoaded title={title} query={passTypes}>
          {({ items }) => (
            <SaleForm memberId={memberId} renewed={items.find(({ id }) => id === passTypeId)} />
          )}
        </WhenLoaded>
      )}
    </WhenLoaded>
  );
}
