import type { Db } from '../../database/database';
import type { JobSubject } from '../jobs/handler';

export async function describePayment(db: Db, { subjectId }: { subjectId: string }): Promise<JobSubject> {
  const { passName, amount, ...member } = await db
    .selectFrom('payments')
    .innerJoin('members', 'members.id', 'payments.memberId')
    .select(['passName', 'amount', 'members.id', 'members.name'])
    .where('payments.id', '=', subjectId)
    .executeTakeFirstOrThrow();
  return { name: passName, amount, member };
}
