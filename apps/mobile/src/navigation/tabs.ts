import { isAtFrontDesk, type Viewer } from '../session';
import type { IconName } from '../theme';

export const TAB_ICONS = {
  Discover: 'discover',
  Bookings: 'booking',
  Memberships: 'membership',
  Dashboard: 'dashboard',
  Schedule: 'calendar',
  Members: 'members',
  Settlement: 'settlement',
  Timetable: 'clock',
  FacilitySetup: 'facility',
  NoFacility: 'facility',
  Settings: 'settings',
} satisfies Record<string, IconName>;

export type TabName = keyof typeof TAB_ICONS;

/** The first is home. Any other screen, another role's tab included, opens on the stack above them. */
export function tabsFor({ role, facility }: Pick<Viewer, 'role' | 'facility'>): [TabName, ...TabName[]] {
  if (isAtFrontDesk({ role, facility })) return ['Dashboard', 'Schedule', 'Members', 'Settings'];
  if (role === 'operator') {
    return facility
      ? ['Dashboard', 'Schedule', 'Members', 'Settlement', 'Settings']
      : ['FacilitySetup', 'Settings'];
  }
  if (role === 'instructor') {
    return facility ? ['Schedule', 'Timetable', 'Settlement', 'Settings'] : ['NoFacility', 'Settings'];
  }
  return ['Discover', 'Bookings', 'Memberships', 'Settings'];
}
