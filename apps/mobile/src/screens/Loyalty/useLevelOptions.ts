import { useLevels } from '../../api/loyalty';

/** The levels that a member can be given. */
export const useLevelOptions = (): { value: string; label: string }[] =>
  useLevels()
    .data?.filter((level) => !level.archived)
    .map(({ id, name }) => ({ value: id, label: name })) ?? [];
