import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSignOut } from '../session';
import { saveFile } from './saveFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../session', () => ({ onSignOut: jest.fn() }));

const [[signOut]] = onSignOut.mock.calls;

it('shares the latest download under its own name, and erases it at sign-out', async () => {
  const download = { fileName: 'settlement-2026-08.csv', mediaType: 'text/csv; charset=utf-8' };
  await saveFile({ ...download, bytes: Uint8Array.of(1, 2, 3) });
  await saveFile({ ...download, bytes: Uint8Array.of(4, 5) });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/settlement-2026-08\.csv$/);
  expect(options.mimeType).toBe('text/csv');
  expect([...(await new File(uri).bytes())]).toEqual([4, 5]);

  signOut();
  expect(new File(uri).exists).toBe(false);
});
