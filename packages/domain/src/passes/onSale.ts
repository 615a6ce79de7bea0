import type { Instant } from '../calendar';

/** `desk` is on sale there alone, and `everywhere` in the app too. The other two are not on sale. */
export const AVAILABILITIES = ['everywhere', 'desk', 'noClass', 'archived'] as const;
export type Availability = (typeof AVAILABILITIES)[number];

interface Entry {
  id: string;
  archivedAt: Instant | null;
}

export interface Offered extends Entry {
  deskOnly: boolean;
  allowedClassTypeIds: readonly string[];
}

export function availabilityOf(passType: Offered, classTypes: readonly Entry[]): Availability {
  if (passType.archivedAt !== null) return 'archived';
  const coversClass = classTypes.some(
    ({ id, archivedAt }) => archivedAt === null && passType.allowedClassTypeIds.includes(id),
  );
  if (!coversClass) return 'noClass';
  return passType.deskOnly ? 'desk' : 'everywhere';
}

export const isSoldAtDesk = (availability: Availability): boolean =>
  availability === 'everywhere' || availability === 'desk';
