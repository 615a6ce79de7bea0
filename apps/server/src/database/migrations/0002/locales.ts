import type { Statement } from '../statement';

export const locales: Statement[] = [
  `alter table users add column locale text`,
  `alter table facilities add column locale text not null default 'en'`,
];
