import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeProfile } from '../../api/account';
import { useViewer } from '../../session';
import { AvailabilityForm } from '../Timetable/AvailabilityForm';

export function MyAvailabilityScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <AvailabilityForm
      title={t('account.availability.title')}
      label={t('account.availability.label')}
      hint={t('account.availability.hint')}
      saved={useViewer().profile.availability}
      save={useChangeProfile().mutateAsync}
    />
  );
}
