import { z } from 'zod';
import { clockTime, day, id } from '../../http/fields';
import { capacity, minutes } from '../catalog/schemas';

const sessionFields = z.object({
  classTypeId: id,
  instructorId: id.nullable(),
  spaceId: id.nullable(),
  day,
  startTime: clockTime.refine((time) => time !== '24:00', 'A session starts by 23:59.'),
  minutes,
  capacity,
});

export const newSessions = sessionFields
  .partial({ instructorId: true, spaceId: true, minutes: true, capacity: true })
  .extend({
    repeat: z
      .object({ until: day, weekdays: z.array(z.int().min(0).max(6)).min(1).max(7).optional() })
      .optional(),
  });
export type NewSessions = z.infer<typeof newSessions>;

/** `id` and `day` are the first session's. */
export const savedSessions = z.object({ id: z.string(), day, sessionIds: z.array(z.string()) });
export type SavedSessions = z.infer<typeof savedSessions>;
