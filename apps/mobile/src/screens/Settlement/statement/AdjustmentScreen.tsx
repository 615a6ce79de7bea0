import { addMonths, type Month } from '@facility/domain/calendar';
import { formatMoney } from '@facility/domain/money';
import { MAX_ADJUSTMENT_REASON_LENGTH } from '@facility/domain/textLimits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberName } from '../../../api/members';
import { useMemberSales } from '../../../api/sales';
import { useAddAdjustment } from '../../../api/statements';
import { Button, Loaded, toast } from '../../../components';
import {
  ChoiceField,
  Field,
  FormPage,
  MoneyField,
  PickerButton,
  SelectField,
  TextField,
  useForm,
  type Form,
} from '../../../forms';
import { formatDay, formatMonth, joinFacts } from '../../../locales';
import { useNav, type ScreenProps } from '../../../navigation';
import { useFacility } from '../../../session';
import { MemberPicker } from '../../Members/MemberPicker';
import { useMonthParam } from '../months';
import { useStatementCaption } from './useStatementCaption';

interface Values {
  sign: 1 | -1;
  amount: number;
  reason: string;
  correctsMonth: Month | null;
  saleId: string | null;
}

const MONTHS_OFFERED = 36;

function SaleChoice({ form, memberId }: { form: Form<Values>; memberId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useMemberSales(memberId);
  const { currency } = useFacility();
  return (
    <>
      <Loaded query={query}>{() => null}</Loaded>
      <SelectField
        form={form}
        name="saleId"
        label={t('settlement.adjustment.sale')}
        hint={query.data?.length === 0 ? t('settlement.adjustment.noSales') : undefined}
        options={(query.data ?? []).map(({ id, passName, paidOn, amount }) => ({
          value: id,
          label: passName,
          detail: joinFacts([formatDay(paidOn), formatMoney(amount, currency)]),
        }))}
      />
    </>
  );
}

/** A sale is found through its member. */
function SaleFields({ form }: { form: Form<Values> }): ReactNode {
  const { t } = useTranslation();
  const [buyer, setBuyer] = useState<MemberName>();
  const [picking, setPicking] = useState(false);
  const label = t('settlement.adjustment.buyer');

  function choose(member?: MemberName): void {
    setBuyer(member);
    setPicking(false);
    form.resetField('saleId');
  }

  return (
    <>
      <Field optional label={label} hint={t('settlement.adjustment.buyerHint')}>
        <PickerButton
          label={label}
          text={buyer?.name}
          placeholder={t('common.none')}
          onPress={() => setPicking(true)}
        />
      </Field>
      {buyer && <SaleChoice form={form} memberId={buyer.id} />}
      {buyer && (
        <Button compact kind="quiet" label={t('settlement.adjustment.clearBuyer')} onPress={() => choose()} />
      )}
      {picking && (
        <MemberPicker title={label} chosenId={buyer?.id} onPick={choose} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

export function AdjustmentScreen({
  month,
  instructorId,
  corrects,
  clears = '',
}: ScreenProps<'Adjustment'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { currency, lockedThrough } = useFacility();
  const key = { month: useMonthParam(month), instructorId };
  const add = useAddAdjustment(key);
  const lockedMonths = lockedThrough
    ? Array.from({ length: MONTHS_OFFERED }, (_, back) => addMonths(lockedThrough, -back))
    : [];
  const form = useForm<Values>({
    defaults: {
      sign: 1,
      amount: /^\d{1,12}$/.test(clears) ? Number(clears) : null,
      reason: '',
      correctsMonth: lockedMonths.find((locked) => locked === corrects) ?? null,
      saleId: null,
    },
    onSubmit: ({ sign, amount, ...rest }) => add.mutateAsync({ ...rest, amount: sign * amount }),
    onSaved: () => {
      toast(t('settlement.adjustment.added', { month: formatMonth(key.month) }));
      nav.back();
    },
  });
  return (
    <FormPage title={t('settlement.adjustment.add')} subtitle={useStatementCaption(key)} form={form}>
      <ChoiceField
        form={form}
        name="sign"
        label={t('settlement.adjustment.direction')}
        hint={t('settlement.adjustment.directionHint')}
        options={[
          { value: 1, label: t('settlement.adjustment.raise') },
          { value: -1, label: t('settlement.adjustment.deduct') },
        ]}
      />
      <MoneyField
        form={form}
        name="amount"
        label={t('settlement.adjustment.amount')}
        currency={currency}
        min={1}
      />
      <TextField
        form={form}
        name="reason"
        label={t('settlement.adjustment.reason')}
        hint={t('settlement.adjustment.reasonHint')}
        maxLength={MAX_ADJUSTMENT_REASON_LENGTH}
      />
      {lockedMonths.length > 0 && (
        <SelectField
          optional
          form={form}
          name="correctsMonth"
          label={t('settlement.adjustment.correctsMonth')}
          options={lockedMonths.map((value) => ({ value, label: formatMonth(value) }))}
        />
      )}
      <SaleFields form={form} />
    </FormPage>
  );
}
