import { formatMoney, type Currency } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

interface MoneyProps extends Omit<TextProps, 'children'> {
  amount: number;
  currency: Currency;
  /** Puts "+" before a gain. */
  signed?: boolean;
}

export function Money({ amount, currency, signed, style, ...text }: MoneyProps): ReactNode {
  return (
    <Text
      variant="subheading"
      color={amount < 0 ? 'danger' : 'text'}
      {...text}
      style={[{ fontVariant: ['tabular-nums'] }, style]}
    >
      {(signed && amount > 0 ? '+' : '') + formatMoney(amount, currency)}
    </Text>
  );
}
