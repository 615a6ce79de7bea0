import { MAX_NAME_LENGTH } from '@facility/domain/textLimits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useChangeInstructor,
  useDiscardInstructor,
  useStaffInstructor,
  type Instructor,
} from '../../api/staff';
import { Button, confirm, toastError, WhenLoaded } from '../../components';
import { ContactField, DateField, FormPage, TextField, useForm } from '../../forms';
import { useBackWhenSaved, useNav, type ScreenProps } from '../../navigation';
import { useViewer } from '../../session';
import { NewInstructorForm } from './NewInstructorForm';
import { ProfileFields, type InstructorValues } from './ProfileFields';

function EditForm({ instructor }: { instructor: Instructor }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const isOperator = useViewer().role === 'operator';
  const { id, name, contact, hiredOn, sports, bio } = instructor;
  const change = useChangeInstructor(id);
  const discard = useDiscardInstructor(id);
  const form = useForm<InstructorValues>({
    defaults: { name, contact: contact ?? '', hiredOn, sports, bio },
    onSubmit: (values) =>
      change.mutateAsync(isOperator ? values : { sports: values.sports, bio: values.bio }),
    onSaved: useBackWhenSaved(),
  });

  async function askToDiscard(): Promise<void> {
    const question = { title: t('staff.form.deleteTitle', { name }), message: t('staff.form.deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('staff.form.delete'), danger: true }))) return;
    await discard.mutateAsync().then(() => nav.finishAt('Staff'), toastError);
  }

  return (
    <FormPage form={form} title={t('staff.form.editTitle')} subtitle={name}>
      {isOperator && (
        <>
          <TextField
            form={form}
            name="name"
            label={t('staff.form.name')}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
          />
          <ContactField optional form={form} name="contact" hint={t('staff.form.contactChange')} />
          <DateField
            optional
            form={form}
            name="hiredOn"
            label={t('staff.form.hiredOn')}
            hint={t('staff.form.hiredOnEdit')}
          />
        </>
      )}
      <ProfileFields form={form} />
      {isOperator && (
        <Button
          kind="danger"
          icon="delete"
          label={t('staff.form.delete')}
          busy={discard.isPending}
          onPress={askToDiscard}
        />
      )}
    </FormPage>
  );
}

function LoadedEditForm({ instructorId }: { instructorId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <WhenLoaded title={t('staff.form.editTitle')} query={useStaffInstructor(instructorId)}>
      {(instructor) => <EditForm instructor={instructor} />}
    </WhenLoaded>
  );
}

/** With no id, an operator adds an instructor, and an instructor gets their own profile. */
export function InstructorFormScreen({ instructorId, ...start }: ScreenProps<'InstructorForm'>): ReactNode {
  const { role, facility } = useViewer();
  const id = instructorId ?? (role === 'instructor' ? facility?.instructorId : undefined);
  return id ? <LoadedEditForm instructorId={id} /> : <NewInstructorForm {...start} />;
}
