import type { Tx } from '../../database/database';
import { contains } from '../../database/expressions';
import type { Row } from '../../database/tables';
import { signInsOf } from '../members/contactRepository';
import { packPeople, unpackPart } from './parts';
import { deleteDraft, listDrafts } from './repository';

/**
 * A draft holds the whole file, so one that the account chose, that names it, or that is for a facility which knows
 * it, is dropped. An import under way goes on without those who have its contacts.
 */
export async function eraseFromImports(tx: Tx, account: Row<'users'>, facilityIds: string[]): Promise<void> {
  const signIns = signInsOf(account);
  const naming = await tx
    .selectFrom('importParts')
    .select(['importId', 'list', 'position'])
    .where((eb) => eb.or(signIns.map((contact) => contains('contacts', ` ${contact} `))))
    .execute();
  const dropped = (await listDrafts(tx)).filter(
    ({ id, userId, facilityId }) =>
      userId === account.id ||
      facilityIds.includes(facilityId) ||
      naming.some(({ importId }) => importId === id),
  );
  for (const { id } of dropped) {
    // Waits for a confirmation that is being written, which makes it a draft no longer.
    if (await holdDraft(tx, id)) await deleteDraft(tx, id);
  }

  for (const { importId, position } of naming.filter(({ list }) => list === 'people')) {
    const key = { importId, list: 'people', position } as const;
    const part = await tx
      .selectFrom('importParts')
      .select('bytes')
      .where((eb) => eb.and(key))
      .executeTakeFirst();
    if (!part) continue;
    const others = unpackPart<'people'>(part.bytes).filter(
      ({ contacts, kioskPhone }) => ![...contacts, kioskPhone].some((one) => one && signIns.includes(one)),
    );
    const { contacts, bytes } = packPeople(position, others);
    await tx
      .updateTable('importParts')
      .set({ contacts, bytes })
      .where((eb) => eb.and(key))
      .execute();
  }
}

const holdDraft = (tx: Tx, id: string): Promise<object | undefined> =>
  tx
    .updateTable('imports')
    .set({ state: 'draft' })
    .where('id', '=', id)
    .where('state', '=', 'draft')
    .returning('id')
    .executeTakeFirst();
