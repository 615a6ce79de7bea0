import type { ReactNode } from 'react';
import { Inline, Money, Text } from '../../../components';
import { useFacility } from '../../../session';

/** What a form comes to, above its button. */
export function AmountLine(props: { label: string; amount: number; danger?: boolean }): ReactNode {
  return (
    <Inline spread wrap>
      <Text variant="subheading" color={props.danger ? 'danger' : 'text'}>
        {props.label}
      </Text>
      <Money variant="heading" amount={props.amount} currency={useFacility().currency} />
    </Inline>
  );
}
