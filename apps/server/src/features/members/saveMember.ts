import { parseContact, parsePhone } from '@facility/domain/contact';
import { conflict } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import { personKey, takeLocks } from '../../database/locks';
import { toJson } from '../../database/tables/columns';
import type { StaffActor } from '../auth/access';
import { findUserIdByContact } from '../auth/repository';
import { getLevelInUse } from '../loyalty/levels';
import { assertNotClosed, lockFacility } from '../facilities/facility';
import { assertNotDeleted, joinedInApp, nameColumns, phoneColumns } from './memberRecord';
import { mergeMembers } from './mergeMembers';
import type { Merge } from './mergeMembers';
import type { Member } from './repository';
import { readMember } from './readMember';
import { getMember, insertMember, listTwins, updateMember } from './repository';
import type { MemberChanges, MemberView, NewMember } from './schemas';

/** The record belongs to whoever has verified its contact, now or later. */
async function contactChanges(tx: Tx, member: Member, input: MemberChanges): Promise<Partial<Member>> {
  if (input.contact === undefined) return {};
  const contact = input.contact ? parseContact(input.contact, input.country) : null;
  if ((contact?.value ?? null) === member.contact) return {};
  // A contact that staff typed stays correctable, since a mistyped one can link a stranger.
  if (joinedInApp(member)) {
    throw conflict(
      'contactIsTheirs',
      'This member joined through the app, and keeps their own contact.',
      'contact',
    );
  }
  const phoneFollows = member.phone === null || member.phone === member.contact;
  return {
    contact: contact?.value ?? null,
    userId: contact && (await findUserIdByContact(tx, contact)),
    ...(phoneFollows && phoneColumns(contact?.kind === 'phone' ? contact.value : null)),
  };
}

/** A slip of the finger must not merge two people, so only the record of a failed checkout merges unasked. */
function assertMergeable(member: Member, twins: Member[], asked: boolean | undefined): void {
  const shown = twins.find(({ listed }) => listed);
  const users = new Set([member, ...twins].flatMap(({ userId }) => userId ?? []));
  if (shown && (!asked || users.size > 1)) {
    throw conflict('alreadyMember', `That person is already a member here, as ${shown.name}.`, 'contact');
  }
}

async function applyChanges(tx: Tx, member: Member, input: MemberChanges, merge: Merge): Promise<MemberView> {
  const { name, phone, country, inflowSource, levelId, availability } = input;
  const { facility, now } = merge;
  if (levelId) await getLevelInUse(tx, facility.id, levelId);
  const link = await contactChanges(tx, member, input);
  const linked = { ...member, ...link };
  const twins = link.contact ? await listTwins(tx, linked) : [];
  assertMergeable(linked, twins, input.merge);
  // Before their rows are written, since someone who is changing their phone number takes this lock and then those.
  await takeLocks(tx, { people: [linked, ...twins].map(personKey) });
  // Two records cannot share a contact, even for a moment.
  for (const { id } of twins) await updateMember(tx, id, { contact: null });
  await updateMember(tx, member.id, {
    inflowSource,
    levelId,
    availability: availability && toJson(availability),
    ...(name !== undefined && nameColumns(name)),
    ...(phone === '' && phoneColumns(null)),
    ...link,
    ...(phone && phoneColumns(parsePhone(phone, country))),
  });
  if (twins.length > 0) await mergeMembers(tx, await getMember(tx, facility.id, member.id), twins, merge);
  return readMember(tx, facility, member.id, now);
}

/** The lock is exclusive because a new contact can merge records. */
async function beginSaving(tx: Tx, { clock }: Context, actor: StaffActor): Promise<Merge> {
  const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
  assertNotClosed(facility);
  return { facility, userId: actor.userId, now: clock.now() };
}

export const addMember = (context: Context, actor: StaffActor, input: NewMember): Promise<MemberView> =>
  context.database.write(async (tx) => {
    const saving = await beginSaving(tx, context, actor);
    const member = await insertMember(tx, {
      ...nameColumns(input.name),
      id: newId(),
      facilityId: actor.facility.id,
      inflowSource: 'walkIn',
      createdAt: saving.now,
    });
    return applyChanges(tx, member, input, saving);
  });

export const changeMember = (
  context: Context,
  actor: StaffActor,
  memberId: string,
  input: MemberChanges,
): Promise<MemberView> =>
  context.database.write(async (tx) => {
    const saving = await beginSaving(tx, context, actor);
    const member = await getMember(tx, actor.facility.id, memberId);
    assertNotDeleted(member);
    return applyChanges(tx, member, input, saving);
  });
