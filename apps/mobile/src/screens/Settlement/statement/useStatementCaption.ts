import { useStatement, type StatementKey } from '../../../api/statements';
import { formatMonth, joinFacts } from '../../../locales';

/** "September 2026 · Hana Seo", under the title of a screen that belongs to a statement. */
export const useStatementCaption = (key: StatementKey): string =>
  joinFacts([formatMonth(key.month), useStatement(key).data?.instructorName]);
