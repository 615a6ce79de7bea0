// A provider with a page of its own, on loopback, that the example module can talk to.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { LocalPayments } from '../services/localPayments';
import { loadPaymentModule } from '../services/paymentModule';

export const EXAMPLE_MODULE = join(import.meta.dirname, '../../../../examples/gatewayPayments.mjs');

/** It takes the money on its page, or with `chargesOnConfirm` only when `confirm` brings the page's token. */
export async function startProvider({ chargesOnConfirm = false } = {}) {
  const clock = { skipped: 0, now: () => Date.now() + clock.skipped };
  const ledger = new LocalPayments('page', 0, clock);
  const tokens = new Map<string, string>();
  const calls: string[] = [];

  const api = {
    async purchase({ amount, ...options }) {
      const result = await ledger.purchase('', amount, options as never);
      return { ...result, payUrl: result.payUrl && `${url}/page?order=${options.reference}` };
    },
    // As a careless module would, it takes the order from the query.
    async confirm({ query }) {
      const reference = tokens.get(query.token);
      if (!reference) return { status: 'failed', providerRef: '' };
      ledger.finishPage(reference, 'paid');
      return ledger.lookup(reference);
    },
    refund: ({ paymentId, ...options }) => ledger.refund(paymentId, options as never),
    lookup: ({ reference }) => ledger.lookup(reference),
  };

  /** The buyer's choice on the page. Gives the address that they are sent back to. */
  function choose(payUrl: string, choice: 'paid' | 'failed'): string {
    const reference = new URL(payUrl, url).searchParams.get('order') ?? '';
    const token = randomUUID();
    if (choice === 'paid') tokens.set(token, reference);
    if (choice === 'failed' || !chargesOnConfirm) ledger.finishPage(reference, choice);
    return `${ledger.pages.get(reference)?.returnUrl}?token=${token}`;
  }

  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '', url);
    const [name, body] = [pathname.slice(1), await text(request)];
    if (name in api) {
      calls.push(name);
      return response.end(JSON.stringify(await api[name](JSON.parse(body))));
    }
    if (request.method === 'POST') {
      return response
        .writeHead(303, { location: choose(request.url ?? '', body.slice('choice='.length) as never) })
        .end();
    }
    const form =
      '<button name="choice" value="paid">Approve</button><button name="choice" value="failed">Refuse</button>';
    return response.writeHead(200, { 'content-type': 'text/html' }).end(`<form method="post">${form}</form>`);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  process.env.PAYMENT_GATEWAY_URL = url;

  const trouble: string[] = [];
  const onTrouble = (sentence: string) => trouble.push(sentence);
  return {
    ...{ url, api, clock, ledger, calls, trouble, choose },
    payments: await loadPaymentModule(EXAMPLE_MODULE, { timeoutMs: 5000, onTrouble }),
    close() {
      delete process.env.PAYMENT_GATEWAY_URL;
      server.close().closeAllConnections();
    },
  };
}
