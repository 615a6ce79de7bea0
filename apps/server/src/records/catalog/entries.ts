// What class types and pass types have in common. Neither is ever deleted, since history names them.
import type { Instant } from '@facility/domain/calendar';
import { conflict } from '@facility/domain/refusal';
import { foldForSearch } from '@facility/domain/search';
import type { Thing } from '@facility/domain/words/values';
import { MAX_CATALOG_ITEMS } from './limits';

interface Entry {
  id: string;
  name: string;
  archivedAt: Instant | null;
}

export function assertFitsAmong(entry: Entry, all: Entry[], thing: Thing): void {
  if (entry.archivedAt !== null) return;
  const others = all.filter((other) => other.id !== entry.id && other.archivedAt === null);
  if (others.some((other) => foldForSearch(other.name) === foldForSearch(entry.name))) {
    throw conflict({ code: 'nameTaken', thing, name: entry.name }, 'name');
  }
  if (others.length >= MAX_CATALOG_ITEMS) {
    throw conflict({ code: 'catalogFull', thing, limit: MAX_CATALOG_ITEMS });
  }
}

export function archivedAt(entry: Entry, archived: boolean | undefined, now: Instant): Instant | null {
  if (archived === undefined) return entry.archivedAt;
  return archived ? (entry.archivedAt ?? now) : null;
}
