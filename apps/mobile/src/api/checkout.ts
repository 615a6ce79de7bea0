import { api } from './client';
import { useApiQuery, type Query } from './hooks';
import type { Body, Reply } from './types';

export type Goods = Body<'/checkout/quote'>;
export type Quote = Reply<'/checkout/quote', 'post'>;
export type Receipt = Reply<'/checkout', 'post'>;

/** Never kept past its screen, so that a price from an earlier visit is not shown. */
export const useQuote = (body: Goods, enabled: boolean): Query<Quote> =>
  useApiQuery(['quote', body], () => api.POST('/checkout/quote', { body }), { enabled, gcTime: 0 });
