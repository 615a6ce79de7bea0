import { countsClasses, type PayRuleKind } from '@facility/domain/settlement/payRule';
import type { ClassKind } from '@facility/domain/vocabulary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PayTerms } from '../../../api/payRules';
import { Button, SectionTitle } from '../../../components';
import { MoneyField, MultiSelectField, NumberField, SwitchField } from '../../../forms';
import { useFacility } from '../../../session';
import type { RuleFieldsProps } from './RateFields';
import { fieldInTable } from './ruleValues';

const ONLY: Partial<Record<PayRuleKind, ClassKind[]>> = {
  perGroupClass: ['group'],
  perPrivateClass: ['private'],
};

/** Folded away until asked for, but never while one of them is set. */
export function ConditionFields({
  form,
  values,
  classTypes,
}: RuleFieldsProps & Pick<PayTerms, 'classTypes'>): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const [open, setOpen] = useState(false);
  const { kind, classTypeIds } = values;
  const ofClasses = countsClasses(kind);
  const asksHeads = ofClasses && fieldInTable(values) !== 'minHeads';
  const asksSales = fieldInTable(values) !== 'aboveNetSales';
  const anySet =
    (ofClasses && (classTypeIds.length > 0 || values.countNoShows)) ||
    (asksHeads && values.minHeads !== null) ||
    (asksSales && values.aboveNetSales !== null);
  if (anySet && !open) setOpen(true);

  if (!ofClasses && !asksSales) return null;
  if (!open)
    return <Button compact icon="add" label={t('staff.rule.addConditions')} onPress={() => setOpen(true)} />;
  const options = classTypes
    .filter(
      (type) =>
        classTypeIds.includes(type.id) ||
        (!type.archived && (ONLY[kind] ?? ['group', 'private']).includes(type.kind)),
    )
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <SectionTitle title={t('staff.rule.conditions')} />
      {ofClasses && (
        <MultiSelectField
          optional
          form={form}
          name="classTypeIds"
          options={options}
          label={t('staff.rule.classTypes')}
          placeholder={t('staff.rule.allClasses')}
        />
      )}
      {asksHeads && (
        <NumberField
          optional
          form={form}
          name="minHeads"
          label={t('staff.rule.minHeads')}
          hint={t('staff.rule.minHeadsHint')}
        />
      )}
      {ofClasses && <SwitchField form={form} name="countNoShows" label={t('staff.rule.countNoShows')} />}
      {asksSales && (
        <MoneyField
          optional
          form={form}
          name="aboveNetSales"
          currency={currency}
          label={t('staff.rule.aboveNetSales')}
          hint={t('staff.rule.aboveNetSalesHint')}
        />
      )}
    </>
  );
}
