// Where a session goes when its booking is cancelled, which may be long after its pass has moved on.
import type { Instant } from '@facility/domain/calendar';
import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { aboutPass } from './passEntry';
import { addSessions, findSuccessor, getPass } from './repository';
import type { Pass } from './repository';

type Paid = Pick<Row<'bookings'>, 'facilityId' | 'membershipId'>;

/** `notCounted` is for a period pass, which spends no sessions. */
export const GIVEN_BACK = ['toPass', 'toSuccessor', 'nothing', 'notCounted'] as const;
export type GivenBack = (typeof GIVEN_BACK)[number];

/**
 * The pass, and those that it was transferred or changed into, up to one that cannot take a session. A dearer
 * session is not given for a cheaper one: nobody paid the difference, and an instructor would be paid a share of it.
 */
async function withSuccessors(db: Db, pass: Pass, worth = pass.visitValue): Promise<Pass[]> {
  const next = await findSuccessor(db, pass);
  const takesIt = next?.origin === 'transfer' || (next?.kind === 'sessions' && next.visitValue <= worth);
  return [pass, ...(takesIt ? await withSuccessors(db, next, worth) : [])];
}

export async function whatIsGivenBack(db: Db, { facilityId, membershipId }: Paid): Promise<GivenBack> {
  const pass = await getPass(db, facilityId, membershipId);
  if (pass.totalSessions === null) return 'notCounted';
  if (pass.state === 'active') return 'toPass';
  return (await withSuccessors(db, pass)).at(-1)?.state === 'active' ? 'toSuccessor' : 'nothing';
}

/**
 * A pass that was bought in a change grows by the sessions, at no charge. The pass that it replaced gets them
 * too, since voiding the change brings that one back.
 */
export async function giveSessionsBack(
  tx: Tx,
  { facilityId, membershipId }: Paid,
  count: number,
  { by, now }: { by: Author; now: Instant },
): Promise<void> {
  let growth = 0;
  for (const pass of await withSuccessors(tx, await getPass(tx, facilityId, membershipId))) {
    const { id, state, totalSessions } = pass;
    if (totalSessions === null) return;
    if (state !== 'transferred') await addSessions(tx, id, { total: growth, remaining: count });
    if (state === 'active') {
      const what = { code: 'pass.sessionsReturned', passName: pass.name } as const;
      await recordActivity(tx, { ...aboutPass(pass), what, sessions: count, by, at: now });
    }
    if (state === 'changed') growth = count;
  }
}
