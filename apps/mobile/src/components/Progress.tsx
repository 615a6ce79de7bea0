import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, useTheme, type Tone } from '../theme';

export function Progress(props: { label: string; value: number; max: number; tone?: Tone }): ReactNode {
  const { label, value, max, tone = 'accent' } = props;
  const { colors, tones } = useTheme();
  const percent = max > 0 ? Math.round(100 * Math.min(1, Math.max(0, value / max))) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 6, borderRadius: corner.round, backgroundColor: colors.border }}
    >
      <View
        style={{
          width: `${percent}%`,
          height: 6,
          borderRadius: corner.round,
          backgroundColor: tones[tone].text,
        }}
      />
    </View>
  );
}
