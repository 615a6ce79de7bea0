import { CURRENCIES } from '@facility/domain/money';
import { MAX_NAME_LENGTH } from '@facility/domain/textLimits';
import { getCalendars, getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reloadProfile, useChangeProfile } from '../../api/account';
import { useCreateFacility } from '../../api/facility';
import { Text } from '../../components';
import { FormPage, TextField, useForm } from '../../forms';
import { chooseFacility, useViewer } from '../../session';
import { Invitations } from '../Staff/Invitations';
import { ProfileFields, type ProfileValues } from './ProfileFields';

export function NewFacilityScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile, facility: current } = useViewer();
  const create = useCreateFacility();
  const changeProfile = useChangeProfile();
  const form = useForm<ProfileValues, { id: string }>({
    defaults: {
      ownName: profile.name,
      name: '',
      areaText: '',
      sports: [],
      description: '',
      position: null,
      timeZone: current?.timeZone ?? getCalendars()[0]?.timeZone ?? null,
      currency:
        current?.currency ?? CURRENCIES.find((code) => code === getLocales()[0]?.currencyCode) ?? null,
    },
    onSubmit: async ({ ownName, ...values }) => {
      if (ownName && !profile.name) await changeProfile.mutateAsync({ name: ownName });
      // If it was made and only the step after failed, trying again must not make a second.
      return create.data ?? create.mutateAsync(values);
    },
    onSaved: async ({ id }) => {
      await reloadProfile();
      chooseFacility(id);
    },
  });
  return (
    <FormPage title={t('facility.newTitle')} form={form} submitLabel={t('facility.create')}>
      {!current && <Invitations />}
      <Text color="muted">{t('facility.newIntro')}</Text>
      {!profile.name && (
        <TextField
          form={form}
          name="ownName"
          label={t('facility.ownName')}
          hint={t('facility.ownNameHint')}
          maxLength={MAX_NAME_LENGTH}
        />
      )}
      <ProfileFields form={form} />
      {!current && (
        <Text variant="small" color="muted">
          {t('facility.managerHint', { contact: profile.phone ?? profile.email ?? '' })}
        </Text>
      )}
    </FormPage>
  );
}
