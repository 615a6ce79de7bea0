import type { StatementView } from '../schemas';

/** A file's name before its dot. Letters and digits alone are safe there on every system. */
export function statementStem({ month, instructorName }: StatementView): string {
  const words = instructorName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [...['statement', month, ...words].join('-')].slice(0, 60).join('');
}
