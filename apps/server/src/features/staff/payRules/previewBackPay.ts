import { firstOpenMonth } from '@facility/domain/openMonth';
import { totalOf } from '@facility/domain/settlement/credited';
import { z } from 'zod';
import type { Context } from '../../../context';
import type { StaffActor } from '../../../http/access';
import { month } from '../../../http/fields';
import { getFacility } from '../../../records/facilities/facility';
import { reckonBackPay } from '../../../records/pay/backPay';
import { listCorrections } from '../../../records/pay/correctionRepository';
import { backPayWorking, correctionView } from '../../../records/pay/schemas';
import { getInstructor } from '../../../records/staff/instructorRepository';
import { planEdit } from './editRules';
import type { VersionedEdit } from './editRules';

export const backPayPreview = z.object({
  /** The first open month, whose statement takes the adjustments. */
  postedIn: month.nullable(),
  total: z.number(),
  months: z.array(
    z.object({
      month,
      amount: z.number(),
      working: backPayWorking,
      /** Already made. `amount` allows for earlier back pay, and not for an adjustment entered by hand. */
      corrections: z.array(correctionView),
    }),
  ),
});

export const previewBackPay = (
  { database }: Context,
  actor: StaffActor,
  instructorId: string,
  edit: VersionedEdit,
): Promise<z.infer<typeof backPayPreview>> =>
  database.snapshot(async (db) => {
    const facility = await getFacility(db, actor.facility.id);
    const instructor = await getInstructor(db, facility.id, instructorId);
    const change = await planEdit(db, facility, instructor, { ...edit, backPay: true });
    const owed = await reckonBackPay(db, facility, instructorId, change);
    const made = await listCorrections(
      db,
      facility,
      instructorId,
      owed.map((each) => each.month),
    );
    return {
      postedIn: firstOpenMonth(facility),
      total: totalOf(owed),
      months: owed.map((each) => ({
        month: each.month,
        amount: each.amount,
        working: each.working,
        corrections: made.filter(({ correctsMonth }) => correctsMonth === each.month),
      })),
    };
  });
