// Input that is within the limits and as costly as can be, and a watch on what it does to the built server.
import { readdirSync, readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { crc32, createDeflate } from 'node:zlib';
import sharp from 'sharp';

function pngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Valid, 8,000 × 8,000, 16 bits a channel and interlaced. Written by hand, since an encoder would need the gigabyte. */
export async function interlacedPng(): Promise<Buffer> {
  const side = 8000;
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 16, 6, 0, 0, 1]);
  for (const at of [0, 4]) header.writeUInt32BE(side, at);
  // Eight bytes a pixel, and one before each row of the seven passes.
  const zeros = side * side * 8 + (side * 15) / 8;
  const pieces = Array(1000).fill(Buffer.alloc(zeros / 1000));
  const pixels = await buffer(Readable.from(pieces).pipe(createDeflate({ level: 1 })));
  const signature = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
  return Buffer.concat([
    signature,
    pngChunk('IHDR', header),
    pngChunk('IDAT', pixels),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** 48 megapixels, taken upright, and filled up to the largest file that is allowed. */
export async function phoneJpeg(): Promise<Buffer> {
  const jpeg = await sharp({ create: { width: 8000, height: 6000, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  return Buffer.concat([jpeg], 10 * 1024 * 1024);
}

export const asPhotoBody = (picture: Buffer): Buffer =>
  Buffer.from(JSON.stringify({ base64: picture.toString('base64') }));

function readProc(path: string): string {
  try {
    return readFileSync(`/proc/${path}`, 'utf8');
  } catch {
    return '';
  }
}

const threadsOf = (pid: number): string[] =>
  readProc(`${pid}/status`) ? readdirSync(`/proc/${pid}/task`) : [];

const megabytesOf = (pid: number | string, measure: 'VmRSS' | 'VmHWM'): number =>
  Number(new RegExp(`${measure}:\\s*(\\d+)`).exec(readProc(`${pid}/status`))?.[1] ?? 0) / 1024;

/**
 * Linux only. Gives the most that a process and its children held during `work`, counting each child at its own peak.
 * Past `capMegabytes` the process is killed, as it would be in a container.
 */
export async function peakMegabytes(
  pid: number,
  capMegabytes: number,
  work: () => Promise<unknown>,
): Promise<number> {
  let peak = 0;
  const look = (): void => {
    // Until it has started its own program, a child is a view of its parent's memory.
    const children = threadsOf(pid)
      .flatMap((thread) => readProc(`${pid}/task/${thread}/children`).split(' '))
      .filter((child) => child && readProc(`${child}/cmdline`) !== readProc(`${pid}/cmdline`));
    const held = children.reduce(
      (sum, child) => sum + megabytesOf(child, 'VmHWM'),
      megabytesOf(pid, 'VmRSS'),
    );
    peak = Math.max(peak, held, megabytesOf(pid, 'VmHWM'));
    if (held > capMegabytes) process.kill(pid, 'SIGKILL');
  };
  const watch = setInterval(look, 10);
  await work().finally(() => clearInterval(watch));
  look();
  return peak;
}
