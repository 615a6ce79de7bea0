import type { Context } from '../../context';
import type { Db, Tx } from '../../database/database';
import type { JobKind } from '../../database/tables/jobs';
import type { Job } from './repository';

/** What a person needs to see to decide about a stopped job. */
export interface JobSubject {
  name: string;
  member: { id: string; name: string } | null;
  amount: number | null;
}

export interface JobHandler<Kind extends JobKind = JobKind> {
  /** Must be safe to run twice, also at once. A throw is logged, and counts as `notYet`. */
  run(context: Context, job: Job<Kind>): Promise<'done' | 'notYet'>;
  /** How long it is tried for, in milliseconds, before it stops and is shown to the operators. */
  patience: number;
  /** For work that waits on others and can pile up: how many run side by side, apart from every other kind. */
  atOnce?: number;
  /** Runs in the write that stops it. */
  onGiveUp?(tx: Tx, context: Context, job: Job): Promise<void>;
  describe(db: Db, job: Job<Kind>): Promise<JobSubject>;
  /** For work that leaves something half done if a person drops it. Gives the writes that tidy that up. */
  prepareDrop?(context: Context, job: Job<Kind>): Promise<(tx: Tx) => Promise<unknown>>;
  /** For work that cannot be left half done. `prepareDrop` takes out the part that moves money, and the rest runs. */
  goesOnWhenDropped?: boolean;
}

export type JobHandlers = { [Kind in JobKind]: JobHandler<Kind> };

export const handlerOf = (handlers: JobHandlers, { kind }: Job): JobHandler => handlers[kind];
