import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isOffline, useIsOnline } from '../../api';
import { Banner, Button, type QueryLike } from '../../components';
import { StaleNotice } from '../../components/states';
import { formatMoment } from '../../locales';

/** Says how old the device's own copy is, while that is all there is to show. */
export function SavedCopyNotice({
  query,
}: {
  query: QueryLike<unknown> & { dataUpdatedAt: number };
}): ReactNode {
  const { t } = useTranslation();
  const online = useIsOnline();
  if (query.data === undefined) return null;
  if (online && !isOffline(query.error)) return <StaleNotice query={query} />;
  return (
    <Banner
      tone="warning"
      icon="offline"
      message={t('booking.savedCopy', { moment: formatMoment(query.dataUpdatedAt) })}
      action={<Button compact kind="quiet" label={t('common.retry')} onPress={query.refetch} />}
    />
  );
}
