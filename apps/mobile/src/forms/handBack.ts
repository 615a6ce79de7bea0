import { useEffect, useState } from 'react';

export interface HandBack<Item> {
  /** For the picker, as it opens the form. It never settles if the form is left unsaved. */
  next(): Promise<Item>;
  /** For the form: what to call with the saved item. It does nothing unless a picker opened the form. */
  useGive(): (item: Item) => void;
}

/** Carries a new item from its form to the picker that lacked it, since an address cannot hold a callback. */
export function createHandBack<Item>(): HandBack<Item> {
  let waiting: ((item: Item) => void) | undefined;
  const forget = (): void => {
    waiting = undefined;
  };
  return {
    next: () =>
      new Promise((resolve) => {
        waiting = resolve;
      }),
    useGive() {
      const [give] = useState(() => waiting);
      useEffect(forget, []);
      return (item) => give?.(item);
    },
  };
}
