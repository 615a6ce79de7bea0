import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { PAGE_HOLD_LIFETIME } from '../records/payments/holdLifetime';
import type { Buyer } from '../services/paymentContract';
import { returnQueryOf } from '../services/paymentService';

/** The person who runs `check-payments`. A provider's page sends their browser back to this computer. */
export async function waitForBuyer(): Promise<Buyer & { close(): void }> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    returnUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/return`,
    async payAt(payUrl) {
      console.log(`Open this page in a browser on this computer, and pay: ${payUrl}`);
      const signal = AbortSignal.timeout(PAGE_HOLD_LIFETIME);
      const [request, response] = (await once(server, 'request', { signal }).catch(() => {
        throw new Error('Nobody came back from the page within 10 minutes.');
      })) as [IncomingMessage, ServerResponse];
      const query = returnQueryOf(request.url ?? '', await text(request));
      await once(response.end('The check goes on in the terminal.'), 'close');
      return query;
    },
    close: () => server.close().closeAllConnections(),
  };
}
