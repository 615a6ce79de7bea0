import { useEffect, useState } from 'react';
import { useIsMounted } from '../useIsMounted';
import { unansweredBy, type Unanswered } from './unanswered';

const inSight = new Set<Unanswered>();

function leave(write: Unanswered): void {
  if (inSight.delete(write)) write.inSight = false;
}

/** Once the user has saved something else, an earlier write is no longer what they are trying. */
export const moveOn = (): void => inSight.forEach(leave);

/** Takes a component's failed writes, and keeps those in doubt for another try until the component goes. */
export function useFollowUp(): (error: Error) => void {
  const isMounted = useIsMounted();
  const [own] = useState(() => new Set<Unanswered>());
  useEffect(() => () => own.forEach(leave), [own]);
  return (error) => {
    const write = unansweredBy(error);
    if (!write) return;
    write.inSight = true;
    inSight.add(write);
    own.add(write);
    if (!isMounted()) leave(write);
  };
}
