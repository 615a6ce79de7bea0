import type { Day } from '@facility/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDaySlots } from '../../api/slots';
import { Button, Loaded, Stack, Text } from '../../components';
import { formatRelativeDay } from '../../locales';
import { useNav } from '../../navigation';
import { entriesOf, keyOfEntry } from './slotEntries';
import { TicketRow } from './TicketRow';
import { useFirstOpenDay } from './useFirstOpenDay';
import { useOpenBooking } from './useOpenBooking';

const SHOWN = 3;

function FirstSlots({ facilityId, day }: { facilityId: string; day: Day }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const openBooking = useOpenBooking();
  return (
    <Loaded quiet query={useDaySlots(facilityId, { day })}>
      {(slots) => (
        <Stack gap="sm">
          <Text variant="label" color="muted">
            {formatRelativeDay(day, slots.today)}
          </Text>
          {entriesOf({ ...slots, sessions: slots.sessions.filter(({ seatsLeft }) => seatsLeft > 0) })
            .slice(0, SHOWN)
            .map((entry) => (
              <TicketRow
                key={keyOfEntry(entry)}
                entry={entry}
                facilityId={facilityId}
                shop={slots}
                onOpenBooking={openBooking(entry)}
              />
            ))}
          <Button
            kind="quiet"
            label={t('booking.slot.seeAll')}
            onPress={() => nav.go('SlotPicker', { facilityId })}
          />
        </Stack>
      )}
    </Loaded>
  );
}

/** A facility's next few open slots. */
export function OpenSlotsPreview({ facilityId }: { facilityId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded quiet query={useFirstOpenDay(facilityId)}>
      {({ firstOpen }) =>
        firstOpen ? (
          <FirstSlots facilityId={facilityId} day={firstOpen} />
        ) : (
          <Text color="muted">{t('booking.slot.noneSoon')}</Text>
        )
      }
    </Loaded>
  );
}
