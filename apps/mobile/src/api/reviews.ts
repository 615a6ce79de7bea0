import { api } from './client';
import { useApiMutation, usePagedQuery, type PagedQuery, type Write } from './hooks';
import type { Body, ItemOf } from './types';

const OF_FACILITY = '/facilities/{facilityId}/reviews';
const REVIEW = '/bookings/{bookingId}/review';
const limit = 5;

export type Review = ItemOf<typeof OF_FACILITY>;
export type ReviewInput = Body<typeof REVIEW>;
export type ReviewSubject = { facilityId: string } | { instructorId: string };

export const useReviews = (path: ReviewSubject): PagedQuery<Review> =>
  usePagedQuery(['reviews', path], (cursor) =>
    'facilityId' in path
      ? api.GET(OF_FACILITY, { params: { path, query: { cursor, limit } } })
      : api.GET('/instructors/{instructorId}/reviews', { params: { path, query: { cursor, limit } } }),
  );

export const useWriteReview = (bookingId: string): Write<ReviewInput> =>
  useApiMutation((body) => api.POST(REVIEW, { params: { path: { bookingId } }, body }));
