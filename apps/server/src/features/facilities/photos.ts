import { MAX_PHOTOS } from '@facility/domain/photos';
import { conflict, found, invalid } from '@facility/domain/refusal';
import type Sharp from 'sharp';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import { newId } from '../../database/ids';
import type { StaffActor } from '../auth/access';
import { lockFacility } from './facility';
import { deletePhoto, insertPhoto, listPhotoIds } from './photoRepository';

const MAX_MEGAPIXELS = 64;
const LONGEST_SIDE = 1600;

// Loaded late, since most runs never see a photo, and once, since blocking again would fail a photo being read.
let imageLibrary: Promise<typeof Sharp> | undefined;

async function loadImageLibrary(): Promise<typeof Sharp> {
  const { default: sharp } = await import('sharp');
  // Other formats, SVG among them, never reach a decoder.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
  return sharp;
}

/** Draws the picture afresh, upright and no larger than a screen. Nothing of its metadata survives that. */
async function redraw(bytes: Buffer): Promise<Buffer> {
  const sharp = await (imageLibrary ??= loadImageLibrary());
  try {
    // Cameras and editors write JPEGs that draw a decoder's warning, yet show whole.
    return await sharp(bytes, {
      failOn: 'error',
      limitInputPixels: MAX_MEGAPIXELS * 1_000_000,
      autoOrient: true,
    })
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  } catch {
    throw invalid(
      'unreadablePhoto',
      `Choose an undamaged JPEG, PNG or WebP photo of at most ${MAX_MEGAPIXELS} megapixels.`,
      'base64',
    );
  }
}

async function assertRoomForPhoto(db: Db, facilityId: string): Promise<void> {
  if ((await listPhotoIds(db, facilityId)).length >= MAX_PHOTOS) {
    throw conflict('tooManyPhotos', `A facility can have ${MAX_PHOTOS} photos. Remove one first.`);
  }
}

export async function addPhoto(
  { database, clock }: Context,
  { facility }: StaffActor,
  original: Buffer,
): Promise<{ id: string }> {
  await assertRoomForPhoto(database.db, facility.id);
  const bytes = await redraw(original);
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
