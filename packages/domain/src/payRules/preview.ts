import { firstDayOf, monthOf } from '../calendar';
import type { Month } from '../calendar';
import { firstOpenMonth, isLocked } from '../openMonth';
import type { LockState } from '../openMonth';
import { stackBands } from './bands';
import { changesBetween } from './difference';
import type { RateChange } from './difference';
import { applyEdit } from './edits';
import type { RuleEdit } from './edits';
import { rulesOf } from './timeline';
import type { DatedRule, PayPlan } from './timeline';

/** What saving an edit would do. */
export interface Trial {
  before: PayPlan;
  after: PayPlan;
  /** As agreed, so those that bring back pay too. */
  changes: RateChange[];
  reachesLocked: boolean;
  /** The first month whose statement changes. Back pay goes on the first open one. */
  firstMonth?: Month;
}

export function tryEdit(before: PayPlan, edit: RuleEdit, { lockedThrough }: LockState): Trial {
  let made = 0;
  const after = applyEdit(
    before,
    { ...edit, backPay: true },
    { lockedThrough, newId: () => `unsaved${made++}` },
  );
  const changes = changesBetween(before, after, 'agreed');
  const [first] = changesBetween(before, after, 'paid');
  const reachesLocked = changes.some(({ startsOn }) => isLocked({ lockedThrough }, startsOn));
  const firstMonth =
    (reachesLocked ? firstOpenMonth({ lockedThrough }) : null) ?? (first && monthOf(first.startsOn));
  return { before, after, changes, reachesLocked, firstMonth };
}

export interface RulesToPreview {
  rules: DatedRule[];
  /** The month is before the edit takes effect, so it is tried as if the edit had applied all that month. */
  asIf: boolean;
}

/** The whole list to try against a month. */
export function rulesToPreview({ before, after, firstMonth }: Trial, month: Month): RulesToPreview {
  if (!firstMonth || firstMonth <= month) return { rules: rulesOf(after), asIf: false };
  const changes = changesBetween(before, after, 'paid');
  const firsts = changes.filter(
    (change) => change === changes.find(({ timelineId }) => timelineId === change.timelineId),
  );
  const untouched = before.timelines.filter(({ id }) => !firsts.some(({ timelineId }) => timelineId === id));
  const tried = firsts
    .flatMap((change) => (change.after ? stackBands(change.after) : []))
    .map((terms, index) => ({
      ...terms,
      id: `tried${index}`,
      startsOn: firstDayOf(month),
      endsOn: undefined,
    }));
  return { rules: [...rulesOf({ ...before, timelines: untouched }), ...tried], asIf: true };
}
