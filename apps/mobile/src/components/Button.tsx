import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { blend, corner, size, space, useIsWide, useTheme, type IconName } from '../theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { AttentionDot } from './Pill';
import { Tappable } from './Tappable';
import { Text, type Ink } from './Text';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** A screen has at most one `main` button. `quiet` has no ground. */
  kind?: 'main' | 'secondary' | 'danger' | 'quiet';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** As wide as its label, for use inside a row or banner. */
  compact?: boolean;
  /** Shares a line with other buttons. */
  grow?: boolean;
  /** What a screen reader says, when several buttons share a label. */
  spokenLabel?: string;
}

const INKS = { main: 'onFill', secondary: 'accent', danger: 'danger', quiet: 'accent' } as const;

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, kind = 'secondary', icon, busy, disabled, compact, grow, spokenLabel } = props;
  const { colors, tones } = useTheme();
  const grounds = { main: colors.fill, secondary: tones.accent.ground, danger: tones.danger.ground };
  const ink = INKS[kind];
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      style={[
        styles.button,
        kind !== 'quiet' && { backgroundColor: grounds[kind] },
        (kind === 'secondary' || kind === 'danger') && {
          borderWidth: 1,
          borderColor: blend(colors[ink], grounds[kind], 0.16),
        },
        compact && styles.compact,
        grow && styles.grow,
      ]}
    >
      {kind === 'main' && <Gradient kind="action" radius={corner.control} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={18} weight="bold" />
      )}
      <Text variant={compact ? 'label' : 'subheading'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: Ink;
  disabled?: boolean;
  dot?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  disabled,
  dot,
}: IconButtonProps): ReactNode {
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={() => void onPress()} style={styles.iconButton}>
      <View>
        <Icon name={icon} size={22} color={color} />
        {dot && <AttentionDot />}
      </View>
    </Tappable>
  );
}

export interface AddAction {
  label: string;
  onPress: () => unknown;
}

/** Placed by `Page`, through its `add` prop. A wide window has room to say what it adds. */
export function AddButton({ label, onPress }: AddAction): ReactNode {
  const { shadow } = useTheme();
  return (
    <Tappable aria-label={label} onPress={() => void onPress()} style={[styles.add, { boxShadow: shadow }]}>
      <Gradient kind="action" radius={corner.panel} />
      <Icon name="add" size={24} color="onFill" weight="bold" />
      {useIsWide() && (
        <Text variant="subheading" color="onFill">
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.field,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.control,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md, alignSelf: 'flex-start' },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  iconButton: { ...centred, width: size.touch, height: size.touch, borderRadius: corner.control },
  add: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    height: 56,
    borderRadius: corner.panel,
  },
});
