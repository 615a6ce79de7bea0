import { z } from 'zod';
import type { Context } from '../../context';
import { toFlag } from '../../database/tables/columns';
import { getUser, updateUser } from '../../records/accounts/repository';
import { deleteStops, hashesOf, listStops } from '../../records/messages/stoppedRepository';

export const messageSettings = z.object({
  on: z.boolean(),
  /** How this server would send them to this account. Null where it has no way to. */
  sentBy: z.enum(['email', 'phone']).nullable(),
  /** Those turned off by the link in an e-mail. `name` is null for the server's messages to its administrators. */
  stopped: z.array(z.object({ name: z.string().nullable() })),
});

export async function readSettings(
  context: Context,
  userId: string,
): Promise<z.infer<typeof messageSettings>> {
  const { db } = context.database;
  const account = await getUser(db, userId);
  return {
    on: !account.messagesOff,
    sentBy: context.messageSender?.channels.find((kind) => account[kind]) ?? null,
    stopped: await listStops(db, hashesOf(context, account)),
  };
}

export const turnMessages = (context: Context, userId: string, on: boolean): Promise<void> =>
  context.database.write(async (tx) => {
    await updateUser(tx, userId, { messagesOff: toFlag(!on) });
    if (on) await deleteStops(tx, hashesOf(context, await getUser(tx, userId)));
  });
