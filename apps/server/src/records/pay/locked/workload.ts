import type { Month } from '@facility/domain/calendar';
import { sum } from '@facility/domain/money';
import { found } from '@facility/domain/refusal';
import type { SessionRecord, Tally, VisitStatus } from '@facility/domain/settlement/inputs';
import { workloadsOf } from '@facility/domain/settlement/workload';
import type { Workload } from '@facility/domain/settlement/workload';
import type { Db } from '../../../database/database';
import type { SessionInput } from '../../../database/tables/lockedRecord/version2';
import type { Facility } from '../../facilities/facility';
import { LISTS } from './lists';
import { findLock, findStatement, readList } from './readingRepository';
import { version1Payments, version1Sessions } from './version1InputsRepository';

function tallied({ visits, ...session }: SessionInput): SessionRecord {
  const tally = (status: VisitStatus): Tally => {
    const heads = visits.filter((visit) => visit.status === status);
    return {
      count: heads.length,
      value: sum(heads.map(({ value }) => value)),
      memberIds: heads.map(({ memberId }) => memberId),
    };
  };
  return { ...session, attended: tally('attended'), noShow: tally('noShow'), reserved: tally('reserved') };
}

/**
 * An instructor's locked month, for trying other rules on. It has the rules that it was locked with, and neither
 * adjustments nor earlier months' commissions.
 */
export async function lockedWorkload(
  db: Db,
  facility: Facility,
  month: Month,
  instructorId: string,
): Promise<Workload> {
  const key = { facilityId: facility.id, month };
  const { version, lockedAt } = await findLock(db, key);
  const statement = await findStatement(db, { ...key, instructorId });
  const { sessions, ...payments } =
    version === 1
      ? {
          sessions: await version1Sessions(db, facility, month, instructorId),
          ...(await version1Payments(db, facility, month)),
        }
      : {
          sessions: await readList(db, key, LISTS.sessionInputs(instructorId)),
          sales: await readList(db, key, LISTS.saleInputs()),
          refunds: await readList(db, key, LISTS.refundInputs()),
        };
  const { withholding = { kind: 'none' }, carriedIn = 0, lines = [] } = statement ?? {};
  const [work] = workloadsOf({
    ...payments,
    month,
    now: lockedAt,
    payees: [{ id: instructorId, withholding, carriedIn }],
    rules: lines.flatMap((line) => (line.type === 'rule' ? [{ ...line.rule, instructorId }] : [])),
    sessions: sessions.map(tallied),
    adjustments: [],
    expenseEntries: [],
    commissionsIn: () => [],
  });
  return found(work, 'instructor');
}
