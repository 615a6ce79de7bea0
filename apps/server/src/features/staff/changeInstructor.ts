import { parseContact } from '@facility/domain/contact';
import { forbidden, invalid } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Row, RowChanges } from '../../database/tables';
import { toJson } from '../../database/tables/columns';
import type { StaffActor } from '../../http/access';
import { countryOf } from '../../records/facilities/country';
import { listInstructors, updateInstructor } from '../../records/staff/instructorRepository';
import type { NewInstructor } from './addInstructor';
import { reachInstructor, toInstructorView } from './instructors';
import type { InstructorView } from './instructors';
import { writeStaff } from './payRules/editRules';
import type { PayWrite } from './payRules/history';
import { assertNotAmong, readStaffContact } from './staffContact';

export type InstructorChanges = Partial<
  Pick<NewInstructor, 'name' | 'contact' | 'country' | 'sports' | 'bio' | 'availability'> &
    Pick<Row<'instructors'>, 'hiredOn'>
>;

/** A new contact invites whoever verifies it. The same one again leaves the record with its holder. */
async function newContact(
  write: PayWrite,
  instructor: Row<'instructors'>,
  { contact, country = countryOf(write.facility) }: InstructorChanges,
): Promise<RowChanges<'instructors'>> {
  if (contact === undefined) return {};
  if ((contact ? parseContact(contact, country).value : null) === instructor.contact) return {};
  const who = await readStaffContact(write, contact, country);
  const others = (await listInstructors(write.tx, instructor.facilityId)).filter(
    ({ id }) => id !== instructor.id,
  );
  assertNotAmong(who, others, 'instructor');
  return { ...who, declinedAt: null };
}

export const changeInstructor = (
  context: Context,
  actor: StaffActor,
  instructorId: string,
  changes: InstructorChanges,
): Promise<InstructorView> =>
  writeStaff(context, actor, async (write) => {
    const { tx } = write;
    const instructor = await reachInstructor(tx, actor, instructorId);
    if (
      !actor.isOperator &&
      [changes.name, changes.contact, changes.hiredOn].some((value) => value !== undefined)
    ) {
      throw forbidden('operatorOnly');
    }
    if (changes.hiredOn && instructor.lastDay && changes.hiredOn > instructor.lastDay) {
      throw invalid({ code: 'datesReversed', first: changes.hiredOn, last: instructor.lastDay }, 'hiredOn');
    }
    const changed = await updateInstructor(tx, instructorId, {
      ...(await newContact(write, instructor, changes)),
      name: changes.name,
      hiredOn: changes.hiredOn,
      bio: changes.bio,
      sports: changes.sports && toJson([...new Set(changes.sports)]),
      availability: changes.availability && toJson(changes.availability),
    });
    return toInstructorView(context, actor, changed);
  });
