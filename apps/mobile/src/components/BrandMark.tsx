import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { Gradient } from './Gradient';

/** The kettlebell with a tick, as in assets/icon.svg. */
export function BrandMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Gradient kind="action" radius={size * 0.3} />
      <View>
        <Svg width={size} height={size} viewBox="132 132 760 760">
          <Path
            d="M403 440l-14-50c-14-56 26-98 76-98h94c50 0 90 42 76 98l-14 50M428 732a176 176 0 1 1 168 0zM446 580l46 46 88-92"
            fill="none"
            stroke={colors.onFill}
            strokeWidth={48}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}
