import type { ReactNode } from 'react';
import { Stack } from './layout';
import { Text } from './Text';

/** The words of a panel row or a switch, which take the room that the rest of the line leaves. */
export function RowLabel(props: { label: string; detail?: string; danger?: boolean }): ReactNode {
  return (
    <Stack gap="none" grow>
      <Text variant="subheading" color={props.danger ? 'danger' : 'text'} style={{ fontSize: 14 }}>
        {props.label}
      </Text>
      {!!props.detail && (
        <Text variant="small" color="muted">
          {props.detail}
        </Text>
      )}
    </Stack>
  );
}
