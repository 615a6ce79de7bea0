import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DownloadedFile } from '../api';
import { onSignOut } from '../session';

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

function forgetExports(): void {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}

onSignOut(forgetExports);

/** Opens the share sheet. The file stays until sign-out, as the receiving app may read it after that closes. */
export async function saveFile({ bytes, fileName, mediaType }: DownloadedFile): Promise<void> {
  const file = new File(exportsFolder(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mediaType.split(';')[0], dialogTitle: fileName });
}
