import { createHmac, randomBytes } from 'node:crypto';
import { ENGLISH } from '@facility/domain/words/index';
import type { Words } from '@facility/domain/words/index';
import type { Database } from './database/database';
import { emptyLog } from './database/emptyLog';
import { migrate } from './database/migrate';
import { setOnce } from './database/settings';
import type { Clock } from './services/clock';
import type { CodeSender } from './services/codeSender';
import type { MessageSender } from './services/messageSender';
import type { PaymentService } from './services/paymentService';
import { StartupError } from './startupError';

export type Mode = 'local' | 'live';

export interface Services {
  mode: Mode;
  /** Local mode has none. */
  publicUrl?: string;
  database: Database;
  clock: Clock;
  codeSender: CodeSender;
  /** Local mode has none. */
  messageSender?: MessageSender;
  /** Null where the operator has configured none: passes are then sold at the desk only. */
  payments: PaymentService | null;
  /** How long one call to the payment service is waited for. */
  paymentTimeoutMs: number;
  /** Whoever has verified one of these is an administrator. */
  adminContacts?: readonly string[];
}

/** What every use case is given. */
export interface Context extends Services {
  /** Those that the request asks for. Outside a request they are English. */
  words: Words;
  /** A keyed hash in hex. `purpose` keeps one use's signatures from passing for another's. */
  sign(purpose: string, text: string): string;
}

export const newSigningKey = (): string => randomBytes(32).toString('hex');

export async function openContext(services: Services): Promise<Context> {
  const { db } = services.database;
  await migrate(services.database);
  const storedMode = await setOnce(db, 'mode', services.mode);
  if (storedMode !== services.mode) {
    throw new StartupError(
      storedMode === 'live'
        ? 'This database belongs to a live server. Set PUBLIC_URL, or name another database.'
        : 'This database was made in local mode. Run `facility-booking go-live` first, or name another database.',
    );
  }
  // In case a crash came between an account's deletion and this.
  await emptyLog(services.database);
  const key = await setOnce(db, 'signingKey', newSigningKey());
  return {
    ...services,
    words: ENGLISH,
    sign: (purpose, text) => createHmac('sha256', key).update(`${purpose}\n${text}`).digest('hex'),
  };
}
