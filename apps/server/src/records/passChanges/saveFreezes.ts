import type { Day } from '@facility/domain/calendar';
import type { DayRange } from '@facility/domain/passes/status';
import type { Tx } from '../../database/database';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { aboutPass } from '../passes/passEntry';
import type { Freeze } from '../passes/repository';
import type { PassSnapshot } from './lockPass';
import { saveValidity } from './saveValidity';

interface FreezeChange {
  code: 'pass.frozen' | 'pass.thawed';
  /** The freeze that is added or ended. */
  range: DayRange;
  /** All that the pass has afterwards, and its last day with them. */
  freezes: Freeze[];
  endsOn: Day;
}

export async function saveFreezes(
  tx: Tx,
  held: PassSnapshot,
  { code, range, freezes, endsOn }: FreezeChange,
  by: Author,
): Promise<void> {
  const { pass, now } = held;
  const lastDay = await saveValidity(tx, held, { startsOn: pass.startsOn, endsOn, freezes }, by);
  await recordActivity(tx, {
    ...aboutPass(pass),
    what: { code, passName: pass.name, startsOn: range.startsOn, endsOn: range.endsOn, lastDay },
    by,
    at: now,
  });
}
