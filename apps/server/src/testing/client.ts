import type { FastifyInstance } from 'fastify';
import { request } from 'undici';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;
// Response bodies are whatever the route sent, as `JSON.parse` types them.
type Body = ReturnType<typeof JSON.parse>;
type Headers = Record<string, string>;
type Calls<Result> = Record<
  (typeof METHODS)[number],
  (url: string, body?: unknown, headers?: Headers) => Promise<Result>
>;

export interface Answer {
  status: number;
  body: Body;
  headers: Record<string, unknown>;
}

/** `client.post(…)` gives the body and throws on a refusal; `client.try.post(…)` gives the whole answer. */
export type Client = Calls<Body> & { try: Calls<Answer> };

type Send = (
  method: (typeof METHODS)[number],
  url: string,
  body?: unknown,
  headers?: Headers,
) => Promise<Answer>;

const bearer = (token?: string) => (token ? { authorization: `Bearer ${token}` } : {});

export const withKey = (key: string): Headers => ({ 'idempotency-key': key });

const answerOf = (status: number, headers: Answer['headers'], bytes: Buffer): Answer => ({
  status,
  headers,
  body: String(headers['content-type']).includes('json') ? JSON.parse(bytes.toString()) : bytes,
});

/** Calls a server in this process. */
export const clientOf = (app: FastifyInstance, token?: string): Client =>
  clientFrom(async (method, url, body, headers) => {
    const response = await app.inject({
      method,
      url,
      payload: body as object,
      headers: { ...bearer(token), ...headers },
    });
    return answerOf(response.statusCode, response.headers, response.rawPayload);
  });

/** Calls a server over HTTP. */
export const clientAt = (origin: string, token?: string): Client =>
  clientFrom(async (method, url, body, headers) => {
    const response = await request(origin + url, {
      method: method.toUpperCase() as 'GET',
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...bearer(token),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    return answerOf(response.statusCode, response.headers, Buffer.from(await response.body.arrayBuffer()));
  });

/** Signs in to a server in local mode. */
export async function signInAt(origin: string, contact: string, role = 'consumer'): Promise<string> {
  await clientAt(origin).post('/auth/otp/request', { contact });
  return (await clientAt(origin).post('/auth/otp/verify', { contact, role, code: '000000' })).token;
}

function clientFrom(send: Send): Client {
  const succeed: Send = async (method, url, body, headers) => {
    const answer = await send(method, url, body, headers);
    if (answer.status >= 400)
      throw new Error(`${method} ${url} gave ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  };
  const calls = (call: Send) =>
    Object.fromEntries(
      METHODS.map((method) => [
        method,
        (url: string, body?: unknown, headers?: Headers) => call(method, url, body, headers),
      ]),
    );
  return { ...calls(succeed), try: calls(send) } as Client;
}
