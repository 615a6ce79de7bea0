import { parseContact } from '@facility/domain/contact';
import type { Role } from '@facility/domain/vocabulary';
import { openContext } from '../context';
import type { Services } from '../context';
import { connect } from '../database/database';
import type { DatabaseAddress } from '../database/database';
import { JOB_HANDLERS } from '../features/jobHandlers';
import { buildServer } from '../http/server';
import type { ServerOptions } from '../http/server';
import { signIn } from '../records/accounts/signIn';
import { runDueJobs } from '../records/jobs/runner';
import { ManualClock } from '../services/clock';
import { standInSender } from '../services/codeSender';
import { LocalPayments } from '../services/localPayments';
import { clientOf } from './client';
import { throwAwayDatabase } from './database';
import { givenFacility } from './given';

/** Tuesday 15 September 2026, 09:00 in Seoul. */
export const TEST_NOW = '2026-09-15T00:00:00.000Z';

/** Whoever signs in with this is the server's administrator. */
export const ADMINISTRATOR = { contact: 'admin@example.com' };

export interface StudioOptions extends ServerOptions {
  now?: string | number;
  services?: Partial<Services>;
  /** A database of the test's own, in place of a throw-away one. */
  address?: DatabaseAddress;
  /** PostgreSQL only: the control of a race test. */
  withoutLocks?: boolean;
}

/** The real server on an empty database, with a clock and a payment service that the test moves. */
export async function startStudio(options: StudioOptions = {}) {
  const store = options.address
    ? { address: options.address, drop: async () => {} }
    : await throwAwayDatabase(options);
  const database = await connect(store.address);
  const clock = new ManualClock(0);
  clock.set(options.now ?? TEST_NOW);
  const payments = new LocalPayments('paid', 0, clock);
  const context = await openContext({
    mode: 'local',
    database,
    clock,
    payments,
    paymentTimeoutMs: 300,
    codeSender: standInSender,
    adminContacts: [ADMINISTRATOR.contact],
    ...options.services,
  });
  const app = await buildServer(context, { logger: { level: 'error' }, ...options });

  let people = 0;
  /** A signed-in person. Their tokens never lapse, so a test can move the clock by months. */
  async function person({
    role = 'consumer' as Role,
    name = undefined as string | undefined,
    contact = '',
  } = {}) {
    people += 1;
    const parsed = parseContact(contact || `+82102000${String(people).padStart(4, '0')}`);
    const { userId, ...tokens } = await signIn(context, parsed, role);
    const fullName = name ?? `Test Person ${people}`;
    await database.db.updateTable('users').set({ name: fullName }).where('id', '=', userId).execute();
    await database.db
      .updateTable('tokens')
      .set({ expiresAt: Date.UTC(2100, 0) })
      .where('userId', '=', userId)
      .execute();
    return { ...clientOf(app, tokens.token), ...tokens, userId, role, name: fullName, contact: parsed.value };
  }

  const base = { app, context, db: database.db, clock, payments, person };
  return {
    ...base,
    address: store.address,
    /** Runs the jobs that are due, once. Nothing else runs them here, and one that throws fails the test. */
    runJobs: () =>
      runDueJobs({
        context,
        handlers: JOB_HANDLERS,
        report(error) {
          throw error;
        },
      }),
    nobody: clientOf(app),
    clientWith: (token: string) => clientOf(app, token),
    /** A facility with a signed-in owner, and builders for what it holds. */
    facility: (row?: Parameters<typeof givenFacility>[1]) => givenFacility(base, row),
    async close() {
      await app.close();
      await database.close();
      await store.drop();
    },
  };
}

export type Studio = Awaited<ReturnType<typeof startStudio>>;
