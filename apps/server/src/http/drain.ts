import type { FastifyInstance } from 'fastify';

/**
 * Makes `app.close()` end with the last answer. Node alone also waits for the clients that keep their
 * connection after an answer, and for those that have opened one and sent nothing yet, as browsers do.
 */
export function drainOnClose(app: FastifyInstance): void {
  let requestsInHand = 0;
  let closing = false;
  const hangUpIfDone = (): void => {
    if (closing && requestsInHand === 0) app.server.closeAllConnections();
  };
  app.server.on('request', (_request, response) => {
    requestsInHand += 1;
    response.once('close', () => {
      requestsInHand -= 1;
      hangUpIfDone();
    });
  });
  app.addHook('preClose', async () => {
    closing = true;
    hangUpIfDone();
  });
}
