import { changesBetween } from '@facility/domain/payRules/difference';
import { applyLastDay } from '@facility/domain/payRules/lastDay';
import type { Leaving } from '@facility/domain/payRules/lastDay';
import { invalid } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { toJson } from '../../database/tables/columns';
import type { StaffActor } from '../../http/access';
import { getPayPlan } from '../../records/pay/ruleRepository';
import { getInstructor, updateInstructor } from '../../records/staff/instructorRepository';
import { toInstructorView } from './instructors';
import type { InstructorView } from './instructors';
import { writeStaff } from './payRules/editRules';
import { recordPayChange } from './payRules/history';

/** Their pay, their availability and their access to rosters all end by `lastDay` itself. Null takes it back. */
export const setLastDay = (
  context: Context,
  actor: StaffActor,
  instructorId: string,
  { lastDay, backOn }: Leaving,
): Promise<InstructorView> =>
  writeStaff(context, actor, async (write) => {
    const { tx, facility, now } = write;
    const instructor = await getInstructor(tx, facility.id, instructorId);
    if (lastDay && instructor.hiredOn && lastDay < instructor.hiredOn) {
      throw invalid({ code: 'datesReversed', first: instructor.hiredOn, last: lastDay }, 'lastDay');
    }
    const before = await getPayPlan(tx, instructor);
    const after = applyLastDay(before, { lastDay, backOn }, facility);
    if (lastDay === instructor.lastDay) return toInstructorView(context, actor, instructor);
    const from = changesBetween(before, after, 'paid')[0]?.startsOn ?? dayAt(now, facility.timeZone);
    await recordPayChange(write, instructorId, from, { code: 'pay.lastDaySet', lastDay, backOn });
    const changed = await updateInstructor(tx, instructorId, { lastDay, absences: toJson(after.absences) });
    return toInstructorView(context, actor, changed);
  });
