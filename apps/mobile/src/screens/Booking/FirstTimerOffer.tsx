import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '../../api/checkout';
import { Banner, Button } from '../../components';
import { useNav } from '../../navigation';

export function FirstTimerOffer({ quote: { slot, facility } }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  if (!slot?.firstTimerTicket) return null;
  const { id, name, price } = slot.firstTimerTicket;
  return (
    <Banner
      icon="ticket"
      message={t('catalog.firstTimer.offer', { name, price: formatMoney(price, facility.currency) })}
      action={
        <Button
          compact
          kind="quiet"
          label={t('catalog.firstTimer.take')}
          onPress={() => nav.setParams({ passTypeId: id })}
        />
      }
    />
  );
}
