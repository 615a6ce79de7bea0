import type { Words } from '@facility/domain/words/index';
import type { StatementView } from '../schemas';

/** A file's name before its dot. Letters and digits alone are safe there on every system. */
export function statementStem({ files }: Words, { month, instructorName }: StatementView): string {
  const words = instructorName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [...[files.names.statement, month, ...words].join('-')].slice(0, 60).join('');
}
