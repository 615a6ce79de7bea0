// What an entry of activity has to mention. A language only words each difference.
import type { ClockTime, Day } from '../calendar';
import { formatMoney } from '../money';
import type { Currency } from '../money';
import type { PaymentMethod } from '../vocabulary';
import type { ClassChange, Correction, SessionThen } from './activityValues';
import type { LocalTime } from './values';

type FromTo<Value> = (from: Value, to: Value) => string;

export interface SessionPhrases {
  movedInDay: (time: ClockTime) => string;
  moved: (to: LocalTime) => string;
  className: (to: string) => string;
  minutes: FromTo<number>;
  instructor: FromTo<string | null>;
  assistantLeft: (id: string) => string;
  assistantAdded: (id: string) => string;
  capacity: FromTo<number>;
  space: FromTo<string | null>;
}

const ifChanged = <Value>(from: Value, to: Value, phrase: FromTo<Value>): string[] =>
  from === to ? [] : [phrase(from, to)];

/** Each thing that a member would notice. */
export const classDifferences = ({ from, to }: ClassChange, say: SessionPhrases): string[] => [
  ...(from.day === to.day ? ifChanged(from.time, to.time, () => say.movedInDay(to.time)) : [say.moved(to)]),
  ...ifChanged(from.className, to.className, () => say.className(to.className)),
  ...ifChanged(from.minutes, to.minutes, say.minutes),
  ...ifChanged(from.instructorId, to.instructorId, say.instructor),
];

const onlyIn = (one: SessionThen, other: SessionThen): string[] =>
  (one.assistantIds ?? []).filter((id) => !other.assistantIds?.includes(id));

export const sessionDifferences = ({ from, to }: ClassChange<SessionThen>, say: SessionPhrases): string[] => [
  ...classDifferences({ from, to }, say),
  ...onlyIn(from, to).map(say.assistantLeft),
  ...onlyIn(to, from).map(say.assistantAdded),
  ...ifChanged(from.capacity, to.capacity, say.capacity),
  ...ifChanged(from.spaceName, to.spaceName, say.space),
];

interface SalePhrases {
  price: FromTo<string>;
  amount: FromTo<string>;
  paidOn: FromTo<Day>;
  method: FromTo<PaymentMethod>;
}

const inMoney =
  (currency: Currency, phrase: FromTo<string>): FromTo<number> =>
  (from, to) =>
    phrase(formatMoney(from, currency), formatMoney(to, currency));

/** The price is named only where it is not simply the amount paid. */
export function saleDifferences({ currency, from, to }: Correction, say: SalePhrases): string[] {
  const isPlain = from.price === from.amount && to.price === to.amount;
  return [
    ...(isPlain ? [] : ifChanged(from.price, to.price, inMoney(currency, say.price))),
    ...ifChanged(from.amount, to.amount, inMoney(currency, say.amount)),
    ...ifChanged(from.paidOn, to.paidOn, say.paidOn),
    ...ifChanged(from.method, to.method, say.method),
  ];
}
