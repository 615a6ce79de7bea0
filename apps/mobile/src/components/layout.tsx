import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { space, type Gap } from '../theme';

interface StackProps extends ViewProps {
  gap?: Gap | 'none';
  /** Takes an equal share of the room that its parent has left. */
  grow?: boolean;
}

// Not 0, which on the web would win over a `columnGap` from a style sheet.
const gapOf = (gap: Gap | 'none'): number | undefined => (gap === 'none' ? undefined : space[gap]);

export function Stack({ gap = 'md', grow, style, ...rest }: StackProps): ReactNode {
  return <View {...rest} style={[{ gap: gapOf(gap) }, grow && styles.grow, style]} />;
}

interface InlineProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  top?: boolean;
}

export function Inline({ gap = 'sm', wrap, spread, top, style, ...rest }: InlineProps): ReactNode {
  return (
    <Stack
      {...rest}
      gap={gap}
      style={[styles.inline, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
    />
  );
}

export function Rule(): ReactNode {
  return <Divider />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
