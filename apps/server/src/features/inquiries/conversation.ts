// A person has one thread with each facility. It is open while the last word is theirs, unless staff closed it or blocked them.
import { HOUR } from '@facility/domain/calendar';
import { conflict, forbidden, found, invalid } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import { takeLocks } from '../../database/locks';
import type { StaffActor } from '../../http/access';
import { countAttempt } from '../../records/accounts/attempts';
import { getUser } from '../../records/accounts/repository';
import type { UserActor } from '../../records/accounts/tokens';
import { assertOpenToPublic } from '../../records/facilities/approval';
import { getFacility } from '../../records/facilities/facility';
import { clearReplyUnread, insertMessage, saveInquiry } from '../../records/messages/inquiryRepository';
import type { Inquiry } from '../../records/messages/inquiryRepository';
import { tell } from '../../records/messages/tell';
import { findInquiry, listMessages } from './repository';

const MESSAGES_PER_PERSON = { name: 'inquiry', allowed: 30, windowMs: HOUR };

async function append(tx: Tx, inquiry: Omit<Inquiry, 'replyUnread'>, body: string): Promise<{ id: string }> {
  const fromStaff = inquiry.status === 'answered' ? 1 : 0;
  await saveInquiry(tx, { ...inquiry, replyUnread: fromStaff });
  await insertMessage(tx, { id: newId(), inquiryId: inquiry.id, fromStaff, body, sentAt: inquiry.updatedAt });
  return { id: inquiry.id };
}

export async function inquire(
  context: Context,
  { userId }: Pick<UserActor, 'userId'>,
  { facilityId, body, name: given }: { facilityId: string; body: string; name?: string },
): Promise<{ id: string }> {
  await countAttempt(context, MESSAGES_PER_PERSON, userId);
  return context.database.write(async (tx) => {
    await takeLocks(tx, { people: [userId] });
    assertOpenToPublic(await getFacility(tx, facilityId));
    const thread = await findInquiry(tx, { facilityId, userId });
    if (thread?.status === 'blocked') throw forbidden('blocked');
    const name = given ?? thread?.name ?? (await getUser(tx, userId)).name;
    if (!name) throw invalid('nameRequired.inquiry', 'name');
    const updatedAt = context.clock.now();
    return append(
      tx,
      { id: thread?.id ?? newId(), facilityId, userId, name, status: 'open', updatedAt },
      body,
    );
  });
}

async function lockThread(tx: Tx, facilityId: string, id: string): Promise<Inquiry> {
  const read = async (): Promise<Inquiry> => found(await findInquiry(tx, { id, facilityId }), 'inquiry');
  await takeLocks(tx, { people: [(await read()).userId] });
  return read();
}

export function answerInquiry(
  { database, clock }: Context,
  { facility }: Pick<StaffActor, 'facility'>,
  { inquiryId, body }: { inquiryId: string; body: string },
): Promise<{ id: string }> {
  return database.write(async (tx) => {
    const thread = await lockThread(tx, facility.id, inquiryId);
    if (thread.status === 'blocked') throw conflict({ code: 'blocked.reply', name: thread.name });
    const at = clock.now();
    await tell(tx, [{ facilityId: facility.id, to: { userId: thread.userId }, what: { code: 'reply' }, at }]);
    return append(tx, { ...thread, status: 'answered', updatedAt: at }, body);
  });
}

/** For one that needs no reply. `throughId` is the newest message that staff saw, so that none is closed unread. */
export function closeInquiry(
  { database }: Context,
  { facility }: Pick<StaffActor, 'facility'>,
  { inquiryId, throughId }: { inquiryId: string; throughId?: string },
): Promise<void> {
  return database.write(async (tx) => {
    const thread = await lockThread(tx, facility.id, inquiryId);
    if (thread.status !== 'open') return;
    const [newest] = await listMessages(tx, thread.id, undefined, 1);
    if (throughId && newest?.id !== throughId) throw conflict({ code: 'newMessage', name: thread.name });
    await saveInquiry(tx, { ...thread, status: 'closed' });
  });
}

/** Only their messages are stopped. Their passes and bookings are not touched. */
export function setBlocked(
  { database }: Context,
  { facility }: Pick<StaffActor, 'facility'>,
  { inquiryId, blocked }: { inquiryId: string; blocked: boolean },
): Promise<void> {
  return database.write(async (tx) => {
    const thread = await lockThread(tx, facility.id, inquiryId);
    const [newest] = await listMessages(tx, thread.id, undefined, 1);
    const byLastWord = newest?.fromStaff ? 'answered' : 'open';
    await saveInquiry(tx, { ...thread, status: blocked ? 'blocked' : byLastWord });
  });
}

/** A reply that came after the message which the person saw stays unread. */
export function markThreadRead(
  { database, clock }: Context,
  { userId }: Pick<UserActor, 'userId'>,
  { facilityId, throughId }: { facilityId: string; throughId: string },
): Promise<void> {
  return database.write(async (tx) => {
    await takeLocks(tx, { people: [userId] });
    const thread = await findInquiry(tx, { facilityId, userId });
    if (!thread) return;
    const [newest] = await listMessages(tx, thread.id, undefined, 1);
    if (newest?.id === throughId) await clearReplyUnread(tx, thread, clock.now());
  });
}
