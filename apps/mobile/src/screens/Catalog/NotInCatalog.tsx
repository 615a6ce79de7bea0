import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, Page } from '../../components';

/** For an address whose id is not one of this facility's. */
export function NotInCatalog(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('catalog.title')}>
      <Empty icon="search" tone="warning" title={t('catalog.notFound')} />
    </Page>
  );
}
