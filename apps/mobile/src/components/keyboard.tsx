import type { ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Room for a pinned footer, which rides on the keyboard. */
const FOOTER_CLEARANCE = 104;

export function FieldScroller(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={FOOTER_CLEARANCE} {...props} />;
}

export function OnKeyboard(props: ViewProps): ReactNode {
  return <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} {...props} />;
}

export function AboveKeyboard(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
