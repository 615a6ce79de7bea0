import type { Day, Instant } from '@facility/domain/calendar';
import type { Generated } from 'kysely';
import type { Flag, Json } from './columns';

export const IMPORT_STATES = ['draft', 'running', 'done', 'undoing', 'undone'] as const;

export interface ImportCounts {
  /** In a draft, what it would add. Afterwards, what it has added and not taken back. */
  newMembers: number;
  newPasses: number;
  knownMembers: number;
  knownPasses: number;
  /** These three are rows. */
  leftOut: number;
  problems: number;
  /** Those with a problem or a notice, and those that were passed over. */
  toCheck: number;
}

export interface ImportTables {
  imports: {
    id: string;
    facilityId: string;
    /** Who chose the file, and then who confirmed or undid it. */
    userId: string;
    fileName: string;
    state: (typeof IMPORT_STATES)[number];
    /** Grows each time that a draft is read again. */
    revision: number;
    counts: Json<ImportCounts>;
    batches: number;
    /** Undoing counts it down again. */
    batchesDone: Generated<number>;
    /** The ids of the pass types and levels that it made. */
    made: Generated<Json<string[]>>;
    createdAt: Instant;
  };
  /** All that came from the file, gzipped. A part is deleted as soon as it has served: see `records/imports/parts`. */
  importParts: {
    importId: string;
    list: 'file' | 'preview' | 'rows' | 'toCheck' | 'terms' | 'people';
    position: number;
    /** Those in it, each between spaces, by which a deleted account is found. */
    contacts: string;
    bytes: Buffer;
  };
  /** What an import added: a row for each pass, and one for a new member who has none. */
  importedRecords: {
    importId: string;
    batch: number;
    position: number;
    memberId: string;
    isNewMember: Flag;
    membershipId: string | null;
    /** As imported, by which the same file finds the pass after its days have moved. */
    startsOn: Day | null;
    endsOn: Day | null;
    wasOnHold: Flag;
  };
}
