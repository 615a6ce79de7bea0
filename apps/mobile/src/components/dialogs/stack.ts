import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

/** The open dialogs, the top one last. */
export const useDialogStack = create<{ ids: string[] }>(() => ({ ids: [] }));

export const useIsAnyDialogOpen = (): boolean => useDialogStack(({ ids }) => ids.length > 0);

/** Keeps a dialog on the stack for as long as it is rendered, and says whether it is the top one. */
export function usePlaceOnStack(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    useDialogStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useDialogStack.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useDialogStack(({ ids }) => ids.at(-1) === id);
}
