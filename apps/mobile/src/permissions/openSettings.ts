import { Linking, Platform } from 'react-native';
import type { PermissionState } from './states';

/** A page cannot open the browser's settings, so the web gives instructions instead. */
export const canOpenSettings = Platform.OS !== 'web';

export const openSettings = (state: PermissionState): Promise<void> =>
  Platform.OS === 'android' && state.kind === 'serviceOff'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS').catch(() => Linking.openSettings())
    : Linking.openSettings();
