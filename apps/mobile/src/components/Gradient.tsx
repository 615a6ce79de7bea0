import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from '../theme';

/** Fills its parent, behind the parent's other children. */
export function Gradient({ kind, radius }: { kind: keyof Theme['gradients']; radius: number }): ReactNode {
  return (
    <LinearGradient
      colors={useTheme().gradients[kind]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
