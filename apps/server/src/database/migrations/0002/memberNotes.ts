import type { Statement } from '../statement';

export const memberNotes: Statement[] = [`alter table members add column notes text not null default ''`];
