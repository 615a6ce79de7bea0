import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Dialog, Page, type PageProps } from '../components';
import { confirmDiscard, useLeaveGuard } from './leaving';
import type { Submittable } from './useForm';

interface SubmitProps {
  form: Submittable;
  /** "Save" unless given. */
  submitLabel?: string;
  submitDisabled?: boolean;
  danger?: boolean;
}

/** The form's main action, under any failure that has no field of its own. */
export function SubmitButton({ form, submitLabel, submitDisabled, danger }: SubmitProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {!!form.problem && <Banner tone="danger" message={form.problem} />}
      {form.mayHideErrors && <Banner tone="warning" message={t('forms.checkFields')} />}
      <Button
        kind={danger ? 'danger' : 'main'}
        label={submitLabel ?? t('common.save')}
        busy={form.busy}
        disabled={submitDisabled}
        onPress={form.submit}
      />
    </>
  );
}

/** A screen that is a form. `footer` goes above its pinned button. */
export function FormPage(props: PageProps & SubmitProps): ReactNode {
  const { form, submitLabel, submitDisabled, danger, footer, ...page } = props;
  useLeaveGuard(form);
  return (
    <Page
      {...page}
      footer={
        <>
          {footer}
          <SubmitButton {...{ form, submitLabel, submitDisabled, danger }} />
        </>
      }
    />
  );
}

interface FormDialogProps extends SubmitProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Goes under the main button. */
  footer?: ReactNode;
}

/** A short form in a dialog. Close it from the form's `onSaved`. */
export function FormDialog({ title, onClose, children, footer, ...submit }: FormDialogProps): ReactNode {
  async function close(): Promise<void> {
    if (submit.form.busy) return;
    if (!submit.form.hasUnsavedChanges() || (await confirmDiscard())) onClose();
  }
  useLeaveGuard(submit.form);
  return (
    <Dialog
      title={title}
      onClose={() => void close()}
      footer={
        <>
          <SubmitButton {...submit} />
          {footer}
        </>
      }
    >
      {children}
    </Dialog>
  );
}
