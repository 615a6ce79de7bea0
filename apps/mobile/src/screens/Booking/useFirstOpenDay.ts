import { addDays, type Day } from '@facility/domain/calendar';
import { useState } from 'react';
import { useSlotDays } from '../../api/slots';
import type { QueryLike } from '../../components';
import { deviceToday } from '../../locales';

const DAYS_SEARCHED = 28;

/** The facility's today, and its first day with an open slot if there is one soon. */
export function useFirstOpenDay(
  facilityId: string,
  instructorId?: string,
): QueryLike<{ today: Day; firstOpen?: Day }> {
  // The facility's day may be behind the phone's.
  const [from] = useState(() => addDays(deviceToday(), -1));
  const { data, error, refetch } = useSlotDays(facilityId, {
    from,
    to: addDays(from, DAYS_SEARCHED),
    instructorId,
  });
  return { data: data && { today: data.today, firstOpen: data.days[0]?.day }, error, refetch };
}
