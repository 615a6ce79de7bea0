import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

export interface KeyCatcherProps {
  value: string;
  onChange: (text: string) => void;
  onSubmit: (text: string) => void;
}

/** Takes what a USB or Bluetooth scanner types: an unseen field that keeps the focus, with no soft keyboard. */
export function KeyCatcher({ value, onChange, onSubmit }: KeyCatcherProps): ReactNode {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  return (
    <TextInput
      ref={input}
      aria-label={t('checkIn.kiosk.scannerInput')}
      autoFocus
      showSoftInputOnFocus={false}
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      keyboardType="ascii-capable"
      submitBehavior="submit"
      value={value}
      onChangeText={onChange}
      onSubmitEditing={({ nativeEvent }) => onSubmit(nativeEvent.text)}
      onBlur={() => input.current?.focus()}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
