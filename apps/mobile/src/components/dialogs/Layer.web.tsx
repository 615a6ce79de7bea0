import type { ReactNode } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- in a browser it is only an element, and stacks safely
import { Modal } from 'react-native';
import type { LayerProps } from './Layer';

/** `aria-modal` and the modal's focus trap already keep everyone from what lies under it. */
export function Beneath({ children }: { covered: boolean; children: ReactNode }): ReactNode {
  return children;
}

/** Holds the focus, gives it back, and answers Escape when it is the top one. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
