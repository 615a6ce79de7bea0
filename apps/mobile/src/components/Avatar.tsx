import type { ReactNode } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { fonts, PAPER_VARIANTS, useTheme } from '../theme';
import { Icon } from './Icon';

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const { colors, tones } = useTheme();
  const initials = (name.match(/(?<=^|\s)\p{L}/gu) ?? []).slice(0, 2).join('').toUpperCase();
  const disc = { 'aria-hidden': true, size, style: { backgroundColor: tones.accent.ground } };
  return initials ? (
    <PaperAvatar.Text
      {...disc}
      label={initials}
      color={colors.accent}
      labelStyle={fonts[PAPER_VARIANTS[size > 48 ? 'heading' : 'label']]}
      maxFontSizeMultiplier={1}
    />
  ) : (
    <PaperAvatar.Icon {...disc} icon={() => <Icon name="person" color="accent" size={size / 2} />} />
  );
}
