import type { Contact } from '@facility/domain/contact';
import { Refusal } from '@facility/domain/refusal';
import { ENGLISH } from '@facility/domain/words/index';
import { randomInt } from 'node:crypto';
import { createTransport } from 'nodemailer';
import { isLoopback } from '../loopback';
import { timedOut, within } from '../within';
import type { CodeSender, SendFailure } from './codeSender';

export interface SenderSettings {
  mail?: { url: string; from: string };
  sms?: { url: string; token?: string };
}

type Deliver = (to: string, code: string) => Promise<unknown>;

const TIMEOUT_MS = 10_000;
const WHOLE_MAIL_MS = 15_000;

const { subject, message } = ENGLISH.signIn;

function byMail({ url, from }: NonNullable<SenderSettings['mail']>): Deliver {
  const transport = createTransport({
    url,
    // Otherwise a server that offers no STARTTLS is sent the password and the code in the clear.
    requireTLS: !isLoopback(new URL(url).hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return (address, code) => {
    const mail = { from, to: { name: '', address }, subject, text: message({ code }) };
    // The limits above are each for one step, and a mail server can be slow at every step.
    return within(WHOLE_MAIL_MS, transport.sendMail(mail), () => timedOut('The mail was not taken in time'));
  };
}

function byGateway({ url, token }: NonNullable<SenderSettings['sms']>): Deliver {
  return async (to, code) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify({ to, code, text: message({ code }) }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw Object.assign(new Error(), { code: `HTTP ${response.status}` });
  };
}

/** For the log. What a mail server answers can quote the recipient, so only a socket's own message is kept. */
function reasonOf(error: unknown): string {
  const { code, name, message, cause } = error as NodeJS.ErrnoException;
  if (code === 'ESOCKET') return message;
  if (typeof code === 'string') return code;
  return cause ? reasonOf(cause) : name;
}

function notSent(error: unknown): SendFailure {
  const refusal = new Refusal('unavailable', 'codeNotSent');
  const cause = reasonOf(error);
  return Object.assign(refusal, { cause, mayHaveLeft: ['TimeoutError', 'ETIMEDOUT'].includes(cause) });
}

export function liveCodeSender({ mail, sms }: SenderSettings): CodeSender {
  const senders = new Map<Contact['kind'], Deliver>();
  if (sms) senders.set('phone', byGateway(sms));
  if (mail) senders.set('email', byMail(mail));
  return {
    channels: [...senders.keys()],
    // From 1, so that the stand-in code is never a real one.
    newCode: () => String(randomInt(1, 1_000_000)).padStart(6, '0'),
    async send(contact, code) {
      await senders
        .get(contact.kind)?.(contact.value, code)
        .catch((error: unknown) => {
          throw notSent(error);
        });
    },
  };
}
