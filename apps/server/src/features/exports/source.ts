import type { Day, Instant } from '@facility/domain/calendar';
import type { Words } from '@facility/domain/words/index';
import type { Db } from '../../database/database';
import type { Facility } from '../../records/facilities/facility';

/** What every table is made from. */
export interface Source {
  db: Db;
  words: Words;
  facility: Facility;
  now: Instant;
  today: Day;
}
