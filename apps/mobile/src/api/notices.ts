import { api } from './client';
import { useApiMutation, usePagedQuery, type PagedQuery, type Write } from './hooks';
import type { Body, ItemOf } from './types';

const NOTICES = '/facilities/{facilityId}/notices';
const NOTICE = '/facilities/{facilityId}/notices/{noticeId}';
const BOARD = '/facilities/{facilityId}/notice-board';

export type Notice = ItemOf<typeof NOTICES>;
export type NoticeInput = Body<typeof NOTICES>;

export const useNotices = (facilityId: string, limit: number): PagedQuery<Notice> =>
  usePagedQuery(['notices', facilityId], (cursor) =>
    api.GET(NOTICES, { params: { path: { facilityId }, query: { cursor, limit } } }),
  );

export const useNoticeBoard = (facilityId: string): PagedQuery<ItemOf<typeof BOARD>> =>
  usePagedQuery(['noticeBoard', facilityId], (cursor) =>
    api.GET(BOARD, { params: { path: { facilityId }, query: { cursor } } }),
  );

export const useMyNotices = (enabled = true): PagedQuery<ItemOf<'/me/notices'>> =>
  usePagedQuery(['myNotices'], (cursor) => api.GET('/me/notices', { params: { query: { cursor } } }), {
    enabled,
  });

export const useSaveNotice = (facilityId: string, noticeId: string | undefined): Write<NoticeInput> =>
  useApiMutation((body) =>
    noticeId
      ? api.PUT(NOTICE, { params: { path: { facilityId, noticeId } }, body })
      : api.POST(NOTICES, { params: { path: { facilityId } }, body }),
  );

export const useDeleteNotice = (facilityId: string): Write<string> =>
  useApiMutation((noticeId) => api.DELETE(NOTICE, { params: { path: { facilityId, noticeId } } }));

export const useMarkNoticeRead = (): Write<string> =>
  useApiMutation((noticeId) => api.POST('/me/notices/{noticeId}/read', { params: { path: { noticeId } } }), {
    invalidates: [['myNotices']],
    unprompted: true,
  });
