import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';

// Expo puts a content hash in the name of everything under these.
const HASHED = /[\\/](_expo|assets)[\\/]/;

/** Screens live under `/app/`, so that no screen's address can meet an API path. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) => {
      const lasting = HASHED.test(path.slice(root.length));
      response.setHeader('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  for (const path of ['/app', '/app/*']) {
    app.get(path, (_request, reply): FastifyReply => reply.sendFile('index.html'));
  }
}
