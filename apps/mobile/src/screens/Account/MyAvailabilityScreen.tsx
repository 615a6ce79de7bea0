import type { WeeklyBlock } from '@facility/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeProfile } from '../../api/account';
import { Text, toast } from '../../components';
import { FormPage, useForm, WeeklyBlocksField } from '../../forms';
import { useNav } from '../../navigation';
import { useViewer } from '../../session';

export function MyAvailabilityScreen(): ReactNode {
  const { t } = useTranslation();
  const { back } = useNav();
  const changeProfile = useChangeProfile();
  const form = useForm<{ availability: WeeklyBlock[] }>({
    defaults: { availability: useViewer().profile.availability },
    onSubmit: (values) => changeProfile.mutateAsync(values),
    onSaved: () => {
      toast(t('common.saved'));
      back();
    },
  });
  return (
    <FormPage title={t('account.availability.title')} form={form}>
      <Text color="muted">{t('account.availability.hint')}</Text>
      <WeeklyBlocksField form={form} name="availability" label={t('account.availability.label')} optional />
    </FormPage>
  );
}
