import { BlurView } from 'expo-blur';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, space, useTheme } from '../../theme';
import { IconButton } from '../Button';
import { CrashGuard } from '../CrashGuard';
import { AboveKeyboard } from '../keyboard';
import { Inline, Stack } from '../layout';
import { Text } from '../Text';
import { Layer } from './Layer';
import { usePlaceOnStack } from './stack';
import { Toast } from './Toast';

interface DialogProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in sight above the body: a search box. */
  header?: ReactNode;
  /** Stays in sight under the body: the buttons. */
  footer?: ReactNode;
  /** Off when the body is a list that scrolls by itself. */
  scroll?: boolean;
}

/** Open for as long as it is rendered: `{open && <Dialog … />}`. Any number may open or close together. */
export function Dialog({ title, onClose, children, header, footer, scroll = true }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme, shadow } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnTop = usePlaceOnStack();
  const heading = useRef<View>(null);
  const crashed = (
    <Text color="danger" style={styles.body}>
      {t('common.unexpected')}
    </Text>
  );
  return (
    <Layer label={title} heading={heading} isOnTop={isOnTop} onClose={onClose}>
      <BlurView intensity={20} tint={scheme} style={StyleSheet.absoluteFill} />
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <AboveKeyboard style={[styles.stage, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View
          style={[
            styles.card,
            { backgroundColor: colors.card, borderColor: colors.border, boxShadow: shadow },
          ]}
        >
          <Inline style={styles.titleLine}>
            <View ref={heading} accessible role="heading" aria-level={2} style={styles.title}>
              <Text variant="heading">{title}</Text>
            </View>
            <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
          </Inline>
          <CrashGuard fallback={() => crashed}>
            {header && <Stack style={styles.body}>{header}</Stack>}
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {children}
              </ScrollView>
            ) : (
              <Stack style={[styles.body, styles.shrink]}>{children}</Stack>
            )}
            {footer && (
              <Stack gap="sm" style={styles.body}>
                {footer}
              </Stack>
            )}
          </CrashGuard>
        </View>
      </AboveKeyboard>
      {isOnTop && <Toast overDialog />}
    </Layer>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 460,
    flexShrink: 1,
    marginVertical: space.lg,
    paddingBottom: space.md,
    borderRadius: corner.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  titleLine: { paddingLeft: 20, paddingRight: space.sm, paddingTop: space.md },
  title: { flex: 1 },
  body: { paddingHorizontal: 20, paddingVertical: space.sm, gap: space.lg },
  shrink: { flexShrink: 1 },
});
