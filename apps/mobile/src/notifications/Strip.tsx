import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, Inline, Stack, Tappable, Text } from '../components';
import { size, space, useTheme } from '../theme';

const KINDS = {
  reminder: { icon: 'bell', tone: 'accent', name: 'banner', dismiss: 'dismiss' },
  alert: { icon: 'calendar', tone: 'warning', name: 'alertBanner', dismiss: 'dismissAlert' },
} as const;

interface StripProps {
  kind: keyof typeof KINDS;
  title: string;
  body: string;
  onOpen: () => void;
  onDismiss: () => void;
}

/** A banner above the screen. It pushes the screen down, so it never hides a control. */
export function Strip({ kind, title, body, onOpen, onDismiss }: StripProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const { icon, tone, name, dismiss } = KINDS[kind];
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  // The screen leaves room for the status bar too, and that room slides under the strip.
  const edges = { paddingTop: top, marginBottom: -top, paddingLeft: left, paddingRight: right };
  return (
    <View
      role="region"
      aria-label={t(`permissions.reminders.${name}`)}
      aria-live="polite"
      style={[{ backgroundColor: tones[tone].ground, zIndex: 1 }, edges]}
    >
      <Inline gap="none" style={styles.line}>
        <Tappable onPress={onOpen} style={styles.words}>
          <Icon name={icon} size={24} color={tone} weight="duotone" />
          <Stack gap="none" grow>
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="small" numberOfLines={1}>
              {body}
            </Text>
          </Stack>
        </Tappable>
        <IconButton icon="close" label={t(`permissions.reminders.${dismiss}`)} onPress={onDismiss} />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
});
