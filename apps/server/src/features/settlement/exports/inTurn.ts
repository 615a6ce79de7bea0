import { takingTurns } from '../../../turns';

const files = takingTurns(1);

/** Writes one file at a time, so that many downloads at once take no more memory than one. */
export const inTurn = (write: () => Promise<Buffer>): Promise<Buffer> => files.runExclusive(write);
