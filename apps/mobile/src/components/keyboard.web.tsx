// A browser moves the focused field clear of the keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as AboveKeyboard,
  ScrollView as FieldScroller,
  ScrollView as ThreadScroller,
  View as OnKeyboard,
} from 'react-native';
