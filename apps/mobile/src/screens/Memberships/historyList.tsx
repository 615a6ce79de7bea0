import { t } from 'i18next';
import type { ComponentProps } from 'react';
import type { HistoryEntry, Membership } from '../../api/memberships';
import type { ListPage } from '../../components';
import { formatRelativeDay } from '../../locales';
import { HistoryRow } from './HistoryRow';

type ListProps = Pick<
  ComponentProps<typeof ListPage<HistoryEntry>>,
  'keyOf' | 'sectionOf' | 'renderItem' | 'empty'
>;

/** What makes a `ListPage` a pass's history by date. Entries of the type `opens` can be pressed. */
export const historyList = (
  pass: Pick<Membership, 'today' | 'currency'>,
  opens: HistoryEntry['type'],
  open: (id: string) => void,
): ListProps => ({
  keyOf: (entry) => `${entry.type} ${entry.id}`,
  sectionOf: (entry) => formatRelativeDay(entry.day, pass.today),
  renderItem: (entry) => (
    <HistoryRow
      entry={entry}
      currency={pass.currency}
      onPress={entry.type === opens ? () => open(entry.id) : undefined}
    />
  ),
  empty: {
    icon: 'history',
    title: t('memberships.history.none'),
    message: t('memberships.history.noneHint'),
  },
});
