import { formatMoney, type Currency } from '@facility/domain/money';
import { t } from 'i18next';
import type { Membership, OwnCoupon } from '../../api/memberships';
import type { PillProps } from '../../components';
import { formatDay, joinFacts, membershipPill } from '../../locales';

/** It was not refunded, transferred, changed or voided. */
export const isUnended = ({ status }: Membership): boolean =>
  ['active', 'frozen', 'expired'].includes(status);

/** A frozen pass can still book the days after its freeze. */
export const canBookWith = (pass: Membership): boolean =>
  pass.current && pass.remainingSessions !== 0 && !pass.refundPending && !pass.facilityClosed;

/** "9 of 10 sessions left", "12 days left". */
export const balanceOf = ({ remainingSessions, totalSessions, remainingDays }: Membership): string =>
  totalSessions === null
    ? t('memberships.daysLeft', { count: remainingDays })
    : t('memberships.sessionsLeft', { left: remainingSessions ?? 0, count: totalSessions });

export const stillToPay = ({ owed, currency }: Pick<Membership, 'owed' | 'currency'>): string | false =>
  owed > 0 && t('sales.toPay', { amount: formatMoney(owed, currency) });

export function passPill(pass: Membership): PillProps {
  if (pass.refundPending) return { label: t('memberships.refundPending'), tone: 'warning' };
  if (pass.refundableBookingId) return { label: t('memberships.refundable'), tone: 'accent' };
  if (pass.facilityClosed && pass.current) return { label: t('memberships.facilityClosed'), tone: 'warning' };
  if (pass.status !== 'active') return membershipPill(pass.status);
  if (pass.remainingSessions === 0)
    return { label: t(pass.kind === 'oneTime' ? 'booking.slot.booked' : 'memberships.usedUp') };
  const waiting = pass.kind !== 'oneTime' && pass.startsOn > pass.today;
  return waiting ? { label: t('memberships.notStarted'), tone: 'accent' } : membershipPill('active');
}

/** "10% off · Until Sep 30, 2026". */
export function couponFacts(
  { discountAmount, discountPct, expiresOn }: OwnCoupon,
  currency: Currency,
): string {
  const amount = discountAmount === null ? `${discountPct}%` : formatMoney(discountAmount, currency);
  return joinFacts([
    t('memberships.discount', { amount }),
    t('memberships.couponUntil', { day: formatDay(expiresOn) }),
  ]);
}
