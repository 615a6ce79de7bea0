import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Page, Panel, PanelRow, Section } from '../../components';
import { hasAlarmPermission } from '../../permissions';
import { PermissionPanel } from './PermissionPanel';

export function PermissionsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('permissions.title')}>
      <Banner icon="shield" title={t('permissions.noneRequired')} message={t('permissions.promise')} />
      <PermissionPanel feature="sortByDistance" />
      <PermissionPanel feature="scanCode" />
      <PermissionPanel feature="reminders" />
      {hasAlarmPermission() && <PermissionPanel feature="punctualReminders" />}
      <Section title={t('permissions.neverAsked')}>
        <Panel>
          <PanelRow icon="image" label={t('permissions.photos')} detail={t('permissions.photosDetail')} />
          <PanelRow icon="qr" label={t('permissions.ownCode')} detail={t('permissions.ownCodeDetail')} />
        </Panel>
      </Section>
    </Page>
  );
}
