import { parseContact, parsePhone } from '@facility/domain/contact';
import { conflict } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { RowChanges } from '../../database/tables';
import { toJson } from '../../database/tables/columns';
import type { StaffActor } from '../auth/access';
import { findUserIdByContact } from '../auth/repository';
import { getLevelInUse } from '../loyalty/levels';
import { assertNotClosed, lockFacility } from '../facilities/facility';
import { lockMember, nameColumns, phoneColumns } from './memberRecord';
import type { Member } from './repository';
import { readMember } from './readMember';
import { findTwin, getMember, insertMember, updateMember } from './repository';
import type { MemberChanges, MemberView, NewMember } from './schemas';

/** The record belongs to whoever has verified its contact, now or later. */
async function contactChanges(tx: Tx, member: Member, input: MemberChanges): Promise<RowChanges<'members'>> {
  if (input.contact === undefined) return {};
  const contact = input.contact ? parseContact(input.contact, input.country) : null;
  if ((contact?.value ?? null) === member.contact) return {};
  // A contact that staff typed stays correctable, since a mistyped one can link a stranger.
  if (member.userId && member.contact === null) {
    throw conflict(
      'contactIsTheirs',
      'This member joined through the app, and keeps their own contact.',
      'contact',
    );
  }
  const twin = contact && (await findTwin(tx, member, contact.value));
  if (twin)
    throw conflict('alreadyMember', `That person is already a member here, as ${twin.name}.`, 'contact');

  const phoneFollows = member.phone === null || member.phone === member.contact;
  return {
    contact: contact?.value ?? null,
    userId: contact && (await findUserIdByContact(tx, contact)),
    ...(phoneFollows && phoneColumns(contact?.kind === 'phone' ? contact.value : null)),
  };
}

async function applyChanges(tx: Tx, member: Member, input: MemberChanges): Promise<void> {
  const { name, phone, country, inflowSource, levelId, availability } = input;
  if (levelId) await getLevelInUse(tx, member.facilityId, levelId);
  await updateMember(tx, member.id, {
    inflowSource,
    levelId,
    availability: availability && toJson(availability),
    ...(name !== undefined && nameColumns(name)),
    ...(phone === '' && phoneColumns(null)),
    ...(await contactChanges(tx, member, input)),
    ...(phone && phoneColumns(parsePhone(phone, country))),
  });
}

export const addMember = (
  { database, clock }: Context,
  actor: StaffActor,
  input: NewMember,
): Promise<MemberView> =>
  database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id);
    assertNotClosed(facility);
    const [id, now] = [newId(), clock.now()];
    const name = nameColumns(input.name);
    await insertMember(tx, { ...name, id, facilityId: facility.id, inflowSource: 'walkIn', createdAt: now });
    await applyChanges(tx, await getMember(tx, facility.id, id), input);
    return readMember(tx, facility, id, now);
  });

export const changeMember = (
  { database, clock }: Context,
  actor: StaffActor,
  memberId: string,
  input: MemberChanges,
): Promise<MemberView> =>
  database.write(async (tx) => {
    const facility = await lockMember(tx, actor.facility.id, memberId);
    await applyChanges(tx, await getMember(tx, facility.id, memberId), input);
    return readMember(tx, facility, memberId, clock.now());
  });
