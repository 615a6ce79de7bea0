import { conflict } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import type { StaffActor } from '../../http/access';
import { assertStillOwner, lockFacility } from '../../records/facilities/facility';
import { countOwnedFacilities, updateFacility } from '../../records/facilities/repository';

const MAX_OWNED_FACILITIES = 50;

export async function assertRoomToOwn(db: Db, userId: string): Promise<void> {
  if ((await countOwnedFacilities(db, userId)) >= MAX_OWNED_FACILITIES) {
    throw conflict({ code: 'tooManyFacilities', limit: MAX_OWNED_FACILITIES });
  }
}

export function reopenFacility({ database }: Context, actor: StaffActor): Promise<void> {
  return database.write(async (tx) => {
    assertStillOwner(await lockFacility(tx, actor.facility.id, 'exclusive'), actor);
    await updateFacility(tx, actor.facility.id, { closedAt: null });
  });
}
