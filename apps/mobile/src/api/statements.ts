import type { Day, Month } from '@facility/domain/calendar';
import { useMutation } from '@tanstack/react-query';
import { useFacility } from '../session';
import { api } from './client';
import { fetchFile, type DownloadedFile, type OnProgress } from './download';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery, type Query, type Write } from './hooks';
import { queryClient } from './queryClient';
import type { Body, ItemOf, Reply } from './types';

const STATEMENT = '/facilities/{facilityId}/settlement/{month}/statements/{instructorId}';
const FACTS = `${STATEMENT}/facts`;
const NET_SALES = `${STATEMENT}/net-sales`;
const LEFT_OUT = `${STATEMENT}/left-out`;
const CHANGES = `${STATEMENT}/changes`;
const CORRECTIONS = `${STATEMENT}/corrections`;
const HISTORY = `${STATEMENT}/history`;
const ADJUSTMENTS = `${STATEMENT}/adjustments`;

export type Statement = Reply<typeof STATEMENT>;
export type StatementLine = Statement['lines'][number];
export type LineFact = ItemOf<typeof FACTS>;
export type LeftOutClass = ItemOf<typeof LEFT_OUT>;
export type RecordedChange = ItemOf<typeof CHANGES>;
export type AdjustmentInput = Body<typeof ADJUSTMENTS>;
export type ExportFormat = 'pdf' | 'zip' | 'xlsx' | 'csv';

export interface StatementKey {
  month: Month;
  instructorId: string;
}

const useStatementPath = ({ month, instructorId }: StatementKey) => ({
  facilityId: useFacility().facilityId,
  month,
  instructorId,
});

export function useStatement(key: StatementKey): Query<Statement> {
  const path = useStatementPath(key);
  return useApiQuery(['statement', path], () => api.GET(STATEMENT, { params: { path } }));
}

export function useCorrections(key: StatementKey): Query<Reply<typeof CORRECTIONS>> {
  const path = useStatementPath(key);
  return useApiQuery(['corrections', path], () => api.GET(CORRECTIONS, { params: { path } }));
}

export function useLineFacts(key: StatementKey, lineId: string): PagedQuery<LineFact> {
  const path = useStatementPath(key);
  return usePagedQuery(['lineFacts', path, lineId], (cursor) =>
    api.GET(FACTS, { params: { path, query: { lineId, cursor } } }),
  );
}

export function useNetSales(key: StatementKey): PagedQuery<ItemOf<typeof NET_SALES>> {
  const path = useStatementPath(key);
  return usePagedQuery(['netSales', path], (cursor) =>
    api.GET(NET_SALES, { params: { path, query: { cursor } } }),
  );
}

/** The classes that no line counts or, given a line, that it does not. */
export function useLeftOutClasses(key: StatementKey, lineId?: string): PagedQuery<LeftOutClass> {
  const path = useStatementPath(key);
  return usePagedQuery(['leftOut', path, lineId], (cursor) =>
    api.GET(LEFT_OUT, { params: { path, query: { lineId, cursor } } }),
  );
}

export function useRecordedChanges(key: StatementKey): PagedQuery<RecordedChange> {
  const path = useStatementPath(key);
  return usePagedQuery(['recordedChanges', path], (cursor) =>
    api.GET(CHANGES, { params: { path, query: { cursor } } }),
  );
}

/** The twelve months that end with this one. */
export function useStatementHistory(key: StatementKey): Query<Reply<typeof HISTORY>> {
  const path = useStatementPath(key);
  return useApiQuery(['statementHistory', path], () => api.GET(HISTORY, { params: { path } }));
}

export function useAddAdjustment(key: StatementKey): Write<AdjustmentInput> {
  const path = useStatementPath(key);
  return useApiMutation((body) => api.POST(ADJUSTMENTS, { params: { path }, body }));
}

export function useRemoveAdjustment(key: StatementKey): Write<string> {
  const path = useStatementPath(key);
  return useApiMutation((adjustmentId) =>
    api.DELETE(`${ADJUSTMENTS}/{adjustmentId}`, { params: { path: { ...path, adjustmentId } } }),
  );
}

interface PaidMarks {
  instructorIds: readonly string[];
  /** Null takes the marks off. */
  paidOn: Day | null;
  onProgress?: (marked: number) => void;
}

/** Marks statements one after another, and refetches once at the end. */
export function useMarkPaid(month: Month): Write<PaidMarks> {
  const { facilityId } = useFacility();
  return useMutation({
    async mutationFn({ instructorIds, paidOn, onProgress }: PaidMarks) {
      for (const [index, instructorId] of instructorIds.entries()) {
        const path = { facilityId, month, instructorId };
        await api.PUT(`${STATEMENT}/paid`, { params: { path }, body: { paidOn } });
        onProgress?.(index + 1);
      }
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

/** `part` is the address under the month's: nothing for the whole month, or `/transfers`. */
export function useFetchExport(
  month: Month,
  part: string,
): (format: ExportFormat, onProgress: OnProgress) => Promise<DownloadedFile> {
  const { facilityId } = useFacility();
  return (format, onProgress) =>
    fetchFile(`/facilities/${facilityId}/settlement/${month}${part}/export?format=${format}`, onProgress);
}
