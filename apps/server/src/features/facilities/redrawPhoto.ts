import { invalid } from '@facility/domain/refusal';
import type { ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { runCapped } from '../../runCapped';
import { takingTurns } from '../../turns';

// The build puts it beside the bundle.
const PROGRAM = fileURLToPath(new URL('photoProcess.js', import.meta.url));

const SETTINGS = { megapixels: 64, longestSide: 1600, unreadableExitCode: 65 };
const LONGEST_MS = 15_000;

/** Of 500 MB in all, what the server leaves, less a margin for the next upload. The least is enough for any photo from a phone. */
const megabytesAllowed = (): number =>
  Math.max(140, Math.min(260, 430 - process.memoryUsage.rss() / 1024 / 1024));

function explain(error: ExecFileException): Error {
  if (error.code === SETTINGS.unreadableExitCode) {
    return invalid({ code: 'unreadablePhoto', megapixels: SETTINGS.megapixels }, 'base64');
  }
  if (error.signal !== 'SIGKILL') return error;
  return invalid('photoTooDemanding', 'base64');
}

const run = (original: Buffer): Promise<Buffer> =>
  runCapped({
    args: [PROGRAM, JSON.stringify({ ...SETTINGS, bytes: original.length, megabytes: megabytesAllowed() })],
    input: original,
    longestMs: LONGEST_MS,
    explain,
  });

const photos = takingTurns(1);

/**
 * Gives the photo as a small WebP. What a picture costs to decode cannot be told from its size: an interlaced PNG of
 * 3 MB can take over a gigabyte. So each gets a process of its own, which is ended if it takes too much.
 */
export const redrawPhoto = (original: Buffer): Promise<Buffer> => photos.runExclusive(() => run(original));
