import { parseContact } from '@facility/domain/contact';
import { conflict } from '@facility/domain/refusal';
import type { Db } from '../../database/database';
import { findUserIdByContact } from '../auth/repository';

/** Whoever verifies `contact` gets the record, and `userId` is set if someone already has. */
export interface StaffContact {
  contact: string | null;
  userId: string | null;
}

export async function readStaffContact(db: Db, typed: string, country?: string): Promise<StaffContact> {
  if (!typed) return { contact: null, userId: null };
  const contact = parseContact(typed, country);
  return { contact: contact.value, userId: await findUserIdByContact(db, contact) };
}

export function assertNotAmong(
  { contact, userId }: StaffContact,
  others: readonly (StaffContact & { name: string })[],
  role: 'an instructor' | 'a manager',
): void {
  const same = others.find(
    (other) => (contact && other.contact === contact) || (userId && other.userId === userId),
  );
  if (same)
    throw conflict('alreadyStaff', `That person is already ${role} here, as ${same.name}.`, 'contact');
}
