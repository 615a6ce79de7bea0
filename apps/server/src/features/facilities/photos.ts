import { MAX_PHOTOS } from '@facility/domain/photos';
import { conflict, found } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import { newId } from '../../database/ids';
import type { StaffActor } from '../../http/access';
import { lockFacility } from '../../records/facilities/facility';
import { deletePhoto, insertPhoto, listPhotoIds } from '../../records/facilities/photoRepository';
import { redrawPhoto } from './redrawPhoto';

async function assertRoomForPhoto(db: Db, facilityId: string): Promise<void> {
  if ((await listPhotoIds(db, facilityId)).length >= MAX_PHOTOS) {
    throw conflict({ code: 'tooManyPhotos', limit: MAX_PHOTOS });
  }
}

export async function addPhoto(
  context: Context,
  actor: StaffActor,
  original: Buffer,
): Promise<{ id: string }> {
  await assertRoomForPhoto(context.database.db, actor.facility.id);
  return keepPhoto(context, actor, await redrawPhoto(original));
}

/** `bytes` is a WebP that this server drew. */
export function keepPhoto(
  { database, clock }: Context,
  { facility }: StaffActor,
  bytes: Buffer,
): Promise<{ id: string }> {
  return database.write(async (tx) => {
    await lockFacility(tx, facility.id, 'exclusive');
    await assertRoomForPhoto(tx, facility.id);
    const id = newId();
    await insertPhoto(tx, {
      id,
      facilityId: facility.id,
      mediaType: 'image/webp',
      bytes,
      createdAt: clock.now(),
    });
    return { id };
  });
}

export async function removePhoto({ database }: Context, actor: StaffActor, photoId: string): Promise<void> {
  await database.write(async (tx) => found(await deletePhoto(tx, actor.facility.id, photoId), 'photo'));
}
