import createClient from 'openapi-fetch';
import { API_URL } from './address';
import type { paths } from './schema';
import { send } from './transport';

const readWhole = async (response: Response): Promise<Response> =>
  new Response((await response.text()) || null, { status: response.status });

/** The typed client. A failed call rejects with an `ApiError`, so `dataOf` need not look for one. */
export const api = createClient<paths>({
  baseUrl: API_URL,
  fetch: async (request) =>
    send(
      request.url,
      {
        method: request.method,
        body: (await request.text()) || undefined,
        key: request.headers.get('idempotency-key') ?? undefined,
      },
      readWhole,
    ),
});

export type Call<Data> = Promise<{ data?: Data }>;

export const dataOf = async <Data>(call: Call<Data>): Promise<Data> => (await call).data as Data;
