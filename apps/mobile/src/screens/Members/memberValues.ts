import type { InflowSource } from '@facility/domain/vocabulary';
import type { Member, MemberChanges } from '../../api/members';

export interface MemberValues {
  name: string;
  contactPhone: string;
  email: string;
  /** What a merge brought beyond one number and one address. These can only be removed. */
  otherContacts: string[];
  /** For the kiosk, if it is not `contactPhone`. */
  phone: string;
  country?: string;
  inflowSource: InflowSource;
  levelId: string | null;
}

export function valuesOf(member?: Member): MemberValues {
  const contacts = member?.contacts ?? [];
  const [phone, email] = ['phone', 'email'].map((wanted) => contacts.find(({ kind }) => kind === wanted));
  return {
    name: member?.name ?? '',
    contactPhone: phone?.text ?? '',
    email: email?.text ?? '',
    otherContacts: contacts.filter((one) => one !== phone && one !== email).map(({ text }) => text),
    phone: member?.phone === phone?.value ? '' : (member?.phoneText ?? ''),
    inflowSource: member?.inflowSource ?? 'walkIn',
    levelId: member?.level?.id ?? null,
  };
}

const contactsIn = ({ contactPhone, email, otherContacts }: MemberValues): string[] =>
  [contactPhone, email, ...otherContacts].filter((contact) => contact.trim() !== '');

const spelling = (contact: string): string =>
  contact.includes('@') ? contact.trim().toLowerCase() : contact.replace(/\D/g, '');

/** The contacts that the form opened with and holds no longer. */
export function removedContacts(opened: MemberValues, values: MemberValues): string[] {
  const kept = contactsIn(values).map(spelling);
  return contactsIn(opened).filter((contact) => !kept.includes(spelling(contact)));
}

/** Only what was changed, so that a form left open undoes nothing that was saved meanwhile. */
export function changesIn(opened: MemberValues, values: MemberValues): MemberChanges {
  const changed = <Key extends keyof MemberValues>(key: Key): MemberValues[Key] | undefined =>
    values[key] === opened[key] ? undefined : values[key];
  return {
    name: changed('name'),
    contactPhone: changed('contactPhone'),
    email: changed('email'),
    removeContacts: removedContacts(opened, values),
    phone: changed('phone'),
    country: values.country,
    inflowSource: changed('inflowSource'),
    levelId: changed('levelId'),
  };
}
