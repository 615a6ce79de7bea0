import { firstDayOf } from '@facility/domain/calendar';
import type { Day, Month, WeeklyBlock } from '@facility/domain/calendar';
import { startFor } from '@facility/domain/payRules/spans';
import { defaultStart } from '@facility/domain/payRules/templates';
import { conflict } from '@facility/domain/refusal';
import type { PayRuleTerms } from '@facility/domain/settlement/payRule';
import type { Withholding } from '@facility/domain/settlement/withholding';
import type { Sport } from '@facility/domain/vocabulary';
import { monthAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import { toJson } from '../../database/tables/columns';
import type { StaffActor } from '../../http/access';
import { insertInstructor, listInstructors } from '../../records/staff/instructorRepository';
import { toInstructorView } from './instructors';
import type { InstructorView } from './instructors';
import { saveEdit, writeStaff } from './payRules/editRules';
import { saveWithholding } from './payRules/setWithholding';
import { assertNotAmong, readStaffContact } from './staffContact';

const MAX_INSTRUCTORS = 1000;

export interface NewInstructor {
  name: string;
  /** Without one they are paid and scheduled, but cannot sign in. */
  contact?: string;
  country?: string;
  /** The operator teaches too: the record is theirs, whatever `contact` says. */
  isYou?: boolean;
  sports?: Sport[];
  bio?: string;
  availability?: WeeklyBlock[];
  hiredOn?: Day;
  /** The month being viewed, or the running one. Rules with no `startsOn` start on its 1st, or on `hiredOn`. */
  month?: Month;
  rules?: (Omit<PayRuleTerms, 'startsOn'> & { startsOn?: Day })[];
  withholding?: Withholding;
}

export const addInstructor = (
  context: Context,
  actor: StaffActor,
  input: NewInstructor,
): Promise<InstructorView> =>
  writeStaff(context, actor, async (write) => {
    const { tx, facility, now } = write;
    const others = await listInstructors(tx, facility.id);
    if (others.length >= MAX_INSTRUCTORS) {
      throw conflict('tooManyInstructors');
    }
    const who = input.isYou
      ? { userId: actor.userId, contact: null }
      : await readStaffContact(write, input.contact ?? '', input.country);
    assertNotAmong(who, others, 'instructor');
    const instructor = await insertInstructor(tx, {
      ...who,
      id: newId(),
      facilityId: facility.id,
      name: input.name,
      sports: toJson([...new Set(input.sports)]),
      bio: input.bio,
      availability: toJson(input.availability ?? []),
      hiredOn: input.hiredOn,
      createdAt: now,
    });
    const month = input.month ?? monthAt(now, facility.timeZone);
    const start = defaultStart(facility, input.hiredOn ?? firstDayOf(month));
    const rules = input.rules?.map((rule) => ({
      ...rule,
      startsOn: rule.startsOn ?? startFor(rule.kind, start),
    }));
    if (rules?.length) await saveEdit(write, instructor, { type: 'add', rules });
    if (input.withholding) await saveWithholding(write, instructor, input.withholding);
    return toInstructorView(context, actor, instructor);
  });
