import type { Statement } from '../statement';

export const payPages: Statement[] = [`alter table holds add column "payUrl" text`];
