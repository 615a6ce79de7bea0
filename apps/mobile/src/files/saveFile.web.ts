import type { DownloadedFile } from '../api';

const TIME_TO_START = 60_000;

export async function saveFile({ bytes, fileName, mediaType }: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), TIME_TO_START);
}
