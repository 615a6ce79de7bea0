import type { Month } from '@facility/domain/calendar';
import type { RuleEdit } from '@facility/domain/payRules/edits';
import type { DatedRule } from '@facility/domain/payRules/timeline';
import type { Withholding } from '@facility/domain/settlement/withholding';
import { api } from './client';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery, type Query, type Write } from './hooks';
import { useInstructorPath } from './staff';
import type { ItemOf, Reply } from './types';

const PAY = '/facilities/{facilityId}/instructors/{instructorId}/pay';
const HISTORY = '/facilities/{facilityId}/instructors/{instructorId}/pay/history';
const BACK_PAY = '/facilities/{facilityId}/instructors/{instructorId}/pay/back-pay';
const PREVIEW = '/facilities/{facilityId}/settlement/{month}/statements/{instructorId}/preview';

export type PayTerms = Reply<typeof PAY>;
export type PayChange = ItemOf<typeof HISTORY>;
export type BackPayMonth = Reply<typeof BACK_PAY, 'post'>['months'][number];
export type PayPreview = Reply<typeof PREVIEW, 'post'>;

/** Rests until there is an instructor to ask about. */
export function usePayTerms(instructorId: string | null): Query<PayTerms> {
  const path = useInstructorPath(instructorId ?? '');
  return useApiQuery(['payTerms', path], () => api.GET(PAY, { params: { path } }), {
    enabled: !!instructorId,
  });
}

export function usePayHistory(instructorId: string): PagedQuery<PayChange> {
  const path = useInstructorPath(instructorId);
  return usePagedQuery(['payHistory', path], (cursor) =>
    api.GET(HISTORY, { params: { path, query: { cursor, limit: 10 } } }),
  );
}

/** The edit is refused if the rules are no longer the ones in `terms`. */
export function useEditPayRules({ instructorId, version }: PayTerms): Write<RuleEdit, PayTerms> {
  const path = useInstructorPath(instructorId);
  return useApiMutation((edit) => api.POST(`${PAY}/edits`, { params: { path }, body: { ...edit, version } }));
}

export function useBackPayPreview(
  { instructorId, version }: PayTerms,
  edit: RuleEdit,
): Query<Reply<typeof BACK_PAY, 'post'>> {
  const path = useInstructorPath(instructorId);
  return useApiQuery(['backPay', path, version, edit], () =>
    api.POST(BACK_PAY, { params: { path }, body: edit }),
  );
}

export function useSetWithholding(instructorId: string): Write<Withholding> {
  const path = useInstructorPath(instructorId);
  return useApiMutation((withholding) =>
    api.PUT(`${PAY}/withholding`, { params: { path }, body: { withholding } }),
  );
}

export function usePayPreview(
  instructorId: string,
  month: Month,
  body: { rules: DatedRule[]; edit?: RuleEdit },
): Query<PayPreview> {
  const path = { ...useInstructorPath(instructorId), month };
  return useApiQuery(['payPreview', path, body], () => api.POST(PREVIEW, { params: { path }, body }));
}
