import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Membership } from '../../api/memberships';
import { Banner } from '../../components';
import { formatDayRange, formatDayWithWeekday } from '../../locales';

export function FacilityClosedNotice({ pass }: { pass: Membership }): ReactNode {
  const { t } = useTranslation();
  if (!pass.facilityClosed) return null;
  return (
    <Banner tone="warning" message={t('memberships.facilityClosedNotice', { name: pass.facilityName })} />
  );
}

export const freezesAhead = ({ freezes, today }: Membership): Membership['freezes'] =>
  freezes.filter(({ endsOn }) => endsOn >= today);

/** Why days are missing from what a pass can book. */
export function PassLimits({ pass }: { pass: Membership }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FacilityClosedNotice pass={pass} />
      {pass.kind === 'oneTime' && pass.startsOn === pass.endsOn && (
        <Banner
          icon="ticket"
          message={t('booking.bookClass.ticketDay', { day: formatDayWithWeekday(pass.endsOn) })}
        />
      )}
      {freezesAhead(pass).map(({ id, startsOn, endsOn }) => (
        <Banner
          key={id}
          icon="freeze"
          message={t('booking.bookClass.frozen', { days: formatDayRange(startsOn, endsOn) })}
        />
      ))}
    </>
  );
}
