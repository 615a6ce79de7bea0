import type { ReportKind } from '@facility/domain/vocabulary';
import { api, type Call } from './client';
import { useApiMutation, usePagedQuery, type PagedQuery, type Write } from './hooks';
import type { ItemOf } from './types';

export const ADMIN_LISTS = ['waiting', 'reports', 'facilities', 'hidden'] as const;
export type AdminList = (typeof ADMIN_LISTS)[number];

export type JudgedFacility = ItemOf<'/admin/facilities'>;
export type Report = ItemOf<'/admin/reports'>;
export type HiddenItem = ItemOf<'/admin/hidden'>;
type Entry = JudgedFacility | Report | HiddenItem;

export interface Subject<Kind = ReportKind> {
  kind: Kind;
  subjectId: string;
}

export const useAdminList = (list: AdminList, search = ''): PagedQuery<Entry> =>
  usePagedQuery(
    ['administration', list, search],
    (cursor): Call<{ items: Entry[]; nextCursor: string | null }> => {
      if (list === 'reports' || list === 'hidden')
        return api.GET(`/admin/${list}`, { params: { query: { cursor } } });
      const filter = list === 'waiting' ? { approval: list } : { search };
      return api.GET('/admin/facilities', { params: { query: { cursor, ...filter } } });
    },
  );

export const useApproveFacility = (facilityId: string): Write =>
  useApiMutation(() =>
    api.POST('/admin/facilities/{facilityId}/approve', { params: { path: { facilityId } } }),
  );

export const useSuspendFacility = (facilityId: string): Write<{ reason: string }> =>
  useApiMutation((body) =>
    api.POST('/admin/facilities/{facilityId}/suspend', { params: { path: { facilityId } }, body }),
  );

export const useSetHidden = ({ kind, subjectId }: Subject<'review' | 'photo'>): Write<boolean> =>
  useApiMutation((hidden) =>
    kind === 'review'
      ? api.PUT('/admin/reviews/{reviewId}/hidden', {
          params: { path: { reviewId: subjectId } },
          body: { hidden },
        })
      : api.PUT('/admin/photos/{photoId}/hidden', {
          params: { path: { photoId: subjectId } },
          body: { hidden },
        }),
  );

export const useDismissReport = (reportId: string): Write =>
  useApiMutation(() => api.DELETE('/admin/reports/{reportId}', { params: { path: { reportId } } }));

export const useReport = ({ kind, subjectId: id }: Subject): Write<{ reason: string }> =>
  useApiMutation(
    (body) => {
      if (kind === 'review')
        return api.POST('/reports/reviews/{reviewId}', { params: { path: { reviewId: id } }, body });
      if (kind === 'photo')
        return api.POST('/reports/photos/{photoId}', { params: { path: { photoId: id } }, body });
      return api.POST('/reports/facilities/{facilityId}', { params: { path: { facilityId: id } }, body });
    },
    { invalidates: [] },
  );
