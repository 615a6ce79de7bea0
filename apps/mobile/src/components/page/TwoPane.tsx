import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide, useTheme } from '../../theme';
import { Stack } from '../layout';
import { PlacementContext } from './frame';

const IN_PANE = { inPane: true };

/** Two pages side by side in a wide window. A narrow one shows `list` alone, which then navigates. */
export function TwoPane({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const isWide = useIsWide();
  return (
    <View style={[styles.panes, { backgroundColor: colors.page }]}>
      <View style={isWide ? [styles.list, { borderColor: colors.border }] : styles.fill}>{list}</View>
      {isWide && (
        <View style={styles.fill}>
          <PlacementContext value={IN_PANE}>{detail}</PlacementContext>
        </View>
      )}
    </View>
  );
}

/** Inside a `wide` page: two columns in a wide window, one under the other in a narrow one. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <Stack gap={isWide ? 'xl' : 'lg'} style={isWide && styles.columns}>
      <Stack gap="lg" grow={isWide}>
        {left}
      </Stack>
      <Stack gap="lg" grow={isWide}>
        {right}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: '42%', maxWidth: 500, borderRightWidth: StyleSheet.hairlineWidth },
  fill: { flex: 1, minWidth: 0 },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
});
