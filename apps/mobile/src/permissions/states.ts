export const PERMISSIONS = ['location', 'camera', 'notifications', 'alarms'] as const;
export type Permission = (typeof PERMISSIONS)[number];

export type UnavailableCause = 'noCamera' | 'cameraBusy' | 'insecureOrigin' | 'unsupported' | 'failed';

/** What the system says about a permission. */
export type SystemState =
  | { kind: 'askable'; declined?: boolean }
  | { kind: 'granted'; limit?: 'approximate' | 'quiet' }
  | { kind: 'blocked'; channelOnly?: boolean; mayRetry?: boolean }
  | { kind: 'serviceOff' }
  | { kind: 'unavailable'; cause: UnavailableCause };

export type PermissionState = SystemState | { kind: 'checking' } | { kind: 'switchedOff' };

/** One permission on one platform. */
export interface PermissionAdapter {
  /** Never shows a prompt. */
  read(): Promise<SystemState>;
  /** Shows at most one prompt. */
  request(): Promise<SystemState>;
  /** For a permission that the app cannot leave unused: our switch then leads to the system's. */
  withdraw?(): Promise<void>;
  /** For platforms that announce a change while the app stays in front. Returns how to stop. */
  watch?(onChange: () => void): () => void;
}

export type PermissionAction = 'ask' | 'openSettings' | 'switchOn' | 'retry';

/** The one thing that the user can do about a state, if there is any. */
export function actionFor(state: PermissionState, canOpenSettings: boolean): PermissionAction | undefined {
  switch (state.kind) {
    case 'askable':
      return 'ask';
    case 'switchedOff':
      return 'switchOn';
    case 'blocked':
      if (state.mayRetry) return 'retry';
      return canOpenSettings ? 'openSettings' : undefined;
    case 'serviceOff':
      return 'openSettings';
    case 'unavailable':
      return state.cause === 'unsupported' || state.cause === 'insecureOrigin' ? undefined : 'retry';
    case 'checking':
    case 'granted':
      return undefined;
  }
}
