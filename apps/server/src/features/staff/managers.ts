import { formatContact } from '@facility/domain/contact';
import { conflict, found } from '@facility/domain/refusal';
import { ENGLISH } from '@facility/domain/words/index';
import { z } from 'zod';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import type { Row } from '../../database/tables';
import type { StaffActor } from '../../http/access';
import { insertManager, listManagers, takeManager } from '../../records/staff/managerRepository';
import { writeStaff } from './payRules/editRules';
import { assertNotAmong, readStaffContact } from './staffContact';

const MAX_MANAGERS = 100;

export const managerView = z.object({
  id: z.string(),
  name: z.string(),
  contact: z.string().nullable(),
  isYou: z.boolean(),
  /** The owner has offered them the facility. */
  offered: z.boolean(),
});
type ManagerView = z.infer<typeof managerView>;

const toManagerView = (
  actor: StaffActor,
  { id, name, contact, userId, offeredAt }: Row<'managers'>,
): ManagerView => ({
  id,
  name: name || ENGLISH.people.formerOwner,
  contact: contact && formatContact(contact),
  isYou: id === actor.managerId || userId === actor.userId,
  offered: offeredAt !== null,
});

export const readManagers = async ({ database }: Context, actor: StaffActor): Promise<ManagerView[]> =>
  (await listManagers(database.db, actor.facility.id)).map((row) => toManagerView(actor, row));

export const addManager = (
  context: Context,
  actor: StaffActor,
  input: { name: string; contact: string; country?: string },
): Promise<ManagerView> =>
  writeStaff(context, actor, async (write) => {
    const { tx, facility, now } = write;
    const who = await readStaffContact(write, input.contact, input.country);
    if (who.userId === facility.ownerId) {
      throw conflict('alreadyOwner.manager', 'contact');
    }
    const others = await listManagers(tx, facility.id);
    assertNotAmong(who, others, 'manager');
    if (others.length >= MAX_MANAGERS) throw conflict('tooManyManagers');
    const row = { ...who, id: newId(), facilityId: facility.id, name: input.name, createdAt: now };
    return toManagerView(actor, await insertManager(tx, row));
  });

export const removeManager = (context: Context, actor: StaffActor, managerId: string): Promise<void> =>
  writeStaff(context, actor, async ({ tx, facility }) => {
    const managers = await listManagers(tx, facility.id);
    const { userId } = found(
      managers.find(({ id }) => id === managerId),
      'manager',
    );
    // Someone who joined by phone and by e-mail holds two records, and either would keep their access.
    for (const manager of managers) {
      if (manager.id === managerId || (userId && manager.userId === userId))
        await takeManager(tx, facility.id, manager.id);
    }
  });
