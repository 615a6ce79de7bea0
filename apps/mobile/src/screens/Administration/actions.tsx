import { MAX_REPORT_LENGTH } from '@facility/domain/textLimits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Write } from '../../api';
import { useReport, useSetHidden, useSuspendFacility, type Subject } from '../../api/administration';
import { Button, confirm, IconButton, Text, toast, toastError } from '../../components';
import { FormDialog, TextField, useForm } from '../../forms';
import { joinFacts } from '../../locales';
import { useAskToSignIn } from '../../navigation';
import { useIsGuest, useViewer } from '../../session';

interface ReasonDialogProps {
  words: Record<'title' | 'message' | 'label' | 'submit' | 'done', string> & { hint?: string };
  write: Write<{ reason: string }>;
  danger?: boolean;
  onClose: () => void;
}

function ReasonDialog({ words, write, danger, onClose }: ReasonDialogProps): ReactNode {
  const form = useForm({
    defaults: { reason: '' },
    onSubmit: (values) => write.mutateAsync(values),
    onSaved: () => {
      onClose();
      toast(words.done);
    },
  });
  return (
    <FormDialog form={form} title={words.title} submitLabel={words.submit} danger={danger} onClose={onClose}>
      <Text color="muted">{words.message}</Text>
      <TextField
        form={form}
        name="reason"
        label={words.label}
        hint={words.hint}
        multiline
        maxLength={MAX_REPORT_LENGTH}
      />
    </FormDialog>
  );
}

export function SuspendButton({
  facilityId,
  name,
  isWaiting,
}: {
  facilityId: string;
  name: string;
  isWaiting?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const write = useSuspendFacility(facilityId);
  const label = t(isWaiting ? 'administration.turnDown' : 'administration.suspend');
  const words = {
    title: t('administration.suspendTitle', { name }),
    message: t('administration.suspendMessage'),
    label: t('administration.reason'),
    hint: t('administration.reasonHint'),
    submit: t('administration.suspend'),
    done: t('administration.suspended', { name }),
  };
  return (
    <>
      <Button
        compact
        kind="danger"
        label={label}
        spokenLabel={joinFacts([label, name])}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ReasonDialog danger words={words} write={write} onClose={() => setOpen(false)} />}
    </>
  );
}

export function useAskToHide(subject: Subject<'review' | 'photo'>): () => Promise<void> {
  const { t } = useTranslation();
  const hiding = useSetHidden(subject);
  const title = t(`administration.hide.${subject.kind}`);
  return async () => {
    if (await confirm({ title, message: t('administration.hideMessage'), confirmLabel: title, danger: true }))
      await hiding.mutateAsync(true).catch(toastError);
  };
}

function HideIcon(subject: Subject<'review' | 'photo'>): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="hide"
      color="danger"
      label={t(`administration.hide.${subject.kind}`)}
      onPress={useAskToHide(subject)}
    />
  );
}

/** An administrator hides a review or photo at once, in place of reporting it. */
function ReportOrHide({ kind, subjectId }: Subject): ReactNode {
  const { t } = useTranslation();
  const { isAdministrator } = useViewer().profile;
  const [isOpen, setOpen] = useState(false);
  const write = useReport({ kind, subjectId });
  if (isAdministrator && kind !== 'facility') return <HideIcon kind={kind} subjectId={subjectId} />;
  const words = {
    title: t(`administration.report.${kind}`),
    message: t('administration.report.message'),
    label: t('administration.report.reason'),
    submit: t('administration.report.send'),
    done: t('administration.report.sent'),
  };
  return (
    <>
      <IconButton icon="report" color="muted" label={words.title} onPress={() => setOpen(true)} />
      {isOpen && <ReasonDialog words={words} write={write} onClose={() => setOpen(false)} />}
    </>
  );
}

function SignInToReport({ kind }: Subject): ReactNode {
  const { t } = useTranslation();
  const label = t(`administration.report.${kind}`);
  return <IconButton icon="report" color="muted" label={label} onPress={useAskToSignIn()} />;
}

export function ReportButton(subject: Subject): ReactNode {
  return useIsGuest() ? <SignInToReport {...subject} /> : <ReportOrHide {...subject} />;
}
