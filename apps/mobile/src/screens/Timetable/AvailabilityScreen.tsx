import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeInstructor, useStaffInstructor } from '../../api/staff';
import { WhenLoaded } from '../../components';
import type { ScreenProps } from '../../navigation';
import { AvailabilityForm } from './AvailabilityForm';

export function AvailabilityScreen({ instructorId }: ScreenProps<'InstructorAvailability'>): ReactNode {
  const { t } = useTranslation();
  const change = useChangeInstructor(instructorId);
  const title = t('timetable.editAvailability');
  return (
    <WhenLoaded title={title} query={useStaffInstructor(instructorId)}>
      {({ name, availability }) => (
        <AvailabilityForm
          title={title}
          subtitle={name}
          label={t('timetable.availability')}
          hint={t('timetable.availabilityHint')}
          saved={availability}
          save={change.mutateAsync}
        />
      )}
    </WhenLoaded>
  );
}
