import type { Delivery } from '@facility/domain/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components';

const NEEDS_NO_CALL: (Delivery | 'seen')[] = ['seen', 'sentIfWanted', 'inApp'];

/** Whether a message reached someone. Having opened it in the app outweighs what became of the e-mail or text. */
export function DeliveryNote({ delivery, seen }: { delivery: Delivery | null; seen: boolean }): ReactNode {
  const { t } = useTranslation();
  const state = seen ? 'seen' : delivery;
  if (!state) return null;
  return (
    <Text variant="small" color={NEEDS_NO_CALL.includes(state) ? 'muted' : 'warning'}>
      {t(`messages.delivery.${state}`)}
    </Text>
  );
}
