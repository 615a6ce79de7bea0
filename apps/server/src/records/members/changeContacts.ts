import { parseContact, spellingsOf } from '@facility/domain/contact';
import { parseContactOfKind } from '@facility/domain/contactOfKind';
import { conflict } from '@facility/domain/refusal';
import { MAX_CONTACTS } from '@facility/domain/textLimits';
import type { Db, Tx } from '../../database/database';
import { getUser } from '../accounts/repository';
import { releaseRecord } from './claimRepository';
import {
  firstPhoneOf,
  isPhone,
  listContacts,
  listMembersReachedAt,
  setContacts,
  signInsOf,
} from './contactRepository';
import type { MemberContact } from './contactRepository';
import { phoneColumns } from './ownRepository';
import { getMember, updateMember } from './repository';
import type { Member } from './repository';

/** The fields of a member's form that bear on their contacts. */
type ContactChanges = Partial<
  Record<'contact' | 'contactPhone' | 'email' | 'country', string> &
    Record<'refuseShared' | 'merge', boolean> & { removeContacts: string[] }
>;

export interface TypedContact {
  value: string;
  field: string;
}

const CONTACT_FIELDS = [['contact'], ['contactPhone', 'phone'], ['email', 'email']] as const;

export const typedContacts = (input: ContactChanges): TypedContact[] =>
  CONTACT_FIELDS.flatMap(([field, kind]) => {
    const contact = input[field];
    return contact ? { field, ...parseContactOfKind({ contact, kind, country: input.country }, field) } : [];
  });

/** A phone number replaces only a phone number, and an address only an address. */
function contactsToRemove(held: string[], typed: string[], input: ContactChanges): string[] {
  if (input.removeContacts) {
    // One that is held is not parsed: it may have been saved when numbers were checked less strictly.
    return input.removeContacts.map(
      (contact) =>
        held.find((one) => spellingsOf(one).includes(contact)) ??
        parseContact(contact, input.country, 'removeContacts').value,
    );
  }
  if (input.merge) return [];
  if (input.contact === '') return held;
  const replaced = typed.filter((contact) => !held.includes(contact)).map(isPhone);
  return [
    ...(input.contactPhone === '' || replaced.includes(true) ? held.filter(isPhone).slice(0, 1) : []),
    ...(input.email === '' || replaced.includes(false)
      ? held.filter((one) => !isPhone(one)).slice(0, 1)
      : []),
  ];
}

/** The same contact under the same name is the same person. Under another name it is family. */
async function assertNotListedAlready(
  db: Db,
  member: Member,
  { value, field }: TypedContact,
  { refuseShared }: ContactChanges,
): Promise<void> {
  const others = (await listMembersReachedAt(db, member.facilityId, value)).filter(
    ({ id }) => id !== member.id,
  );
  const namesake = others.find(({ searchName }) => searchName === member.searchName);
  if (namesake) {
    throw conflict({ code: 'alreadyMember', name: namesake.name }, field);
  }
  if (others[0] && refuseShared) {
    throw conflict({ code: 'contactShared', name: others[0].name }, field);
  }
}

/** A mistyped contact can give a stranger the record, so correcting it takes the record, and their details, back. */
async function releaseIfCutOff(tx: Tx, member: Member, kept: MemberContact[]): Promise<void> {
  if (member.userId === null || member.joinedInApp) return;
  const account = await getUser(tx, member.userId);
  if (!kept.some(({ opensWith }) => signInsOf(account).includes(opensWith)))
    await releaseRecord(tx, member, account);
}

/** The caller holds the facility's exclusive lock, and the member's. */
export async function changeContacts(tx: Tx, member: Member, input: ContactChanges): Promise<void> {
  const typed = typedContacts(input);
  const values = [...new Set(typed.map(({ value }) => value))];
  const before = await listContacts(tx, member.id);
  const held = before.map(({ contact }) => contact);
  const removed = contactsToRemove(held, values, input).filter((contact) => !values.includes(contact));
  const added = values.filter((contact) => !held.includes(contact));
  const after = [
    ...added.map((contact) => ({ contact, opensWith: contact })),
    ...before.filter(({ contact }) => !removed.includes(contact)),
  ];
  if (added.length === 0 && after.length === before.length) return;

  for (const contact of typed.filter(({ value }) => added.includes(value))) {
    if (new Set(after.map((one) => one.contact)).size > Math.max(MAX_CONTACTS, held.length)) {
      throw conflict({ code: 'tooManyContacts', limit: MAX_CONTACTS }, contact.field);
    }
    await assertNotListedAlready(tx, member, contact, input);
  }
  await setContacts(tx, member, after);
  await releaseIfCutOff(tx, member, after);
  const { phone } = await getMember(tx, member.facilityId, member.id);
  if (!phone || removed.includes(phone)) await updateMember(tx, member.id, phoneColumns(firstPhoneOf(after)));
}
