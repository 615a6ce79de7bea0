import { apiUrl } from './address';
import { send } from './transport';

export interface DownloadedFile {
  bytes: Uint8Array<ArrayBuffer>;
  mediaType: string;
  fileName: string;
}

/** In bytes. `total` is 0 if the file is still being written, or a proxy hides it. */
export interface DownloadProgress {
  received: number;
  total: number;
}

export type OnProgress = (progress: DownloadProgress) => void;

// On a phone, Expo's fetch streams a body as a browser's does.
async function readBody(response: Response, onProgress: OnProgress): Promise<Uint8Array<ArrayBuffer>> {
  const total = Number(response.headers.get('content-length'));
  const reader = response.body?.getReader();
  const parts: { at: number; bytes: Uint8Array }[] = [];
  let received = 0;
  for (let part = await reader?.read(); part?.value; part = await reader?.read()) {
    parts.push({ at: received, bytes: part.value });
    received += part.value.length;
    onProgress({ received, total });
  }
  const whole = new Uint8Array(received);
  for (const { at, bytes } of parts) whole.set(bytes, at);
  return whole;
}

async function readFile(response: Response, onProgress: OnProgress): Promise<DownloadedFile> {
  const disposition = response.headers.get('content-disposition') ?? '';
  const encodedName = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  return {
    bytes: await readBody(response, onProgress),
    mediaType: response.headers.get('content-type') ?? 'application/octet-stream',
    fileName: encodedName
      ? decodeURIComponent(encodedName)
      : (/filename="([^"]+)"/.exec(disposition)?.[1] ?? 'download'),
  };
}

/** Fetches a file that only the signed-in user may have. It may take any time, as long as bytes keep coming. */
export const fetchFile = (path: string, onProgress: OnProgress): Promise<DownloadedFile> =>
  send(apiUrl(path), {}, (response, keepWaiting) => {
    keepWaiting();
    return readFile(response, (progress) => {
      keepWaiting();
      onProgress(progress);
    });
  });
