import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput as NativeInput, View, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { corner, size, space, useTheme } from '../theme';

export interface InputProps extends Omit<TextInputProps, 'selectionColor' | 'cursorColor'> {
  label: string;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<NativeInput>;
}

/** The bare box. Forms use the fields in `forms/`, which add the visible label and the error. */
export function Input(props: InputProps): ReactNode {
  const { label, invalid, before, after, placeholder, value, onChangeText, style, ...rest } = props;
  const { colors, scheme } = useTheme();
  // A value from outside a dialog crosses its portal one render late. Shown meanwhile, the old text would move
  // the cursor, and break a Korean syllable that is being composed.
  const [justTyped, setJustTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- it stands in for that one render
  useEffect(() => setJustTyped(undefined), [justTyped]);
  return (
    <TextInput
      mode="outlined"
      dense
      aria-label={label}
      aria-invalid={invalid}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      {...rest}
      value={justTyped ?? value}
      onChangeText={(text) => {
        setJustTyped(text);
        onChangeText?.(text);
      }}
      // Not `error`, whose thick outline would hide where the focus is.
      outlineColor={invalid ? colors.danger : undefined}
      activeOutlineColor={invalid ? colors.danger : undefined}
      outlineStyle={styles.outline}
      style={{ backgroundColor: rest.readOnly ? colors.sunken : colors.card }}
      contentStyle={[styles.text, rest.multiline && styles.multiline, style]}
      // Paper's own sides take only its icons and affixes, and its placeholder waits for a floating label.
      render={(native) => (
        <View style={[inputBox, styles.line]}>
          {before}
          <NativeInput {...native} placeholder={placeholder} placeholderTextColor={colors.muted} />
          {after}
        </View>
      )}
    />
  );
}

export const inputBox = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  minHeight: size.field,
  paddingHorizontal: space.md,
  borderRadius: corner.control,
  borderWidth: 1,
} as const;

const styles = StyleSheet.create({
  outline: { borderRadius: corner.control },
  line: { borderColor: 'transparent' },
  // Paper fixes the height, which large text would outgrow.
  text: {
    flex: 1,
    minWidth: 0,
    height: 'auto',
    minHeight: size.field - 2,
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: 0,
    ...Platform.select({ web: { lineHeight: 20 } }),
  },
  multiline: { minHeight: 112, paddingTop: space.md, paddingBottom: space.md },
});
