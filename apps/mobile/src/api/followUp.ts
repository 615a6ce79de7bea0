// Finds out what became of an unanswered write once the user has stopped trying it.
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { toast } from '../components/dialogs/prompts';
import { useIsMounted } from '../useIsMounted';
import { askUntilAnswered } from './askUntilAnswered';
import { api, dataOf } from './client';
import { queryClient } from './queryClient';
import { forgetWrite, isUnanswered, unansweredBy, writesInSight, type Unanswered } from './unanswered';

/** Only asks: a write is never sent again unprompted. The user was told that it failed, so only the opposite is news. */
async function findOut(write: Unanswered): Promise<void> {
  const { key } = write;
  const found = await askUntilAnswered(['repeat', key], () =>
    dataOf(api.GET('/repeats', { params: { query: { key } } })),
  );
  if (!found?.saved || write.inSight || !forgetWrite(write)) return;
  toast(t('common.unanswered.saved'));
  void queryClient.invalidateQueries();
}

function leave(write: Unanswered): void {
  if (!write.inSight) return;
  write.inSight = false;
  if (isUnanswered(write)) void findOut(write);
}

/** Once the user has saved something else, an earlier write is no longer what they are trying. */
export const moveOn = (): void => writesInSight().forEach(leave);

/** Takes a component's failed writes, and keeps those in doubt for another try until the component goes. */
export function useFollowUp(): (error: Error) => void {
  const isMounted = useIsMounted();
  const [own] = useState(() => new Set<Unanswered>());
  useEffect(() => () => own.forEach(leave), [own]);
  return (error) => {
    const write = unansweredBy(error);
    if (!write) return;
    write.inSight = true;
    own.add(write);
    if (!isMounted()) leave(write);
  };
}
