import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const { tones } = useTheme();
  const initials = (name.match(/(?<=^|\s)\p{L}/gu) ?? []).slice(0, 2).join('').toUpperCase();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: tones.accent.ground,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {initials ? (
        <Text variant={size > 48 ? 'heading' : 'label'} color="accent" allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" color="accent" size={size / 2} />
      )}
    </View>
  );
}
