import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PublicDaySlots } from '../../api/slots';
import { useNav } from '../../navigation';
import type { SlotEntry } from './slotEntries';
import { SlotRow } from './SlotRow';

interface TicketRowProps {
  entry: SlotEntry;
  facilityId: string;
  shop: Pick<PublicDaySlots, 'currency' | 'canPayInApp'>;
  onOpenBooking?: () => unknown;
}

/** A slot with the price of its one-time ticket, which leads to Checkout. */
export function TicketRow({ entry, facilityId, shop, onOpenBooking }: TicketRowProps): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { ticket } = entry;
  if (!ticket)
    return <SlotRow entry={entry} note={t('booking.slot.passOnly')} onOpenBooking={onOpenBooking} />;
  return (
    <SlotRow
      entry={entry}
      value={formatMoney(ticket.price, shop.currency)}
      onOpenBooking={onOpenBooking}
      onPick={
        shop.canPayInApp || ticket.price === 0
          ? ({ choice }) =>
              nav.go('Checkout', { facilityId, passTypeId: ticket.passTypeId, day: entry.day, ...choice })
          : undefined
      }
    />
  );
}
