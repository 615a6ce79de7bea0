import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { deskForTest } from '../testing/desk';
import { folderForTest } from '../testing/forTest';
import { loadPaymentModule } from './paymentModule';

test.each([
  ["async () => ({ providerRef: 'r', status: 'succeeded' })", 'answered with no status of paid'],
  ['async () => null', 'answered with no status of paid'],
  ["() => { throw new Error('Bad API key'); }", 'threw “Error: Bad API key”'],
  ["() => { throw 'Bad https://key:secret@pay.example/'; }", 'threw “Bad https://pay.example/”'],
  ['() => new Promise(() => {})', 'gave no answer within 50 ms'],
])('a refund by %s stays reserved, and the operator is told why', async (refund, why) => {
  const file = join(folderForTest(), 'payments.mjs');
  const paid = "async () => ({ providerRef: 7, status: 'paid' })";
  writeFileSync(file, `export default { purchase: ${paid}, lookup: ${paid}, refund: ${refund} };`);
  const told = [];
  const payments = await loadPaymentModule(file, { timeoutMs: 50, onTrouble: (what) => told.push(what) });
  const desk = await deskForTest({ services: { payments } });
  const { membershipId } = await desk.buyInApp();
  expect((await desk.refund(membershipId, 1000)).body.status).toBe('pending');
  expect(told).toEqual([expect.stringContaining(`PAYMENT_MODULE’s refund ${why}`)]);
});

test('what a module hands on from its provider beside another status, or with a refund, is ignored', async () => {
  const file = join(folderForTest(), 'payments.mjs');
  const answer = (more) => `async () => (${JSON.stringify({ providerRef: 'r', ...more })})`;
  writeFileSync(
    file,
    `export default {
      purchase: ${answer({ status: 'paid', payUrl: '' })},
      lookup: ${answer({ status: 'failed', charged: { amount: 0 } })},
      refund: ${answer({ status: 'paid', charged: -1000 })},
    };`,
  );
  const payments = await loadPaymentModule(file, { timeoutMs: 1000 });
  const answers = [payments.purchase('pass', 1000), payments.lookup('one'), payments.refund('one')];
  expect((await Promise.all(answers)).map(({ status }) => status)).toEqual(['paid', 'failed', 'paid']);
});
