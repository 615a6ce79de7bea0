import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, useTheme, type IconName, type Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactNode {
  const { tones } = useTheme();
  const ink = tone === 'neutral' ? 'muted' : tone;
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].ground }]}>
      {icon && <Icon name={icon} size={12} color={ink} weight="bold" />}
      <Text variant="tag" color={ink} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/** Sits on the top right corner of its parent. */
export function AttentionDot(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors.attention, borderColor: colors.card }]} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corner.round,
  },
  dot: { position: 'absolute', top: -3, right: -4, width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
});
