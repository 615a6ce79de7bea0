import { parsePhone } from '@facility/domain/contact';
import { conflict, forbidden } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import { toJson } from '../../database/tables/columns';
import type { StaffActor } from '../../http/access';
import { assertNotClosed } from '../../records/facilities/approval';
import { countryOf } from '../../records/facilities/country';
import { lockFacility } from '../../records/facilities/facility';
import { getLevelInUse } from '../../records/loyalty/repository';
import { changeContacts, typedContacts } from '../../records/members/changeContacts';
import { firstPhoneOf, listContacts, listMembersReachedAt } from '../../records/members/contactRepository';
import { addDeskRecord, assertNotDeleted } from '../../records/members/memberRecord';
import { findMergedInto } from '../../records/members/mergeRepository';
import { nameColumns, phoneColumns } from '../../records/members/ownRepository';
import { getMember, updateMember } from '../../records/members/repository';
import type { Member } from '../../records/members/repository';
import { mergeMembers } from './mergeMembers';
import type { Merge } from './mergeMembers';
import { readMember } from './readMember';
import type { MemberChanges, MemberView, NewMember } from './schemas';

/** The record that `merge: true` means: the one other member who has the typed contact. */
async function findRecordToMerge(tx: Tx, member: Member, input: MemberChanges): Promise<Member | undefined> {
  const [typed] = input.merge ? typedContacts(input) : [];
  if (!typed) return undefined;
  const reached = await listMembersReachedAt(tx, member.facilityId, typed.value);
  const others = reached.filter(({ id }) => id !== member.id);
  if (others.length > 1) {
    throw conflict('contactShared.several', typed.field);
  }
  return others[0];
}

async function applyChanges(
  tx: Tx,
  member: Member,
  typed: MemberChanges,
  saving: Merge,
): Promise<MemberView> {
  const input = { ...typed, country: typed.country ?? countryOf(saving.facility) };
  const { name, phone, country, inflowSource, levelId, availability, notes } = input;
  const { facility, now } = saving;
  if (levelId) await getLevelInUse(tx, facility.id, levelId);
  const other = await findRecordToMerge(tx, member, input);
  // Before their rows are written, since someone who is changing their profile takes this lock and then those.
  await takeLocks(tx, { people: (other ? [member, other] : [member]).map(personKey) });
  await updateMember(tx, member.id, { notes });
  if (other) await mergeMembers(tx, member.id, other.id, saving);
  await updateMember(tx, member.id, {
    inflowSource,
    levelId,
    availability: availability && toJson(availability),
    ...(name !== undefined && nameColumns(name)),
  });
  await changeContacts(tx, await getMember(tx, facility.id, member.id), input);
  if (phone !== undefined) {
    const number = phone ? parsePhone(phone, country) : firstPhoneOf(await listContacts(tx, member.id));
    await updateMember(tx, member.id, phoneColumns(number));
  }
  return readMember(tx, facility, member.id, now);
}

/** The lock is exclusive because a contact or a merge changes whose a record is, and so which lock guards it. */
async function beginSaving(
  tx: Tx,
  { clock }: Context,
  actor: StaffActor,
  input: MemberChanges = {},
): Promise<Merge> {
  // A level brings coupons and mileage, which the front desk may not give.
  if (actor.isFrontDesk && (input.merge || input.levelId !== undefined))
    throw forbidden('notAllowed.operator');
  const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
  assertNotClosed(facility);
  return { facility, userId: actor.userId, now: clock.now() };
}

export const addMember = (context: Context, actor: StaffActor, input: NewMember): Promise<MemberView> =>
  context.database.write(async (tx) => {
    const saving = await beginSaving(tx, context, actor, input);
    const member = await addDeskRecord(tx, actor.facility.id, input.name, saving.now);
    return applyChanges(tx, member, input, saving);
  });

export const changeMember = (
  context: Context,
  actor: StaffActor,
  memberId: string,
  input: MemberChanges,
): Promise<MemberView> =>
  context.database.write(async (tx) => {
    const saving = await beginSaving(tx, context, actor, input);
    const member = await getMember(tx, actor.facility.id, memberId);
    assertNotDeleted(member);
    if ((input.notesWere ?? member.notes) !== member.notes) throw conflict('notesChanged', 'notes');
    return applyChanges(tx, member, input, saving);
  });

export const mergeIntoMember = (
  context: Context,
  actor: StaffActor,
  memberId: string,
  otherId: string,
): Promise<MemberView> =>
  context.database.write(async (tx) => {
    const saving = await beginSaving(tx, context, actor);
    if (otherId === memberId) throw conflict('sameMember', 'otherId');
    if ((await findMergedInto(tx, otherId)) !== memberId) await mergeMembers(tx, memberId, otherId, saving);
    return readMember(tx, saving.facility, memberId, saving.now);
  });
