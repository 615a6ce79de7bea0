import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { blend, space, useTheme } from '../theme';
import { Inline, Stack } from './layout';
import { Tappable } from './Tappable';
import { MOST_TEXT_SCALE, Text } from './Text';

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
/** The room that a letter of a label takes, at the usual text size. */
const LETTER_WIDTH = 8;

/** Where the labels of a sequence do not fit, every second or third takes the room of its neighbours. Others wrap. */
function Labels({ bars, sequence }: { bars: Bar[]; sequence?: boolean }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const column = width / bars.length;
  const letters = Math.max(...bars.map(({ label }) => label.length));
  const needed = letters * LETTER_WIDTH * Math.min(fontScale, MOST_TEXT_SCALE);
  const every = sequence && column > 0 ? Math.ceil(needed / column) : 1;
  const anchor = Math.max(
    0,
    bars.findIndex(({ selected }) => selected),
  );
  return (
    <Inline top aria-hidden gap="none" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {bars.map(({ label, selected }, position) => (
        <View key={position} style={styles.label}>
          {(position - anchor) % every === 0 && (
            <Text
              variant="caption"
              align="center"
              color={selected ? 'accent' : 'muted'}
              style={{ width: every > 1 ? every * column : '100%' }}
            >
              {label}
            </Text>
          )}
        </View>
      ))}
    </Inline>
  );
}

/** A negative value hangs below the base line. */
export function BarChart({
  label,
  bars,
  series,
  sequence,
}: {
  label: string;
  bars: Bar[];
  series?: string[];
  /** The bars follow one another, as months do. */
  sequence?: boolean;
}): ReactNode {
  const { colors, classColours } = useTheme();
  const values = bars.flatMap((bar) => bar.value);
  const highest = Math.max(0, ...values);
  const lowest = Math.min(0, ...values);
  const unit = PLOT_HEIGHT / (highest - lowest || 1);
  const anySelected = bars.some((bar) => bar.selected);
  const colourOf = (index: number): string => (index === 0 ? colors.fill : classColours.amber);

  return (
    <Stack gap="xs" role="group" aria-label={label}>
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
            </Column>
          );
        })}
      </Inline>
      <Labels bars={bars} sequence={sequence} />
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
  label: { flex: 1, minWidth: 0, alignItems: 'center' },
  legend: { justifyContent: 'center', marginTop: space.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
