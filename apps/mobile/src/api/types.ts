import type { paths } from './schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Json<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : never;

/** What a route answers: `Reply<'/me'>`, `Reply<'/bookings', 'post'>`. */
export type Reply<Path extends keyof paths, Verb extends Method = 'get'> = paths[Path][Verb] extends {
  responses: infer Responses;
}
  ? Json<Responses[keyof Responses & (200 | 201)]>
  : never;

/** What a route takes: `Body<'/me', 'patch'>`. */
export type Body<Path extends keyof paths, Verb extends Method = 'post'> = paths[Path][Verb] extends {
  requestBody?: infer Request;
}
  ? Json<NonNullable<Request>>
  : never;

/** One entry of a route that answers `{ items }`. */
export type ItemOf<Path extends keyof paths> = Reply<Path> extends { items: (infer Item)[] } ? Item : never;
