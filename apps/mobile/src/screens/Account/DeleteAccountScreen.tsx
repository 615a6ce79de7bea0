import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount, useDeletionPreview, type DeletionPreview } from '../../api/account';
import {
  Banner,
  Button,
  confirm,
  Loaded,
  Page,
  Panel,
  PanelRow,
  Section,
  Text,
  toast,
  toastError,
  Toggle,
} from '../../components';
import { HeldPassRow } from './HeldPassRow';

function Losses({ of }: { of: Pick<DeletionPreview, 'passes' | 'upcomingBookings'>[] }): ReactNode {
  const { t } = useTranslation();
  const passes = of.flatMap((record) => record.passes);
  const count = of.reduce((sum, record) => sum + record.upcomingBookings, 0);
  if (passes.length + count === 0) return null;
  return (
    <Section title={t('account.deletion.lost')}>
      <Panel>
        {passes.map((pass, index) => (
          <HeldPassRow key={index} pass={pass} withFacility />
        ))}
        {count > 0 && <PanelRow icon="booking" label={t('account.deletion.bookings', { count })} />}
      </Panel>
      <Banner tone="warning" message={t('account.deletion.noRefund')} />
    </Section>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const preview = useDeletionPreview();
  const deletion = useDeleteAccount();
  const [isMine, setIsMine] = useState<Record<string, boolean>>({});
  const alsoMine = preview.data?.otherRecords.filter(({ memberId }) => isMine[memberId]) ?? [];
  const owned = preview.data?.ownedFacilities.map(({ name }) => name).join(', ');

  async function askToDelete(): Promise<void> {
    const question = {
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.warning'),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (await confirm(question))
      await deletion
        .mutateAsync(alsoMine.map(({ memberId }) => memberId))
        .then(() => toast(t('account.deletion.done')), toastError);
  }

  return (
    <Page
      title={t('account.deletion.title')}
      footer={
        preview.data && (
          <>
            {!!owned && <Banner tone="warning" message={t('account.deletion.owner', { names: owned })} />}
            <Button
              kind="danger"
              label={t('account.deletion.submit')}
              disabled={!!owned}
              busy={deletion.isPending}
              onPress={askToDelete}
            />
          </>
        )
      }
    >
      <Loaded query={preview}>
        {({ otherRecords, ...own }) => (
          <>
            <Panel padded>
              <Text variant="subheading">{t('account.deletion.warning')}</Text>
              <Text>{t('account.deletion.erased')}</Text>
              <Text color="muted">{t('account.deletion.kept')}</Text>
            </Panel>
            {otherRecords.length > 0 && (
              <Section title={t('account.deletion.others')}>
                <Text color="muted">{t('account.deletion.othersHint')}</Text>
                <Panel>
                  {otherRecords.map(({ memberId, name, facilityName }) => (
                    <Toggle
                      key={memberId}
                      label={t('account.deletion.otherAt', { name, facility: facilityName })}
                      detail={t(
                        isMine[memberId] ? 'account.deletion.otherErased' : 'account.deletion.otherKept',
                      )}
                      value={isMine[memberId] ?? false}
                      onChange={(value) => setIsMine({ ...isMine, [memberId]: value })}
                    />
                  ))}
                </Panel>
              </Section>
            )}
            <Losses of={[own, ...alsoMine]} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
