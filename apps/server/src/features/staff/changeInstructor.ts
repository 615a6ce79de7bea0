import { forbidden, invalid } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { toJson } from '../../database/tables/columns';
import type { StaffActor } from '../auth/access';
import { writeStaff } from '../payRules/editRules';
import type { NewInstructor } from './addInstructor';
import { reachInstructor, toInstructorView } from './instructors';
import type { InstructorView } from './instructors';
import { listInstructors, updateInstructor } from './repository';
import { assertNotAmong, readStaffContact } from './staffContact';
import type { StaffContact } from './staffContact';

export type InstructorChanges = Partial<
  Pick<NewInstructor, 'name' | 'contact' | 'country' | 'sports' | 'bio' | 'availability'> &
    Pick<Row<'instructors'>, 'hiredOn'>
>;

/** A new contact hands the record to whoever verifies it. The same one again leaves it with its holder. */
async function newContact(
  db: Db,
  instructor: Row<'instructors'>,
  { contact, country }: InstructorChanges,
): Promise<StaffContact | undefined> {
  if (contact === undefined) return undefined;
  const who = await readStaffContact(db, contact, country);
  if (who.contact === instructor.contact) return undefined;
  const others = (await listInstructors(db, instructor.facilityId)).filter(({ id }) => id !== instructor.id);
  assertNotAmong(who, others, 'an instructor');
  return who;
}

export const changeInstructor = (
  context: Context,
  actor: StaffActor,
  instructorId: string,
  changes: InstructorChanges,
): Promise<InstructorView> =>
  writeStaff(context, actor, async ({ tx }) => {
    const instructor = await reachInstructor(tx, actor, instructorId);
    if (
      !actor.isOperator &&
      [changes.name, changes.contact, changes.hiredOn].some((value) => value !== undefined)
    ) {
      throw forbidden(
        'operatorOnly',
        'Ask the owner or a manager to change your name, contact or hire date.',
      );
    }
    if (changes.hiredOn && instructor.lastDay && changes.hiredOn > instructor.lastDay) {
      throw invalid('datesReversed', 'The hire date cannot be after their last day.', 'hiredOn');
    }
    const changed = await updateInstructor(tx, instructorId, {
      ...(await newContact(tx, instructor, changes)),
      name: changes.name,
      hiredOn: changes.hiredOn,
      bio: changes.bio,
      sports: changes.sports && toJson([...new Set(changes.sports)]),
      availability: changes.availability && toJson(changes.availability),
    });
    return toInstructorView(context, actor, changed);
  });
