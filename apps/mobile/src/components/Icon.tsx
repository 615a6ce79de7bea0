import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, useTheme, type IconName, type Theme, type Tone } from '../theme';
import { ICONS } from '../theme/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Theme['colors'];
  weight?: 'regular' | 'bold' | 'fill' | 'duotone';
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'muted', weight = 'regular' }: IconProps): ReactNode {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} weight={weight} />
    </View>
  );
}

// These enclose nothing, so their duotone form is a stray square behind the strokes.
const STROKES_ONLY: IconName[] = ['add', 'close', 'check'];

export function IconTile(props: { name: IconName; tone?: Tone; size?: number }): ReactNode {
  const { name, tone = 'accent', size = 36 } = props;
  const { tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size > 48 ? corner.card : corner.control,
        backgroundColor: tones[tone].ground,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon
        name={name}
        size={Math.round(size * 0.55)}
        color={tone === 'neutral' ? 'muted' : tone}
        weight={STROKES_ONLY.includes(name) ? 'bold' : 'duotone'}
      />
    </View>
  );
}
