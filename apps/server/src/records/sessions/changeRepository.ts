// A change of the schedule marks its sessions at once, and is then carried out a batch at a time.
import type { Instant } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import type { Db, Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
import { insertRows } from '../../database/insertRows';
import type { NewRow, Row, RowChanges } from '../../database/tables';
import { isSelected, updateSessions } from './repository';
import type { Session, SessionSelection } from './repository';

export type ScheduleChange = Row<'scheduleChanges'>;
export type PlannedSession = Row<'plannedSessions'>;

export const insertChange = (tx: Tx, change: NewRow<'scheduleChanges'>): Promise<ScheduleChange> =>
  tx.insertInto('scheduleChanges').values(change).returningAll().executeTakeFirstOrThrow();

export const getChange = async (db: Db, id: string): Promise<ScheduleChange> =>
  found(
    await db.selectFrom('scheduleChanges').selectAll().where('id', '=', id).executeTakeFirst(),
    'unfinished task',
  );

export async function updateChange(
  tx: Tx,
  id: string,
  changes: RowChanges<'scheduleChanges'>,
): Promise<void> {
  await tx.updateTable('scheduleChanges').set(changes).where('id', '=', id).execute();
}

/** In one statement, so that booking stops at once however many there are. */
export async function markCancelled(
  tx: Tx,
  selection: SessionSelection,
  changeId: string,
  cancelledAt: Instant,
): Promise<void> {
  await tx.updateTable('sessions').set({ changeId, cancelledAt }).where(isSelected(selection)).execute();
}

export async function markPlanned(tx: Tx, changeId: string, sessions: Session[]): Promise<void> {
  const rows = sessions.map((session) => {
    const { id, facilityId, classTypeId, instructorId, assistantIds, spaceId, startsAt, endsAt, capacity } =
      session;
    return {
      id,
      changeId,
      facilityId,
      classTypeId,
      instructorId,
      assistantIds,
      spaceId,
      startsAt,
      endsAt,
      capacity,
    };
  });
  await insertRows(tx, 'plannedSessions', rows);
  await updateSessions(
    tx,
    sessions.map(({ id }) => id),
    { changeId },
  );
}

/** The sessions that a change has yet to reach, earliest first. */
export const listMarked = (db: Db, changeId: string, limit: number): Promise<Session[]> =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where('changeId', '=', changeId)
    .orderBy('startsAt')
    .limit(limit)
    .execute();

export const listPlanned = (
  db: Db,
  { id, facilityId }: ScheduleChange,
  sessionIds?: string[],
): Promise<PlannedSession[]> =>
  db
    .selectFrom('plannedSessions')
    .selectAll()
    .where((eb) => (sessionIds ? eb('id', 'in', sessionIds) : eb('facilityId', '=', facilityId)))
    .where('changeId', '=', id)
    .execute();

/** For one batch, once it is carried out. */
export async function unmark(tx: Tx, sessionIds: string[]): Promise<void> {
  await tx.deleteFrom('plannedSessions').where('id', 'in', sessionIds).execute();
  await tx.updateTable('sessions').set({ changeId: null }).where('id', 'in', sessionIds).execute();
}

type Ticket = Row<'cancelledTickets'>;

export async function addCancelledTickets(tx: Tx, tickets: Omit<Ticket, 'refundId'>[]): Promise<void> {
  for (const batch of inBatches(tickets)) await tx.insertInto('cancelledTickets').values(batch).execute();
}

export const listUnrefundedTickets = (db: Db, changeId: string, limit: number): Promise<Ticket[]> =>
  db
    .selectFrom('cancelledTickets')
    .selectAll()
    .where('changeId', '=', changeId)
    .where('refundId', 'is', null)
    .limit(limit)
    .execute();

/** `refundId` is null for a ticket with nothing to refund. */
export async function closeTicket(tx: Tx, { bookingId }: Ticket, refundId: string | null): Promise<void> {
  if (refundId === null) await tx.deleteFrom('cancelledTickets').where('bookingId', '=', bookingId).execute();
  else
    await tx.updateTable('cancelledTickets').set({ refundId }).where('bookingId', '=', bookingId).execute();
}
