import type { Day } from '@facility/domain/calendar';

/** A ZIP's dates have no zone, so this one is the same on every server. */
export const zipDate = (day: Day): string => `${day}T12:00:00`;
