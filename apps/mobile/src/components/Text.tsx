import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { PAPER_VARIANTS, useTheme, type TextVariant } from '../theme';

export type Ink = 'text' | 'muted' | 'accent' | 'success' | 'warning' | 'danger' | 'onFill';

export const MOST_TEXT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Ink;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      variant={PAPER_VARIANTS[variant]}
      style={[{ color: colors[color] }, align && { textAlign: align }, style]}
    >
      {children}
    </PaperText>
  );
}
