import { forbidden } from '@facility/domain/refusal';
import type { FastifyRequest } from 'fastify';
import { isIP } from 'node:net';
import { isLoopback } from '../loopback';

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|cf-connecting-ip)$/;

/** A bare `proxy_pass` in nginx adds no header and names the server's own host. Older releases speak HTTP/1.0. */
const isForwarded = ({ headers, raw }: FastifyRequest): boolean =>
  raw.httpVersion === '1.0' || Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));

/** A browser names the address that it has open, which no proxy rewrites unasked. */
const hostsNamedBy = ({ hostname, headers: { origin } }: FastifyRequest): string[] =>
  origin && URL.canParse(origin) ? [hostname, new URL(origin).hostname] : [hostname];

/** In local mode anyone can sign in as anyone, so a proxy, a tunnel or a rebound DNS name must not reach it. */
export function refuseRemote(request: FastifyRequest, lan: boolean): void {
  const ownHost = hostsNamedBy(request).every((host) => isLoopback(host) || (lan && isIP(host) !== 0));
  if (!ownHost || isForwarded(request)) {
    throw forbidden('localOnly');
  }
}
