import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessageSettings, useTurnMessages } from '../../api/alerts';
import { Banner, Button, Loaded, Page, Panel, PanelRow, Text, toastError, Toggle } from '../../components';
import { useNav } from '../../navigation';

export function MessageSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  const query = useMessageSettings();
  const turning = useTurnMessages();
  const turn = (on: boolean): void => turning.mutate(on, { onError: toastError });
  return (
    <Page title={t('messages.settings.title')}>
      <Panel>
        <PanelRow icon="bell" label={t('permissions.reminders.inbox')} onPress={() => go('Reminders')} />
      </Panel>
      <Loaded query={query}>
        {({ on, sentBy, stopped }) => (
          <>
            <Panel padded>
              <Toggle
                label={t('messages.settings.switch')}
                detail={t(on ? `messages.settings.sentBy.${sentBy ?? 'none'}` : 'messages.settings.off')}
                value={on}
                disabled={turning.isPending}
                onChange={turn}
              />
              <Text variant="small" color="muted">
                {t('messages.settings.about')}
              </Text>
            </Panel>
            {on && stopped.length > 0 && (
              <Banner
                tone="warning"
                message={t('messages.settings.stopped', {
                  names: [...new Set(stopped.map(({ name }) => name ?? t('messages.settings.server')))].join(
                    ', ',
                  ),
                })}
                action={
                  <Button
                    compact
                    kind="quiet"
                    label={t('messages.settings.resume')}
                    onPress={() => turn(true)}
                  />
                }
              />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
