// "This is me" can be a slip, or a stranger's answer, so what it overwrites is kept until it is taken back.
import type { Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { fromJson, toJson } from '../../database/tables/columns';
import { firstPhoneOf, listContacts } from './contactRepository';
import { checkInNumberOf, nameColumns, phoneColumns, profileColumns } from './ownRepository';

/** Makes a record that is nobody's own the account's, once its answer is saved. */
export async function claimRecord(tx: Tx, member: Row<'members'>, account: Row<'users'>): Promise<void> {
  const { id, name, phone, availability } = member;
  await tx
    .updateTable('memberAnswers')
    .set({ overwritten: toJson({ name, phone, availability }) })
    .where('userId', '=', account.id)
    .where('memberId', '=', id)
    .execute();
  await tx
    .updateTable('members')
    .set({ userId: account.id, ...profileColumns(account) })
    .where('id', '=', id)
    .execute();
}

/** Each detail that is still the profile's goes back to what staff had. Whoever said "This is me" is asked again. */
export async function releaseRecord(tx: Tx, member: Row<'members'>, account: Row<'users'>): Promise<void> {
  const claims = await tx
    .deleteFrom('memberAnswers')
    .where('memberId', '=', member.id)
    .where('isMe', '=', 1)
    .returningAll()
    .execute();
  const overwritten = claims.find(({ userId }) => userId === account.id)?.overwritten;
  const typed = overwritten
    ? fromJson(overwritten)
    : { name: member.name, phone: firstPhoneOf(await listContacts(tx, member.id)), availability: '[]' };
  await tx
    .updateTable('members')
    .set({
      userId: null,
      ...(member.name === account.name && nameColumns(typed.name)),
      ...(member.phone === checkInNumberOf(account) && phoneColumns(typed.phone)),
      ...(member.availability === account.availability && { availability: typed.availability }),
    })
    .where('id', '=', member.id)
    .execute();
}
