import type { Day } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { differenceOf } from '@facility/domain/payRules/history';
import { applyLastDay, applyReturn } from '@facility/domain/payRules/lastDay';
import type { EditableRule } from '@facility/domain/payRules/spans';
import { dayAt } from '@facility/domain/zones';
import type { Row } from '../../../database/tables';
import { listClassTypeRows } from '../../../records/catalog/repository';
import { listPayRules, listRulesOnHold } from '../../../records/pay/ruleRepository';
import { saveRules } from './editRules';
import { recordPayChange, wordingOf } from './history';
import type { PayWrite } from './history';

export interface Leaving {
  lastDay: Day | null;
  /** For a last day that is taken back: the day that they are paid again from. Left out, they never left. */
  backOn?: Day;
}

/**
 * Fits an instructor's rules to a new last day, before that is saved. Rules that start after it stay stored, on
 * hold, and come back when it moves past them. One whose first day was locked meanwhile is deleted, unless
 * `backOn` gives it another.
 */
export async function followLastDay(
  write: PayWrite,
  instructor: Row<'instructors'>,
  { lastDay, backOn }: Leaving,
): Promise<void> {
  const { tx, facility, now } = write;
  const before = await listPayRules(tx, facility.id, instructor.id);
  const onHold = await listRulesOnHold(tx, instructor);
  const lapsed = backOn ? [] : onHold.filter(({ startsOn }) => isLocked(facility, startsOn));
  const kept = [...before, ...onHold.filter((rule) => !lapsed.includes(rule))];
  const after =
    backOn && instructor.lastDay
      ? applyReturn(kept, { lastDay: instructor.lastDay, backOn }, facility)
      : applyLastDay(kept, lastDay, facility);
  const applies = (rule: EditableRule): boolean => after.some(({ id }) => id === rule.id);
  const held = lastDay ? kept.filter((rule) => !applies(rule)) : [];
  const { added } = await saveRules(write, instructor, [...kept, ...lapsed], [...after, ...held]);

  const { removed: putOnHold, from } = differenceOf(before, after);
  const broughtBack = onHold.filter(applies);
  const [first = dayAt(now, facility.timeZone)] = [from, ...broughtBack.map((rule) => rule.startsOn)].sort();
  await recordPayChange(write, instructor.id, first, {
    code: 'pay.lastDaySet',
    lastDay,
    backOn,
    putOnHold,
    broughtBack: [...broughtBack, ...added],
    lapsed,
    ...wordingOf(facility, await listClassTypeRows(tx, facility.id)),
  });
}
