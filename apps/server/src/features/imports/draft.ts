// A draft is a file that has been read, and that has changed nothing yet.
import { HOUR } from '@facility/domain/calendar';
import { parsePhoneCountry } from '@facility/domain/contact';
import { conflict, found } from '@facility/domain/refusal';
import { foldForSearch } from '@facility/domain/search';
import { dayAt, offsetTableOf } from '@facility/domain/zones';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Context } from '../../context';
import type { Db, Tx } from '../../database/database';
import { emptyLog } from '../../database/emptyLog';
import { giveWay } from '../../database/giveWay';
import { newId } from '../../database/ids';
import { toJson } from '../../database/tables/columns';
import type { StaffActor } from '../../http/access';
import { listClassTypeRows, listPassTypeRows } from '../../records/catalog/repository';
import { assertNotClosed } from '../../records/facilities/approval';
import { countryOf } from '../../records/facilities/country';
import { lockFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import { packPart, unpackPart } from '../../records/imports/parts';
import type { ImportSettings, Part, PartContents } from '../../records/imports/parts';
import {
  deleteDraft,
  deleteParts,
  findPart,
  getImport,
  importJobOf,
  insertImport,
  insertParts,
  listDrafts,
  updateImport,
} from '../../records/imports/repository';
import type { Import } from '../../records/imports/repository';
import { addJob } from '../../records/jobs/repository';
import { listLevels } from '../../records/loyalty/repository';
import { Comparison } from './comparison';
import { readInProcess } from './reading/readInProcess';
import type { DraftChanges, Upload } from './schemas';

/** After its last change. */
const DRAFT_LIFETIME = HOUR;

export const inUse = <Entry extends { archivedAt: number | null }>(entries: Entry[]): Entry[] =>
  entries.filter(({ archivedAt }) => archivedAt === null);

export const readPart = async <List extends keyof PartContents>(
  db: Db,
  importId: string,
  list: List,
  position = 0,
): Promise<PartContents[List]> =>
  unpackPart<List>(found(await findPart(db, importId, list, position), 'import'));

export interface Reading extends Pick<Import, 'counts' | 'batches'> {
  parts: Part[];
}

async function read(
  { database: { db }, clock }: Context,
  { id: facilityId, timeZone, currency }: Facility,
  gzipped: Buffer,
  settings: ImportSettings,
): Promise<Reading> {
  const passTypes = inUse(await listPassTypeRows(db, facilityId));
  const classTypes = inUse(await listClassTypeRows(db, facilityId)).map(({ id, name, kind }) => ({
    id,
    name,
    isGroup: kind === 'group',
  }));
  const country = parsePhoneCountry(settings.country);
  const destination = {
    today: dayAt(clock.now(), timeZone),
    offsets: offsetTableOf(timeZone),
    currency,
    country,
    passTypes,
    classTypes,
  };
  const parts: Part[] = [];
  const comparison = new Comparison(db, facilityId);
  async function take(part: Part): Promise<void> {
    parts.push(part);
    if (part.list !== 'people') return;
    await giveWay();
    await comparison.add(unpackPart<'people'>(part.bytes));
  }
  const { columns, headings, questions, ...file } = await readInProcess(
    { gzipped, destination, settings },
    take,
  );
  const { counts, rows, passNames, levelNames } = comparison;
  for (const { name } of inUse(await listLevels(db, facilityId))) levelNames.delete(foldForSearch(name));
  return {
    counts: toJson({ ...counts, ...file.counts }),
    batches: parts.filter(({ list }) => list === 'people').length,
    parts: [
      packPart('preview', 0, { settings, columns, headings, questions, ...rows }),
      packPart('terms', 0, {
        currency,
        newPassTypes: file.passTypes.filter(({ name }) => passNames.has(foldForSearch(name))),
        knownPassTypes: passTypes.map(({ id, name }) => ({ id, name })),
        newLevels: file.levels.filter((name) => levelNames.has(foldForSearch(name))),
      }),
      ...parts,
    ],
  };
}

const expireLater = (tx: Tx, facilityId: string, id: string, now: number): Promise<void> =>
  addJob(tx, { ...importJobOf(id), facilityId, details: null }, { now, runAt: now + DRAFT_LIFETIME });

/** It takes the place of the draft that the caller had. */
export async function uploadFile(
  context: Context,
  actor: StaffActor,
  upload: Upload,
): Promise<{ id: string }> {
  const { facility, userId } = actor;
  assertNotClosed(facility);
  const bytes = await promisify(gzip)(Buffer.from(upload.base64, 'base64'), { level: 1 });
  const settings = { country: upload.country ?? countryOf(facility), answers: {} };
  const { parts, ...reading } = await read(context, facility, bytes, settings);
  return context.database.write(async (tx) => {
    await lockFacility(tx, facility.id, 'exclusive');
    for (const draft of await listDrafts(tx)) {
      if (draft.facilityId === facility.id && draft.userId === userId) await deleteDraft(tx, draft.id);
    }
    const [id, now] = [newId(), context.clock.now()];
    const { fileName } = upload;
    const facilityId = facility.id;
    await insertImport(tx, {
      id,
      facilityId,
      userId,
      fileName,
      state: 'draft',
      revision: 1,
      createdAt: now,
      ...reading,
    });
    await insertParts(tx, id, [{ list: 'file', position: 0, contacts: '', bytes }, ...parts]);
    await expireLater(tx, facilityId, id, now);
    return { id };
  });
}

export function assertDraft({ state, revision }: Import, seen = revision): void {
  if (state !== 'draft') throw conflict('importNotDraft');
  if (seen !== revision) throw conflict('importChanged');
}

/** Answers are added to the earlier ones. Another sheet has other columns, so choosing one matches them afresh. */
export async function readAgain(
  context: Context,
  facility: Facility,
  draft: Import,
  changes: DraftChanges,
): Promise<Reading> {
  const { db } = context.database;
  const { settings: before, questions } = await readPart(db, draft.id, 'preview');
  const asked = questions.flatMap(({ id }) =>
    before.answers[id] === undefined ? [] : [[id, before.answers[id]]],
  );
  const answers = { ...(Object.fromEntries(asked) as ImportSettings['answers']), ...changes.answers };
  const isSameSheet = answers.sheet === before.answers.sheet;
  return read(context, facility, found(await findPart(db, draft.id, 'file'), 'import'), {
    country: changes.country ?? before.country,
    columns: changes.columns ?? (isSameSheet ? before.columns : undefined),
    answers,
  });
}

export async function saveReading(tx: Tx, draft: Import, { parts, ...reading }: Reading): Promise<void> {
  await deleteParts(tx, draft.id, ['preview', 'terms', 'rows', 'toCheck', 'people']);
  await insertParts(tx, draft.id, parts);
  await updateImport(tx, draft.id, { revision: draft.revision + 1, ...reading });
}

export async function changeDraft(
  context: Context,
  { facility }: StaffActor,
  id: string,
  changes: DraftChanges,
): Promise<void> {
  const { database, clock } = context;
  const draft = await getImport(database.db, facility.id, id);
  assertDraft(draft);
  const reading = await readAgain(context, facility, draft, changes);
  await database.write(async (tx) => {
    await lockFacility(tx, facility.id, 'exclusive');
    assertDraft(await getImport(tx, facility.id, id), draft.revision);
    await saveReading(tx, draft, reading);
    await expireLater(tx, facility.id, id, clock.now());
  });
}

export async function discardDraft(
  { database }: Context,
  { facility }: StaffActor,
  id: string,
): Promise<void> {
  await database.write(async (tx) => {
    await lockFacility(tx, facility.id, 'exclusive');
    assertDraft(await getImport(tx, facility.id, id));
    await deleteDraft(tx, id);
  });
  await emptyLog(database);
}
