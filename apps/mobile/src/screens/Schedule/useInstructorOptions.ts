import { hasLeft } from '@facility/domain/staff';
import { useInstructors } from '../../api/staff';
import type { PickerOption } from '../../forms';

/** Those who had not left by `day`, and whoever is already chosen. */
export function useInstructorOptions(
  day: string | null,
  ...alreadyChosen: (string | null | undefined)[]
): PickerOption<string>[] {
  return (useInstructors().data?.items ?? [])
    .filter(({ id, lastDay }) => alreadyChosen.includes(id) || !day || !hasLeft(lastDay, day))
    .map(({ id, name }) => ({ value: id, label: name }));
}
