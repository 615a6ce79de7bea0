import type { WeeklyBlock } from '@facility/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeInstructor, useStaffInstructor, type Instructor } from '../../api/staff';
import { WhenLoaded } from '../../components';
import { FormPage, useForm, WeeklyBlocksField } from '../../forms';
import { useNav, type ScreenProps } from '../../navigation';

function AvailabilityForm({ instructor }: { instructor: Instructor }): ReactNode {
  const { t } = useTranslation();
  const change = useChangeInstructor(instructor.id);
  const form = useForm<{ availability: WeeklyBlock[] }>({
    defaults: { availability: instructor.availability },
    onSubmit: (values) => change.mutateAsync(values),
    onSaved: useNav().back,
  });
  return (
    <FormPage form={form} title={t('timetable.editAvailability')} subtitle={instructor.name}>
      <WeeklyBlocksField
        optional
        form={form}
        name="availability"
        label={t('timetable.availability')}
        hint={t('timetable.availabilityHint')}
      />
    </FormPage>
  );
}

export function AvailabilityScreen({ instructorId }: ScreenProps<'InstructorAvailability'>): ReactNode {
  const { t } = useTranslation();
  return (
    <WhenLoaded title={t('timetable.editAvailability')} query={useStaffInstructor(instructorId)}>
      {(instructor) => <AvailabilityForm instructor={instructor} />}
    </WhenLoaded>
  );
}
