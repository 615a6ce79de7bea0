import { formatDate } from '@facility/domain/calendar';
import type { Day } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { applyLastDay } from '@facility/domain/payRules/edits';
import type { EditableRule } from '@facility/domain/payRules/edits';
import { differenceOf, quoteRules } from '@facility/domain/payRules/history';
import { dayAt } from '@facility/domain/zones';
import type { Row } from '../../database/tables';
import { listClassTypeRows } from '../catalog/repository';
import { saveRules } from './editRules';
import { recordPayChange } from './history';
import type { PayWrite } from './history';
import { listPayRules, listRulesOnHold } from './repository';

/**
 * Fits an instructor's rules to a new last day, before that is saved. Rules that start after it stay stored, on
 * hold, and come back when it moves past them. One whose first day was locked meanwhile cannot, and is deleted.
 */
export async function followLastDay(
  write: PayWrite,
  instructor: Row<'instructors'>,
  lastDay: Day | null,
): Promise<void> {
  const { tx, facility, now } = write;
  const before = await listPayRules(tx, facility.id, instructor.id);
  const onHold = await listRulesOnHold(tx, instructor);
  const lapsed = onHold.filter(({ startsOn }) => isLocked(facility, startsOn));
  const kept = [...before, ...onHold.filter((rule) => !lapsed.includes(rule))];
  const after = applyLastDay(kept, lastDay, facility);
  const applies = (rule: EditableRule): boolean => after.some(({ id }) => id === rule.id);
  await saveRules(
    write,
    instructor,
    [...kept, ...lapsed],
    [...after, ...kept.filter((rule) => !applies(rule))],
  );

  const { removed: putOnHold, from } = differenceOf(before, after);
  const broughtBack = onHold.filter(applies);
  const wording = { ...facility, classTypes: await listClassTypeRows(tx, facility.id) };
  const effect = (words: string, rules: EditableRule[]): string =>
    rules.length > 0 ? ` ${words}: ${quoteRules(rules, wording, true)}.` : '';
  const summary =
    (lastDay ? `Set the last day to ${formatDate(lastDay)}.` : 'Took back the last day.') +
    effect('Put on hold', putOnHold) +
    effect('Brought back', broughtBack) +
    effect('Deleted, as the first day is now locked', lapsed);
  const [first = dayAt(now, facility.timeZone)] = [from, ...broughtBack.map((rule) => rule.startsOn)].sort();
  await recordPayChange(write, instructor.id, first, summary);
}
