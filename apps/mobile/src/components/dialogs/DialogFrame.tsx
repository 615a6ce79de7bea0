import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, space, useTheme } from '../../theme';
import { IconButton } from '../Button';
import { AboveKeyboard } from '../keyboard';
import { Inline, Stack } from '../layout';
import { Text } from '../Text';

export interface DialogProps {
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

export function DialogFrame(props: DialogProps & { above?: ReactNode }): ReactNode {
  const { title, onClose, children, header, footer, scroll = true, above } = props;
  const { t } = useTranslation();
  const { colors, scheme, shadow } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // iOS cannot present a dialog while the last one is still fading out, and one often follows another.
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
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
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
          </Inline>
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
        </View>
      </AboveKeyboard>
      {above}
    </Modal>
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
