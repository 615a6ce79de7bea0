import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { corner, space, useTheme } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Inline } from '../layout';
import { Text } from '../Text';
import { DialogFrame } from './DialogFrame';
import { usePrompts } from './prompts';

const TOAST_MS = { success: 3500, danger: 7000 };
/** Clears the tab bar, and a footer or add button above it. */
const ABOVE_CONTROLS = 168;

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Draws `confirm` and `toast`. The app has one and so has each dialog, and the newest draws, because iOS
 * presents a modal only from inside the one on top.
 */
export function PromptHost({ root }: { root?: boolean }): ReactNode {
  const id = useId();
  const isOnTop = useHosts(({ ids }) => ids.at(-1) === (root ? undefined : id));
  useEffect(() => {
    if (root) return;
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, root]);
  return (
    isOnTop && (
      <>
        <Toast overDialog={!root} />
        <OpenQuestion />
      </>
    )
  );
}

function OpenQuestion(): ReactNode {
  const { t } = useTranslation();
  const question = usePrompts((prompts) => prompts.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, danger, answer } = question;
  return (
    <DialogFrame
      title={title}
      onClose={() => answer(false)}
      footer={
        <Inline wrap>
          <Button grow kind="quiet" label={cancelLabel ?? t('common.cancel')} onPress={() => answer(false)} />
          <Button grow kind={danger ? 'danger' : 'main'} label={confirmLabel} onPress={() => answer(true)} />
        </Inline>
      }
    >
      <Text color="muted">{message}</Text>
    </DialogFrame>
  );
}

function Toast({ overDialog }: { overDialog: boolean }): ReactNode {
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
  // Good news keeps clear of the title. A failure must show with the keyboard open too.
  const place = failed || overDialog ? { top: top + space.sm } : { bottom: bottom + ABOVE_CONTROLS };
  return (
    <View style={[styles.shelf, place]}>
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
    </View>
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
