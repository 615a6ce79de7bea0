import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMember, useMember } from '../../api/members';
import { WhenLoaded } from '../../components';
import type { ScreenProps } from '../../navigation';
import { AvailabilityForm } from '../Timetable/AvailabilityForm';

export function MemberAvailabilityScreen({ memberId }: ScreenProps<'MemberAvailability'>): ReactNode {
  const { t } = useTranslation();
  const change = useChangeMember(memberId);
  const title = t('members.detail.availability');
  return (
    <WhenLoaded title={title} query={useMember(memberId)}>
      {(member) => (
        <AvailabilityForm
          title={title}
          subtitle={member.name}
          label={t('members.detail.availabilityLabel')}
          hint={t('members.detail.availabilityHint')}
          saved={member.availability}
          save={change.mutateAsync}
        />
      )}
    </WhenLoaded>
  );
}
