import { useContext, useRef, type KeyboardEvent, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { CoveredContext, notePress } from './reach';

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
export function Tappable({ style, disabled, role = 'button', onPress, ...rest }: TappableProps): ReactNode {
  const control = useRef<View>(null);
  const isCovered = useContext(CoveredContext);
  return (
    <Pressable
      {...(Platform.OS === 'web' && role !== 'button' && !disabled && pressOnSpace)}
      {...rest}
      {...(isCovered && { focusable: false })}
      ref={control}
      role={role}
      onPress={(event) => {
        notePress(control);
        onPress?.(event);
      }}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.45 }]}
    />
  );
}
