import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, useIsWide, useTheme } from '../../theme';
import { Stack } from '../layout';
import { PlacementContext } from './frame';

const IN_PANE = { inPane: true };

interface TwoPaneProps {
  list: ReactNode;
  detail: ReactNode;
  /** For a table, which needs more room than its detail. */
  broadList?: boolean;
}

/** Two pages side by side in a wide window. A narrow one shows `list` alone, which then navigates. */
export function TwoPane({ list, detail, broadList }: TwoPaneProps): ReactNode {
  const { colors } = useTheme();
  const isWide = useIsWide();
  return (
    <View style={[styles.panes, { backgroundColor: colors.page }]}>
      <View
        style={
          isWide ? [styles.list, broadList && styles.broad, { borderColor: colors.border }] : styles.fill
        }
      >
        {list}
      </View>
      {isWide && (
        <View style={styles.fill}>
          <PlacementContext value={IN_PANE}>{detail}</PlacementContext>
        </View>
      )}
    </View>
  );
}

/** Inside a `wide` page: two columns in a wide window, one under the other in a narrow one or if `stacked`. */
export function Columns({
  left,
  right,
  stacked,
}: {
  left: ReactNode;
  right: ReactNode;
  stacked?: boolean;
}): ReactNode {
  const isWide = useIsWide() && !stacked;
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
  broad: { width: '60%', maxWidth: size.wideColumn },
  fill: { flex: 1, minWidth: 0 },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
});
