import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { blend, space, useTheme } from '../theme';
import { Inline, Stack } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Bar {
  /** Short, under the bar. */
  label: string;
  /** Several values stand side by side, one for each of `series`. */
  value: number | readonly number[];
  /** Short, above the bar. */
  caption?: string;
  /** The whole bar in words, for a screen reader. */
  spoken?: string;
  selected?: boolean;
  onPress?: () => void;
}

const PLOT_HEIGHT = 112;

/** A negative value hangs below the base line. */
export function BarChart({
  label,
  bars,
  series,
}: {
  label: string;
  bars: Bar[];
  series?: string[];
}): ReactNode {
  const { colors, classColours } = useTheme();
  const values = bars.flatMap((bar) => bar.value);
  const highest = Math.max(0, ...values);
  const lowest = Math.min(0, ...values);
  const unit = PLOT_HEIGHT / (highest - lowest || 1);
  const anySelected = bars.some((bar) => bar.selected);
  const colourOf = (index: number): string => (index === 0 ? colors.fill : classColours.amber);

  return (
    <Stack gap="sm" role="group" aria-label={label}>
      <Inline gap="none" style={styles.plot}>
        {bars.map(({ label: name, value, caption, spoken, selected, onPress }, position) => {
          const Column = onPress ? Tappable : View;
          return (
            <Column
              key={position}
              accessible
              aria-label={spoken ?? `${name}: ${caption ?? String(value)}`}
              style={styles.column}
              {...(onPress ? { onPress } : { role: 'img' })}
            >
              {caption !== undefined && (
                <Text variant="tag" color={anySelected && !selected ? 'muted' : 'text'} numberOfLines={1}>
                  {caption}
                </Text>
              )}
              <View style={[styles.bars, { marginBottom: -lowest * unit, borderColor: colors.border }]}>
                {[value].flat().map((amount, index) => {
                  const height = Math.max(2, Math.abs(amount) * unit);
                  const backgroundColor = blend(
                    colourOf(index),
                    colors.card,
                    anySelected && !selected ? 0.5 : 1,
                  );
                  return (
                    <View
                      key={index}
                      style={[
                        styles.bar,
                        { height, backgroundColor },
                        amount < 0 && { marginBottom: -height },
                      ]}
                    />
                  );
                })}
              </View>
              <Text variant="caption" color={selected ? 'accent' : 'muted'} numberOfLines={1}>
                {name}
              </Text>
            </Column>
          );
        })}
      </Inline>
      {series && (
        <Inline gap="lg" wrap style={styles.legend}>
          {series.map((name, index) => (
            <Inline key={name} gap="xs">
              <View style={[styles.swatch, { backgroundColor: colourOf(index) }]} />
              <Text variant="caption" color="muted">
                {name}
              </Text>
            </Inline>
          ))}
        </Inline>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: 'stretch', minHeight: PLOT_HEIGHT },
  column: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  bars: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
  },
  bar: { flex: 1, maxWidth: 32, borderRadius: 5 },
  legend: { justifyContent: 'center' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
