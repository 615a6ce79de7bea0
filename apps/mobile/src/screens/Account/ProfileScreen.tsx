import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeProfile, useServerConfig } from '../../api/account';
import { Panel, PanelRow, Section } from '../../components';
import { ContactField, FormPage, TextField, useForm } from '../../forms';
import { useBackWhenSaved } from '../../navigation';
import { useViewer } from '../../session';
import { ChangeContactDialog, type Channel } from './ChangeContactDialog';
import { RecordAnswers } from './WhoIsThis';

const CHANNEL_ICONS = { phone: 'phone', email: 'mail' } as const;

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useViewer();
  const channels = useServerConfig().data?.signInChannels ?? [];
  const changeProfile = useChangeProfile();
  const [changing, setChanging] = useState<Channel>();
  const form = useForm<{ name: string; kioskPhone: string; country: string }>({
    defaults: { name: profile.name, kioskPhone: profile.kioskPhone ?? '' },
    onSubmit: ({ name, kioskPhone, country }) =>
      changeProfile.mutateAsync({
        name: name.trim() || undefined,
        kioskPhone: profile.phone ? undefined : kioskPhone,
        country,
      }),
    onSaved: useBackWhenSaved(),
  });
  return (
    <FormPage title={t('account.profile.title')} form={form}>
      <TextField
        form={form}
        name="name"
        label={t('account.profile.name')}
        autoComplete="name"
        optional={!profile.name}
      />
      {!profile.phone && (
        <ContactField
          own
          form={form}
          name="kioskPhone"
          phoneOnly
          optional
          label={t('account.profile.kioskPhone')}
          hint={t('account.profile.kioskPhoneHint')}
        />
      )}
      <Section title={t('account.profile.signInWith')}>
        <Panel>
          {(['phone', 'email'] as const).map((channel) => (
            <PanelRow
              key={channel}
              icon={CHANNEL_ICONS[channel]}
              label={t(`account.signIn.${channel}`)}
              detail={profile[channel] ?? t('account.profile.notSet')}
              onPress={channels.includes(channel) ? () => setChanging(channel) : undefined}
            />
          ))}
        </Panel>
      </Section>
      <RecordAnswers />
      {changing && <ChangeContactDialog channel={changing} onClose={() => setChanging(undefined)} />}
    </FormPage>
  );
}
