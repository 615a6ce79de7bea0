import { useEffect, useState, type ReactNode } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- in a browser it is only an element, and stacks safely
import { Modal } from 'react-native';
import type { LayerProps } from './Layer';

/** `aria-modal` and the modal's focus trap already keep everyone from what lies under it. */
export function Beneath({ children }: { covered: boolean; children: ReactNode }): ReactNode {
  return children;
}

/** Holds the focus, gives it back, and answers Escape when it is the top one. */
export function Layer({ label, isOnTop, onClose, children }: LayerProps): ReactNode {
  // The modal looks for the opener too late, when a field with `autoFocus` has already taken the focus.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
  return (
    <Modal transparent aria-label={label} aria-hidden={!isOnTop} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
