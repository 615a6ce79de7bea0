import { monthOf } from '@facility/domain/calendar';
import { whySessionIsFixed } from '@facility/domain/sessions/rules';
import { t } from 'i18next';
import type { ScheduledSession, SessionDetail } from '../../api/schedule';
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

export const assistantNames = ({ assistants }: ScheduledSession): string =>
  assistants.map(({ name }) => name).join(', ');

export const assistedBy = (session: ScheduledSession): string | false =>
  session.assistants.length > 0 && t('schedule.assistedBy', { names: assistantNames(session) });

export const isFixed = ({ day, status, changing, monthLocked }: SessionDetail): boolean =>
  whySessionIsFixed(
    { day, changing, cancelled: status === 'cancelled' },
    { lockedThrough: monthLocked ? monthOf(day) : null },
  ) !== undefined;

export const canChangeRoster = (session: SessionDetail): boolean =>
  !isFixed(session) && !session.onlyAssisting;
