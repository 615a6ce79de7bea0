import type { ReactNode } from 'react';
import { IconButton, Inline, Stack } from '../../../components';
import { FieldRow } from '../../../forms';
import { space } from '../../../theme';

interface RemovableRowProps {
  removeLabel: string;
  /** False while the list is as short as it may be. */
  onRemove: false | (() => void);
  children: ReactNode;
}

/** The fields of one item in a form's list. */
export function RemovableRow({ removeLabel, onRemove, children }: RemovableRowProps): ReactNode {
  return (
    <Inline top gap="none">
      <Stack grow>
        <FieldRow>{children}</FieldRow>
      </Stack>
      {onRemove && (
        <Stack style={{ paddingTop: space.xl }}>
          <IconButton icon="close" color="muted" label={removeLabel} onPress={onRemove} />
        </Stack>
      )}
    </Inline>
  );
}
