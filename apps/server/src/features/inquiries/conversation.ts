// A person has one thread with each facility. It is open while the last word is theirs.
import { HOUR } from '@facility/domain/calendar';
import { found, invalid } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import { takeLocks } from '../../database/locks';
import { getUser } from '../account/repository';
import type { StaffActor, UserActor } from '../auth/access';
import { countAttempt } from '../auth/attempts';
import { assertNotClosed, getFacility } from '../facilities/facility';
import { findInquiry, insertMessage, saveInquiry } from './repository';
import type { Inquiry } from './repository';

const MESSAGES_PER_PERSON = { name: 'inquiry', allowed: 30, windowMs: HOUR };

async function append(tx: Tx, inquiry: Inquiry, body: string): Promise<{ id: string }> {
  await saveInquiry(tx, inquiry);
  const fromStaff = inquiry.status === 'answered' ? 1 : 0;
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
    assertNotClosed(await getFacility(tx, facilityId));
    const thread = await findInquiry(tx, { facilityId, userId });
    const name = given ?? thread?.name ?? (await getUser(tx, userId)).name;
    if (!name)
      throw invalid('nameRequired', 'Give a name, so that the facility knows who is asking.', 'name');
    const updatedAt = context.clock.now();
    return append(
      tx,
      { id: thread?.id ?? newId(), facilityId, userId, name, status: 'open', updatedAt },
      body,
    );
  });
}

export function answerInquiry(
  { database, clock }: Context,
  { facility }: Pick<StaffActor, 'facility'>,
  { inquiryId, body }: { inquiryId: string; body: string },
): Promise<{ id: string }> {
  return database.write(async (tx) => {
    const read = async (): Promise<Inquiry> =>
      found(await findInquiry(tx, { id: inquiryId, facilityId: facility.id }), 'inquiry');
    await takeLocks(tx, { people: [(await read()).userId] });
    return append(tx, { ...(await read()), status: 'answered', updatedAt: clock.now() }, body);
  });
}
