import { HOUR } from '@facility/domain/calendar';
import type { Context } from '../../context';
import type { JobKind } from '../../database/tables/jobs';
import { handlerOf } from './handler';
import type { JobHandlers } from './handler';
import { jobEvents, leaseJob, listDueJobs, removeLeased, updateLeased } from './repository';

/** Side by side, so that one that hangs holds up no other. */
const AT_ONCE = 20;
const LOOK_EVERY_MS = 2000;

/** Renewed while the job runs, so it lapses only when its process has died. */
export const LEASE_MS = 30_000;
export const SHORTEST_WAIT_MS = 5000;

/** A job that has been due for 4 minutes waits one more, and one due for 4 hours or longer waits an hour. */
const waitAfter = (dueFor: number): number =>
  Math.min(HOUR, Math.max(SHORTEST_WAIT_MS, Math.floor(dueFor / 4)));

interface Runner {
  context: Context;
  handlers: JobHandlers;
  report(error: unknown): void;
}

async function runJob({ context, handlers, report }: Runner, id: string): Promise<void> {
  const { database, clock } = context;
  const job = await database.write((tx) => leaseJob(tx, id, clock.now(), clock.now() + LEASE_MS));
  if (!job) return;
  const handler = handlerOf(handlers, job);

  let renewed: Promise<void> | undefined;
  const renewing = setInterval(() => {
    renewed = database.write((tx) => updateLeased(tx, job, { runAt: clock.now() + LEASE_MS })).catch(report);
  }, LEASE_MS / 3);
  const outcome = await handler
    .run(context, job)
    .finally(() => clearInterval(renewing))
    .catch(report);
  await renewed;

  const now = clock.now();
  const dueFor = now - job.dueSince;
  await database.write(async (tx) => {
    if (outcome === 'done') return removeLeased(tx, job);
    if (dueFor < handler.patience) return updateLeased(tx, job, { runAt: now + waitAfter(dueFor) });
    await updateLeased(tx, job, { stopped: 'gaveUp', runAt: null });
    return handler.onGiveUp?.(tx, context, job);
  });
}

/** A kind with a limit of its own takes no room from the others, which share theirs. */
function lanesOf(handlers: JobHandlers): { kinds: JobKind[]; width: number }[] {
  const kinds = Object.keys(handlers) as JobKind[];
  const shared = { kinds: kinds.filter((kind) => !handlers[kind].atOnce), width: AT_ONCE };
  const own = kinds.map((kind) => ({ kinds: [kind], width: handlers[kind].atOnce ?? 0 }));
  return [shared, ...own].filter((lane) => lane.kinds.length > 0 && lane.width > 0);
}

/** Runs the jobs that are due, once, and waits for them. */
export async function runDueJobs(runner: Runner): Promise<void> {
  const { database, clock } = runner.context;
  const due = await Promise.all(
    lanesOf(runner.handlers).map((lane) => listDueJobs(database.db, clock.now(), lane)),
  );
  await Promise.all(due.flat().map(({ id }) => runJob(runner, id)));
}

/** Runs jobs as they fall due, in any number of processes. Returns a function that lets those under way finish. */
export function watchJobs(runner: Runner): () => Promise<void> {
  const { database, clock } = runner.context;
  const lanes = lanesOf(runner.handlers).map((lane) => ({
    ...lane,
    running: new Map<string, Promise<void>>(),
  }));
  let isStopping = false;
  let wake = (): void => {};
  const onDue = (): void => wake();

  async function startDue({ running, ...lane }: (typeof lanes)[number]): Promise<void> {
    if (running.size >= lane.width) return;
    for (const { id } of await listDueJobs(database.db, clock.now(), lane)) {
      if (running.size >= lane.width || running.has(id)) continue;
      // Only a run that could be recorded looks for more at once: a full disk must not make this spin.
      const run = runJob(runner, id)
        .finally(() => running.delete(id))
        .then(onDue, runner.report);
      running.set(id, run);
    }
  }

  async function watch(): Promise<void> {
    while (!isStopping) {
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const timer = setTimeout(wake, LOOK_EVERY_MS);
      for (const lane of lanes) await startDue(lane).catch(runner.report);
      await woken;
      clearTimeout(timer);
    }
    await Promise.all(lanes.flatMap(({ running }) => [...running.values()]));
  }

  jobEvents.on('due', onDue);
  const watching = watch();
  return () => {
    isStopping = true;
    jobEvents.off('due', onDue);
    wake();
    return watching;
  };
}
