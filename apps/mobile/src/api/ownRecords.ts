import { api } from './client';
import { everyPage } from './everyPage';
import { useApiMutation, useOwnQuery, type Query, type Write } from './hooks';
import { KEPT } from './offlineCopy';
import type { ItemOf } from './types';

export type SeenRecord = ItemOf<'/me/records'>;

/** The member records that the user sees: their own, and any other that holds their phone number or e-mail. */
export const useSeenRecords = (): Query<SeenRecord[]> =>
  useOwnQuery([KEPT, 'records'], () => everyPage((query) => api.GET('/me/records', { params: { query } })));

export const useAnswerAboutRecord = (): Write<{ memberId: string; isMe: boolean }> =>
  useApiMutation(({ memberId, isMe }) =>
    api.PUT('/me/records/{memberId}', { params: { path: { memberId } }, body: { isMe } }),
  );

/** The name on a record, where the user could otherwise take it for another: a child's, or one of several. */
export function useHolderName(memberId: string): string | undefined {
  const records = useSeenRecords().data ?? [];
  const record = records.find((seen) => seen.memberId === memberId);
  const isAlone = !records.some((seen) => seen !== record && seen.facilityId === record?.facilityId);
  return isAlone && record?.isMe !== false ? undefined : record?.name;
}
