import type { Contact } from '@facility/domain/contact';
import { Refusal } from '@facility/domain/refusal';
import { randomInt } from 'node:crypto';
import type { Words } from '@facility/domain/words/index';
import type { CodeSender, SendFailure } from './codeSender';
import { mailServer, postToGateway, reasonOf } from './transports';
import type { SenderSettings } from './transports';

type Deliver = (to: string, code: string, words: Words['signIn']) => Promise<unknown>;

function notSent(error: unknown): SendFailure {
  const refusal = new Refusal('unavailable', 'codeNotSent');
  const cause = reasonOf(error);
  return Object.assign(refusal, { cause, mayHaveLeft: ['TimeoutError', 'ETIMEDOUT'].includes(cause) });
}

export function liveCodeSender({ mail, sms }: SenderSettings): CodeSender {
  const senders = new Map<Contact['kind'], Deliver>();
  const server = mail && mailServer(mail);
  if (sms)
    senders.set('phone', (to, code, { message }) =>
      postToGateway(sms, { to, code, text: message({ code }) }),
    );
  if (server)
    senders.set('email', (to, code, { subject, message }) =>
      server.send(to, { subject, text: message({ code }) }),
    );
  return {
    channels: [...senders.keys()],
    // From 1, so that the stand-in code is never a real one.
    newCode: () => String(randomInt(1, 1_000_000)).padStart(6, '0'),
    async send(contact, code, { signIn }) {
      await senders
        .get(contact.kind)?.(contact.value, code, signIn)
        .catch((error: unknown) => {
          throw notSent(error);
        });
    },
  };
}
