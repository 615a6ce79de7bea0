import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, space, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { OnKeyboard } from '../keyboard';
import { Inline } from '../layout';
import { Text } from '../Text';
import { usePrompts } from './prompts';

const TOAST_MS = { success: 3500, danger: 7000 };
/** Clears the tab bar, and a footer or add button above it. */
const ABOVE_CONTROLS = 168;

/** Drawn by the top dialog, or by the app when none is open. */
export function Toast({ overDialog }: { overDialog?: boolean }): ReactNode {
  const { colors, shadow } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const toast = usePrompts((prompts) => prompts.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => usePrompts.setState({ toast: undefined }), TOAST_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const failed = toast.tone === 'danger';
  // It keeps clear of the page's title, and of the keyboard.
  const Shelf = overDialog ? View : OnKeyboard;
  const place = overDialog ? { top: top + space.sm } : { bottom: bottom + ABOVE_CONTROLS };
  return (
    <Shelf style={[styles.shelf, place]}>
      <Inline
        role={failed ? 'alert' : 'status'}
        style={[
          styles.toast,
          { backgroundColor: colors.card, borderColor: colors[toast.tone], boxShadow: shadow },
        ]}
      >
        <Icon name={failed ? 'warning' : 'checkCircle'} color={toast.tone} weight="fill" />
        <Text style={styles.message}>{toast.message}</Text>
      </Inline>
    </Shelf>
  );
}

const styles = StyleSheet.create({
  shelf: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: corner.panel,
    borderWidth: 1,
  },
  message: { flexShrink: 1, maxWidth: 480 },
});
