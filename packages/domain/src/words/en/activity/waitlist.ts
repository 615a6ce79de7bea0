import type { ClassChange, ClassThen, NameOf } from '../../activityValues';
import { classAt, classDifferences } from './phrases';

export const waitlist = {
  'waitlist.joined': (session: ClassThen): string => `Joined the waitlist of ${classAt(session)}.`,
  'waitlist.left': (session: ClassThen): string => `Left the waitlist of ${classAt(session)}.`,
  'waitlist.promoted': (session: ClassThen): string =>
    `Got a seat in ${classAt(session)}, from the waitlist.`,
  'waitlist.seatFree': (session: ClassThen): string =>
    `A seat came free in ${classAt(session)}. The first to book has it.`,
  'waitlist.sessionChanged': (change: ClassChange, nameOf: NameOf): string =>
    `On the waitlist of ${classAt(change.from)}: ${classDifferences(change, nameOf).join(', ')}.`,
  'waitlist.sessionCancelled': (session: ClassThen): string =>
    `${classAt(session)} was called off, which ends its waitlist.`,
};
