import type { ClockTime, Day } from '@facility/domain/calendar';
import { t } from 'i18next';
import type { PillProps } from '../../components';
import { formatDayWithWeekday } from '../../locales';

/** "Fri, Sep 25, 07:00", at the facility. */
export const formatLocalMoment = ({ day, time }: { day: Day; time: ClockTime }): string =>
  `${formatDayWithWeekday(day)}, ${time}`;

const FEW_SEATS = 2;

export const seatsPill = (count: number): PillProps =>
  count === 0
    ? { label: t('booking.slot.full') }
    : { label: t('booking.slot.seatsLeft', { count }), tone: count > FEW_SEATS ? 'success' : 'warning' };
