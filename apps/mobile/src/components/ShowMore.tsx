import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import type { ListQuery } from './page/ListPage';

/** Pages a list that is one section of a page. A list that is the whole page uses `ListPage`. */
export function ShowMore({ query, label }: { query: ListQuery<unknown>; label?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    query.hasNextPage && (
      <Button
        kind="quiet"
        label={label ?? t('common.showMore')}
        busy={query.isFetching}
        onPress={() => query.fetchNextPage?.()}
      />
    )
  );
}
