import { t } from 'i18next';
import type { PillProps } from '../../components';

const FEW_SEATS = 2;

export const seatsPill = (count: number): PillProps =>
  count === 0
    ? { label: t('booking.slot.full') }
    : { label: t('booking.slot.seatsLeft', { count }), tone: count > FEW_SEATS ? 'success' : 'warning' };
