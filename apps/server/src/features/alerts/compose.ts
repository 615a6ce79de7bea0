import { leadOf, wordMessage } from '@facility/domain/words/messages';
import type { Context } from '../../context';
import { instructorNamesAt } from '../../records/activity/readRepository';
import { hashContact } from '../../records/messages/stoppedRepository';
import type { Outgoing } from '../../services/messageSender';
import type { Destination } from './chooseContact';
import { wordsFor } from './recipientWords';
import type { Message } from './repository';
import { keyOf, sourceOf, STOP_PATH } from './stopLink';

/** A text is paid for by its length. */
const MOST_LINES = { email: 100, phone: 2 };

export async function compose(
  context: Context,
  publicUrl: string,
  alerts: Message,
  { channel, contact: to, userId }: Destination,
): Promise<Outgoing> {
  const { db } = context.database;
  const lead = leadOf(alerts);
  const { id, facilityId, facilityName } = lead;
  const words = await wordsFor(db, userId, facilityId);
  const nameOf = await instructorNamesAt(db, [facilityId]);
  const worded = { facilityName, ...wordMessage(alerts, { nameOf, words, mostLines: MOST_LINES[channel] }) };
  if (channel === 'phone') return { kind: channel, to, id, text: words.messages.text(worded) };

  const key = keyOf(context, { source: sourceOf(lead), contactHash: hashContact(context, to) });
  const stopUrl = new URL(`${STOP_PATH}?lang=${words.formats.locale.language}&key=${key}`, publicUrl).href;
  const appUrl = new URL('/app/reminders', publicUrl).href;
  const [subject, text] = [
    words.messages.subject(worded),
    words.messages.mail({ ...worded, appUrl, stopUrl }),
  ];
  return { kind: channel, to, id, subject, text, stopUrl };
}
