import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, useTheme, type IconName, type Tone } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Inline, Stack } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface StripProps {
  /** What a screen reader calls it. */
  label: string;
  icon: IconName;
  title: string;
  message: string;
  tone?: Exclude<Tone, 'neutral'>;
  /** For the upper of two strips. */
  isFirst?: boolean;
  onPress?: () => unknown;
  dismiss?: { label: string; onPress: () => unknown };
}

/** Stands above every screen. It pushes the screen down, so it never hides a control. */
export function Strip(props: StripProps): ReactNode {
  const { label, icon, title, message, tone = 'accent', isFirst, onPress, dismiss } = props;
  const { tones } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  // What is below leaves room for the status bar too, and that room slides under the strip.
  const edges = { paddingTop: top, marginBottom: -top, paddingLeft: left, paddingRight: right };
  const content = (
    <>
      <Icon name={icon} size={24} color={tone} weight="duotone" />
      <Stack gap="none" grow>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small">{message}</Text>
      </Stack>
    </>
  );
  return (
    <View
      role="region"
      aria-label={label}
      aria-live="polite"
      style={[{ backgroundColor: tones[tone].ground, zIndex: isFirst ? 2 : 1 }, edges]}
    >
      <Inline gap="none" style={styles.line}>
        {onPress ? (
          <Tappable onPress={() => void onPress()} style={styles.content}>
            {content}
          </Tappable>
        ) : (
          <View style={styles.content}>{content}</View>
        )}
        {dismiss && <IconButton icon="close" {...dismiss} />}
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
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
});
