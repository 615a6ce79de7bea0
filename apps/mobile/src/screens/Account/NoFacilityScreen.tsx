import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reloadProfile } from '../../api/account';
import { Empty, Page, toast, toastError } from '../../components';
import { useViewer, type Profile } from '../../session';
import { Invitations } from '../Staff/Invitations';

const isAdded = ({ workplaces }: Profile): boolean => workplaces.some(({ instructorId }) => instructorId);

/** Home for an instructor who has joined no facility. */
export function NoFacilityScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useViewer();
  const check = (): Promise<unknown> =>
    reloadProfile().then(
      (fresh) => !isAdded(fresh) && toast(t('account.noFacility.notYet'), 'danger'),
      toastError,
    );
  return (
    <Page title={t('account.noFacility.title')}>
      <Invitations />
      {!isAdded(profile) && (
        <Empty
          icon="staff"
          title={t('account.noFacility.heading')}
          message={t('account.noFacility.message', { contact: profile.phone ?? profile.email ?? '' })}
          action={{ label: t('account.noFacility.check'), icon: 'refresh', onPress: check }}
        />
      )}
    </Page>
  );
}
