import { HOUR } from '@facility/domain/calendar';
import { Linking } from 'react-native';
import { deviceValue, isRecord, isString } from '../storage/deviceValue';

export const LINK_PREFIX = 'facilitybooking://';

const lastAddress = deviceValue(
  'navigation.address',
  (stored): stored is { path: string; at: number } =>
    isRecord(stored) && isString(stored.path) && typeof stored.at === 'number',
);
let launchLinkUsed = false;

/** The system may kill the app when a permission changes, so a phone returns to where it recently was. */
export const rememberAddress = (path: string): void => lastAddress.write({ path, at: Date.now() });

export const forgetAddress = (): void => lastAddress.clear();

export async function startingAddress(): Promise<string | undefined> {
  const link = launchLinkUsed ? null : await Linking.getInitialURL();
  launchLinkUsed = true;
  const last = lastAddress.read();
  return link ?? (last && Date.now() - last.at < HOUR ? LINK_PREFIX + last.path.slice(1) : undefined);
}
