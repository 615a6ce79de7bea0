import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, Inline, Stack, Tappable, Text } from '../components';
import { size, space, useTheme } from '../theme';
import { markReminders } from './marks';
import type { Reminder } from './reminder';
import { useOpenReminder } from './useOpenReminder';

/** A strip above the screen. It pushes the screen down, so it never hides a control. */
export function ReminderBanner({ reminder: { id, title, body, target } }: { reminder: Reminder }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const open = useOpenReminder();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  // The screen leaves room for the status bar too, and that room slides under the strip.
  const edges = { paddingTop: top, marginBottom: -top, paddingLeft: left, paddingRight: right };
  return (
    <View
      role="region"
      aria-label={t('permissions.reminders.banner')}
      aria-live="polite"
      style={[{ backgroundColor: tones.accent.ground, zIndex: 1 }, edges]}
    >
      <Inline gap="none" style={styles.line}>
        <Tappable onPress={() => open(id, target)} style={styles.reminder}>
          <Icon name="bell" size={24} color="accent" weight="duotone" />
          <Stack gap="none" grow>
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="small" numberOfLines={1}>
              {body}
            </Text>
          </Stack>
        </Tappable>
        <IconButton
          icon="close"
          label={t('permissions.reminders.dismiss')}
          onPress={() => markReminders([id], 'dismissed')}
        />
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
  reminder: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
});
