export { api, dataOf } from './client';
export { fetchFile, type DownloadedFile, type DownloadProgress } from './download';
export { ApiError, hasCode, isOffline, messageOf } from './errors';
export {
  useApiMutation,
  useApiQuery,
  useIsOnline,
  usePagedQuery,
  type PagedQuery,
  type Query,
  type Write,
} from './hooks';
export { useIdempotency } from './idempotency';
export { queryClient } from './queryClient';
export type { Body, ItemOf, Reply } from './types';
