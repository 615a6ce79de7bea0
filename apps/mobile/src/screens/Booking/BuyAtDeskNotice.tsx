import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../components';
import { useNav } from '../../navigation';

export function BuyAtDeskNotice({ facilityId }: { facilityId: string }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  return (
    <Banner
      tone="warning"
      message={t('booking.slot.buyAtDesk')}
      action={
        <Button
          compact
          kind="quiet"
          label={t('booking.slot.inquire')}
          onPress={() => nav.go('Inquire', { facilityId })}
        />
      }
    />
  );
}
