import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';

/** True under an open dialog on a phone, where a keyboard must not reach the controls. */
export const CoveredContext = createContext(false);

let lastPressed: RefObject<View | null> | undefined;

export const notePress = (control: RefObject<View | null>): void => void (lastPressed = control);

/** Where a screen reader goes back to when the dialog that this press opened is closed. */
export const lastPressedControl = (): RefObject<View | null> | undefined => lastPressed;
