import { fromBasisPoints, toBasisPoints } from '@facility/domain/money';
import { conflict } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Db, Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { StaffActor } from '../auth/access';
import { archivedAt, assertFitsAmong } from '../catalog/entries';
import { lockFacility } from '../facilities/facility';
import { clearLevel, getLevel, listLevels, saveLevel } from './repository';
import type { Level } from './repository';
import type { LevelChanges, LevelView, NewLevel } from './schemas';

export const toLevelView = (level: Level): LevelView => ({
  ...level,
  mileageRatePct: fromBasisPoints(level.mileageBasisPoints),
  archived: level.archivedAt !== null,
});

export async function getLevelInUse(db: Db, facilityId: string, levelId: string): Promise<Level> {
  const level = await getLevel(db, facilityId, levelId);
  if (level.archivedAt !== null) throw conflict('levelArchived', `${level.name} is archived.`, 'levelId');
  return level;
}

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

/** Archiving a level takes its members off it, which ends its mileage and coupons for them. */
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
    return save(tx, {
      ...level,
      name,
      rank,
      mileageBasisPoints: toBasisPoints(mileageRatePct),
      archivedAt: archivedAt(level, changes.archived, clock.now()),
    });
  });
