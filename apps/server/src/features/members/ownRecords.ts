// A facility learns nothing of an account until its holder says "This is me".
import { conflict, found } from '@facility/domain/refusal';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import { takeLocks } from '../../database/locks';
import { toFlag } from '../../database/tables/columns';
import { getUser } from '../../records/accounts/repository';
import { claimRecord, releaseRecord } from '../../records/members/claimRepository';
import { revealContacts } from '../../records/members/contactRepository';
import { listSeenRecords, saveAnswer } from '../../records/members/sightRepository';
import type { SeenRecord } from '../../records/members/sightRepository';

export const seenRecord = z
  .object({
    memberId: z.string(),
    name: z.string(),
    facilityId: z.string(),
    facilityName: z.string(),
    /** Null until they have answered. */
    isMe: z.boolean().nullable(),
    /** They made it by buying, so it stays theirs. */
    joinedInApp: z.boolean(),
  })
  .meta({ id: 'SeenRecord' });

export const readSeenRecords = async (db: Db, userId: string): Promise<z.infer<typeof seenRecord>[]> =>
  (await listSeenRecords(db, userId))
    .filter(({ listed, left }) => listed && !left)
    .map((record) => ({
      ...record,
      memberId: record.id,
      joinedInApp: record.userId === userId && record.joinedInApp === 1,
    }));

export function answerAboutRecord(
  { database }: Context,
  userId: string,
  memberId: string,
  isMe: boolean,
): Promise<void> {
  return database.write(async (tx) => {
    const read = async (): Promise<SeenRecord> =>
      found(
        (await listSeenRecords(tx, userId)).find(
          ({ id, listed, left }) => id === memberId && listed && !left,
        ),
        'member',
      );
    // Exclusive, because whose a record is decides which lock guards it.
    await takeLocks(tx, { facilities: [(await read()).facilityId], exclusive: true, people: [userId] });
    const record = await read();
    if (record.userId === userId) {
      if (isMe) return;
      if (record.joinedInApp) throw conflict('madeByBuying', 'isMe');
      await releaseRecord(tx, record, await getUser(tx, userId));
    }
    await saveAnswer(tx, { userId, memberId, isMe: toFlag(isMe) });
    if (!isMe || record.userId !== null) return;
    const account = await getUser(tx, userId);
    await claimRecord(tx, record, account);
    await revealContacts(tx, account);
  });
}
