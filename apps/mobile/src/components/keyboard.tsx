import type { ComponentRef, ReactNode, Ref } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardChatScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Room for a pinned footer, which rides on the keyboard. */
const FOOTER_CLEARANCE = 104;

export function FieldScroller(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={FOOTER_CLEARANCE} {...props} />;
}

export type ThreadScrollView = ComponentRef<typeof KeyboardChatScrollView>;

/** Lifts its end with the keyboard, so that the newest message stays above the box. */
export function ThreadScroller(props: ScrollViewProps & { ref: Ref<ThreadScrollView> }): ReactNode {
  return <KeyboardChatScrollView offset={useSafeAreaInsets().bottom} {...props} />;
}

export function OnKeyboard(props: ViewProps): ReactNode {
  return <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} {...props} />;
}

export function AboveKeyboard(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
