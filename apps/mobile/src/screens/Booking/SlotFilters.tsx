import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SlotFilter } from '../../api/slots';
import { useFacilityPage } from '../../api/venues';
import { Inline, Stack } from '../../components';
import { FilterPicker, type PickerOption } from '../../forms';
import type { SlotEntry } from './slotEntries';

const MOST_ROWS_TO_SCROLL = 100;

/** Whether a day has too many rows to scroll through, or had before it was filtered. */
export const isCrowded = (entries: readonly SlotEntry[] = [], filter: SlotFilter): boolean =>
  Object.keys(filter).length > 0 ||
  entries.some(({ day }, index) => entries[index + MOST_ROWS_TO_SCROLL]?.day === day);

interface Named {
  id: string;
  name: string;
}

interface SlotFiltersProps {
  facilityId: string;
  /** All of the facility's, unless given. */
  classTypes?: readonly Named[];
  /** The screen was opened for one instructor. */
  fixedInstructor?: boolean;
  value: SlotFilter;
  onChange: (filter: SlotFilter) => void;
}

const optionsOf = (named: readonly Named[] = []): PickerOption<string>[] =>
  named.map(({ id, name }) => ({ value: id, label: name }));

export function SlotFilters({
  facilityId,
  classTypes,
  fixedInstructor,
  value,
  onChange,
}: SlotFiltersProps): ReactNode {
  const { t } = useTranslation();
  const facility = useFacilityPage(facilityId).data;
  return (
    <Inline>
      <Stack grow>
        <FilterPicker
          label={t('booking.slot.classFilter')}
          all={t('booking.slot.allClasses')}
          options={optionsOf(classTypes ?? facility?.classTypes)}
          value={value.classTypeId}
          onChange={(classTypeId) => onChange({ ...value, classTypeId })}
        />
      </Stack>
      {!fixedInstructor && (
        <Stack grow>
          <FilterPicker
            label={t('schedule.instructor')}
            all={t('schedule.allInstructors')}
            options={optionsOf(facility?.instructors)}
            value={value.instructorId}
            onChange={(instructorId) => onChange({ ...value, instructorId })}
          />
        </Stack>
      )}
    </Inline>
  );
}
