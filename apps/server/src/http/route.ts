import type { Readable } from 'node:stream';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Access, ActorFor } from './access';

export interface FileReply {
  mediaType: string;
  bytes: Buffer | Readable;
  /** Makes it a download. */
  fileName?: string;
  /** Public, and the same for ever at this address. */
  immutable?: boolean;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface Request<Path extends string, Rule extends Access, Query, Body> {
  context: Context;
  actor: ActorFor<Rule>;
  params: Record<ParamNames<Path>, string>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  /** The client's network address. */
  address: string;
  /** This server's address, as the client named it. */
  origin: string;
}

type Answer<Response> = Promise<Response extends z.ZodType ? z.output<Response> : FileReply>;

interface RouteSpec<Path extends string, Rule extends Access, Query, Body, Response> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `:month` and `:day` are checked as such, and every other parameter as an id. */
  path: Path;
  access: Rule;
  /** Lets in the front desk too, as an operator. Its answer must then hold no pay: see `StaffActor.isFrontDesk`. */
  frontDesk?: true;
  summary: string;
  query?: Query;
  body?: Body;
  /** Fields that it does not declare are dropped. */
  response: Response;
  status?: 201;
  bodyLimit?: number;
  /** For a POST that changes nothing, such as a quote, and so needs no idempotency key. */
  onlyReads?: true;
  /** Its idempotency keys never expire. */
  movesMoney?: true;
  /** It waits for the account's other writes, and keeps out any more. */
  deletesAccount?: true;
  /** Runs for a repeat too, whose first `database.write` then only returns what it returned the first time. */
  handle(request: Request<Path, Rule, Query, Body>): Answer<Response>;
  /** Answers a repeat where `handle` has a step that cannot run twice. `written` is what its first write returned. */
  onRepeat?(request: Request<Path, Rule, Query, Body>, written: unknown): Answer<Response>;
}

export interface RouteRequest {
  context: Context;
  actor: unknown;
  params: unknown;
  query: unknown;
  body: unknown;
  address: string;
  origin: string;
}

export interface Route extends Omit<
  RouteSpec<string, Access, z.ZodType, z.ZodType, z.ZodType | 'file'>,
  'handle' | 'onRepeat'
> {
  handle(request: RouteRequest): Promise<unknown>;
  onRepeat?(request: RouteRequest, written: unknown): Promise<unknown>;
}

/** Declares a route. It does not compile without an access rule and a response schema. */
export const route = <
  Path extends string,
  Rule extends Access,
  Response extends z.ZodType | 'file',
  Query extends z.ZodType | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
>(
  spec: RouteSpec<Path, Rule, Query, Body, Response>,
): Route => spec as Route;
