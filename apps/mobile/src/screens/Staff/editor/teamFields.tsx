// Fields that a rule's form and the templates share.
import { MAX_AMOUNT } from '@facility/domain/money';
import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useInstructors } from '../../../api/staff';
import { Stack, Text } from '../../../components';
import { FieldRow, MoneyField, MultiSelectField, type Form } from '../../../forms';
import { useFacility } from '../../../session';

export interface TeamValues {
  minAmount: number | null;
  maxAmount: number | null;
  salesOf: string[];
}

interface Props<Values extends FieldValues> {
  form: Form<Values>;
}

export function ClassLimitFields<Values extends TeamValues>({ form }: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  return (
    <Stack gap="xs">
      <FieldRow>
        {(['minAmount', 'maxAmount'] as const).map((name) => (
          <MoneyField
            optional
            key={name}
            form={form}
            name={name as FieldPath<Values>}
            currency={currency}
            max={MAX_AMOUNT}
            label={t(`teamPay.${name}`)}
          />
        ))}
      </FieldRow>
      <Text variant="small" color="muted">
        {t('teamPay.limitsHint')}
      </Text>
    </Stack>
  );
}

export function TeamField<Values extends TeamValues>(
  props: Props<Values> & { label: string; optional: boolean; placeholder?: string },
): ReactNode {
  const { t } = useTranslation();
  const instructors = useInstructors().data?.items ?? [];
  return (
    <MultiSelectField
      {...props}
      name={'salesOf' as FieldPath<Values>}
      options={instructors.map(({ id, name }) => ({ value: id, label: name }))}
      hint={t('teamPay.salesOf.hint')}
    />
  );
}
