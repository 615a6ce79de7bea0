import { z } from 'zod';
import { day } from '../../../http/fields';

export const closureDays = z.object({ startsOn: day, endsOn: day });

export const newClosure = closureDays.extend({ extendsPasses: z.boolean() });

export const closurePreview = z.object({
  days: z.int(),
  sessions: z.int(),
  bookings: z.int(),
  /** Those who would be told. */
  members: z.int(),
  /** Those that could be used on one of its days. */
  passes: z.int(),
});
export type ClosurePreview = z.infer<typeof closurePreview>;

export const closureView = newClosure.extend({
  id: z.string(),
  /** While `cancelling`, its progress is that of the schedule change with the same id. */
  state: z.enum(['cancelling', 'running', 'stopped', 'finished']),
  /** The state and the counts are then those of the reopening. */
  reopened: z.boolean(),
  members: z.int(),
  told: z.int(),
});
export type ClosureView = z.infer<typeof closureView>;
