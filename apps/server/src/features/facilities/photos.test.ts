import { MAX_PHOTO_CHARACTERS, MAX_PHOTOS } from '@facility/domain/photos';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { studioForTest } from '../../testing/forTest';

const picture = (width = 8, height = 8) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

async function given() {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const upload = (bytes) =>
    facility.owner.try.post(`${facility.path}/photos`, { base64: bytes.toString('base64') });
  return { ...facility, studio, upload };
}

it('serves a photo upright, scaled down and without its location, until it is removed', async () => {
  const { studio, owner, path, upload } = await given();
  const original = await picture(3200, 1600)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  const { id } = (await upload(original)).body;

  const served = await studio.nobody.try.get(`/photos/${id}`);
  expect(served.headers).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': expect.stringContaining('immutable'),
  });
  const { width, height, exif, xmp } = await sharp(served.body).metadata();
  expect({ width, height, exif, xmp }).toEqual({ width: 800, height: 1600 });

  const other = await studio.facility();
  expect((await other.owner.try.delete(`${other.path}/photos/${id}`)).status).toBe(404);
  await owner.delete(`${path}/photos/${id}`);
  expect((await studio.nobody.try.get(`/photos/${id}`)).status).toBe(404);
});

it('takes a JPEG with stray bytes between its parts, but not one that is cut short', async () => {
  const { upload } = await given();
  const jpeg = await picture(800, 800).jpeg().toBuffer();
  const tables = jpeg.indexOf(Buffer.from([0xff, 0xdb]));
  const padded = Buffer.concat([jpeg.subarray(0, tables), Buffer.from([1, 2, 3]), jpeg.subarray(tables)]);
  expect((await upload(padded)).status).toBe(201);
  expect((await upload(jpeg.subarray(0, jpeg.length / 2))).body.code).toBe('unreadablePhoto');
});

it('refuses other formats, damaged files and files over the limit', async () => {
  const { owner, path, upload } = await given();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>');
  const cutShort = (await picture(400, 400).png().toBuffer()).subarray(0, 200);
  for (const bytes of [svg, await picture().gif().toBuffer(), cutShort, Buffer.alloc(0)]) {
    expect((await upload(bytes)).body.code).toBe('unreadablePhoto');
  }
  const base64 = 'A'.repeat(MAX_PHOTO_CHARACTERS + 2000);
  expect((await owner.try.post(`${path}/photos`, { base64 })).status).toBe(413);
});

it('keeps to the number of photos, even when they arrive together', async () => {
  const { owner, path, upload } = await given();
  const [png, webp] = [await picture().png().toBuffer(), await picture().webp().toBuffer()];
  const answers = await Promise.all(
    Array.from({ length: MAX_PHOTOS + 2 }, (_, index) => upload(index % 2 ? png : webp)),
  );
  expect(answers.flatMap(({ body }) => body.code ?? [])).toEqual(['tooManyPhotos', 'tooManyPhotos']);
  expect((await owner.get(`${path}/setup`)).photoIds).toHaveLength(MAX_PHOTOS);
});
