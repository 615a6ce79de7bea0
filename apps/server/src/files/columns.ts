// A table of an export, apart from any file format.
import type { Day } from '@facility/domain/calendar';
import { CURRENCY_DECIMALS } from '@facility/domain/money';
import type { Currency } from '@facility/domain/money';

/** `money` is in minor units, and null is an empty cell. `width` is in characters. */
export type Column<Row> = { title: string; width: number } & (
  | { type: 'text'; of: (row: Row) => string | null }
  | { type: 'day'; of: (row: Row) => Day | null }
  | { type: 'count' | 'money'; of: (row: Row) => number | null }
);

export const text = <Row>(title: string, width: number, of: (row: Row) => string | null): Column<Row> => ({
  type: 'text',
  title,
  width,
  of,
});

export const money = <Row>(title: string, of: (row: Row) => number | null): Column<Row> => ({
  type: 'money',
  title,
  width: 17,
  of,
});

export const count = <Row>(title: string, of: (row: Row) => number | null): Column<Row> => ({
  type: 'count',
  title,
  width: 10,
  of,
});

export const dayOf = <Row>(title: string, of: (row: Row) => Day | null): Column<Row> => ({
  type: 'day',
  title,
  width: 16,
  of,
});

export const day = (title: string): Column<{ day: Day }> => dayOf(title, (row) => row.day);

export const DAY_FORMAT = 'yyyy-mm-dd';

export const moneyFormatOf = (currency: Currency): string =>
  CURRENCY_DECIMALS[currency] > 0 ? `#,##0.${'0'.repeat(CURRENCY_DECIMALS[currency])}` : '#,##0';
