import type { ClassType } from '../../api/catalog';
import type { PickerOption } from '../../forms';
import { nameOf } from '../../locales';

/** An archived class type is offered only where it is already chosen. */
export const classTypeOptions = (
  classTypes: ClassType[],
  alreadyChosen: (string | null | undefined)[] = [],
): PickerOption<string>[] =>
  classTypes
    .filter(({ id, archived }) => !archived || alreadyChosen.includes(id))
    .map(({ id, name, kind, colour }) => ({
      value: id,
      label: name,
      detail: nameOf('classKind', kind),
      colour,
    }));
