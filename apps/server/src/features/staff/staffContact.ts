import { parseContact } from '@facility/domain/contact';
import { conflict } from '@facility/domain/refusal';
import { getUser } from '../../records/accounts/repository';
import { assertApproved } from '../../records/facilities/approval';
import { countryOf } from '../../records/facilities/country';
import type { PayWrite } from './payRules/history';

export interface StaffContact {
  contact: string | null;
  userId: string | null;
}

/** No account is looked up but the caller's own, so no answer can depend on who is behind a contact. */
export async function readStaffContact(
  { tx, facility, userId }: PayWrite,
  typed: string,
  country = countryOf(facility),
): Promise<StaffContact> {
  if (!typed) return { contact: null, userId: null };
  const { kind, value } = parseContact(typed, country);
  if ((await getUser(tx, userId))[kind] === value) return { contact: value, userId };
  assertApproved(facility);
  return { contact: value, userId: null };
}

export function assertNotAmong(
  { contact, userId }: StaffContact,
  others: readonly (StaffContact & { name: string })[],
  role: 'instructor' | 'manager',
): void {
  const same = others.find(
    (other) => (contact && other.contact === contact) || (userId && other.userId === userId),
  );
  if (same) throw conflict({ code: 'alreadyStaff', role, name: same.name }, 'contact');
}
