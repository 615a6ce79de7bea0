import { formatMonth } from '@facility/domain/calendar';
import { useStatement, type StatementKey } from '../../../api/statements';
import { joinFacts } from '../../../locales';

/** "Hana Seo · September 2026", under the title of a screen that belongs to a statement. */
export const useStatementCaption = (key: StatementKey): string =>
  joinFacts([useStatement(key).data?.instructorName, formatMonth(key.month)]);
