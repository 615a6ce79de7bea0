import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Page, Panel, PanelRow, Row, Section } from '../../components';
import { useNav } from '../../navigation';
import { useIsCustomer, useManages, useViewer } from '../../session';
import { useAppearance } from '../../theme/appearance';
import { AdministrationLink } from '../Administration/AdministrationLink';
import { useUnread } from '../Messages/useUnread';
import { Invitations } from '../Staff/Invitations';
import { AccountSection } from './AccountSection';
import { LanguagePicker } from './LanguagePicker';

function OperatorLinks(): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  const manages = useManages();
  const timetables = (
    <PanelRow icon="clock" label={t('account.settings.timetables')} onPress={() => go('Timetable')} />
  );
  return (
    <>
      {manages && (
        <Section title={t('account.settings.facility')}>
          <Panel>
            <PanelRow
              icon="facility"
              label={t('account.settings.facilitySetup')}
              onPress={() => go('FacilitySetup')}
            />
            <PanelRow icon="ticket" label={t('catalog.title')} onPress={() => go('Catalog')} />
            <PanelRow icon="level" label={t('loyalty.levels')} onPress={() => go('Levels')} />
            <PanelRow icon="staff" label={t('staff.title')} onPress={() => go('Staff')} />
            {timetables}
          </Panel>
        </Section>
      )}
      <Section title={t('account.settings.frontDesk')}>
        <Panel>
          {manages ? (
            <PanelRow icon="notice" label={t('messages.notices.title')} onPress={() => go('Notices')} />
          ) : (
            timetables
          )}
          <PanelRow icon="inquiry" label={t('messages.inquiries.title')} onPress={() => go('Inquiries')} />
          <PanelRow icon="mail" label={t('messages.sent.title')} onPress={() => go('SentMessages')} />
          <PanelRow icon="kiosk" label={t('dashboard.kiosk')} onPress={() => go('Kiosk')} />
        </Panel>
      </Section>
    </>
  );
}

function CustomerLinks(): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  const unread = useUnread();
  return (
    <Section title={t('account.settings.activity')}>
      <Panel>
        <PanelRow
          icon="notice"
          label={t('messages.notices.title')}
          dot={unread.notice}
          onPress={() => go('MyNotices')}
        />
        <PanelRow
          icon="inquiry"
          label={t('messages.inquiries.title')}
          dot={unread.reply}
          onPress={() => go('MyInquiries')}
        />
        <PanelRow icon="facility" label={t('leaving.title')} onPress={() => go('MyFacilities')} />
        <PanelRow icon="bell" label={t('account.settings.reminders')} onPress={() => go('Reminders')} />
        <PanelRow icon="clock" label={t('account.availability.title')} onPress={() => go('MyAvailability')} />
      </Panel>
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  const { profile, role, facility } = useViewer();
  const { mode } = useAppearance();
  return (
    <Page title={t('account.settings.title')} subtitle={facility?.name}>
      <Row
        leading={<Avatar name={profile.name} size={52} />}
        title={profile.name || t('account.settings.addName')}
        facts={[profile.phone, profile.email]}
        onPress={() => go('Profile')}
      />
      {profile.isAdministrator && <AdministrationLink />}
      {role === 'operator' && facility && <OperatorLinks />}
      {useIsCustomer() && <CustomerLinks />}
      <Invitations />
      <Section title={t('account.settings.app')}>
        <Panel>
          <PanelRow
            icon="palette"
            label={t('account.appearance.title')}
            value={t(`account.appearance.modes.${mode}`)}
            onPress={() => go('Appearance')}
          />
          <LanguagePicker>
            {({ title, name, open }) => (
              <PanelRow icon="language" label={title} value={name} onPress={open} />
            )}
          </LanguagePicker>
          <PanelRow icon="mail" label={t('messages.settings.title')} onPress={() => go('MessageSettings')} />
          <PanelRow
            icon="shield"
            label={t('account.settings.permissions')}
            onPress={() => go('Permissions')}
          />
        </Panel>
      </Section>
      <AccountSection />
    </Page>
  );
}
