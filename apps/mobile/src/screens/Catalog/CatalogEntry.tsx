import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, Missing, Page, type QueryLike } from '../../components';

interface CatalogEntryProps<Entry, Context> {
  title: string;
  /** Absent for a new one. */
  id: string | undefined;
  entries: QueryLike<{ items: Entry[] }>;
  /** Whatever else the form needs before it can open. */
  context: QueryLike<Context>;
  children: (saved: Entry | undefined, context: Context) => ReactNode;
}

/** Opens a form once its entry has loaded. */
export function CatalogEntry<Entry extends { id: string }, Context>(
  props: CatalogEntryProps<Entry, Context>,
): ReactNode {
  const { title, id, entries, context, children } = props;
  const { t } = useTranslation();
  const saved = entries.data?.items.find((entry) => entry.id === id);
  if (entries.data && context.data && (saved || !id)) return children(saved, context.data);
  return (
    <Page title={title}>
      {entries.data && context.data ? (
        <Empty icon="search" tone="warning" title={t('catalog.notFound')} />
      ) : (
        <Missing query={entries.data ? context : entries} />
      )}
    </Page>
  );
}
