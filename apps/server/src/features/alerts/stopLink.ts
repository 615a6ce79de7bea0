import { timingSafeEqual } from 'node:crypto';
import type { Context } from '../../context';
import type { Row } from '../../database/tables';
import type { Stop } from '../../records/messages/stoppedRepository';

export const STOP_PATH = '/messages/off';

/** Whose messages a link turns off: a facility's, or those that the server writes to its administrators. */
export const sourceOf = ({ audience, facilityId }: Pick<Row<'alerts'>, 'audience' | 'facilityId'>): string =>
  audience === 'administrator' ? 'server' : facilityId;

/** It never expires, names nobody, and can do nothing else. */
export const keyOf = ({ sign }: Context, { source, contactHash }: Stop): string =>
  [source, contactHash, sign('stopLink', `${source}.${contactHash}`).slice(0, 32)].join('.');

export function readKey(context: Context, key: string): Stop | undefined {
  const [source = '', contactHash = ''] = key.split('.');
  const [given, right] = [Buffer.from(key), Buffer.from(keyOf(context, { source, contactHash }))];
  return given.length === right.length && timingSafeEqual(given, right) ? { source, contactHash } : undefined;
}
