import { availabilityOf } from '@facility/domain/passes/onSale';
import type { Availability } from '@facility/domain/passes/onSale';
import type { Row } from '../../database/tables';
import { fromJson } from '../../database/tables/columns';

export const SALE_COLUMNS = [
  'id',
  'price',
  'allowedClassTypeIds',
  'deskOnly',
  'firstTimersOnly',
  'archivedAt',
] as const;
export type ForSale = Pick<Row<'passTypes'>, (typeof SALE_COLUMNS)[number]>;
type ClassTypes = readonly Pick<Row<'classTypes'>, 'id' | 'archivedAt'>[];

export const availabilityOfRow = (row: ForSale, classTypes: ClassTypes): Availability =>
  availabilityOf(
    { ...row, deskOnly: row.deskOnly === 1, allowedClassTypeIds: fromJson(row.allowedClassTypeIds) },
    classTypes,
  );

/**
 * What the public may see and buy, cheapest first. Those for first-timers come last, so that the first
 * is a price that anyone can get, wherever there is one.
 */
export const onPublicSale = <PassType extends ForSale>(
  rows: readonly PassType[],
  classTypes: ClassTypes,
): PassType[] =>
  rows
    .filter((row) => availabilityOfRow(row, classTypes) === 'everywhere')
    .sort((a, b) => a.firstTimersOnly - b.firstTimersOnly || a.price - b.price || (a.id < b.id ? -1 : 1));
