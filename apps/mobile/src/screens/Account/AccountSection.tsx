import { ROLES } from '@facility/domain/vocabulary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut, useChangeProfile } from '../../api/account';
import { confirm, Panel, PanelRow, Section } from '../../components';
import { PickerDialog } from '../../forms';
import { nameOf } from '../../locales';
import { useNav } from '../../navigation';
import { chooseFacility, chooseRole, useViewer, workplacesFor } from '../../session';
import { openPrivacyPolicy } from './privacyPolicy';

export function AccountSection(): ReactNode {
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
        <PanelRow icon="lock" label={t('permissions.privacyPolicy')} onPress={openPrivacyPolicy} />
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
