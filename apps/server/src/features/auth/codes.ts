import { MINUTE } from '@facility/domain/calendar';
import type { Contact } from '@facility/domain/contact';
import { invalid, Refusal } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { SendFailure } from '../../services/codeSender';
import { countAttempt, forgetAttempts, uncountAttempt } from './attempts';
import { saveCode, useUpCode } from './repository';

export const CODE_LIFETIME = 5 * MINUTE;

const windowMs = 15 * MINUTE;
const REQUESTS_FOR_CONTACT = { name: 'code requests for a contact', allowed: 5, windowMs };
// Everyone on a studio's Wi-Fi shares one address.
const REQUESTS_FROM_ADDRESS = { name: 'code requests from an address', allowed: 100, windowMs };
const TRIES = { name: 'code tries', allowed: 5, windowMs };

const hashes = (
  context: Context,
  contact: Contact,
  code: string,
): { contactHash: string; codeHash: string } => ({
  contactHash: context.sign('contact', contact.value),
  codeHash: context.sign('code', `${contact.value} ${code}`),
});

export async function requestCode(context: Context, contact: Contact, address: string): Promise<void> {
  const { codeSender, database, clock } = context;
  if (!codeSender.channels.includes(contact.kind)) {
    const other = contact.kind === 'phone' ? 'an e-mail address' : 'a phone number';
    throw invalid('channelUnavailable', `This server cannot send codes there. Use ${other}.`, 'contact');
  }
  await countAttempt(context, REQUESTS_FROM_ADDRESS, address);
  await countAttempt(context, REQUESTS_FOR_CONTACT, contact.value);
  const code = codeSender.newCode();
  await saveCode(
    database.db,
    { ...hashes(context, contact, code), expiresAt: clock.now() + CODE_LIFETIME },
    clock.now(),
  );
  await codeSender.send(contact, code).catch(async (error: SendFailure) => {
    // Or whoever tried again, as they were told to, would still be shut out once the sender is back.
    if (!error.mayHaveLeft) await uncountAttempt(context, REQUESTS_FOR_CONTACT, contact.value);
    throw error;
  });
}

/** Uses the code up. The try is counted first, so guesses sent all at once get no more than guesses in a row. */
export async function proveContact(context: Context, contact: Contact, typedCode: string): Promise<void> {
  await countAttempt(context, TRIES, contact.value);
  const { contactHash, codeHash } = hashes(
    context,
    contact,
    typedCode.normalize('NFKC').replace(/[\s-]/g, ''),
  );
  if (!(await useUpCode(context.database.db, contactHash, codeHash, context.clock.now()))) {
    throw new Refusal('unauthenticated', 'wrongCode', 'That code is wrong or has expired.', {
      field: 'code',
    });
  }
  await forgetAttempts(context, TRIES, contact.value);
  await forgetAttempts(context, REQUESTS_FOR_CONTACT, contact.value);
}
