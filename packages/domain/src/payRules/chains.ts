// A change from a date links a rule to its successor, so that the change can later be moved or undone.
import { addDays } from '../calendar';
import type { Day } from '../calendar';
import { asPlanned, makeWay, restarted, runsPast, startFor, withinLastDay } from './spans';
import type { EditableRule } from './spans';

/** Those of the rules that a change cuts short, in one chain. */
export function linkChange(rules: readonly EditableRule[], from: Day): EditableRule[] {
  const cut = rules.filter((rule) => runsPast(rule, addDays(from, -1)));
  const chainId = cut[0]?.chainId ?? cut[0]?.id;
  return cut.map((rule) => ({ ...rule, chainId, ownEnd: rule.ownEnd ?? asPlanned(rule).endsOn ?? 'open' }));
}

/** A rule that keeps the end of the one it replaces ends there for the same reason. */
export function linkTo(replaced: EditableRule | undefined, rule: EditableRule): EditableRule {
  if (!replaced?.chainId) return rule;
  const keepsEnd = asPlanned(rule).endsOn === asPlanned(replaced).endsOn;
  return { ...rule, chainId: replaced.chainId, ownEnd: keepsEnd ? replaced.ownEnd : undefined };
}

interface Undoing {
  rules: readonly EditableRule[];
  /** Deleted, or corrected. */
  undone: readonly EditableRule[];
  /** The first day of their correction. */
  from: Day | undefined;
  lastDay: Day | null;
}

/** A rule as it would be had the change that followed it never been made, or been made `from` another day. */
export function takeBackDays(rule: EditableRule, { rules, undone, from, lastDay }: Undoing): EditableRule[] {
  const { chainId, ownEnd, kind, endsOn } = rule;
  if (!ownEnd || !endsOn) return [rule];
  const later = rules
    .filter((other) => other.chainId === chainId && other.startsOn > rule.startsOn)
    .sort((a, b) => a.startsOn.localeCompare(b.startsOn));
  const [successor] = later;
  const next = later.find((other) => !undone.includes(other));
  if (!successor || next?.startsOn === successor.startsOn) return [rule];

  const room = next && addDays(startFor(kind, next.startsOn), -1);
  const planned = asPlanned({ ...rule, plannedEnd: ownEnd });
  const whole = room && runsPast(planned, room) ? { ...planned, endsOn: room } : planned;
  const fitted = (part: EditableRule): EditableRule[] =>
    (from ? makeWay(part, from) : [part]).map((each) => withinLastDay(each, lastDay));

  const startsOn = startFor(kind, successor.startsOn);
  if (startsOn <= addDays(endsOn, 1)) return fitted(whole);
  // The days between the two were not the successor's: the instructor was away, or the rule had run out.
  if (from && from <= startsOn) return from <= endsOn ? makeWay(rule, from) : [rule];
  const again = restarted(whole, startsOn).flatMap(fitted);
  return again.length > 0 ? [{ ...rule, ownEnd: undefined }, ...again] : [rule];
}
