import type { BookingStatus, MembershipStatus } from '@facility/domain/vocabulary';
import { t } from 'i18next';
import type { Tone } from '../theme/palette';
import type { vocabulary } from './en/vocabulary';

type Lists = typeof vocabulary;
type Word<List extends keyof Lists> = keyof Lists[List] & string;

/** `nameOf('sport', 'martialArts')` is "Martial arts". */
export const nameOf = <List extends keyof Lists>(list: List, word: Word<List>): string =>
  t(`vocabulary.${list}.${word}` as 'vocabulary.role.member');

/** Options for a picker, chips or a segmented switch: `choicesOf('sport', SPORTS)`. */
export const choicesOf = <List extends keyof Lists, Value extends Word<List>>(
  list: List,
  words: readonly Value[],
): { value: Value; label: string }[] => words.map((value) => ({ value, label: nameOf(list, value) }));

const BOOKING_TONES: Record<BookingStatus, Tone> = {
  reserved: 'accent',
  attended: 'success',
  noShow: 'warning',
  cancelled: 'neutral',
};
const MEMBERSHIP_TONES: Partial<Record<MembershipStatus, Tone>> = {
  active: 'success',
  frozen: 'accent',
  refunded: 'warning',
};

export const bookingPill = (status: BookingStatus, forfeited = false): { label: string; tone: Tone } =>
  forfeited
    ? { label: t('booking.cannotCome.done'), tone: 'warning' }
    : { label: nameOf('bookingStatus', status), tone: BOOKING_TONES[status] };

export const membershipPill = (status: MembershipStatus): { label: string; tone: Tone } => ({
  label: nameOf('membershipStatus', status),
  tone: MEMBERSHIP_TONES[status] ?? 'neutral',
});
