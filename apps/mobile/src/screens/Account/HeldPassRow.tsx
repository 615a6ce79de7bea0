import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HeldPass } from '../../api/myFacilities';
import { PanelRow } from '../../components';
import { formatDay, joinFacts } from '../../locales';
import { stillToPay } from '../Memberships/passFacts';

export function HeldPassRow({ pass, withFacility }: { pass: HeldPass; withFacility?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { name, facilityName, remainingSessions, endsOn } = pass;
  return (
    <PanelRow
      icon="membership"
      label={name}
      detail={joinFacts([
        withFacility && facilityName,
        remainingSessions !== null && t('common.sessionsLeft', { count: remainingSessions }),
        t('account.deletion.until', { day: formatDay(endsOn) }),
        stillToPay(pass),
      ])}
    />
  );
}
