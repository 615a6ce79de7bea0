import type { Row } from '../../database/tables';
import { fromJson, toJson } from '../../database/tables/columns';

type Stored = Pick<Row<'sessions'>, 'assistantIds'>;

export const assistantsOf = ({ assistantIds }: Stored): string[] =>
  assistantIds === null ? [] : fromJson(assistantIds);

/** Sorted, so that the same people are always the same text. */
export const toAssistantIds = (ids: readonly string[]): Stored['assistantIds'] =>
  ids.length === 0 ? null : toJson([...new Set(ids)].sort());

/** Its instructor, if it has one, and then its assistants. */
export const staffOf = (session: Stored & Pick<Row<'sessions'>, 'instructorId'>): string[] => [
  ...(session.instructorId === null ? [] : [session.instructorId]),
  ...assistantsOf(session),
];
