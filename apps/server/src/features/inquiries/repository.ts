import type { Instant } from '@facility/domain/calendar';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { notLeftBy } from '../../records/members/departureRepository';
import { visibleAt } from '../../records/members/groupRepository';
import type { Inquiry } from '../../records/messages/inquiryRepository';

export type InquiryRow = Inquiry & { facilityName: string; lastMessage: string | null };

/** Every key that is given must match. */
export type InquiryFilter = Partial<Pick<Inquiry, 'id' | 'facilityId' | 'userId' | 'status'>>;

export const findInquiry = (db: Db, filter: InquiryFilter): Promise<Inquiry | undefined> =>
  db
    .selectFrom('inquiries')
    .selectAll()
    .where((eb) => eb.and(filter))
    .executeTakeFirst();

/** The most recently written in first. A person's list leaves out the facilities that they have left. */
export const listInquiries = (
  db: Db,
  filter: Omit<InquiryFilter, 'id'>,
  before: [updatedAt: Instant, id: string] | undefined,
  limit: number,
): Promise<InquiryRow[]> =>
  db
    .selectFrom('inquiries')
    .selectAll()
    .select((eb) => [
      eb
        .selectFrom('facilities')
        .select('facilities.name')
        .whereRef('facilities.id', '=', 'inquiries.facilityId')
        .$asScalar()
        .$notNull()
        .as('facilityName'),
      eb
        .selectFrom('inquiryMessages')
        .select('body')
        .whereRef('inquiryId', '=', 'inquiries.id')
        .orderBy('inquiryMessages.id', 'desc')
        .limit(1)
        .as('lastMessage'),
    ])
    .where((eb) => eb.and(filter))
    .where((eb) => (filter.userId ? notLeftBy(filter.userId, 'inquiries.facilityId') : eb.and([])))
    .where((eb) => (before ? eb(eb.refTuple('updatedAt', 'id'), '<', eb.tuple(...before)) : eb.and([])))
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();

/** Only a record that the writer has made their own, since staff are not to learn who sees any other. */
export async function findWritersRecord(db: Db, { facilityId, userId }: Inquiry): Promise<string | null> {
  const member = await db
    .selectFrom('members')
    .select('members.id')
    .where('members.userId', '=', userId)
    .where(visibleAt(facilityId))
    .executeTakeFirst();
  return member?.id ?? null;
}

/** Newest first. */
export const listMessages = (
  db: Db,
  inquiryId: string,
  beforeId: string | undefined,
  limit: number,
): Promise<Row<'inquiryMessages'>[]> =>
  db
    .selectFrom('inquiryMessages')
    .selectAll()
    .where('inquiryId', '=', inquiryId)
    .where((eb) => (beforeId ? eb('id', '<', beforeId) : eb.and([])))
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
