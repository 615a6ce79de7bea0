import { tagOf } from '@facility/domain/locale';
import { useEffect, useRef } from 'react';
import { useShown } from '../locales/shown';
import { endSession, setProfile, startSession, useSession, type Profile } from '../session/store';
import { api, dataOf } from './client';
import { useApiMutation, useApiQuery, type Query, type Write } from './hooks';
import type { Body, Reply } from './types';
import { newKey } from './unanswered';

const PROFILE_REFRESH_MS = 5 * 60_000;

export type ServerConfig = Reply<'/config'>;

export const useServerConfig = (): Query<ServerConfig> =>
  useApiQuery(['config'], () => api.GET('/config'), { staleTime: 'static' });

/** Keeps the session's profile current: after each write, on focus, and often enough to notice a new day. */
export function useProfileSync(): Query<Profile> {
  const query = useApiQuery(['me'], () => api.GET('/me'), { refetchInterval: PROFILE_REFRESH_MS });
  useEffect(() => query.data && setProfile(query.data), [query.data]);
  return query;
}

/** Tells the server how to write to this person. Once for each start or change, so that two devices do not take turns. */
export function useLocaleSync(saved: Profile['locale'] | undefined): void {
  const locale = useShown(({ formats }) => tagOf(formats.locale));
  const told = useRef<string>(undefined);
  useEffect(() => {
    if (saved === undefined || told.current === locale) return;
    const isKnown = told.current === undefined && saved === locale;
    told.current = locale;
    // With a key of its own, so that a lost answer is not reported as something that the user sent.
    const headers = { 'idempotency-key': newKey() };
    if (!isKnown) api.PATCH('/me', { body: { locale }, headers }).catch(() => (told.current = undefined));
  }, [saved, locale]);
}

/** For a write whose next step needs the new profile, such as opening a facility that was just created. */
export async function reloadProfile(): Promise<Profile> {
  const profile = await dataOf(api.GET('/me'));
  setProfile(profile);
  return profile;
}

export const requestCode = (body: Body<'/auth/otp/request'>): Promise<Reply<'/auth/otp/request', 'post'>> =>
  dataOf(api.POST('/auth/otp/request', { body }));

export async function signIn(body: Body<'/auth/otp/verify'>): Promise<void> {
  startSession(await dataOf(api.POST('/auth/otp/verify', { body })));
}

const SIGN_OUT_PATIENCE_MS = 3000;

/** Works offline too: the device forgets its tokens whether or not the server heard. */
export async function signOut(): Promise<void> {
  const { epoch } = useSession.getState();
  const patience = new Promise((resolve) => setTimeout(resolve, SIGN_OUT_PATIENCE_MS));
  await Promise.race([api.POST('/auth/sign-out').catch(() => undefined), patience]);
  if (useSession.getState().epoch === epoch) endSession({ byChoice: true });
}

export const useChangeProfile = (): Write<Body<'/me', 'patch'>, Profile> =>
  useApiMutation((body) => api.PATCH('/me', { body }), { onSuccess: setProfile });

export const useChangeContact = (): Write<Body<'/me/contact', 'put'>, Profile> =>
  useApiMutation((body) => api.PUT('/me/contact', { body }), { onSuccess: setProfile });

export type DeletionPreview = Reply<'/me/deletion'>;

export const useDeletionPreview = (): Query<DeletionPreview> =>
  useApiQuery(['deletion'], () => api.GET('/me/deletion'));

/** Takes the member records, besides its own, that are to be erased with it. */
export const useDeleteAccount = (): Write<string[]> =>
  useApiMutation((memberId) => api.DELETE('/me', { params: { query: { memberId } } }), {
    onSuccess: () => endSession({ byChoice: true }),
  });
