import type { Contact } from '@facility/domain/contact';
import { forbidden } from '@facility/domain/refusal';
import { hasLeft } from '@facility/domain/staff';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { signIn } from '../../records/accounts/signIn';
import type { TokenPair } from '../../records/accounts/tokens';
import { getFacility } from '../../records/facilities/facility';
import { findInstructorByContact, isOperatorContact } from './staffRepository';

export const STAFF_ROLES = ['operator', 'instructor'] as const;
type StaffRole = (typeof STAFF_ROLES)[number];

async function roleAt(
  { database: { db }, clock }: Context,
  facilityId: string,
  contact: Contact,
): Promise<StaffRole> {
  const { timeZone } = await getFacility(db, facilityId);
  if (await isOperatorContact(db, facilityId, contact)) return 'operator';
  const instructor = await findInstructorByContact(db, facilityId, contact);
  if (instructor && !hasLeft(instructor.lastDay, dayAt(clock.now(), timeZone))) return 'instructor';
  throw forbidden('notStaff');
}

/** For a contact that has just been proved, so that the refusal tells a stranger nothing about who works there. */
export async function signInStaff(
  context: Context,
  facilityId: string,
  contact: Contact,
): Promise<TokenPair & { role: StaffRole }> {
  const role = await roleAt(context, facilityId, contact);
  return { ...(await signIn(context, contact, role)), role };
}
