import { ALERTS } from './alerts';
import { api } from './client';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery, type Query, type Write } from './hooks';
import type { Body, ItemOf, Reply } from './types';

const OWN_THREAD = '/me/inquiries/{facilityId}';
const THREAD = '/facilities/{facilityId}/inquiries/{inquiryId}';
const MESSAGES = '/facilities/{facilityId}/inquiries/{inquiryId}/messages';

export type Inquiry = ItemOf<'/me/inquiries'>;
export type InquiryMessage = ItemOf<typeof OWN_THREAD>;
export type MessageInput = Body<typeof OWN_THREAD>;

const OWN_THREADS = ['myInquiries'];

/** The other side may write while a thread is on screen. */
const FOLLOWING = { refetchInterval: 10_000 };

export const useMyInquiries = (enabled = true): PagedQuery<Inquiry> =>
  usePagedQuery(OWN_THREADS, (cursor) => api.GET('/me/inquiries', { params: { query: { cursor } } }), {
    enabled,
  });

export const useMyMessages = (facilityId: string): PagedQuery<InquiryMessage> =>
  usePagedQuery(
    ['myMessages', facilityId],
    (cursor) => api.GET(OWN_THREAD, { params: { path: { facilityId }, query: { cursor } } }),
    FOLLOWING,
  );

export const useInquire = (facilityId: string): Write<MessageInput> =>
  useApiMutation((body) => api.POST(OWN_THREAD, { params: { path: { facilityId } }, body }));

/** Takes the newest message that was seen. */
export const useMarkThreadRead = (facilityId: string): Write<string> =>
  useApiMutation(
    (throughId) => api.POST(`${OWN_THREAD}/read`, { params: { path: { facilityId } }, body: { throughId } }),
    { invalidates: [OWN_THREADS, ALERTS], unprompted: true },
  );

export const useInquiries = (facilityId: string, status: Inquiry['status']): PagedQuery<Inquiry> =>
  usePagedQuery(['inquiries', facilityId, status], (cursor) =>
    api.GET('/facilities/{facilityId}/inquiries', {
      params: { path: { facilityId }, query: { cursor, status } },
    }),
  );

interface ThreadPath {
  facilityId: string;
  inquiryId: string;
}

export const useInquiry = (path: ThreadPath): Query<Reply<typeof THREAD>> =>
  useApiQuery(['inquiry', path], () => api.GET(THREAD, { params: { path } }));

export const useInquiryMessages = (path: ThreadPath): PagedQuery<InquiryMessage> =>
  usePagedQuery(
    ['inquiry', path, 'messages'],
    (cursor) => api.GET(MESSAGES, { params: { path, query: { cursor } } }),
    FOLLOWING,
  );

export const useAnswerInquiry = (path: ThreadPath): Write<MessageInput> =>
  useApiMutation(({ body }) => api.POST(MESSAGES, { params: { path }, body: { body } }));

/** Takes the newest message that was seen. */
export const useCloseInquiry = (path: ThreadPath): Write<string> =>
  useApiMutation((throughId) => api.POST(`${THREAD}/close`, { params: { path }, body: { throughId } }));

export const useSetBlocked = (path: ThreadPath): Write<boolean> =>
  useApiMutation((blocked) => api.PUT(`${THREAD}/blocked`, { params: { path }, body: { blocked } }));
