import { t } from 'i18next';
import type { ScheduledSession } from '../../api/schedule';
import type { PillProps } from '../../components';

export function occupancyPill({ status, bookedCount, capacity }: ScheduledSession): PillProps {
  if (status === 'cancelled') return { label: t('schedule.cancelled'), tone: 'danger' };
  if (status === 'full') return { label: t('schedule.full'), tone: 'success' };
  return {
    label: t('schedule.seats', { bookedCount, capacity }),
    tone: bookedCount > 0 ? 'accent' : 'neutral',
  };
}

/** A space needs no instructor, so it is not said to lack one. */
export const teacherOf = ({ instructor, classType }: ScheduledSession): string | undefined =>
  instructor?.name ?? (classType.kind === 'space' ? undefined : t('schedule.noInstructor'));
