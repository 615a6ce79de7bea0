import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

/** Reanimated skips the entrance when the system asks for reduced motion. */
export function FadeUp({ order, children }: { order: number; children: ReactNode }): ReactNode {
  return <Animated.View entering={FadeInDown.duration(200).delay(order * 30)}>{children}</Animated.View>;
}
