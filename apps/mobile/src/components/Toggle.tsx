import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, size, space, useTheme } from '../theme';
import { RowLabel } from './RowLabel';
import { Tappable } from './Tappable';

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A labelled switch. The whole line is its target. */
export function Toggle({ label, detail, value, onChange, disabled }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <RowLabel label={label} detail={detail} />
      <View
        style={[
          styles.track,
          {
            backgroundColor: value ? colors.fill : colors.outline,
            alignItems: value ? 'flex-end' : 'flex-start',
          },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.field,
    paddingVertical: space.sm,
  },
  track: { width: 48, padding: 3, borderRadius: corner.round },
  thumb: { width: 22, height: 22, borderRadius: corner.round },
});
