import { fromBasisPoints, toBasisPoints } from '@facility/domain/money';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { StaffActor } from '../../http/access';
import { archivedAt, assertFitsAmong } from '../../records/catalog/entries';
import { lockFacility } from '../../records/facilities/facility';
import { getLevel, listLevels, saveLevel } from '../../records/loyalty/repository';
import type { Level } from '../../records/loyalty/repository';
import { clearLevel, restoreLevel } from '../../records/members/repository';
import type { LevelChanges, LevelView, NewLevel } from './schemas';

export const toLevelView = (level: Level): LevelView => ({
  ...level,
  mileageRatePct: fromBasisPoints(level.mileageBasisPoints),
  archived: level.archivedAt !== null,
});

async function save(tx: Tx, level: Level): Promise<LevelView> {
  assertFitsAmong(level, await listLevels(tx, level.facilityId), 'level');
  await saveLevel(tx, level);
  return toLevelView(level);
}

export const createLevel = ({ database }: Context, actor: StaffActor, input: NewLevel): Promise<LevelView> =>
  database.write(async (tx) => {
    const { id: facilityId } = await lockFacility(tx, actor.facility.id, 'exclusive');
    const highest = (await listLevels(tx, facilityId)).at(-1)?.rank ?? 0;
    return save(tx, {
      id: newId(),
      facilityId,
      name: input.name,
      rank: input.rank ?? Math.min(highest + 1, 1000),
      mileageBasisPoints: toBasisPoints(input.mileageRatePct),
      archivedAt: null,
    });
  });

/** Archiving a level takes its members off it, which ends its mileage and coupons for them, until it is restored. */
export const changeLevel = (
  { database, clock }: Context,
  actor: StaffActor,
  levelId: string,
  changes: LevelChanges,
): Promise<LevelView> =>
  database.write(async (tx) => {
    const { id: facilityId } = await lockFacility(tx, actor.facility.id, 'exclusive');
    const level = await getLevel(tx, facilityId, levelId);
    const { name, rank, mileageRatePct } = { ...toLevelView(level), ...changes };
    if (changes.archived) await clearLevel(tx, facilityId, levelId);
    if (changes.archived === false) await restoreLevel(tx, facilityId, levelId);
    return save(tx, {
      ...level,
      name,
      rank,
      mileageBasisPoints: toBasisPoints(mileageRatePct),
      archivedAt: archivedAt(level, changes.archived, clock.now()),
    });
  });
