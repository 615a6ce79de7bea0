import { AppState } from 'react-native';

/** Calls back each time that the app returns to the foreground. Returns how to stop. */
export function onForeground(callback: () => void): () => void {
  const subscription = AppState.addEventListener('change', (status) => status === 'active' && callback());
  return () => subscription.remove();
}
