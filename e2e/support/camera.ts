import { mkdtempSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { launchOptions } from './chromium';
import { test } from './index';

const [WIDTH, HEIGHT] = [640, 480];

/** One still frame in the format that Chromium's fake camera plays: brightness, then two blank colour planes. */
async function toVideo(picture: Buffer): Promise<Buffer> {
  const brightness = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
}

/** Tests in a browser that has a camera. `holdUp(picture)` sets what it sees from the next time it starts. */
export const testWithCamera = test.extend<
  { holdUp: (picture: Buffer) => Promise<void> },
  { videoFile: string }
>({
  videoFile: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'camera-'));
      await use(join(folder, 'view.y4m'));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ videoFile }, use) => {
      const flags = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoFile}`];
      return use({ ...launchOptions, args: [...launchOptions.args, ...flags] });
    },
    { scope: 'worker' },
  ],
  holdUp: [
    async ({ videoFile }, use) => {
      const holdUp = async (picture) => writeFile(videoFile, await toVideo(picture));
      await holdUp(
        await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
          .png()
          .toBuffer(),
      );
      await use(holdUp);
    },
    { auto: true },
  ],
});
