import type { Instant } from '@facility/domain/calendar';
import type { Flag, Json } from './columns';

export interface RepeatTables {
  /** The idempotency keys of writes that have landed. */
  repeats: {
    /** A hash of the caller and the key. The key itself is not kept. */
    id: string;
    userId: string;
    /** A hash of the key and the request. Null on a key from format 1. */
    requestHash: string | null;
    /** On a key from format 1: the route, and those parts of the request that its records tell. */
    knownFields: Json<Record<string, unknown>> | null;
    /** What the write returned. Null if it held a token, or named someone who has since been deleted. */
    written: Json<{ result?: unknown }> | null;
    /** Whether `written` has any text but ids, and so could name someone. */
    hasText: Flag;
    /** The key is free again once this payment has failed. */
    paymentId: string | null;
    /** Null for a key that moved money. */
    expiresAt: Instant | null;
  };
}
