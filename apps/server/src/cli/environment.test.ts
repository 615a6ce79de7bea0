import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { folderForTest } from '../testing/forTest';
import { readEnvironment } from './environment';
import { servicesFor } from './services';

const LIVE = { PUBLIC_URL: 'https://studio.example', SMTP_URL: 'smtp://127.0.0.1:2525', TRUST_PROXY: 'None' };
const start = async (variables) => servicesFor(readEnvironment(variables));

test.each([
  [{ PORT: 'eighty' }, /^PORT must be a whole number/],
  [{ PORT: '70000' }, /^PORT must be a whole number/],
  [{ DATABASE_URL: 'mysql://user:secret@db.example/x' }, /^DATABASE_URL must start with postgres:\/\/\.$/],
  [{ DATA_DIR: '~/studio' }, /^DATA_DIR must spell out/],
  [{ ...LIVE, MAIL_FROM: '@' }, /^MAIL_FROM must be an e-mail address/],
  [{ ...LIVE, SMS_GATEWAY_TOKEN: '“abc”' }, /^SMS_GATEWAY_TOKEN must be plain ASCII/],
  [{ LOCAL_PAYMENT: 'sometimes' }, /^LOCAL_PAYMENT must be one of paid, failed/],
  [{ ...LIVE, PUBLIC_URL: 'studio.example' }, /^PUBLIC_URL must be an address/],
  [{ ...LIVE, PUBLIC_URL: 'http://localhost.studio.example' }, /^PUBLIC_URL must use https/],
  [{ ...LIVE, SMS_GATEWAY_URL: 'http://sms.example/send' }, /^SMS_GATEWAY_URL must use https/],
  [{ ...LIVE, PUBLIC_URL: 'https://studio.example/booking' }, /^PUBLIC_URL must have no path/],
  [{ ...LIVE, SMS_GATEWAY_URL: 'https://ana:secret@sms.example' }, /^SMS_GATEWAY_URL must hold no user/],
  [{ ...LIVE, SMTP_URL: 'smtp:mail.example' }, /^SMTP_URL must be an address/],
  [{ ...LIVE, SMTP_URL: 'smtps://ana:p#w@mail.example' }, /^SMTP_URL .* percent-encode/],
  [{ ...LIVE, SMTP_URL: 'smtps://ana:12/w@mail.example' }, /^SMTP_URL .* percent-encode/],
  [{ ...LIVE, TRUST_PROXY: '' }, /^Live mode needs TRUST_PROXY/],
  [{ ...LIVE, TRUST_PROXY: 'none, 127.0.0.1' }, /^TRUST_PROXY must list/],
  [{ ...LIVE, TRUST_PROXY: 'true' }, /^TRUST_PROXY must list/],
  [{ ...LIVE, TRUST_PROXY: '10.0.0.0/99' }, /^TRUST_PROXY must list/],
  [{ ...LIVE, TRUST_PROXY: '0.0.0.0/0' }, /^TRUST_PROXY must list/],
  [{ ...LIVE, PAYMENT_MODULE: 'missing.mjs' }, /^PAYMENT_MODULE could not be loaded/],
  [{ PUBLIC_URL: LIVE.PUBLIC_URL }, /Set SMTP_URL, SMS_GATEWAY_URL or both/],
  [{ SMTP_URL: LIVE.SMTP_URL }, /^SMTP_URL is for live mode/],
])('%j stops the start with a sentence that names it', async (variables, sentence) => {
  await expect(start(variables)).rejects.toThrow(sentence);
});

test('blank settings count as unset, and spaces, quotes and letter case do not matter', () => {
  expect(
    readEnvironment({
      PORT: ' 8080 ',
      DATABASE_URL: '',
      DATA_DIR: '"my studio"',
      LOCAL_PAYMENT: 'Failed',
      TRUST_PROXY: '::1, 10.0.0.0/8',
    }),
  ).toMatchObject({
    PORT: 8080,
    DATA_DIR: 'my studio',
    LOCAL_PAYMENT: 'failed',
    TRUST_PROXY: ['::1', '10.0.0.0/8'],
  });
});

test.each([
  { PUBLIC_URL: 'https://studio.example/' },
  { PUBLIC_URL: 'http://LOCALHOST:3000' },
  { SMTP_URL: 'smtps://ana@studio.example:p%23w@mail.example:465' },
  { SMS_GATEWAY_URL: 'http://[::1]:8080/send?from=studio' },
])('%j is accepted', (variables) => {
  expect(readEnvironment(variables)).toMatchObject(variables);
});

test('live mode takes no stand-in payments, and only a whole payment module', async () => {
  expect((await start(LIVE)).payments).toBeNull();
  const PAYMENT_MODULE = join(folderForTest(), 'payments.mjs');
  writeFileSync(PAYMENT_MODULE, 'export default { purchase() {}, refund() {} };');
  await expect(start({ ...LIVE, PAYMENT_MODULE })).rejects.toThrow('no function named lookup');
});
