// On phones a dialog is a layer in the app's own window, never a native modal. iOS freezes when two of those open
// or close together, and one that closes takes with it any share sheet that it presented.
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { CoveredContext, lastPressedControl } from '../reach';
import { AppPortal } from './AppPortal';
import { useDialogStack } from './stack';

export interface LayerProps {
  label: string;
  /** What a screen reader reads first. */
  heading: RefObject<View | null>;
  isOnTop: boolean;
  onClose: () => void;
  children: ReactNode;
}

function readOut(view: RefObject<View | null> | undefined): void {
  if (view?.current) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
}

/** Keeps what lies under a dialog from screen readers and keyboards. The dialog's scrim takes the touches. */
export function Beneath({ covered, children }: { covered: boolean; children: ReactNode }): ReactNode {
  return (
    <View collapsable={false} aria-hidden={covered} style={styles.fill}>
      <CoveredContext value={covered}>{children}</CoveredContext>
    </View>
  );
}

export function Layer({ heading, isOnTop, onClose, children }: LayerProps): ReactNode {
  const close = useEffectEvent(onClose);
  const wasRead = useRef(false);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    const opener = lastPressedControl();
    const depth = useDialogStack.getState().ids.length;
    return () => {
      // The opener is uncovered by the next frame, unless another dialog has taken this one's place.
      requestAnimationFrame(() => useDialogStack.getState().ids.length <= depth && readOut(opener));
    };
  }, []);

  useEffect(() => {
    if (!isOnTop) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, [isOnTop]);

  return (
    <AppPortal>
      <View
        testID="dialog"
        onAccessibilityEscape={onClose}
        onLayout={() => {
          if (!wasRead.current) readOut(heading);
          wasRead.current = true;
        }}
        style={styles.fill}
      >
        <Beneath covered={!isOnTop}>{children}</Beneath>
      </View>
    </AppPortal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
