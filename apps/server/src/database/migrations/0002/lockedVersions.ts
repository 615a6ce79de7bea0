import type { Step } from '../statement';

/** A default marks format 1's rows without touching them, which their triggers would refuse. */
export const lockedVersions: Step[] = ['lockedMonths', 'lockedStatements', 'lockedLists'].map(
  (table) => `alter table "${table}" add column version integer not null default 1`,
);
