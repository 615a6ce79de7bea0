import type { MessageSender, NotTaken, Outgoing } from './messageSender';
import { mailServer, postToGateway, reasonOf } from './transports';
import type { SenderSettings } from './transports';

/** Not 5.7.x, as in "550 5.7.1 Relaying denied": that is about us, and passes when the host mends it. */
const NO_SUCH_MAILBOX = /^55[013](?![ -]5\.7\.|.*(relay|auth))/i;

function notTaken(error: unknown): NotTaken {
  const reason = reasonOf(error);
  const { command, response = '' } = error as { command?: string; response?: string };
  if (command === 'RCPT TO') return { reason, fault: NO_SUCH_MAILBOX.test(response) ? 'contact' : 'message' };
  if (reason === 'HTTP 422') return { reason, fault: 'contact' };
  return { reason, fault: ['EMESSAGE', 'HTTP 400'].includes(reason) ? 'message' : 'sender' };
}

const outcomeOf = async (attempt: Promise<unknown> | undefined): Promise<NotTaken | undefined> =>
  attempt?.then(() => undefined, notTaken);

/** A mail program would decode a name such as "=?UTF-8?B?…?=". An unseen character between the two signs stops that. */
const asHeaderText = (text: string): string => text.replaceAll('=?', '=\u2060?');

export function liveMessageSender({ mail, sms }: SenderSettings, publicUrl: string): MessageSender {
  const server = mail && mailServer(mail);

  function hand(message: Outgoing): Promise<unknown> | undefined {
    const { to, id, text } = message;
    if (message.kind === 'phone') return sms && postToGateway(sms, { to, id, text });
    return server?.send(to, {
      subject: asHeaderText(message.subject),
      text,
      messageId: `<${id}@${new URL(publicUrl).hostname}>`,
      list: { unsubscribe: message.stopUrl },
      headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click', 'Auto-Submitted': 'auto-generated' },
    });
  }

  return {
    channels: [...(mail ? (['email'] as const) : []), ...(sms ? (['phone'] as const) : [])],
    publicUrl,
    send: (message) => outcomeOf(hand(message)),
    probe: (kind) => outcomeOf(kind === 'email' ? server?.verify() : undefined),
  };
}
