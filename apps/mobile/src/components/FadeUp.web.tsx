import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

const STILL = window.matchMedia('(prefers-reduced-motion: reduce)');

/** A CSS animation, which keeps Reanimated out of the web bundle. */
export function FadeUp({ order, children }: { order: number; children: ReactNode }): ReactNode {
  const delay = { animationDelay: `${order * 30}ms` } as ViewStyle;
  return <View style={!STILL.matches && [styles.entrance, delay]}>{children}</View>;
}

const styles = StyleSheet.create({
  entrance: {
    animationKeyframes: [{ from: { opacity: 0, transform: 'translateY(8px)' }, to: { opacity: 1 } }],
    animationDuration: '200ms',
    animationFillMode: 'backwards',
  } as ViewStyle,
});
