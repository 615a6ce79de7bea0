import type { Day } from '@facility/domain/calendar';
import type { Credit } from '@facility/domain/credits';
import { sum } from '@facility/domain/money';
import { MAX_PAYMENTS_AT_ONCE } from '@facility/domain/passes/sale';
import { lastValidDay } from '@facility/domain/passes/status';
import { DESK_METHODS } from '@facility/domain/vocabulary';
import { useEffect, useRef, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../api/members';
import { useSellPass, type DeskMethod, type NewSale } from '../../../api/sales';
import { Button, Inline, Money, Text, toast } from '../../../components';
import {
  ChoiceField,
  DateField,
  FieldRow,
  FormPage,
  MoneyField,
  SelectField,
  useForm,
  type Form,
} from '../../../forms';
import { choicesOf, formatDay } from '../../../locales';
import { useNav, type ScreenProps } from '../../../navigation';
import { useFacility } from '../../../session';
import { askIfDatedLongAgo } from '../sales/askIfDatedLongAgo';
import { CreditField } from '../sales/credit';
import { RemovableRow } from '../sales/RemovableRow';
import { kindOptions, MethodField, PaidOnField } from '../sales/saleFields';
import { isOnSale, PassTypeField, usePassType } from './PassTypeField';
import { useFirstDay } from './useFirstDay';

interface SaleValues {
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

function toSale({ inParts, parts, ...sale }: SaleValues): Omit<NewSale, 'memberId'> {
  const [first, ...otherPayments] = parts.map(({ amount, method }) => ({ amount: amount ?? 0, method }));
  return { ...sale, amount: sale.price, ...(inParts && { ...first, otherPayments }) };
}

function useUnpaid({ control }: Form<SaleValues>): number {
  const [price, parts] = useWatch({ control, name: ['price', 'parts'] });
  return (price ?? 0) - sum(parts.map(({ amount }) => amount ?? 0));
}

function PartFields({ form }: { form: Form<SaleValues> }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'parts' });
  const unpaid = useUnpaid(form);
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

function Unpaid({ form }: { form: Form<SaleValues> }): ReactNode {
  const { t } = useTranslation();
  const unpaid = useUnpaid(form);
  return (
    <Inline spread>
      <Text variant="subheading" color={unpaid < 0 ? 'danger' : 'text'}>
        {t(unpaid < 0 ? 'sales.over' : 'sales.later')}
      </Text>
      <Money variant="heading" amount={Math.abs(unpaid)} currency={useFacility().currency} />
    </Inline>
  );
}

/** Follows the chosen pass, until the operator types a day of their own. */
function FirstDayField({ form, memberId }: { form: Form<SaleValues>; memberId: string }): ReactNode {
  const { t } = useTranslation();
  const { today } = useFacility();
  const { control, getValues, setValue } = form;
  const [passTypeId, startsOn] = useWatch({ control, name: ['passTypeId', 'startsOn'] });
  const passType = usePassType(passTypeId);
  const suggested = useFirstDay(memberId, passType);
  const filledIn = useRef(today);
  useEffect(() => {
    if (getValues('startsOn') === filledIn.current) setValue('startsOn', suggested);
    filledIn.current = suggested;
  }, [suggested, getValues, setValue]);

  const notes = [
    startsOn === suggested && suggested !== today && t('members.assign.renews'),
    passType && startsOn && t('members.assign.lastDay', { day: formatDay(lastValidDay(passType, startsOn)) }),
  ];
  const hint = notes.filter(Boolean).join(' ') || undefined;
  return <DateField form={form} name="startsOn" label={t('members.pass.startsOn')} hint={hint} />;
}

export function AssignPassScreen({ memberId }: ScreenProps<'AssignPass'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { currency, today } = useFacility();
  const sell = useSellPass();
  const form = useForm<SaleValues>({
    defaults: {
      passTypeId: null,
      price: null,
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
      return sell.mutateAsync({ ...toSale(values), memberId });
    },
    onSaved() {
      toast(t('members.assign.done'));
      nav.back();
    },
  });
  const inParts = useWatch({ control: form.control, name: 'inParts' });
  return (
    <FormPage
      title={t('members.assign.title')}
      subtitle={useMember(memberId).data?.name}
      help={t('members.assign.help')}
      submitLabel={t('members.assign.submit')}
      form={form}
      footer={inParts && <Unpaid form={form} />}
    >
      <PassTypeField
        form={form}
        name="passTypeId"
        label={t('members.pass.type')}
        offers={isOnSale}
        onChoose={({ price }) => form.setValue('price', price, { shouldValidate: true })}
      />
      <MoneyField
        form={form}
        name="price"
        label={t('sales.price')}
        hint={t('sales.priceHint')}
        currency={currency}
      />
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
        <PartFields form={form} />
      ) : (
        <MethodField form={form} name="method" label={t('members.sale.method')} />
      )}
      <FieldRow hasDate>
        <PaidOnField form={form} name="paidOn" />
        <FirstDayField form={form} memberId={memberId} />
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
