import { useFacility } from '../session';
import { api } from './client';
import { fetchFile, type DownloadedFile, type OnProgress } from './download';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery, type Query, type Write } from './hooks';
import { queryClient } from './queryClient';
import type { Body, ItemOf, Reply } from './types';

const IMPORTS = '/facilities/{facilityId}/imports';
const IMPORT = `${IMPORTS}/{importId}`;

export type ImportSummary = ItemOf<typeof IMPORTS>;
export type Import = Reply<typeof IMPORT>;
export type Preview = NonNullable<Import['preview']>;
export type ImportRow = ItemOf<`${typeof IMPORT}/rows`>;
export type DraftChanges = Body<typeof IMPORT, 'patch'>;
export type RowList = 'rows' | 'toCheck';

export const isUnderWay = (state: Import['state'] | undefined): boolean =>
  state === 'running' || state === 'undoing';

const useParams = (importId: string) => ({ path: { facilityId: useFacility().facilityId, importId } });

/** So that no screen asks for the rows of a draft that is one no longer. */
const remember = (answer: Import): void => void queryClient.setQueryData(['import', answer.id], answer);

export function useImports(): PagedQuery<ImportSummary> {
  const { facilityId } = useFacility();
  return usePagedQuery(['imports', facilityId], (cursor) =>
    api.GET(IMPORTS, { params: { path: { facilityId }, query: { cursor } } }),
  );
}

export function useImport(importId: string): Query<Import> {
  const params = useParams(importId);
  return useApiQuery<Import>(['import', importId], () => api.GET(IMPORT, { params }), {
    refetchInterval: ({ state }) => isUnderWay(state.data?.state) && 700,
  });
}

export function useImportRows(importId: string, revision: number, list: RowList): PagedQuery<ImportRow> {
  const { path } = useParams(importId);
  return usePagedQuery(['importRows', importId, revision, list], (cursor) =>
    api.GET(`${IMPORT}/rows`, { params: { path, query: { cursor, list } } }),
  );
}

export function usePassesOnHold(
  importId: string,
  state: Import['state'],
): PagedQuery<ItemOf<`${typeof IMPORT}/on-hold`>> {
  const { path } = useParams(importId);
  return usePagedQuery(['importOnHold', importId, state], (cursor) =>
    api.GET(`${IMPORT}/on-hold`, { params: { path, query: { cursor } } }),
  );
}

export function useUploadFile(): Write<Body<typeof IMPORTS>, Import> {
  const params = { path: { facilityId: useFacility().facilityId } };
  return useApiMutation((body) => api.POST(IMPORTS, { params, body }), {
    invalidates: [],
    onSuccess: remember,
  });
}

export function useChangeDraft(importId: string): Write<DraftChanges, Import> {
  const params = useParams(importId);
  return useApiMutation((body) => api.PATCH(IMPORT, { params, body }), {
    invalidates: [['import']],
    onSuccess: remember,
  });
}

export function useDiscardDraft(importId: string): Write {
  const params = useParams(importId);
  return useApiMutation(() => api.DELETE(IMPORT, { params }), { invalidates: [] });
}

// Every other screen refetches when it comes into sight.
export function useConfirmImport(importId: string): Write<{ revision: number }, Import> {
  const params = useParams(importId);
  return useApiMutation((body) => api.POST(`${IMPORT}/commit`, { params, body }), {
    invalidates: [['import']],
    onSuccess: remember,
  });
}

export function useUndoImport(importId: string): Write<void, Import> {
  const params = useParams(importId);
  return useApiMutation(() => api.POST(`${IMPORT}/undo`, { params }), { onSuccess: remember });
}

/** `path` is the file's, under the facility. */
export function useFetchTable(
  path: string,
): (format: 'xlsx' | 'csv', onProgress: OnProgress) => Promise<DownloadedFile> {
  const { facilityId } = useFacility();
  return (format, onProgress) => fetchFile(`/facilities/${facilityId}/${path}?format=${format}`, onProgress);
}
