// A browser has no keychain. The server's content security policy keeps other scripts away from these.
export const readSecret = (key: string): string | null => localStorage.getItem(key);

export function writeSecret(key: string, value: string | null): void {
  if (value === null) localStorage.removeItem(key);
  else localStorage.setItem(key, value);
}

export function watchSecret(key: string, onChange: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === key || event.key === null) onChange();
  });
}
