let lastInLine: Promise<unknown> = Promise.resolve();

/** Writes one file at a time, so that many downloads at once take no more memory than one. */
export function inTurn(write: () => Promise<Buffer>): Promise<Buffer> {
  const written = lastInLine.then(write);
  lastInLine = written.then(
    () => undefined,
    () => undefined,
  );
  return written;
}
