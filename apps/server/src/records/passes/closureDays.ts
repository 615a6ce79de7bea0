import type { Day } from '@facility/domain/calendar';
import { makeUpForClosures } from '@facility/domain/closures';
import type { Validity } from '@facility/domain/passes/freeze';
import type { DayRange } from '@facility/domain/passes/status';
import { fromJson, toJson } from '../../database/tables/columns';
import { closedDaysOf } from '../facilities/closedDays';
import type { Facility } from '../facilities/facility';
import type { Freeze, Pass } from './repository';

interface Held {
  facility: Facility;
  pass: Pick<Pass, 'kind' | 'madeUp'>;
  freezes: Freeze[];
  today: Day;
}

export const madeUpOf = ({ madeUp }: Pick<Pass, 'madeUp'>): DayRange[] => (madeUp ? fromJson(madeUp) : []);

export const toMadeUp = (ranges: DayRange[]): Pass['madeUp'] => (ranges.length > 0 ? toJson(ranges) : null);

export type StoredDays = Validity<Freeze> & Pick<Pass, 'madeUp'>;

/** The days to store for a pass that is given `validity`. A ticket is for its slot, and never lasts longer. */
export function withClosureDays(
  { facility, pass, freezes, today }: Held,
  validity: Validity<Freeze>,
): StoredDays {
  const before = { madeUp: madeUpOf(pass), freezes };
  const closures = pass.kind === 'oneTime' ? [] : closedDaysOf(facility);
  const { madeUp, ...days } = makeUpForClosures(validity, before, closures, today);
  return { ...days, madeUp: toMadeUp(madeUp) };
}
