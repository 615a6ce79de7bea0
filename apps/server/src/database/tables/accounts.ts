import type { Instant, WeeklyBlock } from '@facility/domain/calendar';
import type { Role } from '@facility/domain/vocabulary';
import type { Generated } from 'kysely';
import type { Flag, Json } from './columns';

export interface AccountTables {
  settings: { key: 'mode' | 'signingKey' | 'sampleAccounts'; value: string };
  users: {
    id: string;
    /** The screens last chosen. It grants nothing. */
    role: Role;
    name: Generated<string>;
    /** `phone` and `email` were verified by code. */
    phone: string | null;
    email: string | null;
    /** An unverified number for the kiosk. It claims nothing. */
    kioskPhone: string | null;
    availability: Generated<Json<WeeklyBlock[]>>;
    /** Nothing but sign-in codes is sent to them. Their inbox still fills. */
    messagesOff: Generated<Flag>;
    /** How messages to them are written, as a tag such as `ko-KR`. Null until an app has said. */
    locale: string | null;
    createdAt: Instant;
    deletedAt: Instant | null;
  };
  tokens: {
    hash: string;
    kind: 'access' | 'refresh' | 'kiosk';
    /** Shared by every token that descends from one sign-in. */
    signInId: string;
    userId: string;
    /** The facility of a kiosk token. */
    facilityId: string | null;
    expiresAt: Instant;
  };
  signInCodes: { contactHash: string; addressHash: string; codeHash: string; expiresAt: Instant };
  attempts: { key: string; count: number; resetsAt: Instant };
}
