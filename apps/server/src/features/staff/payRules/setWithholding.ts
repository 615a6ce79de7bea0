import { isDeepStrictEqual } from 'node:util';
import { addMonths, firstDayOf } from '@facility/domain/calendar';
import { toBasisPoints } from '@facility/domain/money';
import { assertValidWithholding } from '@facility/domain/settlement/withholding';
import type { Withholding } from '@facility/domain/settlement/withholding';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../../context';
import type { Row } from '../../../database/tables';
import type { StaffActor } from '../../../http/access';
import { withholdingOf } from '../../../records/pay/ruleRepository';
import { getInstructor, updateInstructor } from '../../../records/staff/instructorRepository';
import { writeStaff } from './editRules';
import { recordPayChange } from './history';
import type { PayWrite } from './history';
import { readPayTerms } from './payTerms';
import type { PayTermsView } from './payTerms';

/** It applies to every open month. A locked one keeps the setting that it was locked with. */
export async function saveWithholding(
  write: PayWrite,
  instructor: Row<'instructors'>,
  withholding: Withholding,
): Promise<void> {
  const { tx, facility, now } = write;
  assertValidWithholding(withholding, facility.currency);
  const was = withholdingOf(instructor);
  if (isDeepStrictEqual(was, withholding)) return;
  await updateInstructor(tx, instructor.id, {
    withholdingKind: withholding.kind,
    withholdingBasisPoints: withholding.kind === 'percent' ? toBasisPoints(withholding.pct) : null,
  });
  const from = facility.lockedThrough
    ? firstDayOf(addMonths(facility.lockedThrough, 1))
    : dayAt(Math.min(instructor.createdAt, now), facility.timeZone);
  await recordPayChange(write, instructor.id, from, {
    code: 'pay.withholdingSet',
    from: was,
    to: withholding,
  });
}

export const setWithholding = (
  context: Context,
  actor: StaffActor,
  instructorId: string,
  withholding: Withholding,
): Promise<PayTermsView> =>
  writeStaff(context, actor, async (write) => {
    await saveWithholding(write, await getInstructor(write.tx, write.facility.id, instructorId), withholding);
    return readPayTerms(write.tx, actor, instructorId);
  });
