import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** The parameters of the screen that is in sight, for something that stands outside the screens. */
export function useOpenParams(): Partial<Record<string, string>> | undefined {
  const root = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (onChange: () => void) => root?.addListener('state', onChange) ?? (() => undefined),
    [root],
  );
  return useSyncExternalStore(subscribe, () =>
    root?.isReady() ? (root.getCurrentRoute()?.params as Record<string, string> | undefined) : undefined,
  );
}
