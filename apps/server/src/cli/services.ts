import type { Services } from '../context';
import { systemClock } from '../services/clock';
import { standInSender } from '../services/codeSender';
import { LocalPayments } from '../services/localPayments';
import { loadPaymentModule } from '../services/paymentModule';
import type { ModuleOptions } from '../services/paymentModule';
import { StartupError } from '../startupError';
import type { Environment } from './environment';

/** Local mode gets the stand-ins, and live mode never does. */
export async function servicesFor(
  environment: Environment,
  onTrouble?: ModuleOptions['onTrouble'],
): Promise<Omit<Services, 'database'>> {
  const { PUBLIC_URL, SMTP_URL, SMS_GATEWAY_URL, PAYMENT_MODULE } = environment;
  const common = {
    clock: systemClock,
    paymentTimeoutMs: environment.PAYMENT_TIMEOUT_MS,
    adminContacts: environment.ADMIN_CONTACTS,
  };
  if (!PUBLIC_URL) {
    const stray = (['SMTP_URL', 'SMS_GATEWAY_URL', 'PAYMENT_MODULE'] as const).find(
      (name) => environment[name],
    );
    if (stray) throw new StartupError(`${stray} is for live mode. Set PUBLIC_URL too, or unset it.`);
    return {
      ...common,
      mode: 'local',
      codeSender: standInSender,
      payments: new LocalPayments(environment.LOCAL_PAYMENT),
    };
  }
  if (!SMTP_URL && !SMS_GATEWAY_URL) {
    throw new StartupError(
      'Live mode needs a way to send sign-in codes. Set SMTP_URL, SMS_GATEWAY_URL or both.',
    );
  }
  if (!environment.TRUST_PROXY) {
    // Behind a proxy that it does not know, every visitor would share one address and its limits.
    throw new StartupError(
      'Live mode needs TRUST_PROXY: the address of your proxy, such as 127.0.0.1, or none if visitors reach this server directly.',
    );
  }
  const sendsTexts = environment.SMS_MESSAGES === 'on';
  if (sendsTexts && !SMS_GATEWAY_URL) throw new StartupError('SMS_MESSAGES=on needs SMS_GATEWAY_URL.');
  const { liveCodeSender } = await import('../services/liveCodeSender');
  const { liveMessageSender } = await import('../services/liveMessageSender');
  const from = environment.MAIL_FROM ?? `no-reply@${new URL(PUBLIC_URL).hostname}`;
  const mail = SMTP_URL ? { url: SMTP_URL, from } : undefined;
  const sms = SMS_GATEWAY_URL ? { url: SMS_GATEWAY_URL, token: environment.SMS_GATEWAY_TOKEN } : undefined;
  return {
    ...common,
    mode: 'live',
    publicUrl: PUBLIC_URL,
    codeSender: liveCodeSender({ mail, sms }),
    messageSender: liveMessageSender({ mail, sms: sendsTexts ? sms : undefined }, PUBLIC_URL),
    payments: PAYMENT_MODULE
      ? await loadPaymentModule(PAYMENT_MODULE, { timeoutMs: common.paymentTimeoutMs, onTrouble })
      : null,
  };
}
