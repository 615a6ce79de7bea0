import type { Day, Instant, Month } from '@facility/domain/calendar';
import type { Json } from './columns';

/** Each kind of job, and what it needs to know besides its subject. They name people by id only. */
export interface JobDetails {
  /** Its subject is an action, whose alerts wait to be sent. */
  messages: null;
  /** Its subject is an import: a draft to drop, or one to carry out or undo. */
  import: null;
  /** Its subject is a purchase that has issued nothing yet. */
  purchase: null;
  /** Its subject is a refund that the payment service has not confirmed. */
  refund: null;
  /** Its subject is a row of `scheduleChanges`. */
  scheduleChange: null;
  /** Its subject is a closure's `actionId`. It has come as far as that session or pass, by time and id. */
  closure: { closureId: string; afterSession?: [Instant, string]; afterPass?: [Day, string] };
  /** Its subject is a session that may have a seat for its waitlist. What it tells people is part of that action. */
  waitlist: { actionId: string };
}

export type JobKind = keyof JobDetails;

export interface JobTables {
  /** Work still to do. A job that is done is deleted. */
  jobs: {
    id: string;
    kind: JobKind;
    /** What it is about. A subject has one job of a kind at most. */
    subjectId: string;
    /** Whose operators are shown it if it stops. */
    facilityId: string;
    details: Json<unknown>;
    /** The first month whose statements it can change. Neither that one nor a later one locks until it is done. */
    touchesFrom: Month | null;
    /** When it was first due. Its waits grow, and its patience runs out, from then. */
    dueSince: Instant;
    /** When any process may take it: after a wait, or once a lease has lapsed. Null while it is stopped. */
    runAt: Instant | null;
    /** Names its latest run. An earlier run can no longer end it or put it off. */
    lease: string | null;
    /** Why it waits for a person. */
    stopped: 'gaveUp' | 'restored' | null;
    createdAt: Instant;
  };
}
