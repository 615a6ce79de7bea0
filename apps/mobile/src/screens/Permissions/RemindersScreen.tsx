import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListPage, Panel, Row, Segmented, Text } from '../../components';
import { formatLeadTime, LEAD_MINUTES, setLeadMinutes, useLeadMinutes } from '../../notifications/leadTime';
import { NotificationControl } from '../../notifications/RemindMe';
import { useIsCustomer } from '../../session';
import { useInbox } from './useInbox';

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const leadMinutes = useLeadMinutes();
  // Staff come here for their messages alone.
  const isCustomer = useIsCustomer();
  const inbox = useInbox();
  return (
    <ListPage
      title={t(isCustomer ? 'permissions.reminders.title' : 'permissions.reminders.inbox')}
      query={inbox}
      keyOf={(item) => item.id}
      sectionOf={isCustomer ? () => t('permissions.reminders.inbox') : undefined}
      renderItem={({ title, body, icon, tone, isNew, open }) => (
        <Row
          title={title}
          facts={[body]}
          leading={<IconTile name={icon} tone={tone} size={40} />}
          pill={isNew ? { label: t('permissions.reminders.new'), tone: 'accent' } : undefined}
          onPress={open}
        />
      )}
      top={
        isCustomer && (
          <Panel padded>
            <Text variant="subheading">{t('permissions.reminders.leadTime')}</Text>
            <Segmented
              label={t('permissions.reminders.leadTime')}
              options={LEAD_MINUTES.map((count) => ({ value: count, label: formatLeadTime(count) }))}
              value={leadMinutes}
              onChange={setLeadMinutes}
            />
            <NotificationControl />
          </Panel>
        )
      }
      empty={{
        icon: 'bell',
        title: t('permissions.reminders.empty'),
        message: t(
          isCustomer ? 'permissions.reminders.emptyHint' : 'permissions.reminders.emptyHintForStaff',
        ),
      }}
    />
  );
}
