import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../api';
import { useFacilityPage } from '../../api/venues';
import { Banner, Empty, Page } from '../../components';
import { endSession, type KioskSession } from '../../session/store';

export function StoppedKiosk({ kiosk, onLeave }: { kiosk: KioskSession; onLeave: () => void }): ReactNode {
  const { t } = useTranslation();
  // A facility that is gone may have no staff left, and the device must not stay locked for ever.
  const isGone = hasCode(useFacilityPage(kiosk.facilityId).error, 'notFound');
  return (
    <Page title={kiosk.facilityName} subtitle={t('checkIn.kiosk.subtitle')}>
      <Empty
        icon="kiosk"
        tone="warning"
        title={t('checkIn.stopped.title')}
        message={t('checkIn.stopped.forMembers')}
        action={
          isGone
            ? { label: t('checkIn.stopped.leave'), onPress: () => endSession({ byChoice: true }) }
            : { label: t('checkIn.kiosk.staff'), icon: 'lock', onPress: onLeave }
        }
      />
      <Banner tone="neutral" message={t(isGone ? 'checkIn.stopped.gone' : 'checkIn.stopped.forStaff')} />
    </Page>
  );
}
