import type { SeriesScope } from '@facility/domain/sessions/edit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../api';
import { useCancelSession, useEditSession, type SessionDetail } from '../../api/schedule';
import { Banner, Button, Dialog, Panel, PanelRow, Text, toast, toastError } from '../../components';
import { PickerDialog } from '../../forms';
import { useInstructorOptions } from './useInstructorOptions';
import { useOutcomeReport } from './useOutcomeReport';

function CancelDialog({ session, onClose }: { session: SessionDetail; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const cancelling = useCancelSession(session.id);
  const report = useOutcomeReport();
  const scopes: SeriesScope[] = session.following > 0 ? ['one', 'following'] : ['one'];

  async function cancel(scope: SeriesScope): Promise<void> {
    const outcome = await cancelling.mutateAsync(scope).catch(() => undefined);
    if (!outcome) return;
    onClose();
    report(outcome, t('schedule.cancel.done', { count: outcome.sessions }));
  }

  return (
    <Dialog
      title={t('schedule.cancel.title')}
      onClose={onClose}
      footer={scopes.map((scope) => (
        <Button
          key={scope}
          kind="danger"
          label={t(`schedule.cancel.${scope}`, { count: session.following })}
          busy={cancelling.isPending && cancelling.variables === scope}
          disabled={cancelling.isPending}
          onPress={() => cancel(scope)}
        />
      ))}
    >
      <Text color="muted">{t('schedule.cancel.message')}</Text>
      {cancelling.error && <Banner tone="danger" message={messageOf(cancelling.error)} />}
    </Dialog>
  );
}

/** What only an operator can do to a session. */
export function SessionActions({ session }: { session: SessionDetail }): ReactNode {
  const { t } = useTranslation();
  const edit = useEditSession(session.id);
  const instructors = useInstructorOptions(session.day, session.instructor?.id);
  const [dialog, setDialog] = useState<'substitute' | 'cancel'>();
  const onClose = (): void => setDialog(undefined);

  function substitute(instructorId: string | null): void {
    onClose();
    edit.mutate(
      { instructorId },
      { onSuccess: () => toast(t('schedule.detail.substituted')), onError: toastError },
    );
  }

  return (
    <>
      <Panel>
        {session.classType.kind !== 'space' && (
          <PanelRow
            icon="transfer"
            label={t('schedule.detail.substitute')}
            detail={t('schedule.detail.substituteHint')}
            onPress={() => setDialog('substitute')}
          />
        )}
        <PanelRow
          danger
          icon="close"
          label={t('schedule.cancel.title')}
          onPress={() => setDialog('cancel')}
        />
      </Panel>
      {dialog === 'substitute' && (
        <PickerDialog
          title={t('schedule.detail.substitute')}
          options={[...instructors, { value: null, label: t('schedule.noInstructor') }]}
          chosen={[session.instructor?.id ?? null]}
          onPick={substitute}
          onClose={onClose}
        />
      )}
      {dialog === 'cancel' && <CancelDialog session={session} onClose={onClose} />}
    </>
  );
}
