import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SCREENS = 'apps/mobile/src/screens';

/** What a screen needs in its query string to show anything. */
const QUERIES: Record<string, string> = {
  'facilities/:facilityId/checkout': '?passTypeId=:passTypeId',
};

function screensIn(file: string) {
  const source = readFileSync(join(SCREENS, file), 'utf8');
  const screens = [...source.matchAll(/path: '([^']+)'[^}]*?audience: '(\w+)'([^}]*)/g)];
  if (screens.length !== source.match(/component:/g)?.length) {
    throw new Error(`${file} must spell out each screen's path and audience`);
  }
  return screens.map(([, path = '', audience, rest = '']) => ({
    path,
    frontDesk: rest.includes('frontDesk: true'),
    address: `/app/${path}${QUERIES[path] ?? ''}`,
    as:
      audience === 'anyone' && !path.startsWith('facility-setup') ? ('member' as const) : ('owner' as const),
  }));
}

/** Every screen's address, read from the app's route files so that none can be left out. */
export const allScreens = () =>
  readdirSync(SCREENS, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('routes.ts'))
    .flatMap(screensIn);
