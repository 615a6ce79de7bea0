import { forbidden } from '@facility/domain/refusal';
import type { FastifyRequest } from 'fastify';
import { isIP } from 'node:net';
import { isLoopback } from '../loopback';

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|cf-connecting-ip)$/;

/** In local mode anyone can sign in as anyone, so a proxy, a tunnel or a rebound DNS name must not reach it. */
export function refuseRemote(request: FastifyRequest, lan: boolean): void {
  const { hostname, headers } = request;
  const ownHost = isLoopback(hostname) || (lan && isIP(hostname) !== 0);
  if (!ownHost || Object.keys(headers).some((name) => FORWARDING_HEADER.test(name))) {
    throw forbidden(
      'localOnly',
      'This server is in local mode and answers this computer only. Set PUBLIC_URL to go live.',
    );
  }
}
