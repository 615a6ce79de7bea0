import { invalid } from '@facility/domain/refusal';
import { z } from 'zod';

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export interface PageRequest {
  cursor?: string;
  limit: number;
}

/** Spread into a route's query. */
export const pageFields = {
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
};

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const writeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

/** The sort key of the last item of the page before. `shape` must refuse what the database would. */
export function readCursor<T>(cursor: string | undefined, shape: z.ZodType<T>): T | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('badCursor', 'cursor');
  }
}

/** Makes a page from a query that asked for `limit + 1` rows. */
export function toPage<T>(rows: T[], limit: number, sortKey: (row: T) => unknown): Page<T> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last === undefined ? null : writeCursor(sortKey(last)) };
}

const startOf = (cursor?: string): number => readCursor(cursor, z.int().min(0).max(1e9)) ?? 0;

/** Makes a page by position, with the same cursors as `slicePage`. */
export async function readPage<T>(
  { cursor, limit }: PageRequest,
  read: (part: { skip: number; take: number }) => Promise<T[]>,
): Promise<Page<T>> {
  const skip = startOf(cursor);
  return toPage(await read({ skip, take: limit + 1 }), limit, () => skip + limit);
}

/** Makes a page from a list that is already whole in memory. */
export function slicePage<T>(all: readonly T[], { cursor, limit }: PageRequest): Page<T> {
  const start = startOf(cursor);
  const end = start + limit;
  return { items: all.slice(start, end), nextCursor: end < all.length ? writeCursor(end) : null };
}
