import type { ClassChange, ClassThen, NameOf } from '../../activityValues';
import { classAt, classChanged } from './phrases';
import type { Formats } from '../../../formats';

export const waitlist = {
  'waitlist.joined': (session: ClassThen, formats: Formats): string =>
    `Joined the waitlist of ${classAt(session, formats)}.`,
  'waitlist.left': (session: ClassThen, formats: Formats): string =>
    `Left the waitlist of ${classAt(session, formats)}.`,
  'waitlist.promoted': (session: ClassThen, formats: Formats): string =>
    `Got a seat in ${classAt(session, formats)}, from the waitlist.`,
  'waitlist.seatFree': (session: ClassThen, formats: Formats): string =>
    `A seat came free in ${classAt(session, formats)}. The first to book has it.`,
  'waitlist.sessionChanged': (change: ClassChange, formats: Formats, nameOf: NameOf): string =>
    `On the waitlist of ${classChanged(change, formats, nameOf)}`,
  'waitlist.sessionCancelled': (session: ClassThen, formats: Formats): string =>
    `${classAt(session, formats)} was called off, which ends its waitlist.`,
};
