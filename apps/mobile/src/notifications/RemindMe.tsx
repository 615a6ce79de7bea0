import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, Inline, Panel, Stack, Text } from '../components';
import { useNav } from '../navigation';
import { describeState, FeatureControl, FeatureLine, useFeature } from '../permissions';
import { formatLeadTime, useLeadMinutes } from './leadTime';

/** Offers notifications, or says how reminders arrive as things stand. */
export function NotificationControl(): ReactNode {
  const { t } = useTranslation();
  const feature = useFeature('reminders');
  const punctual = useFeature('punctualReminders');
  const { state } = feature;
  const isQuiet = state.kind === 'granted' && state.limit === 'quiet';
  const words = isQuiet ? describeState('notifications', state).words : t('permissions.reminders.notified');
  return (
    <>
      <FeatureControl feature={feature} whileOn={<FeatureLine words={words} />} />
      {feature.isOn && <FeatureControl feature={punctual} whileOn={null} />}
    </>
  );
}

/** For an upcoming booking. Its reminder exists in the app already; the tap adds a notification. */
export function RemindMe(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const leadTime = formatLeadTime(useLeadMinutes());
  return (
    <Panel padded>
      <Stack gap="xs">
        <Inline>
          <Icon name="bell" color="accent" weight="duotone" />
          <Stack grow>
            <Text variant="subheading">{t('permissions.reminders.inApp', { leadTime })}</Text>
          </Stack>
          <Button
            compact
            kind="quiet"
            label={t('permissions.reminders.change')}
            spokenLabel={t('permissions.reminders.changeLeadTime')}
            onPress={() => nav.go('Reminders')}
          />
        </Inline>
        <NotificationControl />
      </Stack>
    </Panel>
  );
}
