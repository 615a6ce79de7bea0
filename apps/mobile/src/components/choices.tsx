import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { corner, size, space, useIsWide, useTheme } from '../theme';
import { Inline } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Two to four views of the same thing. Each option is a radio. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.sunken }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'onFill' : 'muted';
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Inline style={[styles.thumb, chosen && { backgroundColor: colors.fill }]}>
              <Text variant="label" color={ink} align="center" style={styles.shrink}>
                {option.label}
              </Text>
            </Inline>
          </Tappable>
        );
      })}
    </View>
  );
}

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** Shares its line equally with the chips beside it. */
  grow?: boolean;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, selected, onPress, role = 'checkbox', grow } = props;
  const { colors } = useTheme();
  const ink = selected ? 'onFill' : 'text';
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chipTarget, grow && styles.grownTarget]}
    >
      <Inline
        style={[
          styles.chip,
          grow && styles.grownChip,
          selected
            ? { backgroundColor: colors.fill, borderColor: colors.fill }
            : { backgroundColor: colors.card, borderColor: colors.border },
        ]}
      >
        <Text variant="label" color={ink} style={styles.evenDigits}>
          {label}
        </Text>
      </Inline>
    </Tappable>
  );
}

/** A filter with one choice. It scrolls sideways unless told to `wrap`. */
export function Chips<Value>(props: ChoiceProps<Value> & { wrap?: boolean }): ReactNode {
  const { label, options, value, onChange } = props;
  // A mouse cannot scroll sideways, so a wide window always wraps.
  const wrap = useIsWide() || props.wrap;
  const group = (
    <Inline role="radiogroup" aria-label={label} gap="none" wrap={wrap} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  );
  return wrap ? (
    group
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: corner.control },
  segment: { flex: 1, minHeight: size.touch, padding: 3, borderRadius: corner.control },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: corner.control - 3,
    paddingHorizontal: space.xs,
  },
  shrink: { flexShrink: 1 },
  chipTarget: { minHeight: size.touch, justifyContent: 'center', borderRadius: corner.round },
  chip: {
    minHeight: 36,
    minWidth: size.touch,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: corner.round,
    borderWidth: 1,
  },
  // So that a table of times keeps its columns.
  evenDigits: { fontVariant: ['tabular-nums'] },
  grownTarget: { flexGrow: 1 },
  grownChip: { paddingHorizontal: space.xs },
  // A chip's target is taller than it looks, which already parts the rows.
  chips: { columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  scrolled: { paddingHorizontal: space.lg },
});
