import createClient from 'openapi-fetch';
import { API_URL, apiUrl } from './address';
import type { paths } from './schema';
import { send } from './transport';

/** The typed client. A failed call rejects with an `ApiError`, so `dataOf` need not look for one. */
export const api = createClient<paths>({
  baseUrl: API_URL,
  fetch: async (request) =>
    send(request.url, { method: request.method, body: (await request.text()) || undefined }),
});

export type Call<Data> = Promise<{ data?: Data }>;

export const dataOf = async <Data>(call: Call<Data>): Promise<Data> => (await call).data as Data;

export interface DownloadedFile {
  bytes: Uint8Array<ArrayBuffer>;
  mediaType: string;
  fileName: string;
}

/** Fetches a file that only the signed-in user may have. */
export async function fetchFile(path: string): Promise<DownloadedFile> {
  const response = await send(apiUrl(path));
  const disposition = response.headers.get('content-disposition') ?? '';
  const encodedName = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  return {
    bytes: new Uint8Array(await response.arrayBuffer()),
    mediaType: response.headers.get('content-type') ?? 'application/octet-stream',
    fileName: encodedName
      ? decodeURIComponent(encodedName)
      : (/filename="([^"]+)"/.exec(disposition)?.[1] ?? 'download'),
  };
}
