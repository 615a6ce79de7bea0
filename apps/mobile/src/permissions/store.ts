import { AppState, Platform } from 'react-native';
import { create } from 'zustand';
import { onForeground } from '../onForeground';
import { adapters } from './adapters';
import type { Permission, PermissionState, SystemState } from './states';

const CHECKING: PermissionState = { kind: 'checking' };

/** The system's latest answers. They live in memory only: a grant is never stored. */
export const useSystemStates = create<Record<Permission, PermissionState>>(() => ({
  location: CHECKING,
  camera: CHECKING,
  notifications: CHECKING,
  alarms: CHECKING,
}));

const latestTurn: Record<Permission, number> = { location: 0, camera: 0, notifications: 0, alarms: 0 };
const requests = new Map<Permission, Promise<SystemState>>();

const orFailed = (answer: Promise<SystemState>): Promise<SystemState> =>
  answer.catch(() => ({ kind: 'unavailable', cause: 'failed' }));

/** Reads without prompting. A slow answer never replaces a newer one. */
export async function refresh(permission: Permission): Promise<SystemState> {
  const turn = ++latestTurn[permission];
  const state = await orFailed(adapters[permission].read());
  if (turn === latestTurn[permission]) useSystemStates.setState({ [permission]: state });
  return state;
}

async function requestIfNeeded(permission: Permission): Promise<SystemState> {
  const current = await refresh(permission);
  if (current.kind === 'granted' || current.kind === 'serviceOff') return current;
  // Even when it reads as blocked: Android and browsers may still prompt, and otherwise nothing appears.
  const outcome = await orFailed(adapters[permission].request());
  latestTurn[permission]++;
  useSystemStates.setState({ [permission]: outcome });
  return outcome;
}

/** For a tap, and nothing else. Taps made while the prompt is up share its answer. */
export function request(permission: Permission): Promise<SystemState> {
  const running =
    requests.get(permission) ?? requestIfNeeded(permission).finally(() => requests.delete(permission));
  requests.set(permission, running);
  return running;
}

/** Reads now and on each return to the app. Returns how to stop. */
export function keepFresh(permission: Permission): () => void {
  const read = (): void => void refresh(permission);
  read();
  const stopForeground = onForeground(read);
  // Android's quick settings can turn location off without the app leaving the foreground.
  const focus = Platform.OS === 'android' ? AppState.addEventListener('focus', read) : undefined;
  const stopWatching = adapters[permission].watch?.(read);
  return () => {
    stopForeground();
    focus?.remove();
    stopWatching?.();
  };
}
