// Reads a picture from standard input, and writes it afresh as WebP: upright, no larger than a screen, and with
// nothing of its metadata. It is JavaScript because Node 20 starts a process from nothing else.
import { readSync } from 'node:fs';
import sharp from 'sharp';
import { endAboveMegabytes } from '../../memoryCap.js';

const { bytes, megapixels, longestSide, megabytes, unreadableExitCode } = JSON.parse(process.argv[2]);

endAboveMegabytes(megabytes);

sharp.cache(false);
sharp.concurrency(1);
// Other formats, SVG among them, never reach a decoder.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

// Read in place: a stream's copies would take 20 MB of what the decoder may use.
const original = Buffer.alloc(bytes);
for (let filled = 0, read = 1; filled < bytes && read > 0; filled += read) {
  read = readSync(0, original, { offset: filled });
}
try {
  // Cameras and editors write JPEGs that draw a decoder's warning, yet show whole.
  const picture = sharp(original, {
    failOn: 'error',
    limitInputPixels: megapixels * 1_000_000,
    autoOrient: true,
  });
  const small = picture.resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true });
  process.stdout.write(await small.webp().toBuffer());
} catch {
  process.exitCode = unreadableExitCode;
}
