// Carries an import out, or undoes it. Each batch is one transaction that also moves `batchesDone`, so none is done twice.
import { HOUR } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { conflict } from '@facility/domain/refusal';
import { foldForSearch } from '@facility/domain/search';
import type { Context } from '../../context';
import type { Database, Tx } from '../../database/database';
import { emptyLog } from '../../database/emptyLog';
import { giveWay } from '../../database/giveWay';
import { writeBatch } from '../../database/pace';
import { noteGrowth } from '../../database/statistics';
import { fromJson, toJson } from '../../database/tables/columns';
import type { StaffActor } from '../../http/access';
import { MAX_CATALOG_ITEMS } from '../../records/catalog/limits';
import { listPassTypeRows } from '../../records/catalog/repository';
import { assertNotClosed } from '../../records/facilities/approval';
import { lockFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import type { PartContents } from '../../records/imports/parts';
import {
  deleteDraft,
  deleteParts,
  deleteImport,
  findImport,
  getImport,
  importJobOf,
  updateImport,
} from '../../records/imports/repository';
import type { Import } from '../../records/imports/repository';
import type { JobHandler } from '../../records/jobs/handler';
import { addJob, findJob, removeJob } from '../../records/jobs/repository';
import { listLevels } from '../../records/loyalty/repository';
import { addBatch } from './addBatch';
import { assertDraft, inUse, readAgain, readPart, saveReading } from './draft';
import type { Confirmation } from './schemas';
import { archiveMade, undoBatch } from './undoBatch';
import { listUsed } from './usedRepository';

/** A carried-over pass can make a renewal of a sale in any open month. */
const EVERY_MONTH = '2000-01';

async function stepped(tx: Tx, facility: Facility, work: Import, now: Instant): Promise<Import> {
  const { id, state, batchesDone } = work;
  const counts = fromJson(work.counts);
  const counted = (
    { members, passes }: { members: number; passes: number },
    sign: number,
  ): Import['counts'] =>
    toJson({
      ...counts,
      newMembers: counts.newMembers + sign * members,
      newPasses: counts.newPasses + sign * passes,
    });
  if (state === 'undoing') {
    if (batchesDone === 0) return { ...work, state: 'undone' };
    const taken = await undoBatch(tx, facility, work, now);
    const after = batchesDone === 1 ? 'undone' : state;
    return { ...work, state: after, batchesDone: batchesDone - 1, counts: counted(taken, -1) };
  }
  const terms = await readPart(tx, id, 'terms');
  // Its amounts would be wrong in another currency, and a closed facility takes no members.
  const mustStop = terms.currency !== facility.currency || facility.closedAt !== null;
  if (mustStop || batchesDone === work.batches) return { ...work, state: 'done' };
  const people = await readPart(tx, id, 'people', batchesDone);
  const added = await addBatch(tx, { facility, running: work, terms, people, now });
  await deleteParts(tx, id, ['people'], batchesDone);
  return {
    ...work,
    state: batchesDone + 1 === work.batches ? 'done' : state,
    batchesDone: batchesDone + 1,
    counts: counted(added, 1),
    made: toJson([...fromJson(work.made), ...added.made]),
  };
}

/** Does one batch, and leaves a job for the rest. Says whether there is any. */
async function step(tx: Tx, facility: Facility, work: Import, now: Instant): Promise<boolean> {
  const { id, userId, state, batchesDone, counts, made } = await stepped(tx, facility, work, now);
  await updateImport(tx, id, { userId, state, batchesDone, counts, made });
  if (state === 'running' || state === 'undoing') {
    const job = { ...importJobOf(id), facilityId: facility.id, details: null, touchesFrom: EVERY_MONTH };
    await addJob(tx, job, { now });
    return true;
  }
  await (state === 'done' ? deleteParts(tx, id) : archiveMade(tx, work, now));
  await removeJob(tx, importJobOf(id));
  return false;
}

/** After the last batch, no copy of the file, or of a member who was taken back, may stay in the log. */
async function tidyLog(database: Database, hasMore: boolean): Promise<void> {
  if (!hasMore) await emptyLog(database);
}

async function assertRoomInCatalog(tx: Tx, facilityId: string, terms: PartContents['terms']): Promise<void> {
  const lists = [
    ['pass', await listPassTypeRows(tx, facilityId), terms.newPassTypes.map(({ name }) => name)],
    ['level', await listLevels(tx, facilityId), terms.newLevels],
  ] as const;
  for (const [thing, entries, added] of lists) {
    const held = inUse<(typeof entries)[number]>(entries).map(({ name }) => name);
    if (new Set([...held, ...added].map(foldForSearch)).size > MAX_CATALOG_ITEMS) {
      throw conflict({ code: 'catalogFull', thing, limit: MAX_CATALOG_ITEMS });
    }
  }
}

/** The request does the first batch itself. Confirming an import that has begun changes nothing. */
export async function confirmImport(
  context: Context,
  { facility: seen, userId }: StaffActor,
  id: string,
  { answers = {}, revision }: Confirmation,
): Promise<void> {
  const { database, clock } = context;
  const before = await getImport(database.db, seen.id, id);
  const isAnswered = before.state === 'draft' && Object.keys(answers).length > 0;
  const reading = isAnswered ? await readAgain(context, seen, before, { answers }) : undefined;
  const hasMore = await database.write(async (tx) => {
    const facility = await lockFacility(tx, seen.id, 'exclusive');
    const draft = await getImport(tx, facility.id, id);
    if (draft.state === 'running' || draft.state === 'done') return true;
    assertNotClosed(facility);
    assertDraft(draft, revision ?? before.revision);
    if (reading) await saveReading(tx, draft, reading);

    const open = (await readPart(tx, id, 'preview')).questions.find(({ answer }) => answer === null);
    if (open) throw conflict({ code: 'questionOpen', question: open.id }, 'answers');
    const terms = await readPart(tx, id, 'terms');
    if (terms.currency !== facility.currency) throw conflict('importChanged.currency');
    await assertRoomInCatalog(tx, facility.id, terms);

    await deleteParts(tx, id, ['file', 'preview', 'rows', 'toCheck']);
    // The job that would have dropped the draft may have been stopped by a restore.
    await removeJob(tx, importJobOf(id));
    const read = await getImport(tx, facility.id, id);
    const counts = toJson({ ...fromJson(read.counts), newMembers: 0, newPasses: 0 });
    return step(tx, facility, { ...read, state: 'running', userId, counts }, clock.now());
  });
  await tidyLog(database, hasMore);
}

export async function undoImport(
  { database, clock }: Context,
  { facility: { id: facilityId }, userId }: StaffActor,
  id: string,
): Promise<void> {
  const { state, batchesDone } = await getImport(database.db, facilityId, id);
  for (let batch = 0; state === 'done' && batch < batchesDone; batch += 1) {
    const [used] = await listUsed(database.db, id, batch);
    if (used) throw conflict({ code: 'importUsed', name: used.name });
    await giveWay();
  }
  const hasMore = await database.write(async (tx) => {
    const facility = await lockFacility(tx, facilityId, 'exclusive');
    const done = await getImport(tx, facilityId, id);
    if (done.state === 'undoing' || done.state === 'undone') return true;
    if (done.state !== 'done' || state !== 'done') throw conflict('importNotFinished');
    return step(tx, facility, { ...done, state: 'undoing', userId }, clock.now());
  });
  await tidyLog(database, hasMore);
}

const GROWING_TABLES = ['members', 'memberContacts', 'memberships', 'importedRecords'] as const;
/** In batches. At each, the import has added several times what it had at the one before. */
const MILESTONES = [5, 25, 125];

export const importJob: JobHandler<'import'> = {
  patience: HOUR,

  async run({ database, clock }, { subjectId, facilityId, lease }) {
    let hasGrown = false;
    const hasMore = await writeBatch({ database, clock }, async (tx) => {
      const facility = await lockFacility(tx, facilityId, 'exclusive');
      const work = await findImport(tx, facilityId, subjectId);
      // A draft that was changed meanwhile has a later job, and a batch that another run did has left its own.
      if (!work || (await findJob(tx, importJobOf(subjectId)))?.lease !== lease) return true;
      hasGrown = work.state === 'running' && MILESTONES.includes(work.batchesDone);
      if (work.state !== 'draft') return step(tx, facility, work, clock.now());
      await deleteDraft(tx, subjectId);
      return false;
    });
    await tidyLog(database, hasMore);
    if (hasGrown) await noteGrowth(database, GROWING_TABLES);
    return 'done';
  },

  describe: async (db, { facilityId, subjectId }) => ({
    name: (await getImport(db, facilityId, subjectId)).fileName,
    member: null,
    amount: null,
  }),

  // It ends where it is, and what was added stays, to be undone or completed by importing the file again.
  prepareDrop: (_context, { facilityId, subjectId }) =>
    Promise.resolve(async (tx) => {
      await lockFacility(tx, facilityId, 'exclusive');
      const { state } = await getImport(tx, facilityId, subjectId);
      await deleteParts(tx, subjectId);
      await (state === 'draft'
        ? deleteImport(tx, subjectId)
        : updateImport(tx, subjectId, { state: 'done' }));
    }),
};
