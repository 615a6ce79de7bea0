import type { ReactNode } from 'react';
import { corner, space, useTheme, type IconName, type Tone } from '../theme';
import { Icon } from './Icon';
import { Inline, Stack } from './layout';
import { Text } from './Text';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A compact button. */
  action?: ReactNode;
}

const TONE_ICONS = {
  neutral: 'info',
  accent: 'info',
  success: 'checkCircle',
  warning: 'warning',
  danger: 'warning',
} as const;

/** A `danger` banner is an alert, which a screen reader speaks at once. */
export function Banner({ message, title, tone = 'accent', icon, action }: BannerProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Inline
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? 'assertive' : undefined}
      gap="md"
      style={{ backgroundColor: tones[tone].ground, borderRadius: corner.control, padding: space.md }}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone === 'neutral' ? 'muted' : tone} weight="duotone" />
      <Stack gap="none" grow>
        {!!title && <Text variant="label">{title}</Text>}
        <Text variant="small">{message}</Text>
      </Stack>
      {action && <Stack>{action}</Stack>}
    </Inline>
  );
}
