import { MAX_AMOUNT } from '@facility/domain/money';
import { rateField } from '@facility/domain/payRules/bands';
import type { PayRuleKind } from '@facility/domain/settlement/payRule';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MoneyField, PercentField, type FieldProps } from '../../../forms';
import { useFacility } from '../../../session';

/** An amount or a percentage, whichever the kind of rule pays. */
export function RateField<Values extends FieldValues>({
  kind,
  ...field
}: FieldProps<Values> & { kind: PayRuleKind }): ReactNode {
  const { currency } = useFacility();
  return rateField(kind) === 'pct' ? (
    <PercentField {...field} />
  ) : (
    <MoneyField {...field} currency={currency} max={MAX_AMOUNT} />
  );
}
