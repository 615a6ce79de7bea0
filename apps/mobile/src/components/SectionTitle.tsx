import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../theme';
import { Inline, Stack } from './layout';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  /** A count or a small control, at the right. */
  aside?: ReactNode;
}

export function SectionTitle({ title, aside }: SectionTitleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Inline style={styles.line}>
      <View style={[styles.bar, { backgroundColor: colors.accent }]} />
      <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.title}>
        {title}
      </Text>
      {typeof aside === 'string' ? (
        <Text variant="small" color="muted">
          {aside}
        </Text>
      ) : (
        aside
      )}
    </Inline>
  );
}

export function Section({ children, ...title }: SectionTitleProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      <SectionTitle {...title} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: space.sm, minHeight: 24 },
  bar: { width: 3, height: 14, borderRadius: 2 },
  title: { flex: 1, fontSize: 12, letterSpacing: 0.8, textTransform: 'uppercase' },
});
