import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount, useDeletionPreview } from '../../api/account';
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
} from '../../components';
import { formatDay, joinFacts } from '../../locales';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const preview = useDeletionPreview();
  const deletion = useDeleteAccount();
  const owned = preview.data?.ownedFacilities.map(({ name }) => name).join(', ');

  async function askToDelete(): Promise<void> {
    const question = {
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.warning'),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (await confirm(question))
      await deletion.mutateAsync().then(() => toast(t('account.deletion.done')), toastError);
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
        {({ passes, upcomingBookings }) => (
          <>
            <Panel padded>
              <Text variant="subheading">{t('account.deletion.warning')}</Text>
              <Text>{t('account.deletion.erased')}</Text>
              <Text color="muted">{t('account.deletion.kept')}</Text>
            </Panel>
            {passes.length + upcomingBookings > 0 && (
              <Section title={t('account.deletion.lost')}>
                <Panel>
                  {passes.map(({ name, facilityName, remainingSessions, endsOn }, index) => (
                    <PanelRow
                      key={index}
                      icon="membership"
                      label={name}
                      detail={joinFacts([
                        facilityName,
                        remainingSessions !== null && t('common.sessionsLeft', { count: remainingSessions }),
                        t('account.deletion.until', { day: formatDay(endsOn) }),
                      ])}
                    />
                  ))}
                  {upcomingBookings > 0 && (
                    <PanelRow
                      icon="booking"
                      label={t('account.deletion.bookings', { count: upcomingBookings })}
                    />
                  )}
                </Panel>
                <Banner tone="warning" message={t('account.deletion.noRefund')} />
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
