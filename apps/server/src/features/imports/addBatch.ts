// One batch of people, in the caller's transaction. They are matched again here, under the facility's lock, so two
// imports of one file add each person once.
import type { Instant } from '@facility/domain/calendar';
import { matchPeople } from '@facility/domain/imports/matching';
import type { Match } from '@facility/domain/imports/matching';
import type { PassRead, Person } from '@facility/domain/imports/reading';
import { offerOf } from '@facility/domain/imports/reading';
import { foldForSearch } from '@facility/domain/search';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { Row } from '../../database/tables';
import { toFlag, toJson } from '../../database/tables/columns';
import { listPassTypeRows, savePassType } from '../../records/catalog/repository';
import type { Facility } from '../../records/facilities/facility';
import type { PartContents } from '../../records/imports/parts';
import { insertImportedRecords } from '../../records/imports/repository';
import type { Import } from '../../records/imports/repository';
import { addMileage } from '../../records/loyalty/mileageRepository';
import { listLevels, saveLevel } from '../../records/loyalty/repository';
import { insertMembers } from '../../records/members/bulkRepository';
import { isPhone } from '../../records/members/contactRepository';
import { nameColumns, phoneColumns } from '../../records/members/ownRepository';
import { insertPasses } from '../../records/passes/bulkRepository';
import { passColumns } from '../../records/passes/issuePass';
import { deriveFromPasses } from '../../records/sales/renewals';
import { inUse } from './draft';
import { listKnownMembers } from './knownRepository';

export interface Batch {
  facility: Facility;
  running: Import;
  terms: PartContents['terms'];
  people: Person[];
  now: Instant;
}

const byName = <Entry extends { name: string }>(entries: Entry[]): Map<string, Entry> =>
  new Map(entries.map((entry) => [foldForSearch(entry.name), entry]));

/** Gives the pass type of each name. What it has to make, it notes in `made`. */
async function providePassTypes(
  tx: Tx,
  { facility, terms }: Batch,
  passes: PassRead[],
  made: string[],
): Promise<Map<string, Row<'passTypes'>>> {
  const all = await listPassTypeRows(tx, facility.id);
  const types = byName(inUse(all));
  const known = byName(terms.knownPassTypes);
  for (const [key, pass] of byName(passes)) {
    const previewed = all.find(({ id }) => id === known.get(key)?.id);
    if (previewed) types.set(key, previewed);
    if (types.has(key)) continue;
    const { classTypeIds = [], ...offer } = { ...offerOf(pass), ...byName(terms.newPassTypes).get(key) };
    const row = {
      ...offer,
      ...{
        id: newId(),
        facilityId: facility.id,
        allowedClassTypeIds: toJson(classTypeIds),
        archivedAt: null,
      },
      ...({ deskOnly: 1, firstTimersOnly: 0 } as const),
    };
    await savePassType(tx, row);
    types.set(key, row);
    made.push(row.id);
  }
  return types;
}

async function provideLevels(tx: Tx, facilityId: string, people: Person[], made: string[]) {
  const all = await listLevels(tx, facilityId);
  const levels = byName(inUse(all));
  let rank = all.at(-1)?.rank ?? 0;
  for (const { level: name } of people) {
    if (name === null || levels.has(foldForSearch(name))) continue;
    rank = Math.min(rank + 1, 1000);
    const level = { id: newId(), facilityId, name, rank, mileageBasisPoints: 0, archivedAt: null };
    await saveLevel(tx, level);
    levels.set(foldForSearch(name), level);
    made.push(level.id);
  }
  return levels;
}

type Placed = Match & { id: string };

async function addMembers(tx: Tx, { facility, now }: Batch, fresh: Placed[], made: string[]): Promise<void> {
  const people = fresh.map(({ person }) => person);
  const levels = await provideLevels(tx, facility.id, people, made);
  const members = fresh.map(({ id, person: { name, contacts, kioskPhone, notes, level } }) => ({
    row: {
      id,
      facilityId: facility.id,
      notes,
      levelId: level === null ? null : levels.get(foldForSearch(level))?.id,
      inflowSource: 'other' as const,
      createdAt: now,
      ...nameColumns(name),
      ...phoneColumns(kioskPhone ?? contacts.find(isPhone) ?? null),
    },
    contacts,
  }));
  await insertMembers(tx, members);
  for (const { id: memberId, person } of fresh) {
    await addMileage(tx, { memberId, delta: person.mileage ?? 0, cause: 'imported', at: now });
  }
}

export async function addBatch(
  tx: Tx,
  batch: Batch,
): Promise<{ members: number; passes: number; made: string[] }> {
  const { facility, running, people, now } = batch;
  const made: string[] = [];
  const matches = matchPeople(people, await listKnownMembers(tx, running, people));
  const placed = matches.map((match) => ({ id: match.memberId ?? newId(), ...match }));
  const fresh = placed.filter(({ memberId }) => memberId === null);
  await addMembers(tx, batch, fresh, made);

  const passes = placed.flatMap((holder) => holder.newPasses.map((pass) => ({ id: newId(), holder, pass })));
  const types = await providePassTypes(
    tx,
    batch,
    passes.map(({ pass }) => pass),
    made,
  );
  const by = { userId: running.userId };
  const rows = passes.map(({ id, holder, pass }) => {
    const { name, startsOn, endsOn, value, remainingSessions, freezes } = pass;
    const type = types.get(foldForSearch(name));
    if (!type) throw new Error('A pass has no type');
    const passType = { ...type, ...offerOf(pass) };
    const order = { facility, memberId: holder.id, passType, purchaseId: null, value, startsOn, by, now };
    return {
      row: { id, endsOn, ...passColumns({ origin: 'carriedOver', ...order }), remainingSessions },
      freezes,
    };
  });
  await insertPasses(tx, rows, by);
  for (const { memberId, newPasses } of placed) {
    if (memberId && newPasses.length > 0) await deriveFromPasses(tx, facility, memberId);
  }

  const passless = fresh.filter(({ newPasses }) => newPasses.length === 0);
  const records = [...passes, ...passless.map((holder) => ({ id: null, holder, pass: null }))];
  await insertImportedRecords(
    tx,
    records.map(({ id, holder, pass }, position) => ({
      importId: running.id,
      batch: running.batchesDone,
      position,
      memberId: holder.id,
      isNewMember: toFlag(holder.memberId === null),
      membershipId: id,
      startsOn: pass?.startsOn ?? null,
      endsOn: pass?.endsOn ?? null,
      wasOnHold: toFlag(pass?.wasOnHold ?? false),
    })),
  );
  return { members: fresh.length, passes: passes.length, made };
}
