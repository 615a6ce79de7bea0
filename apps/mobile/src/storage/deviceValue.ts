import { createMMKV } from 'react-native-mmkv';

const storage = createMMKV();

export interface DeviceValue<T> {
  read(): T | undefined;
  write(value: T): void;
  clear(): void;
}

/** One value kept on the device. Whatever fails `isValid`, such as another version's data, reads as missing. */
export function deviceValue<T>(key: string, isValid: (stored: unknown) => stored is T): DeviceValue<T> {
  return {
    read() {
      try {
        const stored: unknown = JSON.parse(storage.getString(key) ?? 'null');
        return isValid(stored) ? stored : undefined;
      } catch {
        return undefined;
      }
    },
    write: (value) => storage.set(key, JSON.stringify(value)),
    clear: () => void storage.remove(key),
  };
}

export const isString = (stored: unknown): stored is string => typeof stored === 'string';

export const isRecord = (stored: unknown): stored is Record<string, unknown> =>
  typeof stored === 'object' && stored !== null;

export const isOneOf =
  <T>(choices: readonly T[]) =>
  (stored: unknown): stored is T =>
    choices.includes(stored as T);
