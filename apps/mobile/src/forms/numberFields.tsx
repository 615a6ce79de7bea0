import { CURRENCY_DECIMALS, formatMoney, type Currency } from '@facility/domain/money';
import {
  amountText,
  currencySymbol,
  parseAmount,
  parsePercent,
  parseWholeNumber,
} from '@facility/domain/typed/numbers';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Text } from '../components';
import { formatCount } from '../locales';
import { ParsedField } from './ParsedField';
import type { FieldProps } from './useField';

interface NumericProps<Values extends FieldValues> extends FieldProps<Values> {
  /** 0 unless given. A negative `min` brings a keyboard with a minus sign. */
  min?: number;
  max?: number;
  placeholder?: string;
}

const within = (min: number, max: number, print: (limit: number) => string) => (value: number) =>
  value < min
    ? t('forms.atLeast', { limit: print(min) })
    : value > max && t('forms.atMost', { limit: print(max) });

const unitText = (unit: string | undefined) => unit && <Text color="muted">{unit}</Text>;

/** A whole number. */
export function NumberField<Values extends FieldValues>(
  props: NumericProps<Values> & { unit?: string },
): ReactNode {
  const { min = 0, max = Infinity, unit, ...field } = props;
  return (
    <ParsedField
      {...field}
      inputMode={min < 0 ? 'text' : 'numeric'}
      parse={parseWholeNumber}
      print={formatCount}
      check={within(min, max, formatCount)}
      after={() => unitText(unit)}
    />
  );
}

/** The value and its limits are in minor units. */
export function MoneyField<Values extends FieldValues>(
  props: NumericProps<Values> & { currency: Currency },
): ReactNode {
  const { min = 0, max = Infinity, currency, ...field } = props;
  return (
    <ParsedField
      {...field}
      inputMode={min < 0 ? 'text' : CURRENCY_DECIMALS[currency] > 0 ? 'decimal' : 'numeric'}
      parse={(text) => parseAmount(text, currency)}
      print={(amount) => amountText(amount, currency)}
      check={within(min, max, (limit) => formatMoney(limit, currency))}
      before={unitText(currencySymbol(currency))}
    />
  );
}

export function PercentField<Values extends FieldValues>(props: NumericProps<Values>): ReactNode {
  const { min = 0, max = 100, ...field } = props;
  return (
    <ParsedField
      {...field}
      inputMode="decimal"
      parse={parsePercent}
      print={String}
      check={within(min, max, String)}
      after={() => unitText('%')}
    />
  );
}
