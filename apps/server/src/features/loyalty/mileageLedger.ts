import { MAX_AMOUNT } from '@facility/domain/money';
import { conflict } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { id } from '../../http/fields';
import { readCursor, toPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { addMileage, listMileageEntries } from '../../records/loyalty/mileageRepository';
import { lockMember } from '../../records/members/memberRecord';
import { getMember } from '../../records/members/repository';
import type { MileageAdjustment, MileageEntryView } from './schemas';

export async function readMileageEntries(
  { database: { db }, words }: Context,
  { facility }: StaffActor,
  memberId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<MileageEntryView>> {
  await getMember(db, facility.id, memberId);
  const entries = await listMileageEntries(db, memberId, readCursor(cursor, id), limit + 1);
  const views = entries.map((entry) => ({
    ...entry,
    reason: entry.cause ? words.mileage[entry.cause](entry.passName ?? '') : entry.reason,
    day: dayAt(entry.at, facility.timeZone),
  }));
  return toPage(views, limit, (entry) => entry.id);
}

export const adjustMileage = (
  { database, clock }: Context,
  actor: StaffActor,
  memberId: string,
  { delta, reason }: MileageAdjustment,
): Promise<{ mileage: number }> =>
  database.write(async (tx) => {
    const facility = await lockMember(tx, actor.facility.id, memberId);
    const { mileage: before } = await getMember(tx, facility.id, memberId);
    const mileage = before + delta;
    if (delta < 0 && mileage < 0) {
      throw conflict(
        { code: 'notEnoughMileage.member', amount: Math.max(before, 0), currency: facility.currency },
        'delta',
      );
    }
    if (mileage > MAX_AMOUNT) {
      throw conflict({ code: 'tooMuchMileage', amount: MAX_AMOUNT, currency: facility.currency }, 'delta');
    }
    await addMileage(tx, { memberId, delta, reason, at: clock.now() });
    return { mileage };
  });
