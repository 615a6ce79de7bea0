// What class types and pass types have in common. Neither is ever deleted, since history names them.
import type { Instant } from '@facility/domain/calendar';
import { conflict } from '@facility/domain/refusal';
import { foldForSearch } from '@facility/domain/search';
import { MAX_CATALOG_ITEMS } from './limits';

interface Entry {
  id: string;
  name: string;
  archivedAt: Instant | null;
}

export function assertFitsAmong(entry: Entry, all: Entry[], noun: string): void {
  if (entry.archivedAt !== null) return;
  const others = all.filter((other) => other.id !== entry.id && other.archivedAt === null);
  if (others.some((other) => foldForSearch(other.name) === foldForSearch(entry.name))) {
    throw conflict('nameTaken', `Another ${noun} is already called “${entry.name}”.`, 'name');
  }
  if (others.length >= MAX_CATALOG_ITEMS) {
    throw conflict('catalogFull', `The limit is ${MAX_CATALOG_ITEMS}. Archive a ${noun} first.`);
  }
}

export function archivedAt(entry: Entry, archived: boolean | undefined, now: Instant): Instant | null {
  if (archived === undefined) return entry.archivedAt;
  return archived ? (entry.archivedAt ?? now) : null;
}
