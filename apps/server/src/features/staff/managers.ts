import { conflict, found } from '@facility/domain/refusal';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { Row } from '../../database/tables';
import { toFlag } from '../../database/tables/columns';
import type { StaffActor } from '../../http/access';
import { insertManager, listManagers, setDeskOnly, takeManager } from '../../records/staff/managerRepository';
import { writeStaff } from './payRules/editRules';
import { assertNotAmong, readStaffContact } from './staffContact';
import { shownBy, shownContact } from '../../http/shownFields';

const MAX_MANAGERS = 100;

export const managerView = z.object({
  id: z.string(),
  name: shownBy((name, { words }) => name || words.people.formerOwner),
  contact: shownContact.nullable(),
  isYou: z.boolean(),
  /** They work the front desk. */
  deskOnly: z.boolean(),
  /** The owner has offered them the facility. */
  offered: z.boolean(),
});
type ManagerView = z.infer<typeof managerView>;

const toManagerView = (
  actor: StaffActor,
  { id, name, contact, userId, deskOnly, offeredAt }: Row<'managers'>,
): ManagerView => ({
  id,
  name,
  contact,
  isYou: id === actor.managerId || userId === actor.userId,
  deskOnly: deskOnly === 1,
  offered: offeredAt !== null,
});

export const readManagers = async ({ database }: Context, actor: StaffActor): Promise<ManagerView[]> =>
  (await listManagers(database.db, actor.facility.id)).map((row) => toManagerView(actor, row));

export const addManager = (
  context: Context,
  actor: StaffActor,
  input: { name: string; contact: string; country?: string; deskOnly?: boolean },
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
    const row = {
      ...who,
      id: newId(),
      facilityId: facility.id,
      name: input.name,
      deskOnly: toFlag(input.deskOnly ?? false),
      createdAt: now,
    };
    return toManagerView(actor, await insertManager(tx, row));
  });

/** Someone who joined by phone and by e-mail holds two records, and either would keep their access. */
async function recordsOfManager(tx: Tx, facilityId: string, managerId: string): Promise<string[]> {
  const managers = await listManagers(tx, facilityId);
  const { userId } = found(
    managers.find(({ id }) => id === managerId),
    'manager',
  );
  return managers
    .filter((other) => other.id === managerId || (userId && other.userId === userId))
    .map(({ id }) => id);
}

export const changeRole = (
  context: Context,
  actor: StaffActor,
  managerId: string,
  deskOnly: boolean,
): Promise<void> =>
  writeStaff(context, actor, async ({ tx, facility }) =>
    setDeskOnly(tx, await recordsOfManager(tx, facility.id, managerId), deskOnly),
  );

export const removeManager = (context: Context, actor: StaffActor, managerId: string): Promise<void> =>
  writeStaff(context, actor, async ({ tx, facility }) => {
    for (const id of await recordsOfManager(tx, facility.id, managerId))
      await takeManager(tx, facility.id, id);
  });
