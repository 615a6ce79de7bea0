import type { Pages } from '../../../files/sheets';
import type { StatementContents } from './contents';
import { writePdf } from './writeInThread';

async function allOf<Item>(pages: Pages<Item>): Promise<Item[]> {
  const items: Item[] = [];
  for await (const page of pages) items.push(...page);
  return items;
}

/** One instructor's lists are short, so they are read before the turn, while the thread draws another's. */
export const writeStatementPdf = async (
  { facilityName, statements: [statement], classes, payments }: StatementContents,
  { locale }: { locale: string },
): Promise<Buffer> =>
  writePdf({
    facilityName,
    locale,
    statement,
    classes: await allOf(classes()),
    payments: await allOf(payments()),
  });
