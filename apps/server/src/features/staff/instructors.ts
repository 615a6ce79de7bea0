import { withRateNames } from '@facility/domain/payRules/names';
import { standingOf } from '@facility/domain/payRules/story';
import { hasLeft } from '@facility/domain/staff';
import { SPORTS } from '@facility/domain/vocabulary';
import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { fromJson } from '../../database/tables/columns';
import { assertOwnOrOperator } from '../../http/access';
import type { StaffActor } from '../../http/access';
import { day, weeklyBlocks } from '../../http/fields';
import { listClassTypeRows } from '../../records/catalog/repository';
import { listPayPlans } from '../../records/pay/ruleRepository';
import { getInstructor, listInstructors } from '../../records/staff/instructorRepository';
import { inNameOrder } from '../../records/staff/nameOrder';
import { shownContact } from '../../http/shownFields';

export const instructorView = z.object({
  id: z.string(),
  name: z.string(),
  contact: shownContact.nullable(),
  isYou: z.boolean(),
  sports: z.array(z.enum(SPORTS)),
  bio: z.string(),
  availability: weeklyBlocks,
  hiredOn: day.nullable(),
  lastDay: day.nullable(),
  /** Their last day has passed. */
  hasLeft: z.boolean(),
});
export type InstructorView = z.infer<typeof instructorView>;

/** `pay` has a sentence for each rule in force today, or for those still to start if none is. The front desk gets none. */
export const listedInstructorView = instructorView.extend({ pay: z.array(z.string()) });

export const toInstructorView = (
  { clock }: Context,
  actor: StaffActor,
  row: Row<'instructors'>,
): InstructorView => ({
  id: row.id,
  name: row.name,
  contact: actor.isFrontDesk ? null : row.contact,
  isYou: row.id === actor.instructorId || row.userId === actor.userId,
  sports: fromJson(row.sports),
  bio: row.bio,
  availability: fromJson(row.availability),
  hiredOn: row.hiredOn,
  lastDay: row.lastDay,
  hasLeft: hasLeft(row.lastDay, dayAt(clock.now(), actor.facility.timeZone)),
});

/** An instructor of the actor's facility whom the actor may see: anyone for an operator, else themselves. */
export function reachInstructor(
  db: Db,
  actor: StaffActor,
  instructorId: string,
): Promise<Row<'instructors'>> {
  assertOwnOrOperator(actor, instructorId);
  return getInstructor(db, actor.facility.id, instructorId);
}

export async function readInstructors(
  context: Context,
  actor: StaffActor,
): Promise<z.infer<typeof listedInstructorView>[]> {
  const { db } = context.database;
  const { id: facilityId, currency, timeZone } = actor.facility;
  const today = dayAt(context.clock.now(), timeZone);
  const rows = await listInstructors(db, facilityId);
  const plans = actor.isFrontDesk ? [] : await listPayPlans(db, facilityId);
  const lists = { classTypes: await listClassTypeRows(db, facilityId), instructors: rows };
  return inNameOrder(rows)
    .filter((row) => actor.isOperator || row.id === actor.instructorId)
    .map((row) => {
      const plan = plans.find(({ instructorId }) => instructorId === row.id);
      const rules = plan?.timelines.flatMap((timeline) => standingOf(timeline, plan, today) ?? []) ?? [];
      const [current = [], upcoming = []] = ['current', 'upcoming'].map((wanted) =>
        rules.filter(({ standing }) => standing === wanted),
      );
      const pay = (current.length > 0 ? current : upcoming).map(({ shown }) =>
        context.words.payRules.rateSentence(withRateNames(shown.rate, lists), currency),
      );
      return { ...toInstructorView(context, actor, row), pay };
    });
}
