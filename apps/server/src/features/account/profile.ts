import { lastFourDigits } from '@facility/domain/contact';
import type { Contact } from '@facility/domain/contact';
import { conflict } from '@facility/domain/refusal';
import { ROLES } from '@facility/domain/vocabulary';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { takeLocks } from '../../database/locks';
import { fromJson } from '../../database/tables/columns';
import { weeklyBlocks } from '../../http/fields';
import { isAdministrator } from '../../records/accounts/administrators';
import { findUserIdByContact, getUser, updateUser } from '../../records/accounts/repository';
import { followSignIn, revealContacts } from '../../records/members/contactRepository';
import { checkInNumberOf, followProfile } from '../../records/members/ownRepository';
import { listSeenRecords } from '../../records/members/sightRepository';
import { dropStaffContact } from '../../records/staff/erasureRepository';
import { readWorkplaces, workplaceView } from './workplaces';
import { shownContact } from '../../http/shownFields';

export const profileSchema = z.object({
  id: z.string(),
  role: z.enum(ROLES),
  name: z.string(),
  phone: shownContact.nullable(),
  email: z.string().nullable(),
  kioskPhone: shownContact.nullable(),
  phoneLast4: z.string().nullable(),
  availability: weeklyBlocks,
  locale: z.string().nullable(),
  isAdministrator: z.boolean(),
  workplaces: z.array(workplaceView),
});

export async function readProfile(context: Context, userId: string): Promise<z.infer<typeof profileSchema>> {
  const user = await getUser(context.database.db, userId);
  const phone = checkInNumberOf(user);
  return {
    ...user,
    phoneLast4: phone && lastFourDigits(phone),
    availability: fromJson(user.availability),
    isAdministrator: isAdministrator(context, user),
    workplaces: await readWorkplaces(context, userId),
  };
}

/** For a contact that has just been proved. */
export async function changeContact(tx: Tx, userId: string, contact: Contact): Promise<void> {
  // Staff rewrite a record's contacts under their facility's exclusive lock.
  const facilities = (await listSeenRecords(tx, userId)).map(({ facilityId }) => facilityId);
  await takeLocks(tx, { facilities, people: [userId] });
  const holder = await findUserIdByContact(tx, contact);
  if (holder !== null && holder !== userId) {
    throw conflict('contactTaken', 'contact');
  }
  const before = await getUser(tx, userId);
  await updateUser(
    tx,
    userId,
    contact.kind === 'phone' ? { phone: contact.value, kioskPhone: null } : { email: contact.value },
  );
  const after = await getUser(tx, userId);
  const replaced = before[contact.kind];
  if (replaced && replaced !== contact.value) {
    await followSignIn(tx, replaced, contact.value);
    await dropStaffContact(tx, userId, replaced);
  }
  await revealContacts(tx, after);
  await followProfile(tx, before, after);
}
