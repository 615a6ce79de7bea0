import type { WeeklyBlock } from '@facility/domain/calendar';
import { parsePhone } from '@facility/domain/contact';
import type { Role } from '@facility/domain/vocabulary';
import type { Tx } from '../../database/database';
import { takeLocks } from '../../database/locks';
import { toJson } from '../../database/tables/columns';
import { getUser, updateUser } from '../accounts/repository';
import { followProfile } from './ownRepository';

export interface ProfileChanges {
  name?: string;
  role?: Role;
  availability?: WeeklyBlock[];
  /** Empty removes it. */
  kioskPhone?: string;
  country?: string;
  locale?: string;
}

/** Takes a transaction, since checkout asks for a missing name or kiosk number too. */
export async function changeProfile(tx: Tx, userId: string, changes: ProfileChanges): Promise<void> {
  await takeLocks(tx, { people: [userId] });
  const before = await getUser(tx, userId);
  const typed = changes.kioskPhone;
  const kioskPhone = typed === '' ? null : typed && parsePhone(typed, changes.country, 'kioskPhone');
  const availability = changes.availability && toJson(changes.availability);
  await updateUser(tx, userId, {
    name: changes.name,
    role: changes.role,
    locale: changes.locale,
    kioskPhone,
    availability,
  });
  await followProfile(tx, before, await getUser(tx, userId));
}
