import { invalid } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { getInstructor, updateInstructor } from '../../records/staff/instructorRepository';
import { toInstructorView } from './instructors';
import type { InstructorView } from './instructors';
import { writeStaff } from './payRules/editRules';
import { followLastDay } from './payRules/followLastDay';
import type { Leaving } from './payRules/followLastDay';

/** Ends their rules. Their availability and their access to rosters end by `lastDay` itself. Null takes it back. */
export const setLastDay = (
  context: Context,
  actor: StaffActor,
  instructorId: string,
  { lastDay, backOn }: Leaving,
): Promise<InstructorView> =>
  writeStaff(context, actor, async (write) => {
    const { tx, facility } = write;
    const instructor = await getInstructor(tx, facility.id, instructorId);
    if (lastDay && backOn) {
      throw invalid('stillLeaving', 'backOn');
    }
    if (lastDay === instructor.lastDay) return toInstructorView(context, actor, instructor);
    if (lastDay && instructor.hiredOn && lastDay < instructor.hiredOn) {
      throw invalid({ code: 'datesReversed', first: instructor.hiredOn, last: lastDay }, 'lastDay');
    }
    await followLastDay(write, instructor, { lastDay, backOn });
    return toInstructorView(context, actor, await updateInstructor(tx, instructorId, { lastDay }));
  });
