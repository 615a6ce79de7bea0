import { expect, test } from 'vitest';
import { newId } from '../database/ids';
import { LocalPayments } from './localPayments';
import { checkPaymentContract } from './paymentContract';

const broken = async (service) =>
  (await checkPaymentContract(service, 1001, 'KRW', 300))
    .filter(({ kept }) => !kept)
    .map(({ promise }) => promise);

test('the stand-in keeps the contract, and the check leaves nobody out of pocket', async () => {
  const service = new LocalPayments('paid', 0);
  expect(await broken(service)).toEqual([]);
  expect(service.taken).toBe(0);
});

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
