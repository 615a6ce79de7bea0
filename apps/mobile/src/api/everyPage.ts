import { dataOf, type Call } from './client';

const LARGEST_PAGE = 200;

/** A paged route read to its end, for a list that is short and is needed whole. */
export async function everyPage<Item>(
  call: (query: { cursor?: string; limit: number }) => Call<{ items: Item[]; nextCursor: string | null }>,
): Call<Item[]> {
  const data: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await dataOf(call({ cursor, limit: LARGEST_PAGE }));
    data.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { data };
}
