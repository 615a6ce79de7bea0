import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { corner, font, size, space, useTheme } from '../theme';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The bare box. Forms use the fields in `forms/`, which add the visible label and the error. */
export function Input({
  label,
  invalid,
  before,
  after,
  onFocus,
  onBlur,
  style,
  ...rest
}: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const edge = invalid ? colors.danger : focused ? colors.accent : colors.outline;
  return (
    <View
      style={[
        inputBox,
        { backgroundColor: rest.readOnly ? colors.sunken : colors.card, borderColor: edge },
        focused && { boxShadow: `0 0 0 1px ${edge}` },
      ]}
    >
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.text }, rest.multiline && styles.multiline, style]}
      />
      {after}
    </View>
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
  // Safari zooms in on a field set smaller than 16. The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2,
    fontFamily: font.body,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
});
