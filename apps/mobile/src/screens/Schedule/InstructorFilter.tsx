import type { Day } from '@facility/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPicker } from '../../forms';
import { useInstructorOptions } from './useInstructorOptions';

interface InstructorFilterProps {
  /** The first day in sight. */
  from: Day;
  value: string | undefined;
  onChange: (instructorId: string | undefined) => void;
}

export function InstructorFilter({ from, value, onChange }: InstructorFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterPicker
      label={t('schedule.instructor')}
      all={t('schedule.allInstructors')}
      options={useInstructorOptions(from, value)}
      value={value}
      onChange={onChange}
    />
  );
}
