import type { Db } from '../../database/database';
import type { NewRow, Row } from '../../database/tables';
import { isNotHidden } from './publicRepository';

export async function listPhotoIds(db: Db, facilityId: string): Promise<string[]> {
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('facilityId', '=', facilityId)
    .where(isNotHidden('photos'))
    .orderBy('id')
    .execute();
  return photos.map((photo) => photo.id);
}

export async function insertPhoto(db: Db, photo: NewRow<'photos'>): Promise<void> {
  await db.insertInto('photos').values(photo).execute();
}

export const findPhoto = (db: Db, id: string): Promise<Row<'photos'> | undefined> =>
  db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();

export const deletePhoto = (db: Db, facilityId: string, id: string): Promise<{ id: string } | undefined> =>
  db
    .deleteFrom('photos')
    .where('id', '=', id)
    .where('facilityId', '=', facilityId)
    .returning('id')
    .executeTakeFirst();
