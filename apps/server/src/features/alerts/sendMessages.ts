// One job sends an action's messages, a few people at a time. After a crash one may be sent twice, but none is lost.
import { DAY } from '@facility/domain/calendar';
import type { Contact } from '@facility/domain/contact';
import type { Context } from '../../context';
import { inBatches } from '../../database/expressions';
import { getFacility } from '../../records/facilities/facility';
import type { JobHandler } from '../../records/jobs/handler';
import {
  countTry,
  dropStoppedToAdministrators,
  giveUpWaiting,
  saveDelivery,
  sendSoon,
  waitsFor,
} from '../../records/messages/alertRepository';
import type { MessageSender, NotTaken } from '../../services/messageSender';
import { chooseContact } from './chooseContact';
import type { Choice, Destination } from './chooseContact';
import { compose } from './compose';
import { asMessage, listAlerts } from './repository';
import { countWaiting, isUnderWay, listNextWaiting, listSharing } from './sendingRepository';
import type { Addressee } from './sendingRepository';

const ALERTS_IN_A_RUN = 20;
const SENT_AT_ONCE = 5;

/** All the recipients whose message goes to one place. */
interface Envelope {
  choice: Choice;
  recipientIds: string[];
}

async function address(context: Context, actionId: string, next: Addressee[]): Promise<Envelope[]> {
  const envelopes: Envelope[] = [];
  const isAddressed = (id: string): boolean =>
    envelopes.some(({ recipientIds }) => recipientIds.includes(id));
  for (const to of next) {
    if (isAddressed(to.recipientId)) continue;
    const envelope = { choice: await chooseContact(context, to), recipientIds: [to.recipientId] };
    envelopes.push(envelope);
    if (!('contact' in envelope.choice)) continue;
    const { contact } = envelope.choice;
    for (const other of await listSharing(context.database.db, actionId, contact)) {
      if (isAddressed(other.recipientId)) continue;
      const choice = await chooseContact(context, other);
      if ('contact' in choice && choice.contact === contact) envelope.recipientIds.push(other.recipientId);
    }
  }
  return envelopes;
}

interface Run {
  context: Context;
  sender?: MessageSender;
  actionId: string;
  /** A sender that is down is waited for once a run. */
  down: Map<Contact['kind'], NotTaken>;
}

async function handOver(
  { context, sender, actionId, down }: Run,
  choice: Destination | { withheldFrom: Contact['kind'] },
  recipientIds: string[],
): Promise<NotTaken | undefined> {
  const channel = 'contact' in choice ? choice.channel : choice.withheldFrom;
  if (!sender || down.has(channel)) return down.get(channel);
  const [message] = asMessage(await listAlerts(context.database.db, waitsFor({ actionId, recipientIds })));
  // A withheld message waits with the rest while the sender is down, or it would stand out.
  const failure = await (message && 'contact' in choice
    ? sender.send(await compose(context, sender.publicUrl, message, choice))
    : sender.probe(channel));
  if (failure?.fault === 'sender') down.set(channel, failure);
  return failure;
}

/** Answers why it must be tried again, if it must. */
async function deliver(run: Run, { choice, recipientIds }: Envelope): Promise<string | undefined> {
  const { database } = run.context;
  const which = { actionId: run.actionId, recipientIds };
  if ('delivery' in choice) {
    await database.write((tx) => saveDelivery(tx, which, choice.delivery));
    return undefined;
  }
  const failure = await handOver(run, choice, recipientIds);
  if (failure && failure.fault !== 'contact') {
    await database.write((tx) => countTry(tx, which));
    return failure.reason;
  }
  const isRefused = failure && 'contact' in choice && !choice.isUnknownToStaff;
  await database.write((tx) => saveDelivery(tx, which, isRefused ? 'refused' : 'sentIfWanted'));
  return undefined;
}

export const messagesJob: JobHandler<'messages'> = {
  patience: DAY,
  atOnce: 4,

  async run(context, { subjectId: actionId, facilityId }) {
    const { database, clock } = context;
    if (await isUnderWay(database.db, actionId)) return 'notYet';
    const next = await listNextWaiting(database.db, actionId, ALERTS_IN_A_RUN);
    const { approval } = await getFacility(database.db, facilityId);
    if (approval !== 'approved' && next[0]?.audience !== 'administrator') {
      await database.write((tx) => giveUpWaiting(tx, actionId));
      return 'done';
    }

    const run: Run = { context, sender: context.messageSender, actionId, down: new Map() };
    const outcomes: (string | undefined)[] = [];
    for (const envelopes of inBatches(await address(context, actionId, next), SENT_AT_ONCE)) {
      outcomes.push(...(await Promise.all(envelopes.map((envelope) => deliver(run, envelope)))));
    }
    if ((await listNextWaiting(database.db, actionId, 1)).length === 0) return 'done';
    if (outcomes.length > 0 && !outcomes.includes(undefined)) {
      throw new Error(`Messages could not be sent: ${[...new Set(outcomes)].join(', ')}`);
    }
    await database.write((tx) => sendSoon(tx, facilityId, actionId, clock.now()));
    return 'done';
  },

  onGiveUp: dropStoppedToAdministrators,

  describe: async (db, { subjectId }) => ({
    name: String(await countWaiting(db, subjectId)),
    member: null,
    amount: null,
  }),

  prepareDrop: (_context, { subjectId }) => Promise.resolve((tx) => giveUpWaiting(tx, subjectId)),
};
