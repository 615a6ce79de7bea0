import type { Day } from '@facility/domain/calendar';
import type { DayRange } from '@facility/domain/passes/status';
import type { Tx } from '../../database/database';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { aboutPass } from '../passes/passEntry';
import { replaceFreezes, updatePass } from '../passes/repository';
import type { Freeze } from '../passes/repository';
import type { PassSnapshot } from './lockPass';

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
  { pass, now }: PassSnapshot,
  { code, range, freezes, endsOn }: FreezeChange,
  by: Author,
): Promise<void> {
  await replaceFreezes(tx, pass.id, freezes);
  await updatePass(tx, pass.id, { endsOn });
  await recordActivity(tx, {
    ...aboutPass(pass),
    what: { code, passName: pass.name, startsOn: range.startsOn, endsOn: range.endsOn, lastDay: endsOn },
    by,
    at: now,
  });
}
