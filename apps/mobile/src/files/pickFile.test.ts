import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { pickFile } from './pickFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it.each([
  [4, 'TmFtZQ=='],
  [3, null],
])('with room for %i bytes reads %s, and leaves no copy on the phone', async (mostBytes, base64) => {
  const copy = new File(Paths.cache, 'picked');
  copy.create();
  copy.write('Name');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name: 'members.csv' }] });
  expect(await pickFile(mostBytes)).toEqual({ fileName: 'members.csv', base64 });
  expect(new File(copy.uri).exists).toBe(false);
});

it('gives nothing when the picker is closed', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile(1)).toBeUndefined();
});
