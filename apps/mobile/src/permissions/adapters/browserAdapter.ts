import type { PermissionAdapter, SystemState } from '../states';

interface BrowserPermission {
  name: 'geolocation' | 'camera';
  isSupported(): boolean;
  /** A browser has no way to ask other than to use the thing. */
  attempt(): Promise<SystemState>;
}

export function browserAdapter({ name, isSupported, attempt }: BrowserPermission): PermissionAdapter {
  // Safari still reads "prompt" after an answer, and some browsers cannot be queried at all.
  let lastOutcome: SystemState | undefined;

  async function query(): Promise<PermissionStatus | undefined> {
    try {
      return await navigator.permissions.query({ name });
    } catch {
      return undefined;
    }
  }

  function obstacle(): SystemState | undefined {
    if (!window.isSecureContext) return { kind: 'unavailable', cause: 'insecureOrigin' };
    return isSupported() ? undefined : { kind: 'unavailable', cause: 'unsupported' };
  }

  async function read(): Promise<SystemState> {
    const answer = (await query())?.state ?? 'prompt';
    // A missing or busy device never shows in the query, so that outcome stands until the next attempt.
    if (answer === 'prompt' || (answer === 'granted' && lastOutcome?.kind === 'unavailable')) {
      return lastOutcome ?? { kind: 'askable' };
    }
    // This browser does report answers, so a later "prompt" means that the permission was reset.
    lastOutcome = undefined;
    return { kind: answer === 'granted' ? 'granted' : 'blocked' };
  }

  return {
    read: async () => obstacle() ?? read(),
    async request() {
      const outcome = obstacle() ?? (await attempt());
      // A refusal that the query does not confirm may be a prompt that was merely closed.
      lastOutcome = outcome.kind === 'blocked' ? { ...outcome, mayRetry: true } : outcome;
      const state = await read();
      return outcome.kind === 'blocked' && state.kind === 'blocked' ? state : outcome;
    },
    watch(onChange) {
      const status = query();
      void status.then((live) => live?.addEventListener('change', onChange));
      return () => void status.then((live) => live?.removeEventListener('change', onChange));
    },
  };
}
