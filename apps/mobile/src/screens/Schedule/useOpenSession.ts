import { hasLeft } from '@facility/domain/staff';
import { useNav } from '../../navigation';
import { useFacility, useViewer } from '../../session';

/** Such an instructor can still read their statements, but no session or roster. */
export function useHasLeft(): boolean {
  const { lastDay, today } = useFacility();
  return useViewer().role !== 'operator' && hasLeft(lastDay, today);
}

/** The `onPress` for a row that names a session. It is undefined for someone who could not open it. */
export function useOpenSession(): (sessionId: string) => (() => void) | undefined {
  const nav = useNav();
  const isLeaver = useHasLeft();
  return (sessionId) => (isLeaver ? undefined : () => nav.go('SessionDetail', { sessionId }));
}
