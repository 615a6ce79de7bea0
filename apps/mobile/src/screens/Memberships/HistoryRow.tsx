import { formatMoney, type Currency } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryEntry } from '../../api/memberships';
import { IconTile, Money, Row } from '../../components';
import { bookingPill, formatDayRange, formatTime, nameOf } from '../../locales';

interface HistoryRowProps {
  entry: HistoryEntry;
  currency: Currency;
  onPress?: () => unknown;
}

/** One visit, payment, freeze or move in a pass's history. */
export function HistoryRow({ entry, currency, onPress }: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const priced = (
    key: 'coupon' | 'mileageUsed' | 'mileageEarned' | 'valueMoved',
    amount: number,
  ): string | false =>
    amount !== 0 && t(`memberships.history.${key}`, { amount: formatMoney(amount, currency) });

  if (entry.type === 'booking') {
    return (
      <Row
        title={entry.className}
        colour={entry.colour}
        facts={[formatTime(entry.time), entry.instructorName]}
        pill={bookingPill(entry.status, entry.forfeited)}
        onPress={onPress}
      />
    );
  }
  const row = { title: t(`memberships.history.${entry.type}`), onPress };
  if (entry.type === 'freeze') {
    return (
      <Row
        {...row}
        leading={<IconTile name="freeze" />}
        facts={[formatDayRange(entry.startsOn, entry.endsOn)]}
      />
    );
  }
  if (!('amount' in entry)) {
    return (
      <Row
        {...row}
        leading={<IconTile name="transfer" />}
        facts={[formatTime(entry.time), priced('valueMoved', entry.value)]}
      />
    );
  }
  const isPurchase = entry.type === 'purchase';
  const breakdown = [
    priced('coupon', -entry.couponDiscount),
    priced('mileageUsed', -entry.mileageUsed),
    priced('mileageEarned', entry.mileageEarned),
  ];
  return (
    <Row
      {...row}
      leading={<IconTile name={isPurchase ? 'receipt' : 'refund'} />}
      facts={[nameOf('paymentMethod', entry.method), ...(isPurchase ? breakdown : [])]}
      value={<Money amount={entry.amount} currency={currency} />}
      pill={{
        label: t(`memberships.history.status.${entry.status}`),
        tone: entry.status === 'paid' ? 'success' : 'warning',
      }}
    />
  );
}
