import { formatMoney, type Currency } from '@facility/domain/money';
import { isValidElement, type ReactNode } from 'react';
import { Text, type TextProps } from './Text';

interface MoneyProps extends Omit<TextProps, 'children'> {
  amount: number;
  currency: Currency;
  /** Puts "+" before a gain. */
  signed?: boolean;
}

/** Whether a row's value is money, which keeps its width so that it never breaks in the middle. */
export const isAmount = (value: ReactNode): boolean =>
  typeof value === 'string'
    ? /^[+−]?\p{L}{0,3}\p{Sc}?\s?[\d,.]+$/u.test(value)
    : isValidElement(value) && value.type === Money;

export function Money({ amount, currency, signed, style, ...text }: MoneyProps): ReactNode {
  return (
    <Text
      variant="subheading"
      color={amount < 0 ? 'danger' : 'text'}
      {...text}
      style={[{ fontVariant: ['tabular-nums'], flexShrink: 0 }, style]}
    >
      {(signed && amount > 0 ? '+' : '') + formatMoney(amount, currency)}
    </Text>
  );
}
