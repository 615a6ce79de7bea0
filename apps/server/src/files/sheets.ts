// A workbook's sheets, as the thread that writes them is sent them.
import type { Column } from './columns';

export type Pages<Item> = AsyncIterable<Item[]> | Item[][];

/** How a cell is shown. Money is in minor units, and a day is its `YYYY-MM-DD`. */
export type Look = Column<never>['type'] | 'title' | 'heading' | 'figureHeading';

export type Value = string | number | null;

/** Rows that look alike, with a look for each of their columns. */
export interface Rows {
  looks: Look[];
  rows: Value[][];
}

export interface SheetLayout {
  name: string;
  columns: Pick<Column<never>, 'width' | 'type'>[];
  /** Its first row is headings, which stay in sight. */
  isList: boolean;
}

export interface Sheet extends SheetLayout {
  content: AsyncIterable<Rows>;
}

export async function* tableOf<Item>(columns: Column<Item>[], pages: Pages<Item>): AsyncGenerator<Rows> {
  const looks = columns.map(({ type }) => type);
  yield {
    looks: looks.map((type) => (type === 'money' || type === 'count' ? 'figureHeading' : 'heading')),
    rows: [columns.map(({ title }) => title)],
  };
  for await (const items of pages) {
    yield { looks, rows: items.map((item) => columns.map((column) => column.of(item))) };
  }
}

export const listSheet = <Item>(name: string, columns: Column<Item>[], pages: Pages<Item>): Sheet => ({
  name,
  columns,
  isList: true,
  content: tableOf(columns, pages),
});
