import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reloadProfile } from '../../api/account';
import { Empty, Page, toast, toastError } from '../../components';
import { useViewer, workplacesFor } from '../../session';

/** Home for an instructor whom no facility has added. */
export function NoFacilityScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useViewer();
  const check = (): Promise<unknown> =>
    reloadProfile().then(
      (fresh) =>
        workplacesFor(fresh, 'instructor').length === 0 && toast(t('account.noFacility.notYet'), 'danger'),
      toastError,
    );
  return (
    <Page title={t('account.noFacility.title')}>
      <Empty
        icon="staff"
        title={t('account.noFacility.heading')}
        message={t('account.noFacility.message', { contact: profile.phone ?? profile.email ?? '' })}
        action={{ label: t('account.noFacility.check'), icon: 'refresh', onPress: check }}
      />
    </Page>
  );
}
