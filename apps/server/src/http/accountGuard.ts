import type { Context } from '../context';
import { withFirstWrite } from '../database/firstWrite';
import { lockAccount } from '../database/locks';
import { findDeletedAccount } from '../records/accounts/erasureRepository';
import { signInRequired } from '../records/accounts/tokens';
import type { UserActor } from '../records/accounts/tokens';
import type { Route } from './route';

/**
 * A token is checked before the body is read, and its account may be deleted in between. So a request's first write
 * comes wholly before the deletion, or is refused. Later ones go ahead: they finish a payment that the first began.
 */
export function guardAccount(context: Context, route: Route, actor: unknown): Context {
  if (route.method === 'GET' || route.access === 'public') return context;
  const { userId } = actor as UserActor;
  return withFirstWrite(context, (work) =>
    context.database.write(async (tx) => {
      await lockAccount(tx, userId, route.deletesAccount ? 'exclusive' : 'shared');
      if (await findDeletedAccount(tx, userId)) throw signInRequired();
      return await work(tx);
    }),
  );
}
