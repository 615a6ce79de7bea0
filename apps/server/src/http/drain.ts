import type { FastifyInstance } from 'fastify';
import type { ServerResponse } from 'node:http';
import type { Socket } from 'node:net';

/** A client that stops half way through its request, or through a download, is not waited for beyond this. */
const LONGEST_WAIT_MS = 25_000;

/**
 * Makes `app.close()` end with the last answer. Node alone also waits for the clients that keep their
 * connection after an answer, and for those that have opened one and sent nothing yet, as browsers do.
 */
export function drainOnClose(app: FastifyInstance): void {
  // By connection: an answer that waits behind another never closes if its connection goes first.
  const lastAnswerDue = new Map<Socket, ServerResponse>();
  let closing = false;
  const hangUpIfDone = (): void => {
    if (closing && lastAnswerDue.size === 0) app.server.closeAllConnections();
  };
  const noteAnswered = (socket: Socket): void => {
    lastAnswerDue.delete(socket);
    hangUpIfDone();
  };
  app.server.on('connection', (socket) => socket.once('close', () => noteAnswered(socket)));
  app.server.on('request', ({ socket }, response) => {
    lastAnswerDue.set(socket, response);
    response.once('close', () => lastAnswerDue.get(socket) === response && noteAnswered(socket));
  });
  app.addHook('preClose', async () => {
    closing = true;
    setTimeout(() => app.server.closeAllConnections(), LONGEST_WAIT_MS).unref();
    hangUpIfDone();
  });
}
