import { api } from './client';
import { useApiMutation, type Write } from './hooks';

export const useAnswerInvitation = (facilityId: string): Write<'join' | 'decline'> =>
  useApiMutation((answer) =>
    api.POST(`/me/workplaces/{facilityId}/${answer}`, { params: { path: { facilityId } } }),
  );

export const useAnswerHandOver = (facilityId: string): Write<'accept' | 'decline'> =>
  useApiMutation((answer) =>
    api.POST(`/facilities/{facilityId}/hand-over/${answer}`, { params: { path: { facilityId } } }),
  );
