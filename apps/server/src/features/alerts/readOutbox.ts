import { DELIVERIES } from '@facility/domain/vocabulary';
import { ALERT_KINDS, leadOf, wordMessage } from '@facility/domain/words/messages';
import { localTimeAt } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { clockTime, day, id } from '../../http/fields';
import { readCursor, toPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { instructorNamesAt } from '../../records/activity/readRepository';
import { deliveryOf } from '../../records/messages/delivery';
import { listSent } from './outboxRepository';
import { LINES_IN_A_LIST } from './readAlerts';
import { asMessage, isAmong, listAlerts } from './repository';
import { shownContact } from '../../http/shownFields';

export const sentMessage = z.object({
  id,
  kind: z.enum(ALERT_KINDS),
  title: z.string(),
  lines: z.array(z.string()),
  /** Whom it is to. */
  name: z.string().nullable(),
  memberId: id.nullable(),
  phone: shownContact.nullable(),
  delivery: z.enum(DELIVERIES),
  /** They have opened it, in an account that staff know to be theirs. */
  seen: z.boolean(),
  day,
  time: clockTime,
});

export async function readOutbox(
  { database: { db }, words }: Context,
  { facility, isFrontDesk }: StaffActor,
  { cursor, limit, show }: PageRequest & { show: 'all' | 'unreached' },
): Promise<Page<z.infer<typeof sentMessage>>> {
  const rows = await listSent(db, {
    facilityId: facility.id,
    unreached: show === 'unreached',
    withStatements: !isFrontDesk,
    beforeId: readCursor(cursor, id),
    limit: limit + 1,
  });
  const { items, nextCursor } = toPage(rows, limit, (last) => last.id);
  if (items.length === 0) return { items: [], nextCursor };

  const among = (column: 'actionId' | 'recipientId') =>
    isAmong(column, [...new Set(items.map((sent) => sent[column]))]);
  const alerts = await listAlerts(db, among('recipientId'), among('actionId'));
  const nameOf = await instructorNamesAt(db, [facility.id]);
  const views = items.flatMap(({ id, actionId, recipientId, audience, name, phone, seen }) =>
    asMessage(alerts.filter((alert) => alert.actionId === actionId && alert.recipientId === recipientId)).map(
      (message) => ({
        ...{ id, name, kind: leadOf(message).kind, delivery: deliveryOf(message[0]), seen: Boolean(seen) },
        ...wordMessage(message, { nameOf, words, mostLines: LINES_IN_A_LIST }),
        ...localTimeAt(message[0].createdAt, facility.timeZone),
        memberId: audience === 'member' ? recipientId : null,
        phone,
      }),
    ),
  );
  return { items: views, nextCursor };
}
