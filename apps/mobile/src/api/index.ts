export type { DownloadedFile, DownloadProgress } from './download';
export { ApiError, hasCode, isOffline, messageOf } from './errors';
export { useIsOnline, type PagedQuery, type Query, type Write } from './hooks';
export { queryClient } from './queryClient';
export type { Body, ItemOf, Reply } from './types';
