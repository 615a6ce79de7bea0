// An operator goes back and forth between a draft, its review and the fixes, and each fix touches a day or two. So a
// month's sessions and sales are kept in memory in parts, and only a part with new change marks is read again.
import { DAY } from '@facility/domain/calendar';
import { LRUCache } from 'lru-cache';
import { changeMarksDuring } from '../../../database/changeMarks';
import type { Db } from '../../../database/database';
import { keptWith } from '../../../keptWith';
import type { KeptRows, Scope } from './scope';

/** Two months of the largest facility, and about 8 MB. */
const MAX_ROWS = 30_000;

export const keptRowsOf = keptWith(
  (): KeptRows =>
    new LRUCache({ max: 2000, maxSize: MAX_ROWS, sizeCalculation: ({ items }) => items.length + 1 }),
);

const PART_OF_MONTH = 2 * DAY;

export interface PartReader<Item> {
  name: 'sessions' | 'sales';
  /** It may read only marked tables, and only rows that are dated in the part or have no date. */
  read(part: Scope): Promise<Item[]>;
  /** Whatever else decides what `read` gives. */
  dependsOn?(part: Scope): unknown;
}

async function readPart<Item>(db: Db, part: Scope, reader: PartReader<Item>): Promise<readonly Item[]> {
  const { keptRows, facilityId, timeZone, startsAt, endsAt, instructorIds } = part;
  if (!keptRows || instructorIds) return reader.read(part);
  const key = [reader.name, facilityId, timeZone, startsAt, endsAt].join();
  const version = JSON.stringify([await changeMarksDuring(db, facilityId, part), reader.dependsOn?.(part)]);
  const kept = keptRows.get(key);
  if (kept?.version === version) return kept.items as readonly Item[];
  const items = await reader.read(part);
  keptRows.set(key, { version, items });
  return items;
}

/** Other requests get their turn between the parts. */
export async function readInParts<Item>(db: Db, scope: Scope, reader: PartReader<Item>): Promise<Item[]> {
  const parts: (readonly Item[])[] = [];
  for (let startsAt = scope.startsAt; startsAt < scope.endsAt; startsAt += PART_OF_MONTH) {
    const endsAt = Math.min(scope.endsAt, startsAt + PART_OF_MONTH);
    parts.push(await readPart(db, { ...scope, startsAt, endsAt }, reader));
  }
  return Array<Item>().concat(...parts);
}
