import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickedFile';

const readDataUrl = (file: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });

export async function pickFile(mostBytes: number): Promise<PickedFile | undefined> {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked?.file) return undefined;
  URL.revokeObjectURL(picked.uri);
  const base64 = picked.file.size > mostBytes ? null : ((await readDataUrl(picked.file)).split(',')[1] ?? '');
  return { fileName: picked.name, base64 };
}
