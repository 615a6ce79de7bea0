import type { Day } from '@facility/domain/calendar';
import type { Role } from '@facility/domain/vocabulary';
import { createContext, useContext } from 'react';
import { deviceToday } from '../locales/format';
import { useSession, type Profile } from './store';

export { chooseFacility, chooseRole, onSignOut, useSession, type Profile } from './store';

export type Workplace = Profile['workplaces'][number];

export interface Viewer {
  profile: Profile;
  role: Role;
  /** Where an operator or instructor is working now. */
  facility?: Workplace;
}

/** A context and not the store, so that a screen never renders with a session that has just ended. */
export const ViewerContext = createContext<Viewer | undefined>(undefined);

export function useViewer(): Viewer {
  const viewer = useContext(ViewerContext);
  if (!viewer) throw new Error('This screen needs a signed-in user.');
  return viewer;
}

/** A guest has no viewer, so a screen that opens to guests asks this first. */
export const useIsGuest = (): boolean => useSession(({ tokens }) => !tokens);

export function useIsCustomer(): boolean {
  const { role } = useViewer();
  return role === 'consumer' || role === 'member';
}

/** True for the owner and managers. False for instructors, and for the front desk, which has an operator's role. */
export function useManages(): boolean {
  const { role, facility } = useViewer();
  return role === 'operator' && !!facility && !facility.deskOnly;
}

export const isAtFrontDesk = ({ role, facility }: Pick<Viewer, 'role' | 'facility'>): boolean =>
  role === 'operator' && !!facility?.deskOnly;

/** For staff screens, which the navigator offers only to someone with a facility. */
export function useFacility(): Workplace {
  const { facility } = useViewer();
  if (!facility) throw new Error('This screen needs a facility.');
  return facility;
}

/** The facility's day for its staff, and otherwise the device's. */
export const useToday = (): Day => useContext(ViewerContext)?.facility?.today ?? deviceToday();

/** The facilities that a role can work in, open ones first. An invitation is none until it is joined. */
export function workplacesFor({ workplaces }: Profile, role: Role): Workplace[] {
  return workplaces
    .filter(({ isOperator, instructorId, invitedAs }) =>
      role === 'operator'
        ? isOperator && !invitedAs.includes('manager')
        : role === 'instructor' && instructorId !== null && !invitedAs.includes('instructor'),
    )
    .sort((a, b) => Number(a.closed) - Number(b.closed));
}
