import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, Page } from '../components';
import { useNav } from './useNav';

/** Stands in for a screen that the front desk reached by its address. */
export function NotForDesk(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  return (
    <Page title={t('frontDesk.role')}>
      <Empty
        icon="lock"
        title={t('frontDesk.closed')}
        action={{ label: t('frontDesk.toDashboard'), onPress: () => nav.go('Dashboard') }}
      />
    </Page>
  );
}
