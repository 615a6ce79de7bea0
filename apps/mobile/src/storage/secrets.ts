import * as SecureStore from 'expo-secure-store';

export const readSecret = (key: string): string | null => SecureStore.getItem(key) || null;

/** Erasing overwrites, because deletion is asynchronous and could land after the next write. */
export const writeSecret = (key: string, value: string | null): void => SecureStore.setItem(key, value ?? '');

/** Only a browser has other copies of the app, in its other tabs. */
export const watchSecret = (_key: string, _onChange: () => void): void => undefined;
