// The Expo packages' web builds fold every failure into "denied", so the browser is asked directly.
import { POSITION_TIMEOUT } from '../positionTimeout';
import type { Permission, PermissionAdapter, SystemState } from '../states';
import { alarms } from './alarms';
import { browserAdapter } from './browserAdapter';

const location = browserAdapter({
  name: 'geolocation',
  isSupported: () => 'geolocation' in navigator,
  attempt: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve({ kind: 'granted' }),
        // Any other error means that the user agreed but there is no fix, which reading the position reports.
        (error) => resolve({ kind: error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted' }),
        { timeout: POSITION_TIMEOUT, maximumAge: Infinity },
      );
    }),
});

function cameraFailure({ name, message }: Error): SystemState {
  switch (name) {
    case 'NotAllowedError':
      return /dismissed/i.test(message) ? { kind: 'askable', declined: true } : { kind: 'blocked' };
    case 'NotFoundError':
      return { kind: 'unavailable', cause: 'noCamera' };
    case 'NotReadableError':
      return { kind: 'unavailable', cause: 'cameraBusy' };
    default:
      return { kind: 'unavailable', cause: 'failed' };
  }
}

const camera = browserAdapter({
  name: 'camera',
  isSupported: () => 'mediaDevices' in navigator,
  attempt: () =>
    navigator.mediaDevices.getUserMedia({ video: true }).then((stream): SystemState => {
      stream.getTracks().forEach((track) => track.stop());
      return { kind: 'granted' };
    }, cameraFailure),
});

// A page cannot schedule a notification, so there is nothing to ask for.
const inAppOnly = async (): Promise<SystemState> => ({ kind: 'unavailable', cause: 'unsupported' });

export const adapters: Record<Permission, PermissionAdapter> = {
  location,
  camera,
  notifications: { read: inAppOnly, request: inAppOnly },
  alarms,
};
