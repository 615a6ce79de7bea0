// Where a message goes, and what staff may be told of that. They must not learn that someone has left, or anything of an
// account that has not made the record its own. So a message that such an account does not want is withheld, and reads as any other.
import type { Contact } from '@facility/domain/contact';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { getUser } from '../../records/accounts/repository';
import { isPhone, listContacts, signInsOf } from '../../records/members/contactRepository';
import type { MemberContact } from '../../records/members/contactRepository';
import { findDeparture } from '../../records/members/departureRepository';
import { listHolders } from '../../records/messages/recipientRepository';
import { hashContact, listStops } from '../../records/messages/stoppedRepository';
import { findInstructorLink, findMemberLink, mayBeMember } from './sendingRepository';
import type { Addressee } from './sendingRepository';
import { sourceOf } from './stopLink';

type Account = Row<'users'>;

export interface Destination {
  channel: Contact['kind'];
  contact: string;
  /** The account that has verified the contact. */
  userId: string | null;
  /** Staff do not know that this contact was tried, and so are not told that it was refused. */
  isUnknownToStaff: boolean;
}

export type Choice =
  Destination | { withheldFrom: Contact['kind'] } | { delivery: 'noContact' | 'turnedOff' };

interface Person {
  /** The account that staff know to be theirs. */
  own?: Account;
  contacts: MemberContact[];
  hasDeclined?: boolean;
}

const kindOf = ({ contact }: MemberContact): Contact['kind'] => (isPhone(contact) ? 'phone' : 'email');

const contactsOf = (account: Account, known: Pick<Account, 'phone' | 'email'> = account): MemberContact[] =>
  (['email', 'phone'] as const).flatMap((kind) => {
    const [contact, opensWith] = [known[kind], account[kind]];
    return contact && opensWith ? { contact, opensWith } : [];
  });

async function readPerson(db: Db, { audience, recipientId, facilityId }: Addressee): Promise<Person> {
  if (audience === 'member') {
    const { userId } = (await findMemberLink(db, recipientId)) ?? {};
    const contacts = await listContacts(db, recipientId);
    if (!userId) return { contacts };
    const own = await getUser(db, userId);
    return { own, contacts: [...contactsOf(own, await findDeparture(db, userId, facilityId)), ...contacts] };
  }
  const instructor = audience === 'instructor' ? await findInstructorLink(db, recipientId) : undefined;
  const userId = audience === 'instructor' ? instructor?.userId : recipientId;
  if (userId) {
    const own = await getUser(db, userId);
    return { own, contacts: contactsOf(own) };
  }
  const { contact, declinedAt } = instructor ?? {};
  return { contacts: contact ? [{ contact, opensWith: contact }] : [], hasDeclined: Boolean(declinedAt) };
}

export async function chooseContact(context: Context, to: Addressee): Promise<Choice> {
  const { db } = context.database;
  const { own, contacts, hasDeclined } = await readPerson(db, to);
  const usable = (context.messageSender?.channels ?? []).flatMap((channel) =>
    contacts.filter((contact) => kindOf(contact) === channel),
  );
  const [first] = usable;
  if (!first) return { delivery: 'noContact' };

  // Someone who is written to at their own address is not silenced by a relative who shares the record.
  const asked = own?.email ? contactsOf(own) : contacts;
  const hashes = asked.map(({ opensWith }) => hashContact(context, opensWith));
  if ((await listStops(db, hashes)).some(({ source }) => source === sourceOf(to)))
    return { delivery: 'turnedOff' };

  const withheld = { withheldFrom: kindOf(first) };
  const hasLeft = async ({ id }: Account): Promise<boolean> =>
    ['member', 'account'].includes(to.audience) && (await findDeparture(db, id, to.facilityId)) !== undefined;
  if (hasDeclined || (own && (await hasLeft(own)))) return withheld;
  if (own?.messagesOff) return { delivery: 'turnedOff' };

  const holders = await listHolders(
    db,
    contacts.map(({ opensWith }) => opensWith),
  );
  const unwilling: string[] = [];
  for (const account of holders) {
    if (!account.messagesOff && !(await hasLeft(account))) continue;
    // The record's other contacts may be this person's too. A parent who said that it is not them speaks only for their own.
    if (!own && (await mayBeMember(db, account.id, to.recipientId))) return withheld;
    unwilling.push(...signInsOf(account));
  }
  const chosen = usable.find(({ opensWith }) => !unwilling.includes(opensWith));
  if (!chosen) return withheld;
  return {
    channel: kindOf(chosen),
    contact: chosen.opensWith,
    userId: holders.find((account) => signInsOf(account).includes(chosen.opensWith))?.id ?? null,
    isUnknownToStaff: chosen.opensWith !== first.contact,
  };
}
