import { measuresOf, rateField } from '@facility/domain/payRules/bands';
import { endFor, startFor } from '@facility/domain/payRules/spans';
import type { PayRuleKind } from '@facility/domain/settlement/payRule';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../../components';
import {
  Field,
  FieldRow,
  MoneyField,
  NumberField,
  PickerButton,
  PickerDialog,
  type Form,
} from '../../../forms';
import { staff } from '../../../locales/en/staff';
import { useFacility } from '../../../session';
import { BandTable } from './BandTable';
import { RateField } from './RateField';
import { BLANK_BAND, fieldInTable, type RuleValues } from './ruleValues';
import { ClassLimitFields } from './teamFields';

/** The commonest first. */
const KINDS = Object.keys(staff.kinds) as PayRuleKind[];

export interface RuleFieldsProps {
  form: Form<RuleValues>;
  values: RuleValues;
}

/** What the rule pays for, and how much. */
export function RateFields({ form, values }: RuleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const [choosing, setChoosing] = useState(false);
  const { kind, measure } = values;
  // Bands take no limits, but one that was typed stays in sight, with the reason.
  const asksLimits = measure === 'flat' || values.minAmount !== null || values.maxAmount !== null;

  const rewrite = (changes: Partial<RuleValues>): void =>
    form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true });

  // A number must not carry over into a field where it would mean something else.
  function chooseKind(next: PayRuleKind): void {
    setChoosing(false);
    if (next === kind) return;
    const sameUnit = rateField(next) === rateField(kind);
    const keepsTable = sameUnit && measure !== 'flat' && measuresOf(next).includes(measure);
    rewrite({
      kind: next,
      threshold: null,
      classTypeIds: [],
      rate: sameUnit ? values.rate : null,
      startsOn: values.startsOn && startFor(next, values.startsOn),
      endsOn: values.endsOn && endFor(next, values.endsOn),
      ...(!keepsTable && { measure: 'flat', higherBands: [] }),
    });
  }

  function chooseMeasure(next: RuleValues['measure']): void {
    if (next === measure) return;
    const rates = values.higherBands.map(({ rate }) => ({ from: null, rate }));
    rewrite({ measure: next, higherBands: rates.length > 0 ? rates : [BLANK_BAND] });
  }

  return (
    <>
      <Field label={t('staff.rule.kind')} hint={t(`staff.kinds.${kind}.detail`)}>
        <PickerButton
          label={t('staff.rule.kind')}
          text={t(`staff.kinds.${kind}.name`)}
          onPress={() => setChoosing(true)}
        />
      </Field>
      {choosing && (
        <PickerDialog
          title={t('staff.rule.kind')}
          options={KINDS.map((value) => ({
            value,
            label: t(`staff.kinds.${value}.name`),
            detail: t(`staff.kinds.${value}.detail`),
          }))}
          chosen={[kind]}
          onPick={chooseKind}
          onClose={() => setChoosing(false)}
        />
      )}
      <Segmented
        label={t('staff.bands.label')}
        options={(['flat', ...measuresOf(kind)] as const).map((value) => ({
          value,
          label: t(`staff.bands.${value}`),
        }))}
        value={measure}
        onChange={chooseMeasure}
      />
      {measure === 'flat' ? (
        <RateField form={form} name="rate" kind={kind} label={t(`staff.kinds.${kind}.rate`)} />
      ) : (
        <BandTable key={`${kind} ${measure}`} form={form} kind={kind} measure={measure} />
      )}
      {kind === 'excessClass' && (
        <NumberField form={form} name="threshold" label={t('staff.rule.classThreshold')} />
      )}
      {kind === 'excessSales' && fieldInTable(values) !== 'threshold' && (
        <MoneyField form={form} name="threshold" currency={currency} label={t('staff.rule.salesThreshold')} />
      )}
      {kind === 'perAttendee' && (
        <FieldRow>
          <NumberField
            optional
            form={form}
            name="threshold"
            placeholder="0"
            label={t('staff.rule.headThreshold')}
          />
          <NumberField
            optional
            form={form}
            name="maxHeads"
            placeholder={t('staff.rule.noLimit')}
            label={t('staff.rule.maxHeads')}
          />
        </FieldRow>
      )}
      {kind === 'perAttendee' && asksLimits && <ClassLimitFields form={form} />}
    </>
  );
}
