import { expect, onTestFinished, test, vi } from 'vitest';
import { checkPayments } from '../cli/checkPayments';
import { newId } from '../database/ids';
import { EXAMPLE_MODULE, startProvider } from '../testing/paymentProvider';
import { LocalPayments } from './localPayments';
import { checkPaymentContract } from './paymentContract';

const buyerAt = (service) => ({
  returnUrl: 'http://localhost/return',
  payAt: async (payUrl) => (service.finishPage(payUrl.split('/').at(-1), 'paid'), {}),
});

const broken = async (service) =>
  (await checkPaymentContract(service, 1001, 'KRW', 300, buyerAt(service)))
    .filter(({ kept }) => !kept)
    .map(({ promise }) => promise);

test.each(['paid', 'page'])(
  'the stand-in (%s) keeps the contract, and nobody is left out of pocket',
  async (outcome) => {
    const service = new LocalPayments(outcome, 0);
    expect(await broken(service)).toEqual([]);
    expect(service.taken).toBe(0);
  },
);

test('a service that charges a repeated reference again is caught', async () => {
  class Forgetful extends LocalPayments {
    purchase = (passTypeId, amount) => super.purchase(passTypeId, amount, { reference: newId() });
  }
  expect(await broken(new Forgetful('paid', 0))).toEqual([
    'a purchase repeated with its reference gives the first result',
    'lookup finds the purchase',
  ]);
});

test('a service that first answers pending keeps the contract, if lookup then decides', async () => {
  const real = new LocalPayments('paid', 0);
  const pending = { status: 'pending', providerRef: '' };
  const unhurried = {
    purchase: (...given) => real.purchase(...given).then(() => pending),
    refund: (...given) => real.refund(...given).then(() => pending),
    lookup: (reference) => real.lookup(reference),
  };
  expect(await broken(unhurried)).toEqual([]);
  expect(await broken({ ...unhurried, lookup: async () => null })).toContain(
    'purchase gives paid and a providerRef',
  );
});

test('a confirm that believes its query is caught', async () => {
  class Trusting extends LocalPayments {
    confirm = async (_query, charged) => ({ status: 'paid', providerRef: 'r', charged });
  }
  expect(await broken(new Trusting('page', 0))).toEqual([
    'a page stays pending until it is paid, whatever a return says',
  ]);
});

test('check-payments names the provider’s page, and goes on when the browser comes back', async () => {
  const provider = await startProvider({ chargesOnConfirm: true });
  const log = vi.spyOn(console, 'log').mockImplementation((line) => {
    const [payUrl] = line.match(/http\S+/) ?? [];
    if (payUrl) void fetch(provider.choose(payUrl, 'paid'));
  });
  onTestFinished(() => (log.mockRestore(), provider.close()));
  const environment = { PAYMENT_MODULE: EXAMPLE_MODULE, PAYMENT_TIMEOUT_MS: 3000 };
  expect(await checkPayments(environment, '1000', 'krw')).toBe('The module keeps the contract.');
  expect(log).toHaveBeenCalledWith('ok      confirm gives paid, and what was charged');
  expect(provider.ledger.taken).toBe(0);
});

test('purchase and refund work with no options', async () => {
  const service = new LocalPayments('paid', 0);
  expect(await service.purchase('pass', 500)).toMatchObject({
    status: 'paid',
    providerRef: expect.any(String),
  });
  const [paymentId] = service.movements.keys();
  expect((await service.refund(paymentId)).status).toBe('paid');
  expect(service.taken).toBe(0);
});
