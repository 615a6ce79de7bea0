import type { FastifyInstance } from 'fastify';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;
// Response bodies are whatever the route sent, as `JSON.parse` types them.
type Body = ReturnType<typeof JSON.parse>;
type Calls<Result> = Record<(typeof METHODS)[number], (url: string, body?: unknown) => Promise<Result>>;

export interface Answer {
  status: number;
  body: Body;
  headers: Record<string, unknown>;
}

/** `client.post(…)` gives the body and throws on a refusal; `client.try.post(…)` gives the whole answer. */
export type Client = Calls<Body> & { try: Calls<Answer> };

export function clientOf(app: FastifyInstance, token?: string): Client {
  const send = async (method, url, body): Promise<Answer> => {
    const response = await app.inject({
      method,
      url,
      payload: body,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    const isJson = String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  };
  const succeed = async (method, url, body) => {
    const answer = await send(method, url, body);
    if (answer.status >= 400)
      throw new Error(`${method} ${url} gave ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  };
  const calls = (call) =>
    Object.fromEntries(METHODS.map((method) => [method, (url, body) => call(method, url, body)]));
  return { ...calls(succeed), try: calls(send) } as Client;
}
