import { z } from 'zod';
import { route } from '../../http/route';
import { getVisibleSession } from './chosenSessions';
import { listForfeited, listQueue } from './queueRepository';
import type { Listed } from './queueRepository';
import { shownName } from '../../http/shownFields';

const person = z.object({
  id: z.string(),
  memberId: z.string(),
  /** Null once they have deleted their account. */
  name: shownName.nullable(),
  passName: z.string(),
});

const toPerson = (row: Listed): z.infer<typeof person> => ({
  ...row,
  name: row.deletedAt === null ? row.name : null,
});

export const queueRoute = route({
  method: 'GET',
  path: '/facilities/:facilityId/sessions/:sessionId/waitlist',
  access: 'staff',
  frontDesk: true,
  summary: 'Who waits for a seat in a session, in turn, and who has said that they cannot come',
  response: z.object({ waiting: z.array(person), cannotCome: z.array(person) }),
  handle: ({ context, actor, params }) =>
    context.database.snapshot(async (db) => {
      const { id } = await getVisibleSession(db, actor, params.sessionId);
      return {
        waiting: (await listQueue(db, id)).map(toPerson),
        cannotCome: (await listForfeited(db, id)).map(toPerson),
      };
    }),
});
