import type { ClosedDays } from '@facility/domain/closures';
import { fromJson } from '../../database/tables/columns';
import type { Facility } from './facility';

/** In order. */
export const closedDaysOf = ({ closedDays }: Pick<Facility, 'closedDays'>): ClosedDays[] =>
  closedDays ? fromJson(closedDays) : [];
