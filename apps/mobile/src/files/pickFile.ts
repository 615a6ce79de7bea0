import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from './pickedFile';

/** The system's picker, which needs no permission. It offers every file, since phones label a CSV in many ways. */
export async function pickFile(mostBytes: number): Promise<PickedFile | undefined> {
  const [picked] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!picked) return undefined;
  const copy = new File(picked.uri);
  try {
    return { fileName: picked.name, base64: copy.size > mostBytes ? null : await copy.base64() };
  } finally {
    copy.delete();
  }
}
