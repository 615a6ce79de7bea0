import { t } from 'i18next';
import type { permissions } from '../locales/en/permissions';
import type { Tone } from '../theme';
import { canOpenSettings } from './openSettings';
import type { Permission, PermissionState } from './states';

function keyOf(permission: Permission, state: PermissionState): keyof typeof permissions.states {
  switch (state.kind) {
    case 'askable':
      return state.declined ? 'declined' : 'askable';
    case 'granted':
      return state.limit ?? 'granted';
    case 'blocked':
      if (state.channelOnly) return 'channelBlocked';
      return canOpenSettings ? 'blocked' : 'blockedOnWeb';
    case 'unavailable':
      return permission === 'notifications' && state.cause === 'unsupported' ? 'inAppOnly' : state.cause;
    default:
      return state.kind;
  }
}

/** A state as a short label and as a sentence. Declining is a choice, so no state is drawn as a fault. */
export function describeState(
  permission: Permission,
  state: PermissionState,
): { label: string; words: string; tone: Tone } {
  const key = keyOf(permission, state);
  return {
    label: t(`permissions.states.${key}.label`),
    words: t(`permissions.states.${key}.words`, { name: t(`permissions.name.${permission}`) }),
    tone: state.kind === 'granted' ? 'success' : 'neutral',
  };
}
