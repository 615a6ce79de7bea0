import { countsClasses, SALE_KINDS, takesField, type PayRuleKind } from '@facility/domain/settlement/payRule';
import type { ClassKind } from '@facility/domain/vocabulary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PayTerms } from '../../../api/payRules';
import { Button, SectionTitle } from '../../../components';
import { ChoiceField, MoneyField, MultiSelectField, NumberField, SwitchField } from '../../../forms';
import { useFacility } from '../../../session';
import type { RuleFieldsProps } from './RateFields';
import { asksWhoseSales, fieldInTable } from './ruleValues';
import { TeamField } from './teamFields';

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
  const asksKind = takesField(kind, 'saleKind');
  const asksTeam = asksWhoseSales(values);
  const anySet =
    (ofClasses && (classTypeIds.length > 0 || values.countNoShows || values.role !== 'lead')) ||
    (asksKind && values.saleKind !== 'all') ||
    (asksTeam && values.salesOf.length > 0) ||
    (asksHeads && values.minHeads !== null) ||
    (asksSales && values.aboveNetSales !== null);
  if (anySet && !open) setOpen(true);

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
        <ChoiceField
          form={form}
          name="role"
          label={t('teamPay.role.label')}
          options={(['lead', 'assistant'] as const).map((value) => ({
            value,
            label: t(`teamPay.role.${value}`),
          }))}
        />
      )}
      {asksKind && (
        <ChoiceField
          form={form}
          name="saleKind"
          label={t('teamPay.saleKind.label')}
          hint={t('teamPay.saleKind.hint')}
          options={(['all', ...SALE_KINDS] as const).map((value) => ({
            value,
            label: t(`teamPay.saleKind.${value}`),
          }))}
        />
      )}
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
      {asksTeam && (
        <TeamField
          optional
          form={form}
          label={t('teamPay.salesOf.label')}
          placeholder={t('teamPay.salesOf.own')}
        />
      )}
    </>
  );
}
