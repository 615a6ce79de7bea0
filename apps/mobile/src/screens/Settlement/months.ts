import { addMonths, isMonth, monthOf, type Month } from '@facility/domain/calendar';
import { useToday, useViewer } from '../../session';

export const useRunningMonth = (): Month => monthOf(useToday());

/** The month in a screen's address, or the running one if that names none. */
export function useMonthParam(month: string | undefined): Month {
  const running = useRunningMonth();
  return month && isMonth(month) ? month : running;
}

/** Where a chart of twelve months ends. It stays put while the month in view is on it. */
export function useChartEnd(month: Month): Month {
  const running = useRunningMonth();
  return month <= running && month > addMonths(running, -12) ? running : month;
}

export const useIsOperator = (): boolean => useViewer().role === 'operator';

/** Quiet until the facility's first lock: before that, the months behind it may all be empty. */
export function useHasMonthToLock(): boolean {
  const { role, facility } = useViewer();
  const lastEnded = addMonths(useRunningMonth(), -1);
  return role === 'operator' && !!facility?.lockedThrough && facility.lockedThrough < lastEnded;
}
