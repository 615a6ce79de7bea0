// A PAYMENT_MODULE to start from. It talks to a JSON gateway at PAYMENT_GATEWAY_URL: put your provider's calls
// in its place. The contract is in docs/payments.md.

async function call(path, body) {
  const response = await fetch(`${process.env.PAYMENT_GATEWAY_URL?.replace(/\/$/, '')}/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  // Throwing means "outcome unknown", and the server then asks `lookup`. Never answer `failed` on a guess.
  if (!response.ok) throw new Error(`The gateway answered ${response.status}`);
  return response.json();
}

export default {
  // A gateway with a page of its own answers `pending` with a `payUrl`, and sends the buyer back to `returnUrl`.
  purchase: (passTypeId, amount, options) => call('purchase', { passTypeId, amount, ...options }),
  // Optional. Anyone can write `query`, so charge only what `expected` says.
  confirm: (query, expected) => call('confirm', { query, ...expected }),
  refund: (paymentId, options) => call('refund', { paymentId, ...options }),
  lookup: (reference) => call('lookup', { reference }),
};
