import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textStyles, useTheme, type TextVariant } from '../theme';

export type Ink = 'text' | 'muted' | 'accent' | 'success' | 'warning' | 'danger' | 'onFill';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Ink;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...rest }: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
