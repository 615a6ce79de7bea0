// A statement's long lists. A column has few different values, so each is worded and set once.
import type { Day } from '@facility/domain/calendar';
import { memoized } from '@facility/domain/memoized';
import { formatMoney } from '@facility/domain/money';
import type { Currency } from '@facility/domain/money';
import type { Column } from '../../../files/columns';
import type { Value } from '../../../files/sheets';
import { drawRow, drawRule, inColumns, inkStamp, makeRoom } from './pdfPage';
import type { Block } from './pdfPage';
import type { Typesetter } from './pdfText';

export interface TableLocale {
  formatDay: (day: Day) => string;
  currency: Currency;
}

const SIZE = 8;
const PADDING = 3;

function textOf(type: Column<never>['type'], value: Value, { formatDay, currency }: TableLocale): string {
  if (value === null) return '';
  if (type === 'day') return formatDay(String(value));
  return type === 'money' ? formatMoney(Number(value), currency) : String(value);
}

const placeOf = ({ type, width }: Column<never>): Omit<Block, 'runs'> => ({
  // A sheet shows 2026-10-28, and a page as much as "2026년 10월 28일".
  share: type === 'day' ? width + 4 : width,
  right: type === 'money' || type === 'count',
});

export function drawTable<Item>(
  setter: Typesetter,
  columns: Column<Item>[],
  items: Item[],
  locale: TableLocale,
): void {
  const { pdf } = setter;
  const header = columns.map((column): Block => ({
    ...placeOf(column),
    runs: [{ text: column.title, size: SIZE, ink: 'muted' }],
  }));
  const drawHeader = (): void => drawRow(setter, header, { padding: 4 });
  const placed = columns.map((column) => ({ ...column, ...placeOf(column) }));
  const cellsOf = inColumns(pdf, placed).map(({ column: { of, type, share, right }, left, box }) => {
    const cellOf = memoized((value: Value) => {
      const text = textOf(type, value, locale);
      const { height, stampAt } = setter.set(text, SIZE, box);
      return { share, right, runs: [{ text, size: SIZE }], height, stamp: stampAt?.(left, PADDING) };
    });
    return (item: Item) => cellOf(of(item));
  });

  drawHeader();
  for (const item of items) {
    const cells = cellsOf.map((cellOf) => cellOf(item));
    if (cells.some(({ stamp }) => stamp === undefined)) {
      drawRow(setter, cells, { padding: PADDING, onNewPage: drawHeader });
      continue;
    }
    const height = Math.max(...cells.map((cell) => cell.height)) + 2 * PADDING;
    if (makeRoom(pdf, height)) drawHeader();
    pdf.stamp([inkStamp(pdf, 'text'), ...cells.map(({ stamp }) => stamp)].join(' '), 0, pdf.y);
    pdf.y += height;
    drawRule(pdf, 'rule');
  }
}
