import { ROLES } from '@facility/domain/vocabulary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut, useChangeProfile } from '../../api/account';
import { useMyNotices } from '../../api/notices';
import { Avatar, confirm, Page, Panel, PanelRow, Row, Section } from '../../components';
import { PickerDialog } from '../../forms';
import { nameOf } from '../../locales';
import { useNav } from '../../navigation';
import { chooseFacility, chooseRole, useViewer, workplacesFor } from '../../session';
import { useAppearance } from '../../theme/appearance';

function useIsCustomer(): boolean {
  const { role } = useViewer();
  return role === 'consumer' || role === 'member';
}

export function useHasUnreadNotices(): boolean {
  const isCustomer = useIsCustomer();
  const { data } = useMyNotices(isCustomer);
  // Only the newest counts, so that a new member need not open years of notices to clear the dot.
  return isCustomer && data?.[0]?.unread === true;
}

function OperatorLinks(): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  return (
    <>
      <Section title={t('account.settings.facility')}>
        <Panel>
          <PanelRow
            icon="facility"
            label={t('account.settings.facilitySetup')}
            onPress={() => go('FacilitySetup')}
          />
          <PanelRow icon="ticket" label={t('account.settings.catalog')} onPress={() => go('Catalog')} />
          <PanelRow icon="level" label={t('loyalty.levels')} onPress={() => go('Levels')} />
          <PanelRow icon="staff" label={t('staff.title')} onPress={() => go('Staff')} />
          <PanelRow icon="clock" label={t('account.settings.timetables')} onPress={() => go('Timetable')} />
        </Panel>
      </Section>
      <Section title={t('account.settings.frontDesk')}>
        <Panel>
          <PanelRow icon="notice" label={t('messages.notices.title')} onPress={() => go('Notices')} />
          <PanelRow icon="inquiry" label={t('messages.inquiries.title')} onPress={() => go('Inquiries')} />
          <PanelRow icon="kiosk" label={t('dashboard.kiosk')} onPress={() => go('Kiosk')} />
        </Panel>
      </Section>
    </>
  );
}

function CustomerLinks(): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  return (
    <Section title={t('account.settings.activity')}>
      <Panel>
        <PanelRow
          icon="notice"
          label={t('messages.notices.title')}
          dot={useHasUnreadNotices()}
          onPress={() => go('MyNotices')}
        />
        <PanelRow icon="inquiry" label={t('messages.inquiries.title')} onPress={() => go('MyInquiries')} />
        <PanelRow icon="bell" label={t('account.settings.reminders')} onPress={() => go('Reminders')} />
        <PanelRow icon="clock" label={t('account.availability.title')} onPress={() => go('MyAvailability')} />
      </Panel>
    </Section>
  );
}

function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  const { profile, role, facility } = useViewer();
  const changeProfile = useChangeProfile();
  const [choosing, setChoosing] = useState<'role' | 'facility'>();
  const places = workplacesFor(profile, role);
  const close = (): void => setChoosing(undefined);

  async function askToSignOut(): Promise<void> {
    const question = {
      title: t('account.settings.signOutTitle'),
      message: t('account.settings.signOutMessage'),
      confirmLabel: t('account.signOut'),
    };
    if (await confirm(question)) await signOut();
  }

  return (
    <Section title={t('account.settings.account')}>
      <Panel>
        <PanelRow
          icon="transfer"
          label={t('account.settings.role')}
          value={nameOf('role', role)}
          onPress={() => setChoosing('role')}
        />
        {places.length > 1 && (
          <PanelRow
            icon="facility"
            label={t('account.settings.switchFacility')}
            value={facility?.name}
            onPress={() => setChoosing('facility')}
          />
        )}
        <PanelRow icon="signOut" label={t('account.signOut')} onPress={askToSignOut} />
        <PanelRow
          danger
          icon="delete"
          label={t('account.deletion.title')}
          onPress={() => go('DeleteAccount')}
        />
      </Panel>
      {choosing === 'role' && (
        <PickerDialog
          title={t('account.settings.role')}
          options={ROLES.map((value) => ({
            value,
            label: nameOf('role', value),
            detail: t(`account.signIn.roles.${value}`),
          }))}
          chosen={[role]}
          onClose={close}
          onPick={(picked) => {
            close();
            // The role only picks the screens, so it changes here even if the server cannot be told.
            changeProfile.mutate({ role: picked });
            chooseRole(picked);
          }}
        />
      )}
      {choosing === 'facility' && (
        <PickerDialog
          title={t('account.settings.switchFacility')}
          options={places.map((place) => ({
            value: place.facilityId,
            label: place.name,
            detail: place.closed ? t('account.settings.closed') : undefined,
          }))}
          chosen={facility ? [facility.facilityId] : []}
          onClose={close}
          onPick={(picked) => {
            close();
            chooseFacility(picked);
          }}
        />
      )}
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
      {role === 'operator' && facility && <OperatorLinks />}
      {useIsCustomer() && <CustomerLinks />}
      <Section title={t('account.settings.app')}>
        <Panel>
          <PanelRow
            icon="palette"
            label={t('account.appearance.title')}
            value={t(`account.appearance.modes.${mode}`)}
            onPress={() => go('Appearance')}
          />
          <PanelRow
            icon="shield"
            label={t('account.settings.permissions')}
            onPress={() => go('Permissions')}
          />
        </Panel>
      </Section>
      <AccountRows />
    </Page>
  );
}
