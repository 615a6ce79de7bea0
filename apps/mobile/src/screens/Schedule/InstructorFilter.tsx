import type { Day } from '@facility/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerButton, PickerDialog } from '../../forms';
import { useInstructorOptions } from './useInstructorOptions';

interface InstructorFilterProps {
  /** The first day in sight. */
  from: Day;
  value: string | undefined;
  onChange: (instructorId: string | undefined) => void;
}

export function InstructorFilter({ from, value, onChange }: InstructorFilterProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const options = [
    { value: undefined, label: t('schedule.allInstructors') },
    ...useInstructorOptions(from, value),
  ];
  const label = t('schedule.instructor');
  return (
    <>
      <PickerButton
        label={label}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerDialog
          title={label}
          options={options}
          chosen={[value]}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            onChange(picked);
            setOpen(false);
          }}
        />
      )}
    </>
  );
}
