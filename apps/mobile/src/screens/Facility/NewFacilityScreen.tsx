import { CURRENCIES } from '@facility/domain/money';
import { getCalendars, getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reloadProfile } from '../../api/account';
import { useCreateFacility } from '../../api/facility';
import { Text } from '../../components';
import { FormPage, useForm } from '../../forms';
import { chooseFacility, useViewer } from '../../session';
import { Invitations } from '../Staff/Invitations';
import { ProfileFields, type ProfileValues } from './ProfileFields';

export function NewFacilityScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile, facility: current } = useViewer();
  const create = useCreateFacility();
  const form = useForm<ProfileValues, { id: string }>({
    defaults: {
      name: '',
      areaText: '',
      sports: [],
      description: '',
      position: null,
      timeZone: current?.timeZone ?? getCalendars()[0]?.timeZone ?? null,
      currency:
        current?.currency ?? CURRENCIES.find((code) => code === getLocales()[0]?.currencyCode) ?? null,
    },
    // If it was made and only the step after failed, trying again must not make a second.
    onSubmit: (values) => create.data ?? create.mutateAsync(values),
    onSaved: async ({ id }) => {
      await reloadProfile();
      chooseFacility(id);
    },
  });
  return (
    <FormPage title={t('facility.newTitle')} form={form} submitLabel={t('facility.create')}>
      {!current && <Invitations />}
      <Text color="muted">{t('facility.newIntro')}</Text>
      <ProfileFields form={form} />
      {!current && (
        <Text variant="small" color="muted">
          {t('facility.managerHint', { contact: profile.phone ?? profile.email ?? '' })}
        </Text>
      )}
    </FormPage>
  );
}
