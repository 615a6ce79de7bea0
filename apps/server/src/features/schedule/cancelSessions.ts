import { conflict } from '@facility/domain/refusal';
import type { SeriesScope } from '@facility/domain/sessions/edit';
import { monthAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { StaffActor } from '../../http/access';
import { lockFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import { assertChangeable } from '../../records/sessions/changeable';
import { insertChange, markCancelled } from '../../records/sessions/changeRepository';
import type { ScheduleChange } from '../../records/sessions/changeRepository';
import { countSelected } from '../../records/sessions/repository';
import type { SessionSelection } from '../../records/sessions/repository';
import { getOwnSession, inScope } from './chosenSessions';
import { answerChange, beginChange } from './runChange';
import type { Progress } from './runChange';
import type { ScheduleOutcome } from './schemas';

interface Cancelling extends Pick<ScheduleChange, 'kind' | 'classTypeId'> {
  selection: SessionSelection;
}

type Choose = (
  tx: Tx,
  facility: Facility,
  change: Pick<ScheduleChange, 'id' | 'createdAt'>,
) => Promise<Cancelling>;

/**
 * Cancels at once the sessions that `choose` selects under the exclusive lock. Batches then give every booking back,
 * tell every member and refund every one-time ticket.
 */
export function beginCancelling(context: Context, actor: StaffActor, choose: Choose): Promise<Progress> {
  return context.database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
    const named = { id: newId(), createdAt: context.clock.now() };
    const { selection, ...about } = await choose(tx, facility, named);
    const { sessions, bookings, changing } = await countSelected(tx, selection);
    if (changing > 0) throw conflict('sessionChanging.some');
    const change = await insertChange(tx, {
      ...about,
      ...named,
      facilityId: facility.id,
      firstMonth: monthAt(selection.from, facility.timeZone),
      sessions,
      userId: actor.userId,
    });
    await markCancelled(tx, selection, change.id, change.createdAt);
    return beginChange(tx, facility, change, bookings);
  });
}

export const cancelChosen = async (
  context: Context,
  actor: StaffActor,
  choose: Choose,
): Promise<ScheduleOutcome> => answerChange(context, await beginCancelling(context, actor, choose));

export const cancelSessions = (
  context: Context,
  actor: StaffActor,
  sessionId: string,
  scope?: SeriesScope,
): Promise<ScheduleOutcome> =>
  cancelChosen(context, actor, async (tx, facility) => {
    const chosen = await getOwnSession(tx, actor, sessionId);
    assertChangeable(facility, chosen);
    return { kind: 'cancel', classTypeId: chosen.classTypeId, selection: inScope(chosen, scope) };
  });
