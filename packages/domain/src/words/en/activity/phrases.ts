import { formatMoney } from '../../../money';
import type { ClassChange, ClassThen, NameOf } from '../../activityValues';
import type { Money } from '../../values';
import { when } from '../phrases';
import type { Formats } from '../../../formats';

/** "Yoga on Sep 15, 2026 at 10:00". */
export const classAt = (session: ClassThen, formats: Formats): string =>
  `${session.className} on ${when(session, formats)}`;

export const money = ({ amount, currency }: Money): string => formatMoney(amount, currency);

export const instructor = (id: string | null, nameOf: NameOf): string =>
  id === null ? 'nobody' : (nameOf(id) ?? 'a removed instructor');

export const fromTo = (what: string, from: string | number, to: string | number): string[] =>
  from === to ? [] : [`${what} from ${from} to ${to}`];

/** Each thing that a member would notice: "moved to Sep 16, 2026 at 11:00". */
export const classDifferences = ({ from, to }: ClassChange, formats: Formats, nameOf: NameOf): string[] => [
  ...(when(from, formats) === when(to, formats)
    ? []
    : [`moved to ${from.day === to.day ? formats.time(to.time) : when(to, formats)}`]),
  ...(from.className === to.className ? [] : [`changed to ${to.className}`]),
  ...fromTo('length changed', from.minutes, to.minutes).map((part) => `${part} minutes`),
  ...(from.instructorId === to.instructorId
    ? []
    : [
        `instructor changed from ${instructor(from.instructorId, nameOf)} to ${instructor(to.instructorId, nameOf)}`,
      ]),
];
