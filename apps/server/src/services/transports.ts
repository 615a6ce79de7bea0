// The mail server and the SMS gateway, which carry both sign-in codes and messages.
import { createTransport } from 'nodemailer';
import type { SendMailOptions } from 'nodemailer';
import { isLoopback } from '../loopback';
import { timedOut, within } from '../within';

export interface SenderSettings {
  mail?: { url: string; from: string };
  sms?: { url: string; token?: string };
}

const TIMEOUT_MS = 10_000;
const WHOLE_MAIL_MS = 15_000;

interface MailServer {
  send(address: string, mail: Omit<SendMailOptions, 'from' | 'to'>): Promise<unknown>;
  /** Connects and signs in, and sends nothing. */
  verify(): Promise<unknown>;
}

export function mailServer({ url, from }: NonNullable<SenderSettings['mail']>): MailServer {
  const transport = createTransport({
    url,
    // Otherwise a server that offers no STARTTLS is sent the password and the code in the clear.
    requireTLS: !isLoopback(new URL(url).hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  // The limits above are each for one step, and a mail server can be slow at every step.
  const inTime = (work: Promise<unknown>): Promise<unknown> =>
    within(WHOLE_MAIL_MS, work, () => timedOut('The mail was not taken in time'));
  return {
    send: (address, mail) => inTime(transport.sendMail({ ...mail, from, to: { name: '', address } })),
    verify: () => inTime(transport.verify()),
  };
}

export async function postToGateway(
  { url, token }: NonNullable<SenderSettings['sms']>,
  body: { to: string; text: string } & ({ code: string } | { id: string }),
): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw Object.assign(new Error(), { code: `HTTP ${response.status}` });
}

/** For the log. What a mail server answers can quote the recipient, so only a socket's own message is kept. */
export function reasonOf(error: unknown): string {
  const { code, name, message, cause } = error as NodeJS.ErrnoException;
  if (code === 'ESOCKET') return message;
  if (typeof code === 'string') return code;
  return cause ? reasonOf(cause) : name;
}
