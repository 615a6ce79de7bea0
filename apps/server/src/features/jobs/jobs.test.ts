import { DAY, HOUR, MINUTE } from '@facility/domain/calendar';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addJob } from '../../records/jobs/repository';
import { LEASE_MS, runDueJobs, watchJobs } from '../../records/jobs/runner';
import { deskForTest } from '../../testing/desk';
import { studioForTest } from '../../testing/forTest';

/** A kind of job that does what `run` says. */
async function givenJobs(run) {
  const { context, clock, db, ...studio } = await studioForTest();
  const { id: facilityId } = await studio.facility();
  const runner = { context, handlers: { trial: { run: vi.fn(run), patience: DAY } }, report: vi.fn() };
  const add = (tx, details = null, subjectId = 'one') =>
    addJob(tx, { kind: 'trial', subjectId, facilityId, details }, { now: clock.now() });
  const rows = () => db.selectFrom('jobs').selectAll().execute();
  return { clock, runner, add, rows, write: context.database.write, run: runner.handlers.trial.run };
}

test('a job that keeps failing waits longer each time, and then stops', async () => {
  const { clock, runner, add, rows, write } = await givenJobs(() => Promise.reject(new Error('No answer')));
  await write(add);
  const waits = [];
  for (;;) {
    await runDueJobs(runner);
    const [{ runAt }] = await rows();
    if (runAt === null) break;
    waits.push(runAt - clock.now());
    clock.set(runAt);
  }
  expect([waits[0], waits.at(-1)]).toEqual([5000, HOUR]);
  expect(waits).toEqual(waits.toSorted((a, b) => a - b));
  expect(runner.report).toHaveBeenCalledTimes(waits.length + 1);
  await write(add);
  expect(await rows()).toMatchObject([{ stopped: 'gaveUp', runAt: null }]);
});

test('one process takes a job, and another only once the lease has lapsed', async () => {
  const answers = [];
  const { clock, runner, add, rows, write } = await givenJobs(
    () => new Promise((done) => answers.push(done)),
  );
  await write(add);
  const first = [runDueJobs(runner), runDueJobs(runner)];
  await Promise.race(first);
  await expect.poll(() => answers.length).toBe(1);

  clock.advance(LEASE_MS);
  const second = runDueJobs(runner);
  await expect.poll(() => answers.length).toBe(2);
  answers[0]('notYet');
  await Promise.all(first);
  expect(await rows()).toMatchObject([{ runAt: clock.now() + LEASE_MS }]);
  answers[1]('done');
  await second;
  expect(await rows()).toEqual([]);
});

test('a commit starts its job without a timer, a batch goes on by itself, and one that hangs holds up neither', async () => {
  let finish;
  const { runner, add, rows, write, run } = await givenJobs(async (_context, { details }) => {
    if (details === 'hangs') await new Promise((resolve) => (finish = resolve));
    else if (details < 3) await write((tx) => add(tx, details + 1));
    return 'done';
  });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const stop = watchJobs(runner);
  await write((tx) => add(tx, 'undone').then(() => Promise.reject(new Error('Refused')))).catch(() => {});
  await write((tx) => add(tx, 'hangs', 'another'));
  await write((tx) => add(tx, 1));
  while (run.mock.calls.length < 4) await sleep(5);
  finish();
  await stop();
  expect(run.mock.calls.map(([, { details }]) => details).sort()).toEqual([1, 2, 3, 'hangs']);
  expect(await rows()).toEqual([]);
});

test('a refund that the service never answers is shown to the operators, who can send it again', async () => {
  const { owner, path, member, payments, clock, buyInApp, refund, readPass, runJobs } = await deskForTest();
  const listed = async () => (await owner.get(`${path}/stopped-jobs`)).items;
  const { membershipId } = await buyInApp();
  payments.outcome = 'timeout';
  const { id } = (await refund(membershipId, 120_000)).body;
  clock.advance(MINUTE);
  await runJobs();
  expect(await listed()).toEqual([]);
  clock.advance(5 * DAY);
  await runJobs();
  const [job] = await listed();
  expect(job).toMatchObject({
    ...{ kind: 'refund', subjectId: id, amount: 120_000, wasRestored: false, day: '2026-09-15' },
    member: { id: member.id, name: 'Minji' },
  });

  payments.outcome = 'paid';
  await owner.post(`${path}/stopped-jobs/${job.id}/resume`);
  expect((await owner.try.delete(`${path}/stopped-jobs/${job.id}`)).status).toBe(404);
  await runJobs();
  expect([await listed(), payments.taken, (await readPass(membershipId)).status]).toEqual([
    [],
    80_000,
    'refunded',
  ]);
});
