import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCloseFacility,
  useClosingPreview,
  useHandOver,
  useReopenFacility,
  useWithdrawHandOver,
} from '../../api/facility';
import { useManagers } from '../../api/staff';
import {
  confirm,
  Fact,
  Loaded,
  Missing,
  Panel,
  PanelRow,
  Section,
  Text,
  toast,
  toastError,
} from '../../components';
import { FormDialog, PickerDialog, useForm } from '../../forms';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import { ChangesUnderWay } from '../Schedule/ChangesUnderWay';
import { useOutcomeReport } from '../Schedule/useOutcomeReport';

function HandOverPicker({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const managers = useManagers();
  const handOver = useHandOver();
  const candidates = managers.data?.items.filter(({ deskOnly }) => !deskOnly) ?? [];

  async function choose(managerId: string): Promise<void> {
    const name = candidates.find(({ id }) => id === managerId)?.name ?? '';
    const isSure = await confirm({
      title: t('facility.handOver.question', { name }),
      message: t('facility.handOver.message', { name }),
      confirmLabel: t('facility.handOver.confirm'),
      danger: true,
    });
    if (!isSure) return;
    await handOver
      .mutateAsync(managerId)
      .then(() => toast(t('facility.handOver.done', { name })), toastError);
    onClose();
  }

  return (
    <PickerDialog
      title={t('facility.handOver.title')}
      options={candidates.map(({ id, name, contact }) => ({
        value: id,
        label: name,
        detail: contact ?? undefined,
      }))}
      chosen={[]}
      onPick={(managerId) => void choose(managerId)}
      onClose={onClose}
      empty={
        managers.data ? (
          <Text color="muted">{t('facility.handOver.nobody')}</Text>
        ) : (
          <Missing query={managers} />
        )
      }
    />
  );
}

function HandOverRow({ onOffer }: { onOffer: () => void }): ReactNode {
  const { t } = useTranslation();
  const withdrawal = useWithdrawHandOver();
  const heir = useManagers().data?.items.find(({ offered }) => offered);
  if (!heir) return <PanelRow icon="transfer" label={t('facility.handOver.title')} onPress={onOffer} />;
  return (
    <PanelRow
      icon="transfer"
      label={t('facility.handOver.withdraw')}
      detail={t('facility.handOver.pending', { name: heir.name })}
      onPress={() => withdrawal.mutateAsync().then(() => toast(t('facility.handOver.withdrawn')), toastError)}
    />
  );
}

function ClosingDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const preview = useClosingPreview();
  const closing = useCloseFacility();
  const report = useOutcomeReport();
  const form = useForm({
    defaults: {},
    onSubmit: () => closing.mutateAsync(),
    onSaved: (outcome) => {
      onClose();
      report(outcome, t('facility.close.done'));
    },
  });
  const title = t('facility.close.title');
  return (
    <FormDialog
      danger
      title={title}
      submitLabel={title}
      submitDisabled={!preview.data}
      form={form}
      onClose={onClose}
    >
      <Text color="muted">{t('facility.close.message')}</Text>
      <Loaded query={preview}>
        {(counts) => (
          <Panel>
            {(['sessions', 'bookings', 'passes'] as const).map((what) => (
              <Fact key={what} label={t(`facility.close.${what}`)} value={counts[what]} />
            ))}
          </Panel>
        )}
      </Loaded>
    </FormDialog>
  );
}

export function Ownership(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { isOwner, closed } = useFacility();
  const reopening = useReopenFacility();
  const [dialog, setDialog] = useState<'handOver' | 'close'>();
  const onClose = (): void => setDialog(undefined);
  const reopen = (): Promise<void> =>
    reopening.mutateAsync().then(() => toast(t('facility.close.reopened')), toastError);
  return (
    <Section title={t('facility.ownership')}>
      {closed && <ChangesUnderWay />}
      <Panel>
        <PanelRow icon="add" label={t('facility.another')} onPress={() => nav.go('NewFacility')} />
        {isOwner && <HandOverRow onOffer={() => setDialog('handOver')} />}
        {isOwner &&
          (closed ? (
            <PanelRow icon="refresh" label={t('facility.close.reopen')} onPress={reopen} />
          ) : (
            <PanelRow
              danger
              icon="lock"
              label={t('facility.close.title')}
              onPress={() => setDialog('close')}
            />
          ))}
      </Panel>
      {dialog === 'handOver' && <HandOverPicker onClose={onClose} />}
      {dialog === 'close' && <ClosingDialog onClose={onClose} />}
    </Section>
  );
}
