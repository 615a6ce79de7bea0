import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

// react-native-web answers the space bar only on buttons, but radios and switches are expected to as well.
const pressOnSpace: object = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ') return;
    event.preventDefault();
    event.currentTarget.click();
  },
};

/** The base of every control: a button that dims while pressed or disabled. */
export function Tappable({ style, disabled, role = 'button', ...rest }: TappableProps): ReactNode {
  return (
    <Pressable
      {...(Platform.OS === 'web' && role !== 'button' && !disabled && pressOnSpace)}
      {...rest}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.45 }]}
    />
  );
}
