import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, size, space, useTheme } from '../theme';
import { Stack } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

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
      <Stack gap="none" grow>
        <Text variant="subheading" style={styles.label}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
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
  label: { fontSize: 14 },
  track: { width: 48, padding: 3, borderRadius: corner.round },
  thumb: { width: 22, height: 22, borderRadius: corner.round },
});
