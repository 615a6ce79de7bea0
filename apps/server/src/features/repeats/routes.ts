import { z } from 'zod';
import { idempotencyKey } from '../../http/fields';
import { route } from '../../http/route';
import { findRepeat } from '../../records/repeats/repository';

export const repeatRoutes = [
  route({
    method: 'GET',
    path: '/repeats',
    access: 'signedIn',
    summary: 'Whether the write that the user sent with an idempotency key was saved',
    query: z.object({ key: idempotencyKey }),
    response: z.object({ saved: z.boolean() }),
    handle: async ({ context, actor, query }) => ({
      saved: (await findRepeat(context.database.db, actor.userId, query.key))?.isFreed === false,
    }),
  }),
];
