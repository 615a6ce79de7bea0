import { MAX_MEMBER_NOTES_LENGTH } from '@facility/domain/textLimits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMember, type Member } from '../../api/members';
import { Banner } from '../../components';
import { FormDialog, TextField, useForm } from '../../forms';

export function NotesDialog({ member, onClose }: { member: Member; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const change = useChangeMember(member.id);
  const form = useForm<{ notes: string }>({
    defaults: { notes: member.notes },
    onSubmit: ({ notes }) => change.mutateAsync({ notes, notesWere: member.notes }),
    onSaved: onClose,
  });
  const title = t('members.notes.title');
  return (
    <FormDialog title={title} form={form} onClose={onClose}>
      {form.formState.defaultValues?.notes !== member.notes && !form.busy && (
        <Banner
          tone="warning"
          title={t('members.notes.changed')}
          message={member.notes || t('common.none')}
        />
      )}
      <TextField
        form={form}
        name="notes"
        label={t('members.notes.label')}
        hint={t('members.notes.hint')}
        maxLength={MAX_MEMBER_NOTES_LENGTH}
        multiline
        optional
        autoFocus
      />
    </FormDialog>
  );
}
