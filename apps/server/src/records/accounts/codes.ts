// What one network address may do to a contact is a small part of what all may, so it cannot keep out someone at another.
import { DAY, MINUTE } from '@facility/domain/calendar';
import type { Contact } from '@facility/domain/contact';
import { invalid, Refusal } from '@facility/domain/refusal';
import { normalizeIP } from '@fastify/rate-limit';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import type { SendFailure } from '../../services/codeSender';
import { countAgainstAll, forgetAttempts, uncountAttempt } from './attempts';
import type { Allowance } from './attempts';
import { saveCode, useUpCode } from './codeRepository';

export const CODE_LIFETIME = 5 * MINUTE;

const QUARTER = 15 * MINUTE;

const allowance = (name: string, allowed: number, windowMs: number, subject: string): Allowance => [
  { name, allowed, windowMs },
  subject,
];

function allowancesOf({ value: contact }: Contact, address: string) {
  // An IPv6 /64 is one address: a single customer is given the whole of it.
  const network = normalizeIP(address);
  const both = `${contact} ${network}`;
  return {
    // Everyone on a studio's Wi-Fi shares one address.
    requestsFromAddress: allowance('code requests from an address', 100, QUARTER, network),
    requestsForContact: [
      allowance('code requests for a contact from an address', 5, QUARTER, both),
      allowance('code requests for a contact', 20, QUARTER, contact),
    ],
    guessesInARow: allowance('guesses in a row', 5, QUARTER, both),
    wrongGuesses: [
      allowance('wrong guesses from an address', 500, QUARTER, network),
      allowance('wrong guesses for a contact from an address', 20, DAY, both),
      allowance('wrong guesses for a contact', 100, DAY, contact),
    ],
  };
}

const hashesOf = (
  context: Context,
  contact: Contact,
  address: string,
  code: string,
): Omit<Row<'signInCodes'>, 'expiresAt'> => ({
  contactHash: context.sign('contact', contact.value),
  addressHash: context.sign('address', `${contact.value} ${normalizeIP(address)}`),
  codeHash: context.sign('code', `${contact.value} ${code}`),
});

export async function requestCode(context: Context, contact: Contact, address: string): Promise<void> {
  const { codeSender, database, clock } = context;
  if (!codeSender.channels.includes(contact.kind)) {
    throw invalid({ code: 'channelUnavailable', kind: contact.kind }, 'contact');
  }
  const { requestsFromAddress, requestsForContact } = allowancesOf(contact, address);
  await countAgainstAll(context, [requestsFromAddress, ...requestsForContact]);
  const code = codeSender.newCode();
  await saveCode(
    database.db,
    { ...hashesOf(context, contact, address, code), expiresAt: clock.now() + CODE_LIFETIME },
    clock.now(),
  );
  await codeSender.send(contact, code, context.words).catch(async (error: SendFailure) => {
    // Or whoever tried again, as they were told to, would still be shut out once the sender is back.
    if (!error.mayHaveLeft) await uncountAttempt(context, requestsForContact);
    throw error;
  });
}

/**
 * Uses the code up, in one transaction with what it `allows`. A guess counts as wrong until that is done, so guesses
 * sent all at once get no more tries.
 */
export async function proveContact(
  context: Context,
  contact: Contact,
  typedCode: string,
  address: string,
  allows?: (tx: Tx) => Promise<void>,
): Promise<void> {
  const { guessesInARow, wrongGuesses, requestsForContact } = allowancesOf(contact, address);
  await countAgainstAll(context, [guessesInARow, ...wrongGuesses]);
  const guess = hashesOf(context, contact, address, typedCode.normalize('NFKC').replace(/[\s-]/g, ''));
  await context.database.write(async (tx) => {
    if (!(await useUpCode(tx, guess, context.clock.now()))) {
      throw new Refusal('unauthenticated', 'wrongCode', {
        field: 'code',
      });
    }
    await allows?.(tx);
  });
  await uncountAttempt(context, wrongGuesses);
  await forgetAttempts(context, [guessesInARow, ...requestsForContact]);
}
