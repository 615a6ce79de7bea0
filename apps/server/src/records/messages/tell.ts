import type { Instant } from '@facility/domain/calendar';
import type { EntryAlertKind, News } from '@facility/domain/words/messages';
import { currentWrite } from '../../database/afterCommit';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import { toJson } from '../../database/tables/columns';
import { insertAlerts, readWhoSends, sendSoon } from './alertRepository';
import type { NewAlertRow, Recipient } from './alertRepository';

type To = { memberId: string } | { instructorId: string } | { userId: string } | { administratorId: string };

export interface NewAlert {
  facilityId: string;
  to: To;
  what: News | { code: EntryAlertKind; activityId: string };
  /** The booking that it opens. */
  bookingId?: string;
  at: Instant;
}

/** One write can touch several facilities, as an account's deletion does. It is then an action at each. */
const actions = new WeakMap<object, string | Map<string, string>>();

/**
 * For an action that takes several writes: call it first in each. Its messages go out once no job is left that
 * carries it on (`isUnderWay`). Any other write is an action of its own.
 */
export const continueAction = (tx: Tx, actionId: string): void =>
  void actions.set(currentWrite(tx), actionId);

/** The action that this write belongs to. */
export function actionAt(tx: Tx, facilityId: string): string {
  const known = actions.get(currentWrite(tx)) ?? new Map<string, string>();
  if (typeof known === 'string') return known;
  const actionId = known.get(facilityId) ?? newId();
  actions.set(currentWrite(tx), known.set(facilityId, actionId));
  return actionId;
}

function recipientOf(to: To): Recipient {
  if ('memberId' in to) return { audience: 'member', recipientId: to.memberId };
  if ('instructorId' in to) return { audience: 'instructor', recipientId: to.instructorId };
  if ('administratorId' in to) return { audience: 'administrator', recipientId: to.administratorId };
  return { audience: 'account', recipientId: to.userId };
}

function toRow(
  { facilityId, to, what, bookingId, at }: NewAlert,
  actionId: string,
  isSent: boolean,
): NewAlertRow {
  const { code, ...values } = what;
  return {
    ...{ id: newId(), facilityId, actionId, ...recipientOf(to), kind: code, bookingId, createdAt: at },
    ...('activityId' in what ? { activityId: what.activityId } : { details: toJson<object>(values) }),
    // Whoever paid knows that they did.
    readAt: code === 'receipt' ? at : null,
    delivery: isSent ? 'waiting' : 'notSent',
  };
}

/** Puts each alert in its person's inbox, and has each person sent one message for the whole action. All are of one facility. */
export async function tell(tx: Tx, alerts: readonly NewAlert[]): Promise<void> {
  const [first] = alerts;
  if (!first) return;
  const actionId = actionAt(tx, first.facilityId);
  const sends = await readWhoSends(tx, first.facilityId);
  const isSent = 'administratorId' in first.to ? sends.server : sends.facility;
  await insertAlerts(
    tx,
    alerts.map((alert) => toRow(alert, actionId, isSent)),
  );
  if (isSent) await sendSoon(tx, first.facilityId, actionId, first.at);
}

interface MembersEntry {
  id: string;
  facilityId: string;
  subjectId: string;
  memberId: string;
  at: Instant;
  what: { code: string };
}

/** Tells an entry, as `recordActivity` returned it, to the member that it is about. */
export const aboutEntry = (entry: MembersEntry, code: EntryAlertKind): NewAlert => ({
  facilityId: entry.facilityId,
  to: { memberId: entry.memberId },
  what: { code, activityId: entry.id },
  bookingId: entry.what.code.startsWith('booking.') ? entry.subjectId : undefined,
  at: entry.at,
});
