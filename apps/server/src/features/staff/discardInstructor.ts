import { conflict } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { deleteRulesOf, listRates } from '../../records/pay/ruleRepository';
import { deleteInstructor, getInstructor } from '../../records/staff/instructorRepository';
import { writeStaff } from './payRules/editRules';
import { isOnRecord } from './repository';

/** For a record made by mistake. Anyone on a session, a sale or a statement gets a last day instead. */
export const discardInstructor = (context: Context, actor: StaffActor, instructorId: string): Promise<void> =>
  writeStaff(context, actor, async ({ tx, facility }) => {
    const instructor = await getInstructor(tx, facility.id, instructorId);
    if (await isOnRecord(tx, instructor)) {
      throw conflict({ code: 'instructorInUse', name: instructor.name });
    }
    const inTeam = (await listRates(tx, facility.id)).some(
      (rate) => rate.instructorId !== instructorId && rate.terms.salesOf?.includes(instructorId),
    );
    if (inTeam) throw conflict({ code: 'instructorInUse.team', name: instructor.name });
    await deleteRulesOf(tx, facility.id, instructorId);
    await deleteInstructor(tx, instructorId);
  });
